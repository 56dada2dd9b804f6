import { useEffect, useRef } from 'react';

import { api } from '../services/api/client';
import { device } from '../services/device';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

async function registerPushToken(): Promise<void> {
  const token = await device.push.getToken();
  if (token) {
    await api.post('/me/push-tokens', { body: token });
  }
}

/**
 * Registers the device once for each launch, or again on reconnection after a
 * failure. A solo lifter receives no pushes, and so is not asked for permission.
 */
export function usePushRegistration(): void {
  const receivesPushes = useCurrentUser().role !== 'lifter';
  const isOnline = useIsOnline();
  const hasStarted = useRef(false);

  useEffect(() => {
    if (receivesPushes && isOnline && !hasStarted.current) {
      hasStarted.current = true;
      registerPushToken().catch((error: unknown) => {
        hasStarted.current = false;
        console.warn('Push registration failed', error);
      });
    }
  }, [receivesPushes, isOnline]);
}
