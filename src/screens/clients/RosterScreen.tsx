import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader, QueryState, Screen } from '../../components/layout';
import {
  EmptyState,
  IconButton,
  SearchField,
  SkeletonRows,
} from '../../components/ui';
import { useClients } from '../../hooks/queries/clients';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { LapsedTierBanner } from '../tiers/LapsedTierBanner';
import { UpgradePromptSheet } from '../tiers/UpgradePromptSheet';
import { RosterList } from './roster/RosterList';
import { useAddClientAction } from './useAddClientAction';

export function RosterScreen() {
  const { t } = useTranslation();
  const rosterQuery = useClients();
  const { addClient, upgradePromptProps } = useAddClientAction();
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <LargeHeader
            title={t('clients.roster.title')}
            trailing={
              <IconButton
                icon="add"
                variant="primary"
                label={t('clients.addClient')}
                onPress={addClient}
              />
            }
          />
          {rosterQuery.data?.items.length !== 0 && (
            <SearchField
              label={t('clients.roster.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
    >
      <QueryState
        query={rosterQuery}
        skeleton={<SkeletonRows count={5} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="people"
            title={t('clients.roster.emptyTitle')}
            message={t('clients.roster.emptyMessage')}
            action={{
              label: t('clients.roster.emptyAction'),
              onPress: addClient,
            }}
          />
        }
      >
        {({ items }) => (
          <>
            <LapsedTierBanner />
            <RosterList
              clients={items}
              searchText={debouncedSearchText}
              onRefresh={rosterQuery.refetch}
            />
          </>
        )}
      </QueryState>
      <UpgradePromptSheet {...upgradePromptProps} />
    </Screen>
  );
}
