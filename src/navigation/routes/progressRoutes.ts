export type ProgressRoutes = {
  CheckInForm: { checkInId?: string; userId?: string } | undefined;
  CheckInDetail: { checkInId: string };
  ProgressReport: { clientId: string };
  ReportBranding: undefined;
  Progress: undefined;
};
