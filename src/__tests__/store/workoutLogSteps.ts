import { SAMPLE_WORKOUT_ID } from '../../../dev/stand-in-server/sampleWorkout';
import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import {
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
import { useLiveSessionStore } from '../../store/liveSessionStore';
import { useSetQueueStore } from '../../store/setQueueStore';
import { loadWorkoutLog } from '../../store/workoutLogStorage';
import type { LiveSession } from '../../types/liveSession';
import { editRow } from '../../utils/session/rowEdits';
import { completeRow } from '../../utils/session/setCompletion';

export const BATCH_PATH = /^\/sets\/batch$/;
export const device = createFakeDevice();

export function initializeAppForEachTest(): void {
  serveStandInForEachTest();
  beforeEach(() => initializeApp({ device, apiBaseUrl: standIn.url }));
  afterEach(closeAccount);
}

export async function signIn(email: string): Promise<string> {
  const account = standIn.signIn(email);
  await closeAccount();
  await openAccount(account);
  await loadWorkoutLog(account.user.id);
  return account.user.id;
}

export async function startSession(email = 'kabir@example.com') {
  const ownerId = await signIn(email);
  const remote = await api.post('/sessions/start', {
    body: { programDayRef: SAMPLE_WORKOUT_ID },
  });
  await openLiveSession(ownerId, remote);
  return { ownerId, sessionId: remote.id };
}

export async function restartApp(ownerId: string) {
  const authState = useAuthStore.getState();
  await resetStores();
  useAuthStore.setState(authState);
  await loadWorkoutLog(ownerId);
}

export const getSession = () =>
  useLiveSessionStore.getState().sessions[0] as LiveSession;
export const getQueue = () => useSetQueueStore.getState().queue;
export const editSession = (edit: (session: LiveSession) => LiveSession) =>
  editLiveSession(getSession().id, edit);
export const logRow = (rowId: string) =>
  editSession((session) => completeRow(session, rowId, createId(), Date.now()));
export const changeWeight = (rowId: string, weightKg: number) =>
  editSession((session) =>
    editRow(
      session,
      rowId,
      { weightKg, reps: 8, seconds: null, rpe: null },
      'working'
    )
  );
