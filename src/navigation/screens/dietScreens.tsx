import { DietBuilderScreen } from '../../screens/diet/DietBuilderScreen';
import { DietViewerScreen } from '../../screens/diet/DietViewerScreen';
import { RootStack } from '../RootStack';

export const dietScreens = (
  <>
    <RootStack.Screen name="DietBuilder" component={DietBuilderScreen} />
    <RootStack.Screen name="DietViewer" component={DietViewerScreen} />
  </>
);
