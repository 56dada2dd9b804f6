import { differenceInYears } from 'date-fns/differenceInYears';
import { z } from 'zod';

import { enums } from '../i18n/en/enums';
import { parseDate } from '../utils/dates';
import { MAX_NOTE_LENGTH } from './limits';

const ADULT_AGE_YEARS = 18;

export const MIN_BODY_WEIGHT_KG = 25;
export const MAX_BODY_WEIGHT_KG = 350;

const HEALTH_QUESTION_IDS = [
  'heart',
  'chest_pain',
  'dizziness',
  'chronic_illness',
  'bone_or_joint',
  'pregnancy',
  'eating_disorder',
  'supervision',
] as const;

function createEnumSchema<Value extends string>(labels: Record<Value, string>) {
  return z.enum(Object.keys(labels) as [Value, ...Value[]]);
}

export function calculateAge(birthDate: string): number {
  return differenceInYears(new Date(), parseDate(birthDate));
}

export const intakeSchema = z.object({
  goal: createEnumSchema(enums.goal),
  birthDate: z
    .string()
    .refine((birthDate) => calculateAge(birthDate) >= ADULT_AGE_YEARS),
  sex: createEnumSchema(enums.sex),
  heightCm: z.number().min(100).max(250),
  weightKg: z.number().min(MIN_BODY_WEIGHT_KG).max(MAX_BODY_WEIGHT_KG),
  experience: createEnumSchema(enums.experience),
  daysPerWeek: z.number(),
  sessionMinutes: z.number(),
  equipment: z.array(createEnumSchema(enums.equipment)),
  injuryAreas: z.array(createEnumSchema(enums.injuryArea)),
  injuries: z.string().trim().max(MAX_NOTE_LENGTH),
  dietType: createEnumSchema(enums.dietType),
  allergens: z.array(createEnumSchema(enums.allergen)),
  confirmedFoodIds: z.array(z.string()),
  excludedFoodIds: z.array(z.string()),
  healthAnswers: z.record(z.enum(HEALTH_QUESTION_IDS), z.boolean()),
  aiConsent: z.boolean(),
});

export type IntakeValues = z.infer<typeof intakeSchema>;

export const INITIAL_INTAKE_VALUES: Partial<IntakeValues> = {
  daysPerWeek: 3,
  sessionMinutes: 60,
  equipment: [],
  injuryAreas: [],
  injuries: '',
  allergens: [],
  confirmedFoodIds: [],
  excludedFoodIds: [],
};

/** The steps in order, each with the fields that it validates. */
export const INTAKE_STEP_FIELDS = {
  goal: ['goal'],
  body: ['birthDate', 'sex', 'heightCm', 'weightKg'],
  experience: ['experience'],
  schedule: ['daysPerWeek', 'sessionMinutes'],
  equipment: ['equipment'],
  injuries: ['injuryAreas', 'injuries'],
  diet: ['dietType', 'allergens'],
  foods: ['confirmedFoodIds', 'excludedFoodIds'],
  health: ['healthAnswers'],
  consent: ['aiConsent'],
} as const satisfies Record<string, (keyof IntakeValues)[]>;

export type IntakeStep = keyof typeof INTAKE_STEP_FIELDS;

export const INTAKE_STEPS = Object.keys(INTAKE_STEP_FIELDS) as IntakeStep[];
