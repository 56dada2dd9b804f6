import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './typography';

// A numeric weight would make Android look for a bold file of the family.
const mediumFont = {
  fontFamily: fontFamilies.medium,
  fontWeight: 'normal',
} as const;
const boldFont = { ...mediumFont, fontFamily: fontFamilies.bold };
const extraBoldFont = { ...mediumFont, fontFamily: fontFamilies.extraBold };

const paperFonts = configureFonts({
  config: { ...mediumFont, letterSpacing: 0 },
});

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...paperFonts,
    labelLarge: { ...paperFonts.labelLarge, ...boldFont },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.textPrimary,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.accentText,
    secondary: colors.accentText,
    secondaryContainer: colors.raised,
    onSecondaryContainer: colors.textPrimary,
    background: colors.screen,
    onBackground: colors.textPrimary,
    surface: colors.card,
    onSurface: colors.textPrimary,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.textMuted,
    inverseSurface: colors.line,
    inverseOnSurface: colors.textPrimary,
    inversePrimary: colors.accentText,
    outline: colors.line,
    outlineVariant: colors.divider,
    error: colors.danger,
    errorContainer: colors.dangerTint,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.screen,
    card: colors.card,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.accent,
  },
  fonts: {
    regular: mediumFont,
    medium: mediumFont,
    bold: boldFont,
    heavy: extraBoldFont,
  },
};
