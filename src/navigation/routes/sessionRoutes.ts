export type SessionRoutes = {
  LiveSession: { sessionId: string };
  SessionDetail: { sessionId: string };
  SessionHistory: { userId: string };
};
