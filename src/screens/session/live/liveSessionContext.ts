import { createContext, useContext } from 'react';

import {
  selectSession,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import type {
  LiveSession,
  SessionEntry,
  SetRow,
} from '../../../types/liveSession';

export type SetField = 'weight' | 'amount';

/** A sheet over the live session, with the entry and row as they were when it opened. */
export type Overlay =
  | { type: 'set'; entry: SessionEntry; row: SetRow; focusedField?: SetField }
  | { type: 'options' | 'rest' | 'swap'; entry: SessionEntry }
  | { type: 'add'; mode: 'single' | 'multiple' }
  | { type: 'finish' | 'discard' };

type SessionEdit = (session: LiveSession) => LiveSession;

export type LiveSessionControls = {
  sessionId: string;
  athleteId: string;
  isFinished: boolean;
  editSession: (edit: SessionEdit) => void;
  /** Like `editSession`, for an edit that logs a set under a new id. */
  logSet: (
    edit: (session: LiveSession, setId: string, nowMs: number) => LiveSession
  ) => void;
  openOverlay: (overlay: Overlay) => void;
};

/** Its value never changes within a session, so reading it causes no re-render. */
export const LiveSessionContext = createContext<LiveSessionControls | null>(
  null
);

export function useSessionControls(): LiveSessionControls {
  const controls = useContext(LiveSessionContext);
  if (!controls) {
    throw new Error(
      'useSessionControls requires a LiveSessionContext provider'
    );
  }
  return controls;
}

/** `select` must return a primitive or an object that the store holds. */
export function useSessionValue<Value>(
  select: (session: LiveSession) => Value
): Value | undefined {
  const { sessionId } = useSessionControls();
  return useLiveSessionStore((state) => {
    const session = selectSession(state, sessionId);
    return session && select(session);
  });
}
