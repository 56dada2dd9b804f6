import { useSetQueueStore } from '../store/setQueueStore';

export function useUnsyncedSetCount(): number {
  return useSetQueueStore(({ queue }) => queue.length);
}
