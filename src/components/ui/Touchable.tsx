import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../theme';

type TouchableProps = Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'onPress'
> & {
  children: ReactNode;
  onPress?: () => void;
  isOnLight?: boolean;
};

/** A pressable with the platform's pressed state, clipped to its radius. */
export function Touchable({
  children,
  onPress,
  isOnLight = false,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const pressedColor = isOnLight ? colors.pressedOnLight : colors.pressed;

  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      // The press event is dropped so that `onPress={refetch}` is safe.
      onPress={onPress && (() => onPress())}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
