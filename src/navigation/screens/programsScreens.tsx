import { PlansScreen } from '../../screens/programs/PlansScreen';
import { RootStack } from '../RootStack';

export const programsScreens = (
  <>
    <RootStack.Screen name="Plans" component={PlansScreen} />
  </>
);
