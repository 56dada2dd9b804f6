import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components/ui';
import type { ProgramWorkout } from '../../../types/programs';
import { formatRelativeDate, getTodayIsoDate } from '../../../utils/dates';

export function WorkoutTag({ workout }: { workout: ProgramWorkout }) {
  const { t } = useTranslation();
  const { finishedSessionId, dueDate } = workout;

  return finishedSessionId ? (
    <Tag tone="success" icon="checkmark" label={t('programs.viewer.done')} />
  ) : (
    <Tag
      tone={dueDate === getTodayIsoDate() ? 'accent' : 'neutral'}
      label={formatRelativeDate(dueDate)}
    />
  );
}
