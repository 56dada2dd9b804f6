import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type TextTone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUND_COLORS = {
  translucent: colors.translucentLight,
  primary: colors.accent,
  plain: colors.transparent,
} as const;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_COLORS;
  tone?: TextTone;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'translucent',
  tone = variant === 'plain' ? 'secondary' : 'primary',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: BACKGROUND_COLORS[variant] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === 'primary' ? 24 : 21} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
