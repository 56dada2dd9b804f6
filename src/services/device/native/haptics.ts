import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../types';

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
