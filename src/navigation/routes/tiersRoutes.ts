export type TiersRoutes = {
  TierPlan: undefined;
};
