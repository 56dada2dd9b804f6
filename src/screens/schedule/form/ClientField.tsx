import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  Icon,
  ListRow,
  RowGroupItem,
  SearchField,
  SelectField,
} from '../../../components/ui';
import { useClients } from '../../../hooks/queries/clients';

type ClientFieldProps = {
  clientId: string;
  error?: string;
  onChange: (clientId: string) => void;
};

export function ClientField({ clientId, error, onChange }: ClientFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClients();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [searchText, setSearchText] = useState('');
  const clients = (query.data?.items ?? [])
    .filter(({ isReadOnly }) => !isReadOnly)
    .sort((first, second) => first.name.localeCompare(second.name));
  const matches = clients.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase())
  );

  function closeSheet() {
    setIsSheetVisible(false);
    setSearchText('');
  }

  return (
    <>
      <SelectField
        label={t('schedule.form.client')}
        placeholder={t('schedule.form.chooseClient')}
        value={clients.find(({ id }) => id === clientId)?.name}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={t('schedule.form.chooseClient')}
        onClose={closeSheet}
      >
        <QueryState
          query={query}
          isEmpty={() => clients.length === 0}
          empty={
            <EmptyState
              icon="people"
              title={t('schedule.form.noClientsTitle')}
              message={t('schedule.form.noClientsMessage')}
              action={{
                label: t('schedule.form.addClient'),
                onPress() {
                  closeSheet();
                  navigation.navigate('AddClient');
                },
              }}
            />
          }
        >
          {() => (
            <>
              <SearchField
                label={t('schedule.form.searchClients')}
                value={searchText}
                onChangeText={setSearchText}
              />
              <ScreenList
                data={matches}
                keyExtractor={({ id }) => id}
                ListEmptyComponent={
                  <EmptyState
                    isCompact
                    icon="search"
                    title={t('schedule.form.noMatchingClient')}
                  />
                }
                renderItem={({ item, index }) => (
                  <RowGroupItem isInset index={index} count={matches.length}>
                    <ListRow
                      title={item.name}
                      subtitle={item.goal}
                      accessibilityLabel={item.name}
                      leading={<Avatar name={item.name} size={40} />}
                      trailing={
                        item.id === clientId && (
                          <Icon name="checkmark" tone="accent" />
                        )
                      }
                      hasChevron={false}
                      onPress={() => {
                        onChange(item.id);
                        closeSheet();
                      }}
                    />
                  </RowGroupItem>
                )}
              />
            </>
          )}
        </QueryState>
      </BottomSheet>
    </>
  );
}
