import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  colors,
  COMPACT_HIT_SLOP,
  radii,
  sizes,
  spacing,
  textColors,
  type TextTone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, tone: 'primary' },
  secondary: { backgroundColor: colors.raised, tone: 'primary' },
  translucent: { backgroundColor: colors.translucentLight, tone: 'primary' },
  white: { backgroundColor: colors.white, tone: 'inverse' },
  text: { backgroundColor: colors.transparent, tone: 'accent' },
  danger: { backgroundColor: colors.dangerTint, tone: 'danger' },
} as const satisfies Record<
  string,
  { backgroundColor: string; tone: TextTone }
>;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes an equal share of a `Row`. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const tone = isDisabled ? 'muted' : VARIANTS[variant].tone;
  const { backgroundColor } =
    VARIANTS[isDisabled && variant !== 'text' ? 'secondary' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      isOnLight={variant === 'white'}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'text' && styles.text,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={16} color={textColors[tone]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 17 : 20} tone={tone} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  text: { minHeight: sizes.touchTarget },
  compact: {
    minHeight: sizes.compactControl,
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
