import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { SAMPLE_WORKOUT_ID } from '../../../dev/stand-in-server/sampleWorkout';
import type { Fault } from '../../../dev/stand-in-server/server';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import {
  listServerSets,
  serveStandInForEachTest,
  standIn,
} from '../../../test/support/standInServer';
import { resetStores } from '../../../test/support/storeRegistry';
import { initializeApp } from '../../initializeApp';
import { api } from '../../services/api/client';
import { createId } from '../../services/ids';
import { closeAccount, openAccount, useAuthStore } from '../../store/authStore';
import {
  editLiveSession,
  openLiveSession,
} from '../../store/liveSessionActions';
import { refreshLiveSessions } from '../../store/liveSessionRefresh';
import { useLiveSessionStore } from '../../store/liveSessionStore';
import { useSetQueueStore } from '../../store/setQueueStore';
import { flushSetQueue, startSetQueueUpload } from '../../store/setQueueUpload';
import { loadWorkoutLog } from '../../store/workoutLogStorage';
import type { LiveSession, LoggedSet } from '../../types/liveSession';
import { ApiError } from '../../utils/apiError';
import { moveEntry } from '../../utils/session/entryEdits';
import {
  addRow,
  createRow,
  deleteRow,
  editRow,
  undoRow,
} from '../../utils/session/rowEdits';
import { completeRow } from '../../utils/session/setCompletion';
import { getBenchRowId, listLoggedSets } from './sessionFixtures';

const BATCH_PATH = /^\/sets\/batch$/;
const device = createFakeDevice();

serveStandInForEachTest();
beforeEach(() => initializeApp({ device, apiBaseUrl: standIn.url }));
afterEach(closeAccount);

async function signIn(email: string): Promise<string> {
  const account = standIn.signIn(email);
  await closeAccount();
  await openAccount(account);
  await loadWorkoutLog(account.user.id);
  return account.user.id;
}

async function startSession(email = 'kabir@example.com') {
  const ownerId = await signIn(email);
  const remote = await api.post('/sessions/start', {
    body: { programDayRef: SAMPLE_WORKOUT_ID },
  });
  await openLiveSession(ownerId, remote);
  return { ownerId, sessionId: remote.id };
}

async function restartApp(ownerId: string) {
  const authState = useAuthStore.getState();
  await resetStores();
  useAuthStore.setState(authState);
  await loadWorkoutLog(ownerId);
}

const getSession = () =>
  useLiveSessionStore.getState().sessions[0] as LiveSession;
const getQueue = () => useSetQueueStore.getState().queue;
const editSession = (edit: (session: LiveSession) => LiveSession) =>
  editLiveSession(getSession().id, edit);
const logRow = (rowId: string) =>
  editSession((session) => completeRow(session, rowId, createId(), Date.now()));
const changeWeight = (rowId: string, weightKg: number) =>
  editSession((session) =>
    editRow(
      session,
      rowId,
      { weightKg, reps: 8, seconds: null, rpe: null },
      'working'
    )
  );

test('a set whose response is lost is stored once', async () => {
  await startSession();
  await logRow(getBenchRowId(0));
  standIn.injectFault(BATCH_PATH, { type: 'drop_response' });
  await expect(flushSetQueue()).rejects.toMatchObject({ code: 'network' });

  await flushSetQueue();

  expect([listServerSets().length, getQueue().length]).toEqual([1, 0]);
});

test.each([429, 503])('an upload that gets %i is retried', async (status) => {
  await startSession();
  standIn.injectFault(BATCH_PATH, {
    type: 'refuse',
    status,
    code: 'unavailable',
  });
  const stopUpload = startSetQueueUpload();

  await logRow(getBenchRowId(0));

  await waitFor(() => expect(getQueue()).toEqual([]), { timeout: 15_000 });
  stopUpload();
  expect(listServerSets()).toHaveLength(1);
});

test('an edit made while its set is uploading is not lost', async () => {
  await startSession();
  await logRow(getBenchRowId(0));

  await Promise.all([flushSetQueue(), changeWeight(getBenchRowId(0), 65)]);

  expect(listServerSets()).toMatchObject([{ weightKg: 65, revision: 2 }]);
});

