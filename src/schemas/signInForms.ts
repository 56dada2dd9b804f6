import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';

const PHONE_PATTERN = /^\+?[\d\s()-]{8,20}$/;

/** Catches typing mistakes. The server decides whether a number is a real mobile. */
export const welcomeSchema = z.object({
  role: z.enum(['trainer', 'lifter']),
  identifier: z
    .string()
    .trim()
    .pipe(z.union([z.email(), z.string().regex(PHONE_PATTERN)])),
  isAdult: z.boolean().refine(Boolean),
});

export type WelcomeValues = z.infer<typeof welcomeSchema>;

export const displayNameSchema = z.object({
  displayName: z.string().trim().min(1).max(MAX_NAME_LENGTH),
});
