export const programs = {
  errors: {},
} as const;
