import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { UiProvider } from './src/components/layout';
import { useAppLaunch } from './src/hooks/useAppLaunch';
import { useIsOnline } from './src/hooks/useIsOnline';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/launch/CrashBoundary';

export function App() {
  const isReady = useAppLaunch();
  const isOnline = useIsOnline();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <UiProvider isOffline={!isOnline}>
          <CrashBoundary>{isReady && <RootNavigator />}</CrashBoundary>
        </UiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
