import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components/layout';
import { EmptyState, SectionLabel } from '../../components/ui';
import { useAppointments } from '../../hooks/queries/schedule';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { occupiesTime } from '../../utils/appointments';
import {
  formatIsoDate,
  formatRelativeDate,
  parseDate,
} from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { DayAgenda, DayAgendaSkeleton } from './agenda/DayAgenda';
import { Calendar } from './calendar/Calendar';
import { CalendarHeader } from './calendar/CalendarHeader';
import {
  type CalendarMode,
  getCalendarRange,
  shiftCalendar,
} from './calendar/calendarRange';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const [mode, setMode] = useState<CalendarMode>('week');
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const selectedDay = chosenDay ?? now;
  const query = useAppointments(getCalendarRange(selectedDay, mode));
  const dayAppointments = query.data?.filter(({ at }) =>
    isSameDay(parseDate(at), selectedDay)
  );
  const sessionCount = dayAppointments?.filter(occupiesTime).length ?? 0;

  const shiftSelection = useCallback(
    (direction: 1 | -1) =>
      setChosenDay((day) => shiftCalendar(day ?? new Date(), mode, direction)),
    [mode]
  );

  function openNewSessionForm() {
    navigation.navigate('AppointmentForm', {
      date: formatIsoDate(selectedDay),
    });
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <CalendarHeader
          mode={mode}
          selectedDay={selectedDay}
          onToggleMode={() => setMode(mode === 'week' ? 'month' : 'week')}
          onShift={shiftSelection}
          onAdd={openNewSessionForm}
        />
      }
    >
      <Calendar
        mode={mode}
        selectedDay={selectedDay}
        today={now}
        appointments={query.data}
        onSelect={setChosenDay}
        onShift={shiftSelection}
      />
      <SectionLabel
        title={joinDetails([
          formatRelativeDate(selectedDay),
          sessionCount > 0 &&
            t('schedule.sessionCount', { count: sessionCount }),
        ])}
        action={
          isSameDay(selectedDay, now)
            ? undefined
            : {
                label: t('schedule.goToToday'),
                onPress: () => setChosenDay(null),
              }
        }
      />
      <QueryState query={query} skeleton={<DayAgendaSkeleton />}>
        {() => (
          <>
            {dayAppointments?.length === 0 && (
              <EmptyState
                icon="calendar"
                title={t('schedule.emptyDay.title')}
                message={t('schedule.emptyDay.message')}
                action={{
                  label: t('schedule.emptyDay.action'),
                  onPress: openNewSessionForm,
                }}
              />
            )}
            {/* Stays mounted on an empty day, so its sheets outlive a deletion. */}
            <DayAgenda
              day={selectedDay}
              now={now}
              appointments={dayAppointments ?? []}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
