import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, toneColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LARGE_TAG_HEIGHT = 32;

type TagProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A pressable tag is always large. */
  isLarge?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Tag({
  label,
  tone = 'neutral',
  icon,
  onPress,
  isLarge = Boolean(onPress),
  accessibilityLabel,
}: TagProps) {
  const tagStyle = [
    styles.tag,
    isLarge && styles.large,
    { backgroundColor: toneColors[tone].background },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={isLarge ? 16 : 13} tone={tone} />}
      <AppText
        variant={isLarge ? 'smallStrong' : 'caption'}
        tone={onPress && tone === 'neutral' ? 'primary' : tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  if (!onPress) {
    return <View style={tagStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      hitSlop={(sizes.touchTarget - LARGE_TAG_HEIGHT) / 2}
      onPress={onPress}
      style={tagStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  large: { minHeight: LARGE_TAG_HEIGHT, gap: 6, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
