import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns an AsyncStorage key whose value is removed when `userId` signs out. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account.${userId}.${name}`;
}

async function removeKeysContaining(text: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(text)));
}

/** Leaves the set queue and open sessions, which wait for the user's next sign-in. */
export function clearAccountStorage(userId: string): Promise<void> {
  return removeKeysContaining(getAccountStorageKey(userId, ''));
}

export function clearAllStorageOfUser(userId: string): Promise<void> {
  return removeKeysContaining(userId);
}
