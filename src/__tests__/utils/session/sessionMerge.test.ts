import { SAMPLE_EXERCISES } from '../../../../dev/stand-in-server/sampleWorkout';
import { deleteRow } from '../../../utils/session/rowEdits';
import { mergeSession } from '../../../utils/session/sessionMerge';
import { collectSetChanges } from '../../../utils/session/setChanges';
import {
  BENCH,
  buildLiveSession,
  buildRemoteSession,
  DIP,
  getBenchRowId,
  listExerciseIds,
  listLoggedSets,
  logRows,
  PRESS,
} from './fixtures';

const logged = logRows(buildLiveSession([BENCH]), getBenchRowId(0));
const sets = listLoggedSets(logged);

test('a response from before a deletion does not restore the set', () => {
  const { session } = collectSetChanges(
    logged,
    deleteRow(logged, getBenchRowId(0))
  );

  expect(
    listLoggedSets(mergeSession(session, buildRemoteSession({ sets }), []))
  ).toEqual([]);
});

test('a response from before a set was logged does not remove it', () => {
  expect(mergeSession(logged, buildRemoteSession(), [])).toBe(logged);
});

test('a set deleted on another phone is removed', () => {
  const remote = buildRemoteSession({ deletedSetIds: [getBenchRowId(0)] });

  expect(listLoggedSets(mergeSession(logged, remote, []))).toEqual([]);
});

test('two phones that log the same row keep both sets', () => {
  const remote = buildRemoteSession({
    sets: sets.map((set) => ({ ...set, id: 'other' })),
  });

  expect(listLoggedSets(mergeSession(logged, remote, []))).toHaveLength(2);
});

test('a swap made on another phone is repeated', () => {
  const remote = buildRemoteSession({
    prescription: [BENCH],
    exercises: [...SAMPLE_EXERCISES, DIP],
    sets: sets.map((set) => ({ ...set, exerciseId: 'dip' })),
  });

  expect(listExerciseIds(mergeSession(undefined, remote, []))).toEqual(['dip']);
});

test('a changed prescription leaves the open session unchanged', () => {
  const remote = buildRemoteSession({ prescription: [PRESS], sets });

  expect(mergeSession(logged, remote, [])).toBe(logged);
});
