export const library = {
  errors: {},
} as const;
