import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';
import { FlaggingAnswers } from './FlaggingAnswers';
import { useClientFirstName } from './useClientFirstName';

type HealthReferralSheetProps = {
  clientId: string;
  isVisible: boolean;
  onBuildManually: () => void;
  onClose: () => void;
};

export function HealthReferralSheet({
  clientId,
  onBuildManually,
  ...sheetProps
}: HealthReferralSheetProps) {
  const { t } = useTranslation();
  const name = useClientFirstName(clientId);

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="medkit"
      tone="warning"
      title={t('drafts.referral.title', { name })}
      message={t('drafts.referral.message', { name })}
      confirmLabel={t('drafts.buildManually')}
      cancelLabel={t('drafts.referral.notNow')}
      onConfirm={onBuildManually}
    >
      <FlaggingAnswers clientId={clientId} />
    </ConfirmationSheet>
  );
}
