export const intake = {
  errors: {},
} as const;
