import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/ui';
import type { Appointment } from '../../hooks/queries/schedule';
import type { Tone } from '../../theme';

export const OUTCOME_TONES: Record<Appointment['outcome'], Tone> = {
  scheduled: 'warning',
  completed: 'success',
  missed: 'danger',
  cancelled: 'neutral',
  rescheduled: 'neutral',
};

/** For `scheduled`, it words an appointment that has ended without an outcome. */
export function OutcomeTag({ outcome }: Pick<Appointment, 'outcome'>) {
  const { t } = useTranslation();

  return (
    <Tag
      label={t(`schedule.outcomes.${outcome}`)}
      tone={OUTCOME_TONES[outcome]}
    />
  );
}
