import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, toneColors } from '../../theme';

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  /** Divides the bar into equal segments, such as the weeks of a program. */
  segmentCount?: number;
  isFlexible?: boolean;
};

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  segmentCount = 1,
  isFlexible = false,
}: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(progress)}
      style={[styles.bar, isFlexible && styles.flexible]}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                width: `${toPercent(progress * segmentCount - index)}%`,
                backgroundColor: toneColors[tone].foreground,
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  flexible: { flex: 1 },
  track: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill },
});
