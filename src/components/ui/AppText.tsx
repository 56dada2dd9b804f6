import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import {
  MAX_FONT_SCALE,
  textColors,
  type TextTone,
  type TextVariant,
  typography,
} from '../../theme';

type AppTextProps = TextProps & {
  children: ReactNode;
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  align = 'left',
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColors[tone], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
