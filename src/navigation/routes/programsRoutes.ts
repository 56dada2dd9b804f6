export type ProgramsRoutes = {
  NewProgram: { clientId?: string } | undefined;
  ProgramBuilder: { programId?: string; clientId?: string } | undefined;
  ProgramViewer: { programId: string };
  Plans: undefined;
};
