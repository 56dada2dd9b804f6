import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

const shortText = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const clientDetailsSchema = z.object({
  name: shortText,
  goal: shortText,
});

export type ClientDetailsValues = z.infer<typeof clientDetailsSchema>;

export const clientNoteSchema = z.object({
  text: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
});
