import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { getProductionApiBaseUrl } from './src/config/apiBaseUrl';
import { initializeApp } from './src/initializeApp';
import { createNativeDevice } from './src/services/device/native';

const apiBaseUrl = getProductionApiBaseUrl();

void preventAutoHideAsync();
initializeApp({ device: createNativeDevice(apiBaseUrl), apiBaseUrl });
registerRootComponent(App);
