import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  Avatar,
  EmptyState,
  ListRow,
  RowGroupItem,
  SearchField,
} from '../../../components/ui';
import { useClients } from '../../../hooks/queries/clients';

const MIN_SEARCHABLE_COUNT = 8;

type ClientChooserProps = {
  onChoose: (clientId: string) => void;
  /** Called before the screen that adds a client opens. */
  onLeave?: () => void;
  pendingClientId?: string | null;
  isInset?: boolean;
};

/** A virtualized list of the clients that the coach can build for. */
export function ClientChooser({
  onChoose,
  onLeave,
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

  return (
    <QueryState query={useClients()}>
      {({ items }) => {
        const writableClients = items
          .filter((client) => !client.isReadOnly)
          .sort((left, right) => left.name.localeCompare(right.name));
        const clients = writableClients.filter(({ name }) =>
          name.toLowerCase().includes(searchText.trim().toLowerCase())
        );
        return (
          <>
            {writableClients.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField
                label={t('programs.chooser.search')}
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
                    `programs.chooser.${searchText ? 'noMatch' : 'empty'}`
                  )}
                  action={{
                    label: t('programs.chooser.addClient'),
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
                    subtitle={client.goal}
                    accessibilityLabel={client.name}
                    trailing={
                      client.id === pendingClientId ? (
                        <ActivityIndicator size={20} />
                      ) : undefined
                    }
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
