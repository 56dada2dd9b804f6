import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeepPartial } from 'react-hook-form';
import { create } from 'zustand';

import type { IntakeStep, IntakeValues } from '../schemas/intakeForm';
import { getAccountStorageKey } from '../services/accountStorage';

export type IntakeDraft = {
  step: IntakeStep;
  values: DeepPartial<IntakeValues>;
};

type IntakeDraftState = {
  /** The account whose drafts are loaded. */
  ownerId: string | null;
  isOnboardingDismissed: boolean;
  /** By athlete, because a coach also fills in intakes for managed clients. */
  drafts: Record<string, IntakeDraft | undefined>;
};

const EMPTY_STATE: IntakeDraftState = {
  ownerId: null,
  isOnboardingDismissed: false,
  drafts: {},
};

export const useIntakeDraftStore = create<IntakeDraftState>(() => EMPTY_STATE);

function getStorageKey(ownerId: string): string {
  return getAccountStorageKey(ownerId, 'intakeDrafts');
}

function updateStoredState(changes: Partial<IntakeDraftState>): void {
  useIntakeDraftStore.setState(changes);
  const state = useIntakeDraftStore.getState();
  if (state.ownerId) {
    void AsyncStorage.setItem(
      getStorageKey(state.ownerId),
      JSON.stringify(state)
    );
  }
}

export async function loadIntakeDrafts(ownerId: string): Promise<void> {
  let storedState = EMPTY_STATE;
  try {
    storedState = JSON.parse(
      (await AsyncStorage.getItem(getStorageKey(ownerId))) ?? '{}'
    );
  } catch (error) {
    console.warn('The stored intake drafts are unreadable', error);
  }
  useIntakeDraftStore.setState({ ...EMPTY_STATE, ...storedState, ownerId });
}

export function unloadIntakeDrafts(): void {
  useIntakeDraftStore.setState(EMPTY_STATE);
}

/** An undefined `draft` removes it. */
export function setIntakeDraft(
  userId: string,
  draft: IntakeDraft | undefined
): void {
  updateStoredState({
    drafts: { ...useIntakeDraftStore.getState().drafts, [userId]: draft },
  });
}

export function dismissOnboarding(): void {
  updateStoredState({ isOnboardingDismissed: true });
}
