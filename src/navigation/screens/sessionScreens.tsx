import { LiveSessionScreen } from '../../screens/session/LiveSessionScreen';
import { SessionDetailScreen } from '../../screens/session/SessionDetailScreen';
import { SessionHistoryScreen } from '../../screens/session/SessionHistoryScreen';
import { SessionSummaryScreen } from '../../screens/session/SessionSummaryScreen';
import { RootStack } from '../RootStack';

export const sessionScreens = (
  <>
    <RootStack.Screen
      name="LiveSession"
      component={LiveSessionScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen
      name="SessionSummary"
      component={SessionSummaryScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <RootStack.Screen name="SessionHistory" component={SessionHistoryScreen} />
  </>
);
