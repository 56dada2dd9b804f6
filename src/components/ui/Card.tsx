import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, gradients, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** A darker surface, for a card on a sheet or inside another card. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isInset = false,
  style,
}: CardProps) {
  const cardStyle = [styles.card, isInset && styles.inset, style];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

export function FeaturedCard({
  children,
  style,
}: Pick<CardProps, 'children' | 'style'>) {
  return (
    <LinearGradient {...gradients.featured} style={[styles.featured, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.field },
  featured: {
    gap: spacing.gap,
    padding: 18,
    borderRadius: radii.featured,
    overflow: 'hidden',
  },
});
