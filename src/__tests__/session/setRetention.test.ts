import { SAMPLE_PRESCRIPTION } from '../../../dev/stand-in-server/sampleWorkout';
import { removeEntry } from '../../utils/session/entryEdits';
import { reopenRow, startCountdown } from '../../utils/session/setCompletion';
import {
  buildLiveSession,
  getBenchRowId,
  listLoggedSets,
  logRows,
  START_MS,
} from './sessionFixtures';

const PLANK_ROW_ID = 'plank-entry:0';

const logFirstBenchSet = () =>
  logRows(buildLiveSession(SAMPLE_PRESCRIPTION), getBenchRowId(0));

test('removing an exercise keeps a set that was logged meanwhile', () => {
  const session = removeEntry(logFirstBenchSet(), 'bench-press-entry');

  expect(listLoggedSets(session)).toHaveLength(1);
});

test('logging another set keeps a running countdown', () => {
  const timing = startCountdown(logFirstBenchSet(), PLANK_ROW_ID, START_MS);

  const { timer } = logRows(timing, getBenchRowId(1));

  expect(timer?.rowId).toBe(PLANK_ROW_ID);
});

test('undoing another set keeps a running countdown', () => {
  const timing = startCountdown(logFirstBenchSet(), PLANK_ROW_ID, START_MS);

  const { timer } = reopenRow(timing, getBenchRowId(0));

  expect(timer?.rowId).toBe(PLANK_ROW_ID);
});

test('undoing a set ends its rest', () => {
  expect(reopenRow(logFirstBenchSet(), getBenchRowId(0)).timer).toBeNull();
});
