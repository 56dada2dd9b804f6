import { useEffect } from 'react';

import { Screen } from '../../../components/layout';
import { useLastValues } from '../../../hooks/queries/lastValues';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { closeLiveSession } from '../../../store/liveSessionActions';
import {
  selectSession,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import { EndSessionSheet } from './EndSessionSheet';
import { EntryList } from './EntryList';
import { EntryOptionsSheet } from './EntryOptionsSheet';
import { LiveHeader } from './LiveHeader';
import {
  LiveSessionContext,
  type LiveSessionControls,
} from './liveSessionContext';
import { RestTimeSheet } from './RestTimeSheet';
import { SessionExercisePicker } from './SessionExercisePicker';
import { SessionSwitcher } from './SessionSwitcher';
import { SetSheet } from './SetSheet';
import { TimerBar } from './TimerBar';
import { UploadBanner } from './UploadBanner';
import {
  type OverlayState,
  useLiveSessionControls,
} from './useLiveSessionControls';

type EndHandlers = { onFinish: () => void; onDiscard: () => void };

type SessionOverlayProps = Omit<OverlayState, 'key'> &
  EndHandlers & { onClose: () => void };

function SessionOverlay({
  overlay,
  onFinish,
  onDiscard,
  ...sheetProps
}: SessionOverlayProps) {
  switch (overlay.type) {
    case 'set':
      return (
        <SetSheet
          {...sheetProps}
          entry={overlay.entry}
          row={overlay.row}
          focusedField={overlay.focusedField}
        />
      );
    case 'options':
      return <EntryOptionsSheet {...sheetProps} entry={overlay.entry} />;
    case 'rest':
      return <RestTimeSheet {...sheetProps} entry={overlay.entry} />;
    case 'swap':
      return (
        <SessionExercisePicker
          {...sheetProps}
          mode="single"
          replacedEntry={overlay.entry}
        />
      );
    case 'add':
      return <SessionExercisePicker {...sheetProps} mode={overlay.mode} />;
    case 'finish':
      return (
        <EndSessionSheet {...sheetProps} type="finish" onConfirm={onFinish} />
      );
    case 'discard':
      return (
        <EndSessionSheet {...sheetProps} type="discard" onConfirm={onDiscard} />
      );
  }
}

type LiveSessionContentProps = Pick<
  LiveSessionControls,
  'sessionId' | 'athleteId' | 'isFinished'
> &
  EndHandlers & { isEnding: boolean; canOpenPicker: boolean };

export function LiveSessionContent({
  isEnding,
  canOpenPicker,
  onFinish,
  onDiscard,
  ...identity
}: LiveSessionContentProps) {
  const { sessionId, athleteId, isFinished } = identity;
  const { id: ownerId, role } = useCurrentUser();
  const isEmpty = useLiveSessionStore(
    (state) => selectSession(state, sessionId)?.entries.length === 0
  );
  const { controls, overlayState, closeOverlay } = useLiveSessionControls(
    identity,
    isEmpty && canOpenPicker ? { type: 'add', mode: 'single' } : null
  );
  // Fetched now, so that an exercise added after the signal drops has its last values.
  useLastValues(athleteId);

  useEffect(() => {
    if (!isFinished) return undefined;
    return () => {
      closeLiveSession(ownerId, sessionId).catch((error: unknown) =>
        console.warn('The corrected session could not be closed', error)
      );
    };
  }, [isFinished, ownerId, sessionId]);

  return (
    <LiveSessionContext value={controls}>
      <Screen
        isScrollable={false}
        hasOfflineBanner={false}
        header={
          <>
            <LiveHeader isFinishing={isEnding} onFinish={onFinish} />
            {role === 'trainer' && !isFinished && <SessionSwitcher />}
            <UploadBanner />
          </>
        }
      >
        <EntryList />
        <TimerBar />
      </Screen>
      {overlayState && (
        <SessionOverlay
          key={overlayState.key}
          overlay={overlayState.overlay}
          isVisible={overlayState.isVisible}
          onClose={closeOverlay}
          onFinish={onFinish}
          onDiscard={onDiscard}
        />
      )}
    </LiveSessionContext>
  );
}
