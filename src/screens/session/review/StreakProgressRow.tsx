import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, RowGroup } from '../../../components/ui';
import type { Schemas } from '../../../services/api/types';
import { formatWeekProgress } from '../../../utils/session/sessionText';

export function StreakProgressRow({
  streak,
}: {
  streak: Schemas['StreakResponse'];
}) {
  const { t } = useTranslation();
  const { weekCount, isCurrentWeekMet, trainedDayCount, plannedDayCount } =
    streak;

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="flame" tone="warning" />}
        title={t('session.summary.week', {
          progress: formatWeekProgress(streak),
        })}
        subtitle={
          isCurrentWeekMet
            ? t('session.summary.streakMet', { weeks: weekCount })
            : t('session.summary.streakAhead', {
                count: plannedDayCount - trainedDayCount,
                weeks: weekCount + 1,
              })
        }
      />
    </RowGroup>
  );
}
