import type { SessionTimer } from '../../types/liveSession';

const MS_PER_SECOND = 1000;

export function createTimer(
  durationSec: number,
  nowMs: number,
  rowId: string | null = null
): SessionTimer {
  return { endsAtMs: nowMs + durationSec * MS_PER_SECOND, durationSec, rowId };
}

/** Derived from the end time, so it stays right while the app is suspended. */
export function getRemainingSec(timer: SessionTimer, nowMs: number): number {
  const remainingSec = Math.ceil((timer.endsAtMs - nowMs) / MS_PER_SECOND);
  return Math.min(Math.max(remainingSec, 0), timer.durationSec);
}

/** Returns the timer with `deltaSec` added, or null when no time would remain. */
export function adjustTimer(
  timer: SessionTimer,
  deltaSec: number,
  nowMs: number
): SessionTimer | null {
  const endsAtMs = timer.endsAtMs + deltaSec * MS_PER_SECOND;
  if (endsAtMs <= nowMs) return null;
  return { ...timer, endsAtMs, durationSec: timer.durationSec + deltaSec };
}
