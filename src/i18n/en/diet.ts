export const diet = {
  errors: {},
} as const;
