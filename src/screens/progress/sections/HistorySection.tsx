import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import { SectionHeading } from '../../../components/ui';
import { useWeeklySummaries } from '../../../hooks/queries/progress';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { RecentSessions } from '../../session/RecentSessions';
import { StreakCalendar } from '../history/StreakCalendar';
import {
  NoSummariesState,
  WeeklySummaryCard,
} from '../history/WeeklySummaryCard';

const RECENT_SUMMARY_COUNT = 2;

export function HistorySection({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const summariesQuery = useWeeklySummaries(userId);
  const hasSummaries = Boolean(summariesQuery.data?.length);
  const isCoached = viewer.id !== userId || viewer.role === 'client';
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('WeeklySummaries', { userId }),
  };

  return (
    <>
      <StreakCalendar userId={userId} />
      <RecentSessions userId={userId} />
      {(isCoached || hasSummaries) && (
        <>
          <SectionHeading
            title={t('progress.summaries.title')}
            action={hasSummaries ? seeAllAction : undefined}
          />
          <QueryState
            query={summariesQuery}
            isEmpty={() => !hasSummaries}
            empty={<NoSummariesState />}
            isCompact
          >
            {(summaries) =>
              summaries
                .slice(0, RECENT_SUMMARY_COUNT)
                .map((summary) => (
                  <WeeklySummaryCard
                    key={summary.weekStart}
                    summary={summary}
                  />
                ))
            }
          </QueryState>
        </>
      )}
    </>
  );
}
