import { useTranslation } from 'react-i18next';

import {
  QueryState,
  Screen,
  ScreenList,
  StackHeader,
} from '../../../components/layout';
import { SkeletonRows } from '../../../components/ui';
import { useWeeklySummaries } from '../../../hooks/queries/progress';
import type { RootScreenProps } from '../../../navigation/types';
import { WeeklySetsChart } from './WeeklySetsChart';
import { NoSummariesState, WeeklySummaryCard } from './WeeklySummaryCard';

export function WeeklySummariesScreen({
  navigation,
  route,
}: RootScreenProps<'WeeklySummaries'>) {
  const { t } = useTranslation();
  const query = useWeeklySummaries(route.params.userId);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('progress.summaries.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={(summaries) => summaries.length === 0}
        empty={<NoSummariesState />}
      >
        {(summaries) => (
          <ScreenList
            header={
              summaries.length > 1 ? (
                <WeeklySetsChart summaries={summaries} />
              ) : undefined
            }
            data={summaries}
            keyExtractor={({ weekStart }) => weekStart}
            renderItem={({ item }) => <WeeklySummaryCard summary={item} />}
            hasItemGap
            onRefresh={query.refetch}
            onEndReached={() =>
              void query.fetchNextPage({ cancelRefetch: false })
            }
            ListFooterComponent={
              query.isFetchingNextPage ? <SkeletonRows count={1} /> : undefined
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
