export const tiers = {
  errors: {},
} as const;
