import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DELAY_MS = 200;

/** Returns `value` once it has stopped changing for `delayMs`. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs = SEARCH_DELAY_MS
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(
    () => debounce(setDebouncedValue, delayMs),
    [delayMs]
  );

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
