import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. Each weight is its own family. */
export const fontAssets = {
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const MAX_FONT_SCALE = 1.6;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
    fontVariant: ['tabular-nums'],
  } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle('extraBold', 36, 44, -0.8),
  title: createTextStyle('extraBold', 28, 36, -0.5),
  figure: createTextStyle('extraBold', 24, 31, -0.3),
  headline: createTextStyle('extraBold', 21, 28, -0.3),
  heading: createTextStyle('bold', 17, 23),
  button: createTextStyle('bold', 16, 22),
  bodyStrong: createTextStyle('bold', 15, 21),
  body: createTextStyle('medium', 15, 21),
  smallStrong: createTextStyle('bold', 13, 18),
  small: createTextStyle('medium', 13, 18),
  caption: createTextStyle('bold', 12, 16),
  label: {
    ...createTextStyle('bold', 12, 16, 0.7),
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
