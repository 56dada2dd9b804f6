import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { device, type NotificationTap } from '../services/device';
import { selectSession, useLiveSessionStore } from '../store/liveSessionStore';

/**
 * Opens the subject of a tapped notification. A push has only a title and a
 * body, so it opens the tab where coaching news appears.
 */
export function useNotificationNavigation(areTabsShown: boolean): void {
  const navigation = useNavigation();
  const { id: userId, role } = useCurrentUser();
  // On a cold start, the tap waits until the open sessions have been read from storage.
  const isLogLoaded = useLiveSessionStore(({ ownerId }) => ownerId === userId);

  const openSubject = useEffectEvent((tap: NotificationTap) => {
    if (tap.kind === 'push') {
      const screen = role === 'trainer' ? 'Home' : 'Today';
      navigation.navigate('Tabs', { screen }, { pop: true });
    } else if (selectSession(useLiveSessionStore.getState(), tap.id)) {
      navigation.navigate('LiveSession', { sessionId: tap.id }, { pop: true });
    }
  });

  useEffect(() => {
    if (!areTabsShown || !isLogLoaded) {
      return undefined;
    }
    return device.notificationTaps.subscribe((tap) => openSubject(tap));
  }, [areTabsShown, isLogLoaded]);
}
