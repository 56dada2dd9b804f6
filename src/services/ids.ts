import { randomUUID } from 'expo-crypto';

/** Returns an id for a record that the app creates, so a retry adds no duplicate. */
export function createId(): string {
  return randomUUID();
}
