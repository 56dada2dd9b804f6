import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Sparkline } from '../../../components/charts';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  ListRow,
  Row,
  RowGroup,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/ui';
import { formatMeasureValue } from '../../../utils/measures';
import { TREND_CARD_HEIGHT, TrendChart } from './TrendChart';
import { describeChange, type TrendView } from './trendViews';

const ROW_PAGE_SIZE = 10;
const NARROW_SCREEN_WIDTH = 380;

type TrendBoardProps = { userId: string; trends: readonly TrendView[] };

/** The first trend as a chart, and the others as rows that open theirs. */
export function TrendBoard({ userId, trends }: TrendBoardProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROW_PAGE_SIZE);
  const [sheet, setSheet] = useState({ trendKey: '', isVisible: false });
  const [featuredTrend, ...otherTrends] = trends;
  const openTrend = trends.find(({ key }) => key === sheet.trendKey);

  return (
    <>
      {featuredTrend && (
        <Card>
          <TrendChart
            key={featuredTrend.key}
            userId={userId}
            trend={featuredTrend}
          />
        </Card>
      )}
      {otherTrends.length > 0 && (
        <RowGroup>
          {otherTrends.slice(0, rowCount).map((trend) => (
            <TrendRow
              key={trend.key}
              trend={trend}
              onPress={() => setSheet({ trendKey: trend.key, isVisible: true })}
            />
          ))}
        </RowGroup>
      )}
      {otherTrends.length > rowCount && (
        <Button
          label={t('progress.showMore')}
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_PAGE_SIZE)}
        />
      )}
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        {openTrend && (
          <TrendChart key={openTrend.key} userId={userId} trend={openTrend} />
        )}
      </BottomSheet>
    </>
  );
}

function TrendRow({
  trend,
  onPress,
}: {
  trend: TrendView;
  onPress: () => void;
}) {
  const { width, fontScale } = useWindowDimensions();
  const change = describeChange(trend);

  return (
    <ListRow
      title={trend.name}
      subtitle={change.label}
      subtitleTone={change.tone}
      onPress={onPress}
      trailing={
        <Row gap="xs">
          <Sparkline
            series={trend.points}
            width={width / fontScale < NARROW_SCREEN_WIDTH ? 56 : 76}
          />
          <AppText variant="bodyStrong" align="right" style={styles.value}>
            {formatMeasureValue(trend.latest.value, trend.measure)}
            <AppText variant="smallStrong" tone="secondary">
              {` ${trend.measure.unitLabel}`}
            </AppText>
          </AppText>
        </Row>
      }
    />
  );
}

export function TrendBoardSkeleton() {
  return (
    <>
      <SkeletonBlock height={TREND_CARD_HEIGHT} />
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 66 },
});
