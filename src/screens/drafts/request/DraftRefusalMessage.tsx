import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import type { ClientDetail } from '../../../hooks/queries/clients';
import type { Schemas } from '../../../services/api/types';
import { getFirstName } from '../../../utils/clientNames';
import { useClientReminder } from '../../clients/useClientReminder';
import { FlaggingAnswers } from '../FlaggingAnswers';

const ICONS = {
  intake_missing: 'clipboard',
  ai_consent_missing: 'hand-left',
  draft_model_unconfigured: 'construct',
  draft_quota_reached: 'hourglass',
} as const;

type DraftRefusalMessageProps = {
  refusal: Schemas['DraftRefusal'];
  client: ClientDetail;
};

export function DraftRefusalMessage({
  refusal,
  client,
}: DraftRefusalMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendReminder = useClientReminder(client);
  const name = getFirstName(client.name);
  const { userId } = client;

  if (refusal === 'health_flagged') {
    return (
      <>
        <EmptyState
          icon="medkit"
          tone="warning"
          title={t('drafts.referral.title', { name })}
          message={t('drafts.referral.message', { name })}
        />
        <FlaggingAnswers clientId={client.id} isInset={false} />
      </>
    );
  }
  const title = t(`drafts.refusal.${refusal}.title`);
  if (
    client.isManaged &&
    userId &&
    (refusal === 'intake_missing' || refusal === 'ai_consent_missing')
  ) {
    return (
      <EmptyState
        icon={ICONS[refusal]}
        title={title}
        message={t(`drafts.refusal.${refusal}.managedMessage`, { name })}
        action={{
          label: t('drafts.refusal.openIntake'),
          variant: 'secondary',
          onPress: () => navigation.navigate('Intake', { userId }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[refusal]}
      title={title}
      message={t(`drafts.refusal.${refusal}.message`, { name })}
      action={
        refusal === 'intake_missing'
          ? {
              label: t('clients.reminder.action'),
              variant: 'secondary',
              onPress: () => sendReminder('intake'),
            }
          : undefined
      }
    />
  );
}
