import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import {
  type Appointment,
  useAppointments,
} from '../../../hooks/queries/schedule';
import type { AppointmentFormValues } from '../../../schemas/appointmentForm';
import { findOverlappingNames } from '../../../utils/appointments';
import { formatIsoDate, ISO_WEEKDAYS, parseDate } from '../../../utils/dates';
import { joinWithAnd } from '../appointmentText';
import { getStartInstant } from './formValues';

type OverlapBannerProps = {
  control: Control<AppointmentFormValues>;
  /** The appointment that is being edited. */
  appointment: Appointment | undefined;
};

/** Checks a single session, or the first week of a recurrence. */
export function OverlapBanner({ control, appointment }: OverlapBannerProps) {
  const { t } = useTranslation();
  const [date, time, durationMinutes, isRecurring, weekdays] = useWatch({
    control,
    name: ['date', 'time', 'durationMinutes', 'isRecurring', 'weekdays'],
  });
  const start = parseDate(date);
  const week = ISO_WEEKDAYS.map((_, offset) => addDays(start, offset));
  const { data = [] } = useAppointments({
    start,
    end: addDays(start, week.length),
  });

  const replacedRuleId = isRecurring ? appointment?.ruleId : undefined;
  const others = data.filter(
    ({ id, ruleId }) =>
      id !== appointment?.id && !(replacedRuleId && ruleId === replacedRuleId)
  );
  const days = isRecurring
    ? week.filter((day) => weekdays.includes(getISODay(day)))
    : [start];
  const names = new Set(
    days.flatMap((day) =>
      findOverlappingNames(
        {
          at: getStartInstant({ date: formatIsoDate(day), time }),
          durationMinutes,
        },
        others
      )
    )
  );

  return (
    names.size > 0 && (
      <Banner
        icon="layers"
        title={t('schedule.overlaps', { names: joinWithAnd([...names]) })}
        message={t('schedule.form.overlapMessage')}
      />
    )
  );
}
