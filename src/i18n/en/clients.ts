export const clients = {
  errors: {},
} as const;
