import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel } from '../../../components/ui';
import { useCoach } from '../../../hooks/queries/coach';
import { useBecomeTrainer } from '../../../hooks/queries/me';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { MutationConfirmationSheet } from '../../clients/MutationConfirmationSheet';
import { SettingRow } from '../SettingRow';

export function CoachingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, tier, tierStatus } = useCurrentUser();
  const coach = useCoach().data?.coach;
  const hasCoach = Boolean(coach) || role === 'client';
  const isTrainer = role === 'trainer';
  const becomeTrainer = useBecomeTrainer();
  const [isRoleSheetVisible, setIsRoleSheetVisible] = useState(false);

  return (
    <>
      <SectionLabel title={t('profile.sections.coaching')} />
      <RowGroup>
        {isTrainer && (
          <SettingRow
            icon="ribbon"
            title={t('profile.tier.title')}
            value={t(
              `profile.tier.${tierStatus === 'lapsed' ? 'lapsed' : tier}`
            )}
            onPress={() => navigation.navigate('TierPlan')}
          />
        )}
        {isTrainer && (
          <SettingRow
            icon="color-palette"
            title={t('profile.branding.title')}
            subtitle={t('profile.branding.subtitle')}
            onPress={() => navigation.navigate('ReportBranding')}
          />
        )}
        <SettingRow
          icon="link"
          title={t(hasCoach ? 'profile.coach.title' : 'profile.coach.connect')}
          subtitle={hasCoach ? coach?.name : t('profile.coach.connectHint')}
          onPress={() => navigation.navigate('ConnectCoach')}
        />
        {!isTrainer && (
          <SettingRow
            icon="people"
            title={t('profile.becomeTrainer.title')}
            subtitle={t('profile.becomeTrainer.subtitle')}
            onPress={() => setIsRoleSheetVisible(true)}
          />
        )}
      </RowGroup>
      <MutationConfirmationSheet
        isVisible={isRoleSheetVisible}
        onClose={() => setIsRoleSheetVisible(false)}
        mutation={becomeTrainer}
        icon="people"
        title={t('profile.becomeTrainer.confirmTitle')}
        message={t('profile.becomeTrainer.message')}
        confirmLabel={t('profile.becomeTrainer.confirm')}
      />
    </>
  );
}
