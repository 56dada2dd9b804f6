import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type TextTone } from '../../theme';
import { AppText } from './AppText';

type StatFigureProps = {
  label?: string;
  value: string;
  /** Small text after the value, such as "kg" or "/ 15". */
  unit?: string;
  tone?: TextTone;
  isLarge?: boolean;
  /** Draws the figure on its own card, which takes an equal share of a `Row`. */
  isCard?: boolean;
};

export function StatFigure({
  label,
  value,
  unit,
  tone,
  isLarge = false,
  isCard = false,
}: StatFigureProps) {
  return (
    <View accessible style={[styles.figure, isCard && styles.card]}>
      {label ? (
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
      ) : null}
      <AppText
        variant={isLarge ? 'display' : 'figure'}
        tone={tone}
        maxFontSizeMultiplier={1.2}
      >
        {value}
        {unit ? (
          <AppText variant="smallStrong" tone="secondary" style={styles.unit}>
            {` ${unit}`}
          </AppText>
        ) : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xxs },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // A nested line height would replace the outer one on Android.
  unit: { lineHeight: undefined },
});
