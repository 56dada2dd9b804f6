import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';

import { SnackbarOutlet } from './snackbar';

/** The time that iOS needs to remove a modal before it can present another. */
const NATIVE_DISMISSAL_DELAY_MS = 60;

const PresentedModalContext = createContext<string | undefined>(undefined);
const ModalQueueContext = createContext<Dispatch<
  SetStateAction<string[]>
> | null>(null);

type OverlayLayerProps = {
  children: ReactNode;
  snackbarPosition: 'top' | 'bottom';
};

/**
 * The root of the app or of a modal. iOS presents one modal from each such
 * root, so sibling modals are queued, on every platform. The topmost layer
 * draws the snackbar.
 */
export function OverlayLayer({
  children,
  snackbarPosition,
}: OverlayLayerProps) {
  const [modalIds, setModalIds] = useState<string[]>([]);

  return (
    <ModalQueueContext value={setModalIds}>
      <PresentedModalContext value={modalIds[0]}>
        {children}
        {modalIds.length === 0 && (
          <SnackbarOutlet position={snackbarPosition} />
        )}
      </PresentedModalContext>
    </ModalQueueContext>
  );
}

export function useIsCoveredByModal(): boolean {
  return useContext(PresentedModalContext) !== undefined;
}

/**
 * Queues a modal while `isRequested` is true, and returns whether it may be
 * presented. `onDismissed` runs once the native modal has been removed.
 */
export function useModalQueue(
  isRequested: boolean,
  onDismissed?: () => void
): boolean {
  const id = useId();
  const presentedId = useContext(PresentedModalContext);
  const setModalIds = useContext(ModalQueueContext);
  if (!setModalIds) {
    throw new Error('useModalQueue requires a UiProvider ancestor');
  }
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    setModalIds((ids) => [...ids, id]);
    return () => {
      setTimeout(() => {
        // A modal that reopened during the delay has a second entry, which stays.
        setModalIds((ids) =>
          ids.filter((_, index) => index !== ids.indexOf(id))
        );
        notifyDismissed();
      }, NATIVE_DISMISSAL_DELAY_MS);
    };
  }, [isRequested, id, setModalIds]);

  return isRequested && presentedId === id;
}
