import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import { useStrengthTrends } from '../../../hooks/queries/progress';
import { useUnits } from '../../../hooks/useCurrentUser';
import { TrendBoard, TrendBoardSkeleton } from '../trends/TrendBoard';
import { describeStrengthTrend } from '../trends/trendViews';
import { NoWorkoutsState } from './NoWorkoutsState';

export function StrengthSection({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const units = useUnits();

  return (
    <QueryState
      query={useStrengthTrends(userId)}
      skeleton={<TrendBoardSkeleton />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <NoWorkoutsState
          userId={userId}
          icon="trending-up"
          title={t('progress.strength.emptyTitle')}
          message={t('progress.strength.emptyMessage')}
        />
      }
    >
      {({ items }) => (
        <TrendBoard
          userId={userId}
          trends={items.map((item) => describeStrengthTrend(item, units))}
        />
      )}
    </QueryState>
  );
}
