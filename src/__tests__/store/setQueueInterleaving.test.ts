import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import type { Fault } from '../../../dev/stand-in-server/server';
import { listServerSets, standIn } from '../../../test/support/standInServer';
import { createId } from '../../services/ids';
import { refreshLiveSessions } from '../../store/liveSessionRefresh';
import { flushSetQueue } from '../../store/setQueueUpload';
import type { LoggedSet } from '../../types/liveSession';
import { ApiError } from '../../utils/apiError';
import { moveEntry } from '../../utils/session/entryEdits';
import {
  addRow,
  createRow,
  deleteRow,
  undoRow,
} from '../../utils/session/rowEdits';
import { listLoggedSets } from '../utils/session/fixtures';
import {
  BATCH_PATH,
  changeWeight,
  device,
  editSession,
  getSession,
  initializeAppForEachTest,
  logRow,
  restartApp,
  startSession,
} from './workoutLogSteps';

initializeAppForEachTest();

const FAULTS: Fault[] = [
  { type: 'drop_response' },
  { type: 'refuse', status: 503, code: 'unavailable' },
];
const COMMANDS = [
  'log',
  'edit',
  'undo',
  'delete',
  'add',
  'move',
  'restart',
  'upload',
  'refresh',
  'settle',
  'fault',
  'offline',
  'online',
] as const;
const stepArbitrary = fc.record({
  command: fc.constantFrom(
    ...COMMANDS,
    'log',
    'log',
    'log',
    'upload',
    'upload'
  ),
  value: fc.nat({ max: 200 }),
});
type Step = { command: (typeof COMMANDS)[number]; value: number };

const indexSetValues = (sets: LoggedSet[]) =>
  Object.fromEntries(
    sets.map(({ id, weightKg, exercisePosition, setPosition }) => [
      id,
      [weightKg, exercisePosition, setPosition],
    ])
  );

function allowApiError(error: unknown) {
  if (!(error instanceof ApiError)) throw error;
}

async function runSteps(ownerId: string, steps: Step[]) {
  const pendingCalls: Promise<void>[] = [];
  // The rows that the user logged, tracked apart from the store.
  const loggedRowIds = new Set<string>();
  for (const { command, value } of steps) {
    const { entries } = getSession();
    const entryId = String(entries[value % entries.length]?.id);
    const rows = entries
      .flatMap((entry) => entry.rows)
      .filter(
        ({ prescribedSetIndex }) =>
          command !== 'delete' || prescribedSetIndex !== 0
      );
    const rowId = String(rows[value % rows.length]?.id);
    const actions: Record<Step['command'], () => unknown> = {
      log: () => logRow(rowId).then(() => loggedRowIds.add(rowId)),
      edit: () => changeWeight(rowId, value),
      undo: () =>
        editSession((session) => undoRow(session, rowId)).then(() =>
          loggedRowIds.delete(rowId)
        ),
      delete: () =>
        editSession((session) => deleteRow(session, rowId)).then(() =>
          loggedRowIds.delete(rowId)
        ),
      add: () =>
        editSession((session) =>
          addRow(session, entryId, createRow(createId(), 'working'))
        ),
      move: () => editSession((session) => moveEntry(session, entryId, 1)),
      restart: () => Promise.all(pendingCalls).then(() => restartApp(ownerId)),
      upload: () => pendingCalls.push(flushSetQueue().catch(allowApiError)),
      refresh: () =>
        pendingCalls.push(refreshLiveSessions(ownerId).catch(allowApiError)),
      settle: () => Promise.all(pendingCalls),
      fault: () =>
        standIn.injectFault(
          BATCH_PATH,
          FAULTS[value % FAULTS.length] as Fault,
          1 + (value % 3)
        ),
      offline: () => device.network.setOnline(false),
      online: () => device.network.setOnline(true),
    };
    await actions[command]();
  }
  await Promise.all(pendingCalls);
  return loggedRowIds;
}

test('under any interleaving of edits and failures, the server ends with exactly the sets that the user last saw', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (steps) => {
      await AsyncStorage.clear();
      const { ownerId, sessionId } = await startSession(
        `${createId()}@example.com`
      );
      const loggedRowIds = await runSteps(ownerId, steps);
      const lastSeenSets = listLoggedSets(getSession());

      standIn.clearFaults();
      device.network.setOnline(true);
      await restartApp(ownerId);
      await flushSetQueue();

      expect(lastSeenSets).toHaveLength(loggedRowIds.size);
      expect(indexSetValues(listServerSets(sessionId))).toEqual(
        indexSetValues(lastSeenSets)
      );
    }
  );

  await fc.assert(property, { seed: 20_270_111, numRuns: 200 });
});
