import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getAccountStorageKey } from '../services/accountStorage';
import type { BuilderDocument } from '../utils/programs/builderDocument';
import { useAuthStore } from './authStore';

/** Edits that the server does not have yet. */
export type BuilderDraft = { document: BuilderDocument; baseVersion: number };

/** By program id. An entry is undefined until it has been read from the device. */
type BuilderDraftState = Record<string, BuilderDraft | null | undefined>;

export const useBuilderDraftStore = create<BuilderDraftState>(() => ({}));

useAuthStore.subscribe(({ account }, previous) => {
  if (account !== previous.account) useBuilderDraftStore.setState({}, true);
});

function getStorageKey(programId: string): string | undefined {
  const userId = useAuthStore.getState().account?.userId;
  return userId && getAccountStorageKey(userId, `builderDraft.v1.${programId}`);
}

export function getBuilderDraft(programId: string) {
  return useBuilderDraftStore.getState()[programId];
}

async function readStoredDraft(programId: string) {
  const key = getStorageKey(programId);
  try {
    const text = key && (await AsyncStorage.getItem(key));
    return text ? (JSON.parse(text) as BuilderDraft) : null;
  } catch (error) {
    console.warn(`The draft of program ${programId} is unreadable`, error);
    return null;
  }
}

export async function restoreBuilderDraft(programId: string): Promise<void> {
  const draft = await readStoredDraft(programId);
  if (getBuilderDraft(programId) === undefined) {
    useBuilderDraftStore.setState({ [programId]: draft });
  }
}

export function setBuilderDraft(programId: string, draft: BuilderDraft | null) {
  const key = getStorageKey(programId);
  if (!key) return;
  useBuilderDraftStore.setState({ [programId]: draft });
  const write = draft
    ? AsyncStorage.setItem(key, JSON.stringify(draft))
    : AsyncStorage.removeItem(key);
  write.catch((error: unknown) =>
    console.warn(`The draft of program ${programId} was not stored`, error)
  );
}
