import type { Slug } from 'react-native-body-highlighter';

export type BodySide = 'front' | 'back';

/** A square of the body drawing, in units of its 724 x 1448 view box. */
export type BodyCrop = {
  centerY: number;
  size: number;
  visibleSlugs: readonly Slug[];
};

const TORSO_SLUGS: Slug[] = [
  'neck',
  'trapezius',
  'deltoids',
  'chest',
  'upper-back',
  'lower-back',
  'biceps',
  'triceps',
  'abs',
  'obliques',
];
const THIGH_SLUGS: Slug[] = ['gluteal', 'quadriceps', 'hamstring', 'adductors'];
const SHIN_SLUGS: Slug[] = ['knees', 'tibialis', 'calves', 'ankles'];

export const ALL_SLUGS: Slug[] = [
  ...TORSO_SLUGS,
  ...THIGH_SLUGS,
  ...SHIN_SLUGS,
  'forearm',
  'hands',
  'feet',
  'head',
  'hair',
];

const CROPS = {
  chest: { centerY: 450, size: 440, visibleSlugs: TORSO_SLUGS },
  waist: { centerY: 530, size: 440, visibleSlugs: TORSO_SLUGS },
  arms: { centerY: 520, size: 560, visibleSlugs: [...TORSO_SLUGS, 'forearm'] },
  hips: {
    centerY: 720,
    size: 380,
    visibleSlugs: [...THIGH_SLUGS, 'lower-back'],
  },
  thighs: { centerY: 830, size: 420, visibleSlugs: [...THIGH_SLUGS, 'knees'] },
  shins: {
    centerY: 1150,
    size: 380,
    visibleSlugs: [...SHIN_SLUGS, 'hamstring'],
  },
} satisfies Record<string, BodyCrop>;

export const MUSCLE_REGIONS = {
  chest: { slug: 'chest', side: 'front', crop: CROPS.chest },
  back: { slug: 'upper-back', side: 'back', crop: CROPS.chest },
  traps: { slug: 'trapezius', side: 'back', crop: CROPS.chest },
  lower_back: { slug: 'lower-back', side: 'back', crop: CROPS.waist },
  shoulders: { slug: 'deltoids', side: 'front', crop: CROPS.chest },
  biceps: { slug: 'biceps', side: 'front', crop: CROPS.chest },
  triceps: { slug: 'triceps', side: 'back', crop: CROPS.chest },
  forearms: { slug: 'forearm', side: 'front', crop: CROPS.arms },
  abs: { slug: 'abs', side: 'front', crop: CROPS.waist },
  obliques: { slug: 'obliques', side: 'front', crop: CROPS.waist },
  glutes: { slug: 'gluteal', side: 'back', crop: CROPS.hips },
  quads: { slug: 'quadriceps', side: 'front', crop: CROPS.thighs },
  hamstrings: { slug: 'hamstring', side: 'back', crop: CROPS.thighs },
  adductors: { slug: 'adductors', side: 'front', crop: CROPS.thighs },
  calves: { slug: 'calves', side: 'back', crop: CROPS.shins },
} satisfies Record<string, { slug: Slug; side: BodySide; crop: BodyCrop }>;

export type Muscle = keyof typeof MUSCLE_REGIONS;

export const MUSCLES = Object.keys(MUSCLE_REGIONS) as Muscle[];

/** 1 is the darkest highlight and 3 the brightest. */
export type MuscleIntensities = Partial<Record<Muscle, 1 | 2 | 3>>;

export function getMuscleIntensities(
  primaryMuscles: readonly Muscle[],
  secondaryMuscles: readonly Muscle[] = []
): MuscleIntensities {
  const intensities: MuscleIntensities = {};
  for (const muscle of secondaryMuscles) {
    intensities[muscle] = 1;
  }
  for (const muscle of primaryMuscles) {
    intensities[muscle] = 3;
  }
  return intensities;
}
