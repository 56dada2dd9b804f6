import { Sparkline } from '../../../components/charts';
import { AppText, Column, Row, StatFigure } from '../../../components/ui';
import { useStrengthTrends } from '../../../hooks/queries/progress';
import { useUnits } from '../../../hooks/useCurrentUser';
import { formatMeasureValue } from '../../../utils/measures';
import {
  describeChange,
  describeStrengthTrend,
} from '../../progress/trends/trendViews';

type FeaturedLiftTrendProps = { userId: string; exerciseId: string };

/** Renders nothing until the athlete has logged the exercise. */
export function FeaturedLiftTrend({
  userId,
  exerciseId,
}: FeaturedLiftTrendProps) {
  const units = useUnits();
  const item = useStrengthTrends(userId).data?.items.find(
    (trend) => trend.exerciseId === exerciseId
  );
  if (!item) return null;
  const trend = describeStrengthTrend(item, units);
  const change = describeChange(trend);

  return (
    <Column gap="xxs">
      <AppText variant="small" tone="secondary">
        {trend.chartTitle}
      </AppText>
      <Row>
        <Column gap="none" isFlexible>
          <StatFigure
            value={formatMeasureValue(trend.latest.value, trend.measure)}
            unit={trend.measure.unitLabel}
          />
          <AppText variant="smallStrong" tone={change.tone}>
            {change.label}
          </AppText>
        </Column>
        <Sparkline series={trend.points} width={112} height={48} />
      </Row>
    </Column>
  );
}
