import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, and renders again at the start of each minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timeout = setTimeout(
      () => setNow(new Date()),
      MINUTE_MS - (Date.now() % MINUTE_MS)
    );
    return () => clearTimeout(timeout);
  }, [now]);

  return now;
}
