import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { listServerSets, standIn } from '../../../test/support/standInServer';
import { api } from '../../services/api/client';
import { refreshLiveSessions } from '../../store/liveSessionRefresh';
import { flushSetQueue, startSetQueueUpload } from '../../store/setQueueUpload';
import { undoRow } from '../../utils/session/rowEdits';
import { getBenchRowId, listLoggedSets } from '../utils/session/fixtures';
import {
  BATCH_PATH,
  changeWeight,
  editSession,
  getQueue,
  getSession,
  initializeAppForEachTest,
  logRow,
  restartApp,
  signIn,
  startSession,
} from './workoutLogSteps';

initializeAppForEachTest();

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
