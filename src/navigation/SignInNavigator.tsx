import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountNameScreen } from '../screens/auth/AccountNameScreen';
import { VerifyScreen } from '../screens/auth/VerifyScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { SignInRoutes } from './types';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Verify" component={VerifyScreen} />
      <Stack.Screen name="AccountName" component={AccountNameScreen} />
    </Stack.Navigator>
  );
}
