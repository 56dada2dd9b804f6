import { IntakeScreen } from '../../screens/intake/IntakeScreen';
import { IntakeStepScreen } from '../../screens/intake/IntakeStepScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { RootStack } from '../RootStack';

export const accountScreens = (
  <>
    <RootStack.Screen name="Intake" component={IntakeScreen} />
    <RootStack.Screen name="IntakeStep" component={IntakeStepScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
  </>
);
