import {
  type ExerciseFilter,
  searchExercises,
} from '../../utils/exerciseSearch';

type Item = Parameters<typeof searchExercises>[0][number];

function createExercise(
  name: string,
  terms: string,
  overrides: Partial<Item> = {}
): Item {
  return {
    id: name,
    name,
    aliases: [],
    searchTerms: terms.split(' '),
    primaryMuscle: 'chest',
    equipment: 'barbell',
    ...overrides,
  };
}

const EXERCISES = [
  createExercise('Incline dumbbell press', 'incline dumbbell press bench db', {
    equipment: 'dumbbell',
  }),
  createExercise('Dumbbell bench press', 'dumbbell bench press db', {
    equipment: 'dumbbell',
  }),
  createExercise('Bench press', 'bench press barbell'),
  createExercise(
    'Dumbbell Romanian deadlift',
    'dumbbell romanian deadlift rdl db',
    { primaryMuscle: 'hamstrings', equipment: 'dumbbell' }
  ),
  createExercise('Romanian deadlift', 'romanian deadlift rdl', {
    primaryMuscle: 'hamstrings',
    aliases: ['RDL'],
  }),
  createExercise('दंड बैठक', 'दंड बैठक', { primaryMuscle: 'quads' }),
];

function searchNames(
  filter: Partial<ExerciseFilter>,
  recentIds: string[] = []
) {
  return searchExercises(
    EXERCISES,
    { text: '', muscle: null, equipment: [], ...filter },
    recentIds
  ).map(({ name }) => name);
}

test.each([
  ['RDL', 'Romanian deadlift'],
  ['db bench', 'Dumbbell bench press'],
  ['press incline', 'Incline dumbbell press'],
  ['Bench Press', 'Bench press'],
  ['  deadlifts, db ', 'Dumbbell Romanian deadlift'],
  ['बैठ', 'दंड बैठक'],
])('"%s" finds %s first', (text, expected) => {
  expect(searchNames({ text })[0]).toBe(expected);
});

test('a word matches only from its start', () => {
  expect(searchNames({ text: 'ench' })).toEqual([]);
});

test('recent exercises come first, the latest on top', () => {
  const names = searchNames({}, ['Romanian deadlift', 'Bench press']);

  expect(names.slice(0, 3)).toEqual([
    'Romanian deadlift',
    'Bench press',
    'Incline dumbbell press',
  ]);
});

test('a match in the name beats a recent match by alias', () => {
  const names = searchNames({ text: 'db bench' }, ['Incline dumbbell press']);

  expect(names[0]).toBe('Dumbbell bench press');
});

test('the muscle and equipment filters both apply', () => {
  expect(
    searchNames({ muscle: 'hamstrings', equipment: ['dumbbell'] })
  ).toEqual(['Dumbbell Romanian deadlift']);
});
