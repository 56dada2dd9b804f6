import type { ImportOptions, ImportPreview } from '../../hooks/queries/imports';
import type { IntakeStep } from '../../schemas/intakeForm';

export type AccountRoutes = {
  Onboarding: undefined;
  IntakeStep: { userId: string; step: IntakeStep };
  Intake: { userId?: string } | undefined;
  Profile: undefined;
  ConnectCoach: { code?: string } | undefined;
  ImportHistory: undefined;
  ImportPreview: { options: ImportOptions; preview: ImportPreview };
  OneRepMaxes: undefined;
  DeleteAccount: undefined;
};
