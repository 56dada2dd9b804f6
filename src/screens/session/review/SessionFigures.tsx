import { useTranslation } from 'react-i18next';

import { Row, StatFigure } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { WorkoutSession } from '../../../types/liveSession';
import { formatNumber } from '../../../utils/numbers';
import { getSessionMinutes } from '../../../utils/session/sessionText';
import { formatWeightValue } from '../../../utils/weight';

export function SessionFigures({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const { workingSetCount, prescribedSetCount, volumeKg } = session;

  return (
    <Row gap="sm" align="stretch">
      <StatFigure
        isCard
        label={t('session.summary.time')}
        value={formatNumber(getSessionMinutes(session))}
        unit={t('session.summary.minutes')}
      />
      <StatFigure
        isCard
        label={t('session.summary.sets')}
        value={formatNumber(workingSetCount)}
        unit={prescribedSetCount > 0 ? `/ ${prescribedSetCount}` : undefined}
      />
      <StatFigure
        isCard
        label={t('session.summary.volume', {
          unit: t(`enums.weightUnit.${unit}`),
        })}
        value={formatWeightValue(volumeKg, unit, 0)}
      />
    </Row>
  );
}
