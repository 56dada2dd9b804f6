import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ComplianceRing,
  ListRow,
  Row,
  Tag,
} from '../../components/ui';
import type { Client } from '../../hooks/queries/clients';
import { getClientName } from '../../utils/clientNames';
import { describeClientStatus } from './clientStatus';

function ClientFigures({ client }: { client: Client }) {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      {client.isDemo && <Tag label={t('clients.demoTag')} tone="accent" />}
      {client.isReadOnly && <Tag label={t('clients.readOnlyTag')} />}
      {client.status === 'active' && (
        <ComplianceRing percent={client.compliancePercent} />
      )}
    </Row>
  );
}

function SendInviteButton({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = client.invite?.sentAt ? 'resend' : 'send';

  return (
    <Button
      label={t(`clients.roster.${action}`)}
      accessibilityLabel={t(`clients.roster.${action}Label`, {
        name: client.name,
      })}
      variant="secondary"
      isCompact
      onPress={() =>
        navigation.navigate('ClientInvite', { clientId: client.id })
      }
    />
  );
}

export const ClientRow = memo(function ClientRow({
  client,
}: {
  client: Client;
}) {
  const navigation = useNavigation();
  const name = getClientName(client);
  const status = describeClientStatus(client);
  const isInvitable = client.status === 'invited' && !client.isReadOnly;
  const hasFigures = client.status !== 'archived' && !isInvitable;

  return (
    <ListRow
      title={name}
      subtitle={status.text}
      subtitleTone={status.tone}
      leading={<Avatar name={name} />}
      trailing={hasFigures && <ClientFigures client={client} />}
      action={isInvitable && <SendInviteButton client={client} />}
      onPress={() =>
        navigation.navigate('ClientDetail', { clientId: client.id })
      }
    />
  );
});
