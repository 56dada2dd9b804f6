export type AccountRoutes = {
  Intake: { userId?: string } | undefined;
  Profile: undefined;
  ConnectCoach: { code?: string } | undefined;
  ImportHistory: undefined;
};
