import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, Row } from '../../../components/ui';
import type { Schemas } from '../../../services/api/types';
import { colors, radii } from '../../../theme';
import { formatDate, parseDate } from '../../../utils/dates';

const WEEK_COUNT = 6;
const PLOT_HEIGHT = 96;

type WeeklySetsChartProps = {
  /** The newest first. */
  summaries: Schemas['WeeklySummaryResponse'][];
};

/** A bar of the logged sets, in front of the prescribed sets, for each recent week. */
export function WeeklySetsChart({ summaries }: WeeklySetsChartProps) {
  const { t } = useTranslation();
  const weeks = summaries.slice(0, WEEK_COUNT).reverse();
  const maxSetCount = Math.max(
    1,
    ...weeks.flatMap((week) => [week.setsDone, week.setsPrescribed])
  );
  const getBarHeight = (setCount: number) => ({
    height: (PLOT_HEIGHT * setCount) / maxSetCount,
  });

  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {t('progress.summaries.chartTitle')}
        </AppText>
        <AppText variant="small" tone="secondary">
          {t('progress.summaries.chartLegend')}
        </AppText>
      </Column>
      <Row gap="xs">
        {weeks.map(({ weekStart, setsDone, setsPrescribed }) => (
          <View
            key={weekStart}
            accessible
            aria-label={t('progress.summaries.barLabel', {
              date: formatDate(weekStart),
              done: setsDone,
              prescribed: setsPrescribed,
            })}
            style={styles.week}
          >
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.2}>
              {setsDone}
            </AppText>
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  styles.prescribed,
                  getBarHeight(setsPrescribed),
                ]}
              />
              <View style={[styles.bar, styles.done, getBarHeight(setsDone)]} />
            </View>
            <AppText variant="caption" tone="muted" allowFontScaling={false}>
              {format(parseDate(weekStart), 'd MMM')}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, alignItems: 'center', gap: 6 },
  plot: { width: 28, height: PLOT_HEIGHT },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: radii.tag,
  },
  prescribed: { backgroundColor: colors.line },
  done: { backgroundColor: colors.accentText },
});
