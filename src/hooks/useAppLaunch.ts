import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { restoreAccount, useAuthStore } from '../store/authStore';
import { fontAssets } from '../theme';

/** Loads the fonts and the stored account behind the splash screen. Returns true once done. */
export function useAppLaunch(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...Ionicons.font,
  });
  const isRestored = useAuthStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isRestored) {
      void restoreAccount();
    }
  }, [isRestored]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
