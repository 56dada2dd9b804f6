import { moveEntry } from '../../../utils/session/entryEdits';
import { collectSetChanges } from '../../../utils/session/setChanges';
import {
  BENCH,
  buildLiveSession,
  getBenchRowId,
  logRows,
  PRESS,
} from './fixtures';

test('moving an exercise queues its sets with their new position', () => {
  const logged = logRows(buildLiveSession([BENCH, PRESS]), getBenchRowId(0));

  const { changes } = collectSetChanges(logged, moveEntry(logged, BENCH.id, 1));

  expect(
    changes.map(({ set }) => [set.exercisePosition, set.revision])
  ).toEqual([[1, 2]]);
});
