import { addRow, createRow } from '../../../utils/session/rowEdits';
import { findNextRow } from '../../../utils/session/setOrder';
import {
  BENCH,
  buildLiveSession,
  getBenchRowId,
  getPressRowId,
  logRows,
  PRESS,
  SUPERSET,
} from './fixtures';

test('a superset alternates its exercises', () => {
  const session = logRows(buildLiveSession(SUPERSET), getBenchRowId(0));

  expect(findNextRow(session)?.row.id).toBe(getPressRowId(0));
});

test.each([
  [[getBenchRowId(0)], undefined],
  [[getBenchRowId(0), getPressRowId(0)], 120],
])('a superset rests only after its round: %j', (rowIds, expectedSec) => {
  expect(
    logRows(buildLiveSession(SUPERSET), ...rowIds).timer?.durationSec
  ).toBe(expectedSec);
});

test('no rest precedes a drop set', () => {
  const session = addRow(
    buildLiveSession([BENCH]),
    BENCH.id,
    createRow('drop', 'drop')
  );

  expect(logRows(session, getBenchRowId(2)).timer).toBeNull();
});

test('the next set follows the exercise that was logged last', () => {
  const session = logRows(buildLiveSession([BENCH, PRESS]), getPressRowId(0));

  expect(findNextRow(session)?.row.id).toBe(getPressRowId(1));
});
