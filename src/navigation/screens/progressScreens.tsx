import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { RootStack } from '../RootStack';

export const progressScreens = (
  <>
    <RootStack.Screen name="Progress" component={ProgressScreen} />
  </>
);
