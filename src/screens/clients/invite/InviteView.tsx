import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  AppText,
  Avatar,
  Button,
  Column,
  EmptyState,
  SkeletonBlock,
} from '../../../components/ui';
import { type Client, useClient } from '../../../hooks/queries/clients';
import type { RootNavigation } from '../../../navigation/types';
import { radii } from '../../../theme';
import { getFirstName } from '../../../utils/clientNames';
import { ClientSlotUsage } from '../ClientSlotUsage';
import { InviteCodeCard } from './InviteCodeCard';
import { InviteMenu } from './InviteMenu';
import { InviteShareButtons } from './InviteShareButtons';
import { ManageClientRow } from './ManageClientRow';

const AVATAR_SIZE = 76;

function hasJoined(client: Client): boolean {
  return client.userId !== null && !client.isManaged;
}

function InviteSkeleton() {
  return (
    <Column align="center">
      <SkeletonBlock
        height={AVATAR_SIZE}
        width={AVATAR_SIZE}
        radius={radii.pill}
      />
      <SkeletonBlock height={56} width="60%" />
      <SkeletonBlock height={156} width="100%" radius={radii.featured} />
    </Column>
  );
}

function InviteIntroduction({ client }: { client: Client }) {
  const { t } = useTranslation();
  const name = getFirstName(client.name);

  return (
    <Column gap="sm" align="center">
      <Avatar name={client.name} size={AVATAR_SIZE} />
      <AppText role="heading" variant="figure" align="center">
        {t('clients.invite.heading', { name })}
      </AppText>
      {client.invite?.isExpired === false && (
        <AppText tone="secondary" align="center" style={styles.explanation}>
          {t(
            client.isManaged
              ? 'clients.invite.managedExplanation'
              : 'clients.invite.explanation',
            { name }
          )}
        </AppText>
      )}
    </Column>
  );
}

type InviteViewProps = { clientId: string; title: string };

export function InviteView({ clientId, title }: InviteViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const clientQuery = useClient(clientId);
  const client = clientQuery.data;

  // popTo returns to the client's page if it is below this screen, and otherwise replaces this one.
  const openClient = () => navigation.popTo('ClientDetail', { clientId });

  function renderFooter(loadedClient: Client) {
    return hasJoined(loadedClient) ? (
      <Button
        label={t('clients.invite.openClient', {
          name: getFirstName(loadedClient.name),
        })}
        onPress={openClient}
      />
    ) : (
      <InviteShareButtons client={loadedClient} />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          onBack={() => navigation.goBack()}
          trailing={
            client &&
            !hasJoined(client) && (
              <InviteMenu client={client} onOpenClient={openClient} />
            )
          }
        />
      }
      footer={client && renderFooter(client)}
      onRefresh={clientQuery.refetch}
    >
      <QueryState query={clientQuery} skeleton={<InviteSkeleton />}>
        {(loadedClient) =>
          hasJoined(loadedClient) ? (
            <EmptyState
              tone="success"
              emblem={<Avatar name={loadedClient.name} size={48} />}
              title={t('clients.invite.joinedTitle', {
                name: getFirstName(loadedClient.name),
              })}
              message={t('clients.invite.joinedMessage')}
            />
          ) : (
            <>
              <InviteIntroduction client={loadedClient} />
              <InviteCodeCard client={loadedClient} />
              <ManageClientRow
                client={loadedClient}
                onManaged={(userId) => {
                  openClient();
                  navigation.navigate('Intake', { userId });
                }}
              />
              <ClientSlotUsage />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { maxWidth: 270 },
});
