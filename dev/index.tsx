import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { initializeApp } from '../src/initializeApp';
import { createNativeDevice } from '../src/services/device/native';
import { getDevApiBaseUrl } from './apiBaseUrl';
import { createBrowserDevice } from './browser-device';
import { standInBilling } from './standInBilling';
import { TestLoginBar } from './TestLoginBar';

const apiBaseUrl = getDevApiBaseUrl();
const device =
  Platform.OS === 'web'
    ? createBrowserDevice()
    : createNativeDevice(apiBaseUrl);

function DevApp() {
  return (
    <>
      <App />
      <TestLoginBar apiBaseUrl={apiBaseUrl} />
    </>
  );
}

initializeApp({ device: { ...device, billing: standInBilling }, apiBaseUrl });
registerRootComponent(DevApp);
