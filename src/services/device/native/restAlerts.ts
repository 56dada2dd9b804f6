import * as Notifications from 'expo-notifications';

import { i18n } from '../../../i18n';
import type { RestAlerts } from '../types';
import { prepareNotifications } from './notificationPermission';

const CHANNEL_ID = 'rest-timer';

// Scheduling can wait on the permission prompt, and a later cancel must not overtake it.
let lastOperation: Promise<unknown> = Promise.resolve();

function runInOrder(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

export const restAlerts: RestAlerts = {
  schedule: ({ id, at, title, body }) =>
    runInOrder(async () => {
      const isPermitted = await prepareNotifications({
        id: CHANNEL_ID,
        name: i18n.t('common.notificationChannels.restTimer'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      if (isPermitted && at.getTime() > Date.now()) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { restAlertId: id } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }
    }),
  cancel: (id) =>
    runInOrder(async () => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    }),
  canScheduleExactly: async () =>
    (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestExactScheduling: async () =>
    (await Notifications.requestExactAlarmPermissionsAsync()).granted,
};
