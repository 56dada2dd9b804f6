export type DietRoutes = {
  DietBuilder: { clientId: string };
  DietViewer: { dietPlanId: string };
};
