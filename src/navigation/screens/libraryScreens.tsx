import { ExerciseOverviewScreen } from '../../screens/library/ExerciseOverviewScreen';
import { RootStack } from '../RootStack';

export const libraryScreens = (
  <RootStack.Screen
    name="ExerciseOverview"
    component={ExerciseOverviewScreen}
  />
);
