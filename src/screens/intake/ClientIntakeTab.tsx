import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { type ClientDetail, useClient } from '../../hooks/queries/clients';
import { useIntake } from '../../hooks/queries/intake';
import { getFirstName } from '../../utils/clientNames';
import { OneRepMaxList } from '../library/OneRepMaxList';
import { IntakeSummary } from './IntakeSummary';

function LinkedClientIntake({
  client,
  userId,
}: {
  client: ClientDetail;
  userId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const intakeQuery = useIntake(userId);
  const name = getFirstName(client.name);
  const isEditable = client.isManaged && !client.isReadOnly;

  return (
    <>
      <QueryState query={intakeQuery} isCompact>
        {(intake) =>
          intake ? (
            <IntakeSummary intake={intake} isEditable={isEditable} />
          ) : (
            <EmptyState
              isCompact
              icon="clipboard"
              title={t('intake.client.invitedTitle')}
              message={t(
                client.isManaged
                  ? 'intake.client.managedMessage'
                  : 'intake.client.pendingMessage',
                { name }
              )}
              action={
                isEditable
                  ? {
                      label: t('intake.client.fillIn'),
                      onPress: () => navigation.navigate('Intake', { userId }),
                    }
                  : undefined
              }
            />
          )
        }
      </QueryState>
      <OneRepMaxList userId={userId} isReadOnly={client.isReadOnly} />
    </>
  );
}

type ClientIntakeTabProps = { clientId: string };

export function ClientIntakeTab({ clientId }: ClientIntakeTabProps) {
  const { t } = useTranslation();

  return (
    <QueryState query={useClient(clientId)} isCompact>
      {(client) => {
        if (client.status === 'archived') {
          return (
            <EmptyState
              isCompact
              icon="lock-closed"
              title={t('intake.client.archivedTitle')}
              message={t('intake.client.archivedMessage')}
            />
          );
        }
        return client.userId ? (
          <LinkedClientIntake client={client} userId={client.userId} />
        ) : (
          <EmptyState
            isCompact
            icon="clipboard"
            title={t('intake.client.invitedTitle')}
            message={t('intake.client.invitedMessage', {
              name: getFirstName(client.name),
            })}
          />
        );
      }}
    </QueryState>
  );
}
