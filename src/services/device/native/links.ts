import { getInstallReferrerAsync } from 'expo-application';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Links } from '../types';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
  async getInstallReferrer() {
    if (Platform.OS !== 'android') {
      return null;
    }
    try {
      return await getInstallReferrerAsync();
    } catch (error) {
      // A phone without Google Play has no referrer service.
      console.warn('The install referrer is unavailable', error);
      return null;
    }
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
