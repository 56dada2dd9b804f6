export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gap: 12,
  gutter: 16,
} as const;

export const radii = {
  tag: 8,
  control: 11,
  field: 14,
  card: 16,
  featured: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  compactControl: 40,
  button: 52,
  field: 52,
} as const;

/** Extends a `sizes.compactControl` view to `sizes.touchTarget`. */
export const COMPACT_HIT_SLOP = (sizes.touchTarget - sizes.compactControl) / 2;

export const TRANSITION_DURATION_MS = 200;
