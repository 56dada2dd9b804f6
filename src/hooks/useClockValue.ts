import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Re-renders the caller only when the value that `select` derives from the time changes. */
export function useClockValue<Value extends number | string | boolean>(
  select: (nowMs: number) => Value
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(Date.now()));
}
