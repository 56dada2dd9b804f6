import { ConnectCoachScreen } from '../../screens/coach/ConnectCoachScreen';
import { ImportHistoryScreen } from '../../screens/imports/ImportHistoryScreen';
import { ImportPreviewScreen } from '../../screens/imports/ImportPreviewScreen';
import { IntakeScreen } from '../../screens/intake/IntakeScreen';
import { IntakeStepScreen } from '../../screens/intake/IntakeStepScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { OneRepMaxesScreen } from '../../screens/profile/OneRepMaxesScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { RootStack } from '../RootStack';

export const accountScreens = (
  <>
    <RootStack.Screen name="Intake" component={IntakeScreen} />
    <RootStack.Screen name="IntakeStep" component={IntakeStepScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="ConnectCoach" component={ConnectCoachScreen} />
    <RootStack.Screen name="ImportHistory" component={ImportHistoryScreen} />
    <RootStack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <RootStack.Screen name="OneRepMaxes" component={OneRepMaxesScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
