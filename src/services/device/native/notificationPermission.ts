import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

type Channel = {
  id: string;
  name: string;
  importance: Notifications.AndroidImportance;
};

/** Creates the Android channel and asks for permission, while the system still allows asking. */
export async function prepareNotifications({
  id,
  ...channel
}: Channel): Promise<boolean> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) {
    return permission.granted;
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}
