import { i18n } from '../i18n';
import { device } from '../services/device';
import type { LiveSession } from '../types/liveSession';
import { findNextRow } from '../utils/session/setOrder';
import { useLiveSessionStore } from './liveSessionStore';

function reportFailure(error: unknown) {
  console.warn('The timer alert could not be changed', error);
}

function getAlertText(session: LiveSession, ownerId: string | null) {
  const titleKey = session.timer?.rowId ? 'setOver' : 'restOver';
  const title = i18n.t(`session.alert.${titleKey}`);
  const exercise = findNextRow(session)?.entry.exercise.name;
  return {
    title:
      session.userId === ownerId ? title : `${session.athleteName}: ${title}`,
    body:
      exercise && !session.timer?.rowId
        ? i18n.t('session.alert.next', { exercise })
        : i18n.t('session.alert.open'),
  };
}

/** Keeps one local alert at the end of each running timer. Returns the unsubscribe function. */
export function startTimerAlerts(): () => void {
  const scheduledTimes = new Map<string, number>();

  function cancelAlert(sessionId: string) {
    scheduledTimes.delete(sessionId);
    device.restAlerts.cancel(sessionId).catch(reportFailure);
  }

  const unsubscribe = useLiveSessionStore.subscribe(({ sessions, ownerId }) => {
    for (const sessionId of scheduledTimes.keys()) {
      if (!sessions.find(({ id }) => id === sessionId)?.timer)
        cancelAlert(sessionId);
    }
    for (const session of sessions) {
      const endsAtMs = session.timer?.endsAtMs ?? 0;
      if (endsAtMs <= Date.now() || scheduledTimes.get(session.id) === endsAtMs)
        continue;
      scheduledTimes.set(session.id, endsAtMs);
      device.restAlerts
        .schedule({
          id: session.id,
          at: new Date(endsAtMs),
          ...getAlertText(session, ownerId),
        })
        .catch(reportFailure);
    }
  });
  return () => {
    unsubscribe();
    [...scheduledTimes.keys()].forEach(cancelAlert);
  };
}
