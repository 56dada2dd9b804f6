import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { RootStack } from '../RootStack';

export const accountScreens = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
  </>
);
