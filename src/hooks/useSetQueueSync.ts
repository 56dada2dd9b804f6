export function useSetQueueSync(): void {}
