export const drafts = {
  errors: {},
} as const;
