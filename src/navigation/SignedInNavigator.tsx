import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOnboardingStatus } from '../hooks/useOnboardingStatus';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useSetQueueSync } from '../hooks/useSetQueueSync';
import { OnboardingScreen } from '../screens/intake/OnboardingScreen';
import { PendingInviteRedeemer } from '../screens/invite/PendingInviteRedeemer';
import { RootStack } from './RootStack';
import { accountScreens } from './screens/accountScreens';
import { clientsScreens } from './screens/clientsScreens';
import { dietScreens } from './screens/dietScreens';
import { draftsScreens } from './screens/draftsScreens';
import { libraryScreens } from './screens/libraryScreens';
import { programsScreens } from './screens/programsScreens';
import { progressScreens } from './screens/progressScreens';
import { scheduleScreens } from './screens/scheduleScreens';
import { sessionScreens } from './screens/sessionScreens';
import { tiersScreens } from './screens/tiersScreens';
import { AthleteTabs, TrainerTabs } from './tabNavigators';
import { useNotificationNavigation } from './useNotificationNavigation';

export function SignedInNavigator() {
  const isTrainer = useCurrentUser().role === 'trainer';
  const onboardingStatus = useOnboardingStatus();
  useSetQueueSync();
  useLiveUpdates();
  usePushRegistration();
  useNotificationNavigation(onboardingStatus === 'done');

  if (onboardingStatus === 'loading') {
    return null;
  }
  return (
    <>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingStatus === 'required' ? (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <RootStack.Screen
            name="Tabs"
            navigationKey={isTrainer ? 'trainer' : 'athlete'}
            component={isTrainer ? TrainerTabs : AthleteTabs}
          />
        )}
        {accountScreens}
        {clientsScreens}
        {dietScreens}
        {draftsScreens}
        {libraryScreens}
        {programsScreens}
        {progressScreens}
        {scheduleScreens}
        {sessionScreens}
        {tiersScreens}
      </RootStack.Navigator>
      <PendingInviteRedeemer />
    </>
  );
}
