import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/ui';
import { useDevice } from '../../../hooks/useDevice';
import { createId } from '../../../services/ids';
import { editLiveSession } from '../../../store/liveSessionActions';
import type { LiveSessionControls, Overlay } from './liveSessionContext';

/** A closed overlay stays mounted for its exit transition. `key` resets it on each opening. */
export type OverlayState = {
  overlay: Overlay;
  isVisible: boolean;
  key: number;
};

export function useLiveSessionControls(
  {
    sessionId,
    athleteId,
    isFinished,
  }: Pick<LiveSessionControls, 'sessionId' | 'athleteId' | 'isFinished'>,
  initialOverlay: Overlay | null
) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showSnackbar = useSnackbar();
  const [overlayState, setOverlayState] = useState<OverlayState | null>(
    initialOverlay && { overlay: initialOverlay, isVisible: true, key: 0 }
  );

  const controls = useMemo((): LiveSessionControls => {
    function reportFailure(error: unknown) {
      console.warn('The live session could not be stored', error);
      haptics.playWarning();
      showSnackbar(t('session.storageFailed'));
    }

    return {
      sessionId,
      athleteId,
      isFinished,
      editSession: (edit) =>
        void editLiveSession(sessionId, edit).catch(reportFailure),
      logSet(edit) {
        let isLogged = false;
        editLiveSession(sessionId, (session) => {
          const edited = edit(session, createId(), Date.now());
          isLogged = edited !== session;
          return edited;
        }).then(() => isLogged && haptics.playSuccess(), reportFailure);
      },
      openOverlay: (overlay) =>
        setOverlayState((state) => ({
          overlay,
          isVisible: true,
          key: (state?.key ?? 0) + 1,
        })),
    };
  }, [sessionId, athleteId, isFinished, haptics, showSnackbar, t]);

  const closeOverlay = () =>
    setOverlayState((state) => state && { ...state, isVisible: false });

  return { controls, overlayState, closeOverlay };
}
