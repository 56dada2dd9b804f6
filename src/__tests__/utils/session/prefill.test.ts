import { applySuggestion } from '../../../utils/session/entryEdits';
import { addRow, createRow, editRow } from '../../../utils/session/rowEdits';
import {
  BENCH,
  BENCH_LAST_VALUES,
  buildLiveSession,
  getBenchRowId,
  listRowValues,
  listWeights,
  UNLOADED_BENCH,
} from './fixtures';

test.each([
  ['the prescribed load', BENCH, BENCH_LAST_VALUES, 55],
  ['the suggestion', UNLOADED_BENCH, BENCH_LAST_VALUES, 62.5],
  ['last time', UNLOADED_BENCH, { ...BENCH_LAST_VALUES, suggestion: null }, 60],
  ['nothing, and stays blank', UNLOADED_BENCH, undefined, null],
])(
  'a row takes its weight from %s',
  (_source, prescribed, lastValues, expectedKg) => {
    const [values] = listRowValues(buildLiveSession([prescribed], lastValues));

    expect(values).toEqual({
      weightKg: expectedKg,
      reps: 8,
      seconds: null,
      rpe: null,
    });
  }
);

test('an applied suggestion replaces the prescribed load', () => {
  const session = applySuggestion(
    buildLiveSession([BENCH], BENCH_LAST_VALUES),
    BENCH.id
  );

  expect(listWeights(session)).toEqual([62.5, 62.5, 62.5]);
});

test('a new weight applies to the later rows, and its RPE does not', () => {
  const values = { weightKg: 57.5, reps: 9, seconds: null, rpe: 8 };

  const session = editRow(
    buildLiveSession([BENCH]),
    getBenchRowId(1),
    values,
    'working'
  );

  expect(
    listRowValues(session).map(({ weightKg, rpe }) => [weightKg, rpe])
  ).toEqual([
    [55, null],
    [57.5, 8],
    [57.5, null],
  ]);
});

test('an added set repeats the row above', () => {
  const session = addRow(
    buildLiveSession([BENCH]),
    BENCH.id,
    createRow('added', 'working')
  );

  expect(listWeights(session)).toEqual([55, 55, 55, 55]);
});
