import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ImportOptions, ImportPreview } from '../hooks/queries/imports';
import type { IntakeStep } from '../schemas/intakeForm';
import type { Schemas } from '../services/api/types';
import type { ProgramSize } from '../utils/programs/blankProgram';

export type ClientTab =
  'programs' | 'schedule' | 'intake' | 'notes' | 'renewal' | 'reports';

export type SessionStartOptions = Omit<Schemas['StartSessionRequest'], 'id'>;

type TrainerTabRoutes = {
  Home: undefined;
  Clients: undefined;
  Schedule: undefined;
  Library: undefined;
  MyLog: undefined;
};

type AthleteTabRoutes = {
  Today: undefined;
  Plans: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type TabRoutes = TrainerTabRoutes & AthleteTabRoutes;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Onboarding: undefined;
  IntakeStep: { userId: string; step: IntakeStep };
  Intake: { userId?: string } | undefined;
  Profile: undefined;
  ConnectCoach: { code?: string } | undefined;
  ImportHistory: undefined;
  ImportPreview: { options: ImportOptions; preview: ImportPreview };
  OneRepMaxes: undefined;
  DeleteAccount: undefined;

  AddClient: { name: string; goal: string } | undefined;
  ClientInvite: { clientId: string };
  ClientDetail: { clientId: string; tab?: ClientTab };

  AppointmentForm:
    | {
        clientId?: string;
        /** The initial date of a new session: "2027-01-11". */
        date?: string;
        appointmentId?: string;
        /** Opens a recurring appointment on "All future". */
        includesFuture?: boolean;
      }
    | undefined;

  TierPlan: undefined;

  ExerciseOverview: { exerciseId: string; userId?: string };

  ProgramDraft: { clientId: string };

  /** With neither parameter, the screen first asks which client the program is for. */
  NewProgram: { clientId?: string; audience?: 'self' | 'template' } | undefined;
  /** Without `programId`, the screen creates a blank draft from the other parameters. */
  ProgramBuilder:
    | {
        programId?: string;
        clientId?: string;
        isTemplate?: boolean;
        size?: ProgramSize;
        isPublishSheetOpen?: boolean;
      }
    | undefined;
  ProgramViewer: { programId: string; dayId?: string };
  Plans: undefined;

  /** `blockedStart` is the workout that was requested while this session was still open. */
  LiveSession: { sessionId: string; blockedStart?: SessionStartOptions };
  SessionSummary: { sessionId: string; streak: Schemas['StreakResponse'] };
  SessionDetail: { sessionId: string };
  SessionHistory: { userId: string };

  DietBuilder: { clientId: string };
  DietViewer: { dietPlanId: string };

  CheckInForm: { checkInId?: string; userId?: string } | undefined;
  CheckInDetail: { checkInId: string };
  CheckInHistory: { userId: string };
  PhotoComparison: { userId: string };
  WeeklySummaries: { userId: string };
  ProgressReport: { clientId: string };
  ReportBranding: undefined;
  Progress: undefined;
};

export type SignInRoutes = {
  Welcome: undefined;
  Verify: { identifier: string; role: 'trainer' | 'lifter' };
  AccountName: SignInRoutes['Verify'] & { code: string };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> =
  NativeStackScreenProps<SignInRoutes, Name>;

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // React Navigation types useNavigation() through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
