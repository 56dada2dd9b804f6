import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryState,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/layout';
import {
  Column,
  EmptyState,
  IconButton,
  RowGroup,
  SectionLabel,
  SkeletonRows,
} from '../../components/ui';
import { useSessionHistory } from '../../hooks/queries/sessions';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { parseDate } from '../../utils/dates';
import { HistoryRow } from './history/HistoryRow';
import { PastSessionSheet } from './history/PastSessionSheet';

type HistoryItem = Schemas['SessionHistoryItem'];

function groupByMonth(sessions: HistoryItem[]) {
  const months = new Map<string, HistoryItem[]>();
  for (const session of sessions) {
    const month = format(parseDate(session.localDate), 'MMMM yyyy');
    months.set(month, [...(months.get(month) ?? []), session]);
  }
  return [...months].map(([month, items]) => ({ month, items }));
}

export function SessionHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'SessionHistory'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useSessionHistory(userId);
  const [isLoggingPast, setIsLoggingPast] = useState(false);
  const logPastAction = {
    label: t('session.history.logPast'),
    onPress: () => setIsLoggingPast(true),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          onBack={navigation.goBack}
          title={t('session.history.title')}
          trailing={<IconButton icon="add" {...logPastAction} />}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={6} />}
        isEmpty={(sessions) => sessions.length === 0}
        empty={
          <EmptyState
            title={t('session.history.emptyTitle')}
            message={t('session.history.emptyMessage')}
            action={logPastAction}
          />
        }
      >
        {(sessions) => (
          <ScreenList
            data={groupByMonth(sessions)}
            keyExtractor={({ month }) => month}
            initialNumToRender={2}
            hasItemGap
            onRefresh={query.refetch}
            onEndReached={() =>
              query.hasNextPage &&
              !query.isFetching &&
              void query.fetchNextPage()
            }
            ListFooterComponent={
              query.isFetchingNextPage ? <SkeletonRows count={1} /> : undefined
            }
            renderItem={({ item }) => (
              <Column gap="sm">
                <SectionLabel title={item.month} />
                <RowGroup>
                  {item.items.map((session) => (
                    <HistoryRow key={session.id} session={session} />
                  ))}
                </RowGroup>
              </Column>
            )}
          />
        )}
      </QueryState>
      <PastSessionSheet
        userId={userId}
        isVisible={isLoggingPast}
        onClose={() => setIsLoggingPast(false)}
      />
    </Screen>
  );
}
