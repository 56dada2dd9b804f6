export type ProgressRoutes = {
  CheckInForm: { checkInId?: string; userId?: string } | undefined;
  CheckInDetail: { checkInId: string };
  CheckInHistory: { userId: string };
  PhotoComparison: { userId: string };
  WeeklySummaries: { userId: string };
  ProgressReport: { clientId: string };
  ReportBranding: undefined;
  Progress: undefined;
};
