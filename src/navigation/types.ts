import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/accountRoutes';
import type { ClientsRoutes } from './routes/clientsRoutes';
import type { DietRoutes } from './routes/dietRoutes';
import type { DraftsRoutes } from './routes/draftsRoutes';
import type { LibraryRoutes } from './routes/libraryRoutes';
import type { ProgramsRoutes } from './routes/programsRoutes';
import type { ProgressRoutes } from './routes/progressRoutes';
import type { ScheduleRoutes } from './routes/scheduleRoutes';
import type { SessionRoutes } from './routes/sessionRoutes';
import type { TiersRoutes } from './routes/tiersRoutes';

export type TrainerTabRoutes = {
  Home: undefined;
  Clients: undefined;
  Schedule: undefined;
  Library: undefined;
  MyLog: undefined;
};

export type AthleteTabRoutes = {
  Today: undefined;
  Plans: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type TabRoutes = TrainerTabRoutes & AthleteTabRoutes;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  ClientsRoutes &
  ScheduleRoutes &
  TiersRoutes &
  LibraryRoutes &
  DraftsRoutes &
  ProgramsRoutes &
  SessionRoutes &
  DietRoutes &
  ProgressRoutes;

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
