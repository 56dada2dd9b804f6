import type { ProgramSize } from '../../utils/programs/blankProgram';

export type ProgramsRoutes = {
  /** With neither parameter, the screen first asks which client the program is for. */
  NewProgram: { clientId?: string; audience?: 'self' | 'template' } | undefined;
  /** Without `programId`, the screen creates a blank draft from the other parameters. */
  ProgramBuilder:
    | {
        programId?: string;
        clientId?: string;
        isTemplate?: boolean;
        size?: ProgramSize;
      }
    | undefined;
  ProgramViewer: { programId: string; dayId?: string };
  Plans: undefined;
};
