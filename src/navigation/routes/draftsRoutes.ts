export type DraftsRoutes = {
  ProgramDraft: { clientId: string };
};
