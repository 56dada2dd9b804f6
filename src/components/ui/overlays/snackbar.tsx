import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../../theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears a tab bar or a pinned footer. */
const BOTTOM_OFFSET = 72;

type SnackbarOptions = {
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
};
type SnackbarEntry = SnackbarOptions & { id: number; message: string };
type ShowSnackbar = (message: string, options?: SnackbarOptions) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarEntryContext = createContext<{
  entry: SnackbarEntry;
  dismiss: () => void;
} | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [entry, setEntry] = useState<SnackbarEntry | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((message, options) => {
    setEntry((current) => ({
      ...options,
      message,
      id: (current?.id ?? 0) + 1,
    }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  // A newer entry may already be queued, and must stay.
  const dismissEntry = useCallback(
    (dismissed: SnackbarEntry) =>
      setEntry((current) => (current === dismissed ? null : current)),
    []
  );

  // The timer lives here because the outlet moves when a modal opens or closes.
  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    const timeout = setTimeout(
      () => dismissEntry(entry),
      entry.onUndo || entry.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [entry, dismissEntry]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarEntryContext
        value={
          entry && {
            entry,
            dismiss: () => dismissEntry(entry),
          }
        }
      >
        {children}
      </SnackbarEntryContext>
    </ShowSnackbarContext>
  );
}

/** Returns a stable function that replaces the visible snackbar. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a UiProvider ancestor');
  }
  return showSnackbar;
}

export function SnackbarOutlet({ position }: { position: 'top' | 'bottom' }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const state = useContext(SnackbarEntryContext);
  if (!state) {
    return null;
  }

  const { id, message, onUndo } = state.entry;
  const action = onUndo
    ? { label: t('common.undo'), onPress: () => onUndo() }
    : state.entry.action;

  return (
    <Snackbar
      key={id}
      visible
      action={action}
      duration={Number.POSITIVE_INFINITY}
      onDismiss={state.dismiss}
      style={styles.snackbar}
      wrapperStyle={
        position === 'top'
          ? { top: insets.top, bottom: undefined }
          : { bottom: BOTTOM_OFFSET }
      }
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.field },
});
