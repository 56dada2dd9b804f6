export const colors = {
  screen: '#0E0C0C',
  field: '#151312',
  card: '#1D1A19',
  raised: '#2A2624',
  line: '#38322F',
  divider: '#2A2624',

  textPrimary: '#FFFFFF',
  textSecondary: '#BDB6B0',
  textMuted: '#9D9690',
  textOnLight: '#2A0F06',

  accent: '#C2481C',
  accentText: '#FF8F63',
  accentTint: '#3A1A0F',
  success: '#9BD13C',
  successTint: '#212B12',
  warning: '#F2B04A',
  warningTint: '#33260F',
  danger: '#FF7B72',
  dangerTint: '#3A1715',

  white: '#FFFFFF',
  transparent: 'transparent',
  translucentLight: 'rgba(255, 255, 255, 0.1)',
  translucentDark: 'rgba(0, 0, 0, 0.35)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  pressedOnLight: 'rgba(0, 0, 0, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

type ColorPair = { foreground: string; background: string };

export const toneColors: Record<Tone, ColorPair> = {
  neutral: { foreground: colors.textSecondary, background: colors.raised },
  accent: { foreground: colors.accentText, background: colors.accentTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
};

export const textColors = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.textOnLight,
  neutral: colors.textSecondary,
  accent: colors.accentText,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
} as const;

export type TextTone = keyof typeof textColors;

export const avatarColors = [
  { foreground: '#FFB08F', background: '#4A2416' },
  { foreground: '#BFE37F', background: '#26331A' },
  { foreground: '#9AD4F5', background: '#16323F' },
  { foreground: '#F5CF85', background: '#403014' },
  { foreground: '#E3B3F0', background: '#38213F' },
] as const satisfies ColorPair[];

/** Indexed by muscle intensity; index 0 is an unworked muscle. */
export const muscleColors = [
  '#3B3532',
  '#8A3514',
  '#D2551F',
  '#FF9A6E',
] as const;

export const gradients = {
  screen: {
    colors: [
      'rgba(134, 38, 20, 0.5)',
      'rgba(134, 38, 20, 0.12)',
      'rgba(134, 38, 20, 0)',
    ],
    locations: [0, 0.33, 0.66],
  },
  featured: {
    colors: ['#8F2F10', '#43170D', '#261512'],
    locations: [0, 0.6, 1],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  },
} as const;
