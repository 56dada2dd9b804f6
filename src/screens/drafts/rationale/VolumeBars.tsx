import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row } from '../../../components/ui';
import type { DraftRationale } from '../../../hooks/queries/drafts';
import { colors, radii } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';

const SCALE_HEADROOM = 1.5;

export function VolumeBars({
  rationale: { volumes, minSetCount, maxSetCount },
}: {
  rationale: DraftRationale;
}) {
  const { t } = useTranslation();
  const scaleMax = Math.max(
    maxSetCount * SCALE_HEADROOM,
    ...volumes.map(({ setCount }) => setCount)
  );
  const toPercent = (setCount: number) =>
    `${(setCount / scaleMax) * 100}%` as const;

  function compareWithTarget(setCount: number) {
    if (setCount < minSetCount) {
      return 'below';
    }
    return setCount > maxSetCount ? 'above' : 'within';
  }

  return (
    <Column gap="sm">
      {volumes.map(({ muscle, setCount }) => {
        const comparison = compareWithTarget(setCount);
        const labels = {
          muscle: t(`ui.muscles.${muscle}`),
          sets: formatNumber(setCount, 1),
        };
        return (
          <Row
            key={muscle}
            gap="sm"
            accessible
            role="img"
            aria-label={t(`drafts.rationale.volumeLabel.${comparison}`, labels)}
          >
            <AppText
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.muscle}
            >
              {labels.muscle}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.target,
                  {
                    left: toPercent(minSetCount),
                    width: toPercent(maxSetCount - minSetCount),
                  },
                ]}
              />
              <View
                style={[
                  styles.bar,
                  {
                    width: toPercent(setCount),
                    backgroundColor:
                      comparison === 'within' ? colors.success : colors.warning,
                  },
                ]}
              />
            </View>
            <AppText
              variant="smallStrong"
              align="right"
              maxFontSizeMultiplier={1.2}
              style={styles.count}
            >
              {labels.sets}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  muscle: { width: 90 },
  count: { width: 36 },
  track: {
    flex: 1,
    height: 14,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.success,
    opacity: 0.25,
  },
  bar: { height: 6, borderRadius: radii.pill },
});
