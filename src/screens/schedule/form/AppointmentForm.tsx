import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getISODay } from 'date-fns/getISODay';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/layout';
import {
  AppText,
  Banner,
  Button,
  SegmentedControl,
  useSnackbar,
} from '../../../components/ui';
import {
  type Appointment,
  useSaveScheduleChange,
} from '../../../hooks/queries/schedule';
import { getErrorMessage } from '../../../i18n/errorMessages';
import {
  appointmentFormSchema,
  type AppointmentFormValues,
} from '../../../schemas/appointmentForm';
import { createId } from '../../../services/ids';
import {
  formatIsoDate,
  formatWeekdayDate,
  parseDate,
} from '../../../utils/dates';
import { DiscardChangesGuard } from '../../fields/DiscardChangesGuard';
import { ClientField } from './ClientField';
import { buildScheduleChange } from './formValues';
import { OverlapBanner } from './OverlapBanner';
import { RecurrenceFields, TimeFields } from './TimeFields';

type AppointmentFormProps = {
  initialValues: AppointmentFormValues;
  /** Absent for a new session. */
  appointment?: Appointment;
};

export function AppointmentForm({
  initialValues,
  appointment,
}: AppointmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const save = useSaveScheduleChange();
  const [newId] = useState(createId);
  const { control, formState, getValues, handleSubmit, setValue, watch } =
    useForm({
      defaultValues: initialValues,
      resolver: zodResolver(appointmentFormSchema),
    });
  const isRecurring = watch('isRecurring');
  const { isDirty, dirtyFields } = formState;
  const scopeLabels = appointment
    ? {
        single: t('schedule.form.occurrence'),
        recurring: t('schedule.form.future'),
      }
    : { single: t('schedule.form.once'), recurring: t('schedule.form.weekly') };

  function changeScope(scope: string) {
    setValue('isRecurring', scope === 'recurring');
    if (appointment) {
      setValue('date', formatIsoDate(appointment.at));
    } else if (!dirtyFields.weekdays) {
      setValue('weekdays', [getISODay(parseDate(getValues('date')))]);
    }
  }

  const submitForm = handleSubmit((values) =>
    save.mutate(buildScheduleChange(values, appointment, newId), {
      onSuccess: () =>
        showSnackbar(
          t(`schedule.form.${isRecurring ? 'savedRecurring' : 'savedSingle'}`)
        ),
    })
  );

  // Leaving waits for the render that releases the discard guard.
  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [save.isSuccess, navigation]);

  return (
    <Screen
      header={
        <StackHeader
          title={t(
            appointment ? 'schedule.form.editTitle' : 'schedule.form.newTitle'
          )}
          subtitle={appointment?.clientName}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {save.error && (
            <Banner tone="danger" title={getErrorMessage(save.error)} />
          )}
          <Button
            label={t(
              `schedule.form.${isRecurring ? 'saveRecurring' : 'saveSingle'}`
            )}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {!appointment && (
        <Controller
          control={control}
          name="clientId"
          render={({ field, fieldState }) => (
            <ClientField
              clientId={field.value}
              error={fieldState.error && t('schedule.form.clientRequired')}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {(!appointment || appointment.rule) && (
        <SegmentedControl
          role="radio"
          options={Object.entries(scopeLabels).map(([value, label]) => ({
            value,
            label,
          }))}
          value={isRecurring ? 'recurring' : 'single'}
          onChange={changeScope}
        />
      )}
      {appointment && isRecurring && (
        <AppText variant="small" tone="secondary">
          {t('schedule.form.futureHint', {
            date: formatWeekdayDate(appointment.at),
          })}
        </AppText>
      )}
      <TimeFields
        control={control}
        isDateFixed={Boolean(appointment) && isRecurring}
      />
      {isRecurring && <RecurrenceFields control={control} />}
      {/* Once saved, the refetched week would report the session as its own overlap. */}
      {!save.isPending && !save.isSuccess && (
        <OverlapBanner control={control} appointment={appointment} />
      )}
      <DiscardChangesGuard isDirty={isDirty && !save.isSuccess} />
    </Screen>
  );
}
