import type { Schemas } from '../../services/api/types';

export type SessionStartOptions = Omit<Schemas['StartSessionRequest'], 'id'>;

export type SessionRoutes = {
  /** `blockedStart` is the workout that was requested while this session was still open. */
  LiveSession: { sessionId: string; blockedStart?: SessionStartOptions };
  SessionSummary: { sessionId: string; streak: Schemas['StreakResponse'] };
  SessionDetail: { sessionId: string };
  SessionHistory: { userId: string };
};
