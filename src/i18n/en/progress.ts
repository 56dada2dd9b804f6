export const progress = {
  errors: {},
} as const;
