import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import type { ClientDetail } from '../../../hooks/queries/clients';
import { getFirstName } from '../../../utils/clientNames';
import { formatDate } from '../../../utils/dates';
import { formatInlineDay } from '../clientStatus';
import { AttentionNotice } from './AttentionNotice';

function ArchivalNotice({ client }: { client: ClientDetail }) {
  const { t } = useTranslation();
  const archivedAt = client.archivedAt ?? client.createdAt;
  const values = {
    name: getFirstName(client.name),
    count: client.anonymizedSessionCount ?? 0,
    day: formatInlineDay(archivedAt),
    date: formatDate(archivedAt),
  };
  const cause = client.isDeleted
    ? 'deleted'
    : client.hasLeft
      ? 'left'
      : 'archived';

  return (
    <Banner
      tone="neutral"
      icon="archive"
      title={t(`clients.detail.notices.${cause}Title`, values)}
      message={t(`clients.detail.notices.${cause}Message`, values)}
    />
  );
}

/** Explains the client's state, or why they need attention. Shows at most one banner. */
export function ClientNotice({ client }: { client: ClientDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFirstName(client.name);
  const { userId } = client;

  if (client.status === 'archived') {
    return <ArchivalNotice client={client} />;
  }
  if (client.isReadOnly) {
    return (
      <Banner
        icon="lock-closed"
        title={t('clients.detail.notices.readOnlyTitle')}
        message={t('clients.detail.notices.readOnlyMessage')}
        onPress={() => navigation.navigate('TierPlan')}
      />
    );
  }
  if (!userId) {
    return (
      <Banner
        tone="accent"
        icon="paper-plane"
        title={t('clients.detail.notices.invitedTitle', { name })}
        message={t('clients.detail.notices.invitedMessage')}
        onPress={() =>
          navigation.navigate('ClientInvite', { clientId: client.id })
        }
      />
    );
  }
  if (client.isManaged && !client.intake) {
    return (
      <Banner
        tone="accent"
        icon="clipboard"
        title={t('clients.detail.notices.intakeTitle', { name })}
        message={t('clients.detail.notices.intakeMessage')}
        onPress={() => navigation.navigate('Intake', { userId })}
      />
    );
  }
  if (client.isDemo) {
    return (
      <Banner
        tone="neutral"
        title={t('clients.detail.notices.demoTitle')}
        message={t('clients.detail.notices.demoMessage')}
      />
    );
  }
  if (client.attentionReason) {
    return (
      <AttentionNotice
        client={client}
        userId={userId}
        reason={client.attentionReason}
      />
    );
  }
  return null;
}
