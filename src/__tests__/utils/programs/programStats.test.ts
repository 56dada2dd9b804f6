import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import { setSupersetLink } from '../../../utils/programs/exerciseEdits';
import {
  countSetsByMuscle,
  estimateDayMinutes,
} from '../../../utils/programs/programStats';
import { addWarmUpSet, deleteSet } from '../../../utils/programs/setEdits';
import { BENCH, createWeeks, CURL, FIRST_SET, PLANK, SQUAT } from './fixtures';

// The expected values are those of the server's tests of program_stats.py.

const getExercises = (weeks: BuilderWeek[]) => weeks[0]?.[0]?.exercises ?? [];

test('a day adds warm-up, setup, work and rest', () => {
  const weeks = deleteSet(createWeeks([PLANK, SQUAT, BENCH]), FIRST_SET);

  expect(estimateDayMinutes(getExercises(weeks))).toBe(30);
});

test('a superset rests once a round', () => {
  const weeks = setSupersetLink(createWeeks([SQUAT, BENCH]), FIRST_SET, true);

  expect(estimateDayMinutes(getExercises(weeks))).toBe(15);
});

function countSets([days = []]: BuilderWeek[]) {
  return countSetsByMuscle(
    days,
    new Map([
      [
        'squat',
        {
          primaryMuscle: 'quads',
          secondaryMuscles: ['glutes'],
          movementPattern: 'squat',
        },
      ],
      [
        'bench',
        {
          primaryMuscle: 'glutes',
          secondaryMuscles: [],
          movementPattern: null,
        },
      ],
      [
        'curl',
        {
          primaryMuscle: 'quads',
          secondaryMuscles: [],
          movementPattern: 'conditioning',
        },
      ],
    ])
  );
}

test('a secondary muscle counts half', () => {
  expect(countSets(createWeeks([SQUAT, BENCH]))).toEqual([
    { muscle: 'glutes', setCount: 4.5 },
    { muscle: 'quads', setCount: 3 },
  ]);
});

test('a warm-up set does not count', () => {
  expect(countSets(addWarmUpSet(createWeeks([BENCH]), FIRST_SET))).toEqual([
    { muscle: 'glutes', setCount: 3 },
  ]);
});

test('conditioning does not count', () => {
  expect(countSets(createWeeks([CURL]))).toEqual([]);
});
