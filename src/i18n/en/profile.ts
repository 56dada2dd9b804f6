export const profile = {
  signOut: { action: 'Sign out' },
  errors: {},
} as const;
