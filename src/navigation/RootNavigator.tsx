import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { useInviteLinks } from '../hooks/useInviteLinks';
import { CurrentUserGate } from '../screens/launch/CurrentUserGate';
import { createQueryClient } from '../services/queryCache';
import { useAuthStore } from '../store/authStore';
import { navigationTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Switches between sign-in and an account. No state outlives the switch. */
export function RootNavigator() {
  const account = useAuthStore((state) => state.account);
  const [signedOutQueryClient] = useState(createQueryClient);
  useInviteLinks();

  return (
    <QueryClientProvider
      key={account?.token}
      client={account?.cache.queryClient ?? signedOutQueryClient}
    >
      <NavigationContainer theme={navigationTheme}>
        {account ? (
          <CurrentUserGate>
            <SignedInNavigator />
          </CurrentUserGate>
        ) : (
          <SignInNavigator />
        )}
      </NavigationContainer>
    </QueryClientProvider>
  );
}
