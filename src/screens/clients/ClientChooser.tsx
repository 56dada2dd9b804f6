import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { QueryState, ScreenList } from '../../components/layout';
import {
  Avatar,
  EmptyState,
  Icon,
  ListRow,
  RowGroupItem,
  SearchField,
  Tag,
} from '../../components/ui';
import { type Client, useClients } from '../../hooks/queries/clients';
import { describeClientStatus } from './clientStatus';
import { filterClients } from './roster/rosterEntries';

const MIN_SEARCHABLE_COUNT = 8;

type ClientChooserProps = {
  onChoose: (clientId: string) => void;
  /** Called before the screen that adds a client opens. */
  onLeave?: () => void;
  selectedClientId?: string;
  pendingClientId?: string | null;
  isInset?: boolean;
};

/** A virtualized list of the clients that the coach can build or book for. */
export function ClientChooser({
  onChoose,
  onLeave,
  selectedClientId,
  pendingClientId,
  isInset,
}: ClientChooserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');

  function addClient() {
    onLeave?.();
    navigation.navigate('AddClient');
  }

  function renderMarker({ id, isDemo }: Client) {
    if (id === pendingClientId) {
      return <ActivityIndicator size={20} />;
    }
    if (id === selectedClientId) {
      return <Icon name="checkmark" tone="accent" />;
    }
    return isDemo && <Tag label={t('clients.demoTag')} tone="accent" />;
  }

  return (
    <QueryState query={useClients()}>
      {({ items }) => {
        const writableClients = items
          .filter((client) => !client.isReadOnly)
          .sort((left, right) => left.name.localeCompare(right.name));
        const clients = filterClients(writableClients, searchText);
        return (
          <>
            {writableClients.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField
                label={t('clients.roster.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
            <ScreenList
              data={clients}
              keyExtractor={(client) => client.id}
              ListEmptyComponent={
                <EmptyState
                  icon="people"
                  title={t(
                    `clients.chooser.${searchText ? 'noMatch' : 'empty'}`
                  )}
                  action={{
                    label: t('clients.addClient'),
                    onPress: addClient,
                  }}
                />
              }
              renderItem={({ item: client, index }) => (
                <RowGroupItem
                  index={index}
                  count={clients.length}
                  isInset={isInset}
                >
                  <ListRow
                    leading={<Avatar name={client.name} />}
                    title={client.name}
                    subtitle={describeClientStatus(client).text}
                    accessibilityLabel={client.name}
                    trailing={renderMarker(client)}
                    onPress={() => onChoose(client.id)}
                  />
                </RowGroupItem>
              )}
            />
          </>
        );
      }}
    </QueryState>
  );
}
