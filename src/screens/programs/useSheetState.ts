import { useCallback, useState } from 'react';

/**
 * Tracks which of a screen's sheets is open. `sheet` outlives `close`, so that the sheet can
 * animate out, and `key` changes with each `open`, so that a form starts afresh.
 */
export function useSheetState<Sheet>(initialSheet?: Sheet) {
  const [state, setState] = useState({
    sheet: initialSheet,
    isVisible: initialSheet !== undefined,
    key: 0,
  });
  const open = useCallback(
    (sheet: Sheet) =>
      setState(({ key }) => ({ sheet, isVisible: true, key: key + 1 })),
    []
  );
  const close = useCallback(
    () => setState((current) => ({ ...current, isVisible: false })),
    []
  );

  return { ...state, open, close };
}
