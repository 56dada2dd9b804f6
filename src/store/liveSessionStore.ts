import { create } from 'zustand';

import type { LiveSession } from '../types/liveSession';

type LiveSessionState = {
  /** The user whose sessions and set queue are in memory; null until they load. */
  ownerId: string | null;
  /** Changed only through `commitWorkoutLog`. */
  sessions: LiveSession[];
};

export const useLiveSessionStore = create<LiveSessionState>(() => ({
  ownerId: null,
  sessions: [],
}));

export function selectSession(state: LiveSessionState, sessionId: string) {
  return state.sessions.find(({ id }) => id === sessionId);
}

export function selectSessionsInProgress(state: LiveSessionState) {
  return state.sessions.filter(({ status }) => status === 'in_progress');
}
