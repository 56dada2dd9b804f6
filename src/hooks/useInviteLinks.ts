import { useEffect } from 'react';

import { device } from '../services/device';
import {
  savePendingInvite,
  usePendingInviteStore,
} from '../store/pendingInviteStore';
import { findCodeInLink, findCodeInReferrer } from '../utils/inviteCodes';

async function readLaunchInvite(): Promise<void> {
  savePendingInvite(findCodeInLink((await device.links.getInitialUrl()) ?? ''));
  if (usePendingInviteStore.getState().isReferrerRead) {
    return;
  }
  const referrer = await device.links.getInstallReferrer();
  usePendingInviteStore.setState({ isReferrerRead: true });
  if (!usePendingInviteStore.getState().code) {
    savePendingInvite(findCodeInReferrer(referrer ?? ''));
  }
}

/** Saves the invite code of the install referrer, the launching link and each later link. */
export function useInviteLinks(): void {
  useEffect(() => {
    const hydration = Promise.resolve(
      usePendingInviteStore.persist.rehydrate()
    );
    void hydration.then(readLaunchInvite);
    return device.links.subscribe(
      (url) => void hydration.then(() => savePendingInvite(findCodeInLink(url)))
    );
  }, []);
}
