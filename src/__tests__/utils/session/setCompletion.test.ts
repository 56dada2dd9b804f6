import { SAMPLE_PRESCRIPTION } from '../../../../dev/stand-in-server/sampleWorkout';
import {
  completeCountdown,
  reopenRow,
  startCountdown,
} from '../../../utils/session/setCompletion';
import {
  buildLiveSession,
  getBenchRowId,
  listLoggedSets,
  logRows,
  PLANK,
  START_MS,
} from './fixtures';

const PLANK_ROW_ID = 'plank-entry:0';

const logFirstBenchSet = () =>
  logRows(buildLiveSession(SAMPLE_PRESCRIPTION), getBenchRowId(0));

test.each([
  [30_000, 30],
  [600_000, 45],
])(
  'a countdown that stops after %i ms logs %i seconds',
  (elapsedMs, expectedSeconds) => {
    const started = startCountdown(
      buildLiveSession([PLANK]),
      PLANK_ROW_ID,
      START_MS
    );

    const [set] = listLoggedSets(
      completeCountdown(started, 'set', START_MS + elapsedMs)
    );

    expect(set?.seconds).toBe(expectedSeconds);
  }
);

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
