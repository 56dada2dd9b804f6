import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Column, Row } from '../../../components/ui';
import { useClockValue } from '../../../hooks/useClockValue';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { SessionTimer } from '../../../types/liveSession';
import { formatTimer } from '../../../utils/durations';
import { findRow } from '../../../utils/session/rowEdits';
import { completeCountdown } from '../../../utils/session/setCompletion';
import { adjustTimer, getRemainingSec } from '../../../utils/session/timer';
import { useSessionControls, useSessionValue } from './liveSessionContext';

const ADJUSTMENT_SEC = 15;

function RunningTimer({ timer }: { timer: SessionTimer }) {
  const { t } = useTranslation();
  const { editSession, logSet } = useSessionControls();
  const remainingSec = useClockValue((nowMs) => getRemainingSec(timer, nowMs));
  const exerciseName = useSessionValue(
    (session) =>
      timer.rowId && findRow(session, timer.rowId)?.entry.exercise.name
  );
  const isCountdownOver = remainingSec === 0 && timer.rowId !== null;

  useEffect(() => {
    if (isCountdownOver) logSet(completeCountdown);
  }, [isCountdownOver, logSet]);

  if (remainingSec === 0) return null;

  const clearTimer = () =>
    editSession((session) => ({ ...session, timer: null }));
  const addSeconds = (deltaSec: number) =>
    editSession((session) => ({
      ...session,
      timer: session.timer && adjustTimer(session.timer, deltaSec, Date.now()),
    }));
  const buttonProps = {
    isCompact: true,
    variant: 'translucent',
    style: styles.button,
  } as const;

  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.progress,
          { width: `${(100 * remainingSec) / timer.durationSec}%` },
        ]}
      />
      <Row gap="sm" style={styles.content}>
        <Column accessible role="timer" gap="none" isFlexible>
          <AppText
            variant="small"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {exerciseName ?? t('session.timer.rest')}
          </AppText>
          <AppText
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
          >
            {formatTimer(remainingSec)}
          </AppText>
        </Column>
        {timer.rowId ? (
          <>
            <Button
              {...buttonProps}
              label={t('common.cancel')}
              onPress={clearTimer}
            />
            <Button
              {...buttonProps}
              variant="white"
              label={t('common.done')}
              accessibilityLabel={t('session.timer.stopLabel')}
              onPress={() => logSet(completeCountdown)}
            />
          </>
        ) : (
          <>
            <Button
              {...buttonProps}
              label={t('session.timer.subtract')}
              accessibilityLabel={t('session.timer.subtractLabel')}
              onPress={() => addSeconds(-ADJUSTMENT_SEC)}
            />
            <Button
              {...buttonProps}
              label={t('session.timer.add')}
              accessibilityLabel={t('session.timer.addLabel')}
              onPress={() => addSeconds(ADJUSTMENT_SEC)}
            />
            <Button
              {...buttonProps}
              variant="white"
              label={t('session.timer.skip')}
              accessibilityLabel={t('session.timer.skipLabel')}
              onPress={clearTimer}
            />
          </>
        )}
      </Row>
    </View>
  );
}

/** The rest timer, or the countdown of a timed set. */
export const TimerBar = memo(function TimerBar() {
  const timer = useSessionValue((session) => session.timer);
  return timer ? <RunningTimer timer={timer} /> : null;
});

const styles = StyleSheet.create({
  bar: {
    marginTop: -spacing.gap,
    marginBottom: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  progress: { height: 4, backgroundColor: colors.accentText },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  button: { minHeight: sizes.touchTarget + spacing.xs, paddingHorizontal: 14 },
});
