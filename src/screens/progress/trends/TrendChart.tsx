import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CHART_HEIGHT,
  type ChartDatum,
  TimeSeriesChart,
} from '../../../components/charts';
import { QueryState } from '../../../components/layout';
import {
  AppText,
  Column,
  Row,
  SegmentedControl,
  SkeletonBlock,
  StatFigure,
  Tag,
} from '../../../components/ui';
import { useProgressSeries } from '../../../hooks/queries/progress';
import { i18n } from '../../../i18n';
import { formatDate, formatWeekdayDate, parseDate } from '../../../utils/dates';
import { formatMeasure, formatMeasureValue } from '../../../utils/measures';
import { formatNumber } from '../../../utils/numbers';
import { describeChange, type TrendView } from './trendViews';

export const TREND_CARD_HEIGHT = 330;
const RANGES = ['month', 'quarter', 'year', 'all'] as const;
// A trend that ended earlier would open on an empty or nearly empty quarter.
const CURRENT_TREND_DAYS = 60;

type ChartRange = (typeof RANGES)[number];

function getInitialRange({ latest }: TrendView): ChartRange {
  const ageDays = differenceInCalendarDays(new Date(), parseDate(latest.date));
  return ageDays <= CURRENT_TREND_DAYS ? 'quarter' : 'all';
}

function summarizeSeries(
  { chartTitle, measure, latest }: TrendView,
  points: ChartDatum[]
): string {
  const [first = latest] = points;
  return i18n.t('progress.trend.summary', {
    title: chartTitle,
    firstValue: formatMeasure(first.value, measure),
    firstDate: formatDate(first.date),
    lastValue: formatMeasure(latest.value, measure),
    lastDate: formatDate(latest.date),
  });
}

type TrendChartProps = { userId: string; trend: TrendView };

/** The latest or touched value, above a chart with selectable ranges. */
export function TrendChart({ userId, trend }: TrendChartProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(() => getInitialRange(trend));
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const seriesQuery = useProgressSeries(userId, trend.source, range);
  const { measure } = trend;
  const points = seriesQuery.data?.points;
  const displaySeries = useMemo(
    () =>
      (points ?? []).map(({ date, value }) => ({
        date,
        value: measure.convertToDisplay(value),
      })),
    [points, measure]
  );
  const selectedPoint =
    selectedIndex === null ? undefined : points?.[selectedIndex];

  return (
    <Column gap="sm">
      <Column gap="none">
        <AppText variant="small" tone="secondary">
          {trend.chartTitle}
        </AppText>
        <Row gap="sm" isWrapping>
          <StatFigure
            value={formatMeasureValue(
              (selectedPoint ?? trend.latest).value,
              measure
            )}
            unit={measure.unitLabel}
            isLarge
          />
          <Column>
            {selectedPoint ? (
              <Tag
                label={formatWeekdayDate(selectedPoint.date)}
                tone="accent"
              />
            ) : (
              <Tag {...describeChange(trend)} />
            )}
          </Column>
        </Row>
      </Column>
      <QueryState
        query={seriesQuery}
        skeleton={<SkeletonBlock height={CHART_HEIGHT} />}
        isCompact
      >
        {(series) => (
          <TimeSeriesChart
            series={displaySeries}
            summary={summarizeSeries(trend, series.points)}
            emptyMessage={t('progress.trend.emptyRange')}
            formatTick={(value) => formatNumber(value, 1)}
            selectedIndex={selectedPoint ? selectedIndex : null}
            onSelect={(index) =>
              setSelectedIndex(
                index === series.points.length - 1 ? null : index
              )
            }
          />
        )}
      </QueryState>
      <SegmentedControl
        accessibilityLabel={t('progress.trend.rangeLabel')}
        options={RANGES.map((value) => ({
          value,
          label: t(`progress.trend.ranges.${value}`),
        }))}
        value={range}
        onChange={(value) => {
          setRange(value);
          setSelectedIndex(null);
        }}
      />
      {trend.note && (
        <AppText variant="small" tone="muted">
          {trend.note}
        </AppText>
      )}
    </Column>
  );
}
