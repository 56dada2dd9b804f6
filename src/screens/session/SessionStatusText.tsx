import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui';
import { useClockValue } from '../../hooks/useClockValue';
import type { LiveSession } from '../../types/liveSession';
import { formatTimer } from '../../utils/durations';
import { countSets } from '../../utils/session/setOrder';
import { getRemainingSec } from '../../utils/session/timer';

/** The time left on a session's timer, or else its count of logged sets. */
export function SessionStatusText({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const { timer } = session;
  const remainingSec = useClockValue((nowMs) =>
    timer ? getRemainingSec(timer, nowMs) : 0
  );
  const { loggedCount, totalCount } = countSets(session);

  return (
    <AppText
      variant="small"
      tone={remainingSec > 0 ? 'accent' : 'secondary'}
      numberOfLines={1}
    >
      {remainingSec > 0
        ? t(timer?.rowId ? 'session.timer.setLeft' : 'session.timer.restLeft', {
            time: formatTimer(remainingSec),
          })
        : t('session.live.progress', {
            logged: loggedCount,
            count: totalCount,
          })}
    </AppText>
  );
}
