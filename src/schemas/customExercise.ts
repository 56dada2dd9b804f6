import { z } from 'zod';

import type { Schemas } from '../services/api/types';
import { MAX_NAME_LENGTH } from './limits';

export const MAX_CUE_COUNT = 5;
export const MAX_CUE_LENGTH = 200;

export const customExerciseSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  primaryMuscle: z
    .custom<Schemas['Muscle'] | null>()
    .pipe(z.custom<Schemas['Muscle']>((muscle) => muscle !== null)),
  secondaryMuscles: z.custom<Schemas['Muscle'][]>(),
  equipment: z.custom<Schemas['Equipment']>(),
  loadType: z.custom<Schemas['LoadType']>(),
  isIsolation: z.boolean(),
  cues: z
    .string()
    .transform((text) =>
      text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
    )
    .pipe(
      z
        .custom<string[]>()
        .refine(
          (cues) =>
            cues.length <= MAX_CUE_COUNT &&
            cues.every((cue) => cue.length <= MAX_CUE_LENGTH)
        )
    ),
  videoUrl: z
    .string()
    .trim()
    .max(500)
    .regex(/^(https:\/\/[^\s/]+\.\S+)?$/)
    .transform((url) => url || null),
});

export type CustomExerciseValues = z.input<typeof customExerciseSchema>;
