import { create } from 'zustand';

import { clearAccountStorage } from '../services/accountStorage';
import type { Schemas } from '../services/api/types';
import { device } from '../services/device';
import {
  CURRENT_USER_QUERY_KEY,
  openQueryCache,
  type QueryCache,
} from '../services/queryCache';

export const CREDENTIALS_KEY = 'credentials';

export type Credentials = { userId: string; token: string };

type Account = Credentials & { cache: QueryCache };

type AuthState = {
  /** False until the stored credentials have been read at launch. */
  isRestored: boolean;
  account: Account | null;
};

export const useAuthStore = create<AuthState>(() => ({
  isRestored: false,
  account: null,
}));

async function readCredentials(): Promise<Credentials | null> {
  try {
    return JSON.parse(
      (await device.secureStorage.getItem(CREDENTIALS_KEY)) ?? 'null'
    );
  } catch (error) {
    // Android's keystore can lose its key, for example after a restore from backup.
    console.warn('The stored credentials are unreadable', error);
    return null;
  }
}

/** Reopens the last account from the device alone, with no network call. */
export async function restoreAccount(): Promise<void> {
  const credentials = await readCredentials();
  const account = credentials && {
    ...credentials,
    cache: await openQueryCache(credentials.userId),
  };
  useAuthStore.setState({ isRestored: true, account });
}

export async function openAccount({
  token,
  user,
}: Schemas['SignInResponse']): Promise<void> {
  const credentials: Credentials = { userId: user.id, token };
  await device.secureStorage.setItem(
    CREDENTIALS_KEY,
    JSON.stringify(credentials)
  );
  const cache = await openQueryCache(user.id);
  cache.queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
  useAuthStore.setState({ account: { ...credentials, cache } });
}

/** Forgets the account on this device. It does not revoke the token. */
export async function closeAccount(): Promise<void> {
  const { account } = useAuthStore.getState();
  if (!account) {
    return;
  }
  useAuthStore.setState({ account: null });
  account.cache.close();
  await Promise.all([
    device.secureStorage.removeItem(CREDENTIALS_KEY),
    device.files.clearCache(),
    clearAccountStorage(account.userId),
  ]);
}

export function getAccountToken(): string | undefined {
  return useAuthStore.getState().account?.token;
}
