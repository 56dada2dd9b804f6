import * as Notifications from 'expo-notifications';

import type { NotificationTaps } from '../types';

export const notificationTaps: NotificationTaps = {
  subscribe(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      // The library keeps the last response, and would give it to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const id = notification.request.content.data?.restAlertId;
      listener(
        typeof id === 'string' ? { kind: 'restAlert', id } : { kind: 'push' }
      );
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    return () => subscription.remove();
  },
};
