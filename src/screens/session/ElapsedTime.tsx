import { useClockValue } from '../../hooks/useClockValue';
import { formatTimer } from '../../utils/durations';

/** Text for use inside an `AppText`. It alone re-renders each second. */
export function ElapsedTime({ startedAt }: { startedAt: string }) {
  return useClockValue((nowMs) =>
    formatTimer((nowMs - Date.parse(startedAt)) / 1000)
  );
}
