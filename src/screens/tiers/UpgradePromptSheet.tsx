import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';

type UpgradePromptSheetProps = { isVisible: boolean; onClose: () => void };

export function UpgradePromptSheet({
  isVisible,
  onClose,
}: UpgradePromptSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="people"
      title={t('tiers.prompt.title')}
      message={t('tiers.prompt.message')}
      confirmLabel={t('tiers.prompt.confirm')}
      cancelLabel={t('tiers.prompt.dismiss')}
      onConfirm={() => {
        onClose();
        navigation.navigate('TierPlan');
      }}
      onClose={onClose}
    />
  );
}
