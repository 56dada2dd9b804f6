import * as Notifications from 'expo-notifications';

import { i18n } from '../../../i18n';
import type { Push } from '../types';
import { prepareNotifications } from './notificationPermission';

export const push: Push = {
  async getToken() {
    const isPermitted = await prepareNotifications({
      // app.config.ts names this channel as the default for pushes.
      id: 'default',
      name: i18n.t('common.notificationChannels.updates'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!isPermitted) {
      return null;
    }
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return {
        platform: type === 'ios' ? 'ios' : 'android',
        value: String(data),
      };
    } catch (error) {
      // Expo Go and builds without push credentials have no token.
      console.warn('The device push token is unavailable', error);
      return null;
    }
  },
};
