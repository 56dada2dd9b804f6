import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from './accounts';

type ProgramShape = {
  weekCount?: number;
  dayCount?: number;
  exerciseIds?: string[];
};

const DEFAULT_SET: Schemas['PrescribedSet'] = {
  type: 'reps',
  kind: 'working',
  reps: null,
  repRange: [8, 10],
  seconds: null,
  pct1RM: 0.7,
  loadKg: null,
  tempo: '',
  restSec: 120,
  note: '',
};

/** Each exercise has 3 sets of 8-10 reps at 70%, and each week is the same. */
export function buildProgramDays({
  weekCount = 2,
  dayCount = 1,
  exerciseIds = ['back-squat'],
}: ProgramShape = {}): Schemas['ProgramDay'][] {
  return Array.from({ length: weekCount * dayCount }, (_, index) => ({
    id: `day-${(index % dayCount) + 1}`,
    week: Math.floor(index / dayCount) + 1,
    title: `Workout ${'ABCDEFG'[index % dayCount]}`,
    exercises: exerciseIds.map((exerciseId, rowIndex) => ({
      id: `row-${rowIndex + 1}`,
      exerciseId,
      isSupersetWithNext: false,
      sets: [DEFAULT_SET, DEFAULT_SET, DEFAULT_SET],
    })),
  }));
}

export function createProgramDraft(
  owner: TestAccount,
  { clientId, ...shape }: ProgramShape & { clientId?: string } = {}
) {
  return owner.api.post('/programs', {
    body: {
      clientId,
      title: 'Strength base',
      weeks: shape.weekCount ?? 2,
      days: buildProgramDays(shape),
    },
  });
}

export function saveTestedMax(
  athlete: TestAccount,
  exerciseId: string,
  kg: number
) {
  return athlete.api.put('/users/{userId}/one-rep-maxes/{exerciseId}', {
    path: { userId: athlete.user.id, exerciseId },
    body: { kg, source: 'tested' },
  });
}
