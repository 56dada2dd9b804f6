import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PendingInviteState = {
  code: string | null;
  /** Android delivers the launching link again when the app reopens from Recents. */
  redeemedCode: string | null;
  /** Google Play returns the same referrer for as long as the app is installed. */
  isReferrerRead: boolean;
};

export const usePendingInviteStore = create<PendingInviteState>()(
  persist(
    (): PendingInviteState => ({
      code: null,
      redeemedCode: null,
      isReferrerRead: false,
    }),
    {
      name: 'pendingInvite',
      storage: createJSONStorage(() => AsyncStorage),
      // Links are read after hydration, which would otherwise overwrite their code.
      skipHydration: true,
    }
  )
);

export function savePendingInvite(code: string | null): void {
  if (code && code !== usePendingInviteStore.getState().redeemedCode) {
    usePendingInviteStore.setState({ code });
  }
}

export function clearPendingInvite(): void {
  usePendingInviteStore.setState({ code: null });
}

export function markInviteRedeemed(code: string): void {
  usePendingInviteStore.setState({ code: null, redeemedCode: code });
}
