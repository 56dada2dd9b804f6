import { create } from 'zustand';

import type { QueuedSet } from '../types/liveSession';

type SetQueueState = {
  /** Oldest first. Changed only through `commitWorkoutLog`. */
  queue: QueuedSet[];
  hasUploadFailed: boolean;
};

export const useSetQueueStore = create<SetQueueState>(() => ({
  queue: [],
  hasUploadFailed: false,
}));
