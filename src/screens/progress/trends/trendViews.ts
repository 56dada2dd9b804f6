import type { SeriesSource } from '../../../hooks/queries/progress';
import { i18n } from '../../../i18n';
import type { Schemas } from '../../../services/api/types';
import type { Tone } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import {
  formatMeasure,
  getChangeSign,
  getFixedMeasure,
  getLengthMeasure,
  getWeightMeasure,
  type Measure,
} from '../../../utils/measures';
import type { WeightUnit } from '../../../utils/weight';

type TrendValues = Pick<
  Schemas['BodyTrendResponse'],
  'points' | 'latest' | 'fourWeekChange'
>;

/** A strength or body trend, worded and in the viewer's units. */
export type TrendView = TrendValues & {
  key: string;
  source: SeriesSource;
  name: string;
  chartTitle: string;
  measure: Measure;
  /** The sign of a change that counts as progress; null when that depends on the goal. */
  improvingSign: 1 | -1 | null;
  note?: string;
};

export function describeStrengthTrend(
  {
    exerciseId,
    exerciseName,
    metric,
    ...values
  }: Schemas['StrengthTrendResponse'],
  units: WeightUnit
): TrendView {
  return {
    ...values,
    key: exerciseId,
    source: { exerciseId },
    name: exerciseName,
    chartTitle: i18n.t('progress.trend.liftTitle', {
      name: exerciseName,
      metric: i18n.t(`progress.metrics.${metric}`),
    }),
    measure:
      metric === 'reps' || metric === 'seconds'
        ? getFixedMeasure(metric)
        : getWeightMeasure(units),
    improvingSign: metric === 'assistance' ? -1 : 1,
  };
}

export function getBodyMeasure(
  metric: Schemas['BodyMetric'],
  units: WeightUnit
): Measure {
  if (metric === 'body_fat') {
    return getFixedMeasure('percent');
  }
  return metric === 'weight'
    ? getWeightMeasure(units)
    : getLengthMeasure(units);
}

export function describeBodyTrend(
  { metric, ...values }: Schemas['BodyTrendResponse'],
  units: WeightUnit
): TrendView {
  const name = i18n.t(`progress.metrics.${metric}`);
  return {
    ...values,
    key: metric,
    source: { metric },
    name,
    chartTitle: name,
    measure: getBodyMeasure(metric, units),
    improvingSign: null,
    note:
      metric === 'body_fat' ? i18n.t('progress.body.bodyFatNote') : undefined,
  };
}

export function describeChange({
  fourWeekChange,
  latest,
  measure,
  improvingSign,
}: TrendView): {
  label: string;
  tone: Tone;
} {
  if (fourWeekChange === null) {
    const date = formatDate(latest.date);
    return {
      label: i18n.t('progress.trend.lastLogged', { date }),
      tone: 'neutral',
    };
  }
  const sign = getChangeSign(fourWeekChange, measure);
  if (sign === 0) {
    return { label: i18n.t('progress.trend.steady'), tone: 'neutral' };
  }
  return {
    label: i18n.t(sign > 0 ? 'progress.trend.up' : 'progress.trend.down', {
      amount: formatMeasure(Math.abs(fourWeekChange), measure),
    }),
    tone: sign === improvingSign ? 'success' : 'neutral',
  };
}
