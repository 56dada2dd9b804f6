export const schedule = {
  errors: {},
} as const;
