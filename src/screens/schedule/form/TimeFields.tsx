import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Row,
  RowGroup,
  Stepper,
  SwitchRow,
  WeekdaySelector,
} from '../../../components/ui';
import {
  type AppointmentFormValues,
  MAX_DURATION_MINUTES,
  MAX_SCHEDULE_DISTANCE_DAYS,
  MIN_DURATION_MINUTES,
} from '../../../schemas/appointmentForm';
import { formatIsoDate, parseDate } from '../../../utils/dates';
import { formatDuration } from '../../../utils/durations';
import { DateTimeField } from '../../fields/DateTimeField';

const DEFAULT_RECURRENCE_WEEKS = 12;

type FieldsProps = { control: Control<AppointmentFormValues> };

export function TimeFields({
  control,
  isDateFixed,
}: FieldsProps & { isDateFixed: boolean }) {
  const { t } = useTranslation();
  const isRecurring = useWatch({ control, name: 'isRecurring' });
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;
  const duration = useController({ control, name: 'durationMinutes' }).field;
  const getDateLimit = (direction: 1 | -1) =>
    formatIsoDate(
      addDays(new Date(), direction * (MAX_SCHEDULE_DISTANCE_DAYS - 1))
    );

  return (
    <>
      <Row align="flex-start">
        {!isDateFixed && (
          <DateTimeField
            isFlexible
            mode="date"
            label={t(
              isRecurring ? 'schedule.form.startDate' : 'schedule.form.date'
            )}
            value={date.value}
            minimumDate={getDateLimit(-1)}
            maximumDate={getDateLimit(1)}
            onChange={date.onChange}
          />
        )}
        <DateTimeField
          isFlexible
          mode="time"
          label={t('schedule.form.time')}
          value={time.value}
          onChange={time.onChange}
        />
      </Row>
      <Stepper
        label={t('schedule.form.duration')}
        value={duration.value}
        min={MIN_DURATION_MINUTES}
        max={MAX_DURATION_MINUTES}
        step={MIN_DURATION_MINUTES}
        formatValue={(minutes) => formatDuration(minutes * 60)}
        onChange={duration.onChange}
      />
    </>
  );
}

export function RecurrenceFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: 'date' });
  const weekdays = useController({ control, name: 'weekdays' });
  const endDate = useController({ control, name: 'endDate' });
  const defaultEndDate = formatIsoDate(
    addWeeks(parseDate(startDate), DEFAULT_RECURRENCE_WEEKS)
  );

  return (
    <>
      <WeekdaySelector
        label={t('schedule.form.weekdays')}
        value={weekdays.field.value}
        error={weekdays.fieldState.error && t('schedule.form.weekdaysRequired')}
        onChange={weekdays.field.onChange}
      />
      <RowGroup>
        <SwitchRow
          title={t('schedule.form.hasEndDate')}
          value={endDate.field.value !== null}
          onChange={(hasEndDate) =>
            endDate.field.onChange(hasEndDate ? defaultEndDate : null)
          }
        />
      </RowGroup>
      {endDate.field.value !== null && (
        <DateTimeField
          mode="date"
          label={t('schedule.form.endDate')}
          value={endDate.field.value}
          minimumDate={startDate}
          error={endDate.fieldState.error && t('schedule.form.endDateInvalid')}
          onChange={endDate.field.onChange}
        />
      )}
    </>
  );
}
