import { QueryState } from '../../components/layout';
import { Card, SkeletonBlock } from '../../components/ui';
import { useStrengthTrends } from '../../hooks/queries/progress';
import { useUnits } from '../../hooks/useCurrentUser';
import { TREND_CARD_HEIGHT, TrendChart } from './trends/TrendChart';
import { describeStrengthTrend } from './trends/trendViews';

type ExerciseTrendCardProps = { userId: string; exerciseId: string };

/** Renders nothing for an exercise that the athlete has not logged. */
export function ExerciseTrendCard({
  userId,
  exerciseId,
}: ExerciseTrendCardProps) {
  const units = useUnits();

  return (
    <QueryState
      query={useStrengthTrends(userId)}
      skeleton={<SkeletonBlock height={TREND_CARD_HEIGHT} />}
      isCompact
    >
      {({ items }) => {
        const trend = items.find((item) => item.exerciseId === exerciseId);
        return (
          trend && (
            <Card>
              <TrendChart
                userId={userId}
                trend={describeStrengthTrend(trend, units)}
              />
            </Card>
          )
        );
      }}
    </QueryState>
  );
}