test('sets upload oldest first', async () => {
  await startSession();
  for (const index of [2, 0, 1]) await logRow(getBenchRowId(index));

  await flushSetQueue();

  expect(listServerSets().map(({ setPosition }) => setPosition)).toEqual([
    2, 0, 1,
  ]);
});

test('a set that the device cannot store is not shown as logged', async () => {
  await startSession();
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(logRow(getBenchRowId(0))).rejects.toThrow('disk full');

  expect(listLoggedSets(getSession())).toEqual([]);
});

test('a set and its queue entry are stored in one write', async () => {
  await startSession();
  // The library's mock implements setItem with multiSet.
  const { mock } = jest.mocked(AsyncStorage.multiSet).mockClear();

  await logRow(getBenchRowId(0));

  expect(mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
});

describe('after another phone has stored the same revision of a set', () => {
  async function storeOtherPhonesEdit(weightKg: number) {
    await startSession();
    await logRow(getBenchRowId(0));
    await flushSetQueue();
    const sets = listServerSets().map((set) => ({
      ...set,
      weightKg,
      revision: 2,
    }));
    await api.post('/sets/batch', { body: { sets } });
  }

  test('an edit gives way to the stored weight', async () => {
    await storeOtherPhonesEdit(70);
    await changeWeight(getBenchRowId(0), 65);

    await flushSetQueue();

    expect(listLoggedSets(getSession())).toMatchObject([{ weightKg: 70 }]);
  });

  test('a deletion gives way to the stored set', async () => {
    await storeOtherPhonesEdit(70);
    await editSession((session) => undoRow(session, getBenchRowId(0)));

    await flushSetQueue();

    expect(listLoggedSets(getSession())).toMatchObject([{ weightKg: 70 }]);
  });

  test('a failed fetch of the stored weight is repeated by the next upload', async () => {
    await storeOtherPhonesEdit(70);
    await changeWeight(getBenchRowId(0), 65);
    standIn.injectFault(/^\/sessions\//, { type: 'drop_response' });
    await expect(flushSetQueue()).rejects.toMatchObject({ code: 'network' });

    await flushSetQueue();

    expect(listLoggedSets(getSession())).toMatchObject([{ weightKg: 70 }]);
  });
});

test('after a token expires, queued sets upload only as their owner', async () => {
  const { ownerId } = await startSession();
  await logRow(getBenchRowId(0));
  standIn.injectFault(BATCH_PATH, {
    type: 'refuse',
    status: 401,
    code: 'unauthorized',
  });
  await expect(flushSetQueue()).rejects.toMatchObject({ status: 401 });
  await signIn('priya@example.com');
  await flushSetQueue();

  await signIn('kabir@example.com');
  await flushSetQueue();

  const uploads = standIn.requests.filter(({ path }) => BATCH_PATH.test(path));
  expect(uploads.map(({ userId }) => userId)).toEqual([ownerId, ownerId]);
  expect(listServerSets()).toHaveLength(1);
});

test('a second phone resumes the session, and the first phone’s queued sets reach it', async () => {
  const { ownerId, sessionId } = await startSession();
  await logRow(getBenchRowId(0));
  await logRow(getBenchRowId(1));
  const firstPhoneStorage = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys()
  );
  async function switchPhone(storage: typeof firstPhoneStorage) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storage as [string, string][]);
    await restartApp(ownerId);
    await flushSetQueue();
    await refreshLiveSessions(ownerId);
  }
  await switchPhone([]);
  const secondPhoneStorage = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys()
  );
  expect(getSession().id).toBe(sessionId);

  await switchPhone(firstPhoneStorage);
  await switchPhone(secondPhoneStorage);

  expect(listLoggedSets(getSession())).toHaveLength(2);
});

describe('under any interleaving of edits and failures', () => {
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
        restart: () =>
          Promise.all(pendingCalls).then(() => restartApp(ownerId)),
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

  test('the server ends with exactly the sets that the user last saw', async () => {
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
});
