import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../../components/layout';
import {
  EmptyState,
  Icon,
  RowGroupItem,
  SectionLabel,
  Touchable,
} from '../../../components/ui';
import type { Client } from '../../../hooks/queries/clients';
import { sizes, spacing } from '../../../theme';
import { ClientRow } from '../ClientRow';
import { ClientSlotUsage } from '../ClientSlotUsage';
import {
  buildRosterEntries,
  filterClients,
  type RosterEntry,
} from './rosterEntries';

type RosterListProps = {
  clients: Client[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
};

export function RosterList({
  clients,
  searchText,
  onRefresh,
}: RosterListProps) {
  const { t } = useTranslation();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const isSearching = searchText !== '';
  const entries = useMemo(
    () =>
      buildRosterEntries(
        filterClients(clients, searchText),
        isArchiveExpanded || isSearching
      ),
    [clients, searchText, isArchiveExpanded, isSearching]
  );

  function renderEntry({ item, index }: { item: RosterEntry; index: number }) {
    if (item.type === 'client') {
      return (
        <RowGroupItem index={item.index} count={item.count}>
          <ClientRow client={item.client} />
        </RowGroupItem>
      );
    }
    const title = t('clients.roster.sectionTitle', {
      title: t(`clients.roster.sections.${item.key}`),
      count: item.count,
    });
    if (item.key !== 'archived' || isSearching) {
      return (
        <View style={index === 0 ? styles.firstSection : styles.section}>
          <SectionLabel title={title} />
        </View>
      );
    }
    return (
      <Touchable
        aria-label={title}
        aria-expanded={isArchiveExpanded}
        onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
        style={styles.section}
      >
        <SectionLabel
          title={title}
          trailing={
            <Icon
              name={isArchiveExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              tone="muted"
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.key}
      renderItem={renderEntry}
      initialNumToRender={14}
      onRefresh={onRefresh}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('clients.roster.noMatchTitle', { text: searchText })}
          message={t('clients.roster.noMatchMessage')}
          isCompact
        />
      }
      ListFooterComponent={isSearching ? undefined : <ClientSlotUsage />}
    />
  );
}

const styles = StyleSheet.create({
  firstSection: { paddingBottom: spacing.md },
  section: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
});
