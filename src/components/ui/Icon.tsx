import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { textColors, type TextTone } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? textColors[tone]}
    />
  );
}

export function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}
