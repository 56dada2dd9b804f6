import type { IntakeStep } from '../../schemas/intakeForm';

export type AccountRoutes = {
  Onboarding: undefined;
  IntakeStep: { userId: string; step: IntakeStep };
  Intake: { userId?: string } | undefined;
  Profile: undefined;
  ConnectCoach: { code?: string } | undefined;
  ImportHistory: undefined;
};
