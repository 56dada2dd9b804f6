export const session = {
  errors: {},
} as const;
