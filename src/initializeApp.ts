import './i18n';

import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApi } from './services/api/transport';
import { type Device, installDevice } from './services/device';
import { closeAccount, getAccountToken } from './store/authStore';

type AppDependencies = { device: Device; apiBaseUrl: string };

/** Connects the app to a device and a server. An entry point calls it before rendering. */
export function initializeApp({ device, apiBaseUrl }: AppDependencies): void {
  installDevice(device);
  configureApi({
    baseUrl: apiBaseUrl,
    getToken: getAccountToken,
    onTokenRejected(token) {
      // A late response to the previous account must not sign the next one out.
      if (token === getAccountToken()) {
        void closeAccount();
      }
    },
  });
  onlineManager.setEventListener(device.network.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });
}
