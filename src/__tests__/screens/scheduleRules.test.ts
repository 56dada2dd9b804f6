import type { Appointment } from '../../hooks/queries/schedule';
import { appointmentFormSchema } from '../../schemas/appointmentForm';
import { listCalendarWeeks } from '../../screens/schedule/calendar/calendarRange';
import { findOverlappingNames } from '../../utils/appointments';
import { formatIsoDate, parseDate } from '../../utils/dates';

const APPOINTMENT: Appointment = {
  id: 'appointment',
  ruleId: null,
  clientId: 'client',
  clientName: 'Priya Nair',
  userId: null,
  isReadOnly: false,
  at: '2027-01-11T07:00:00+05:30',
  durationMinutes: 60,
  outcome: 'scheduled',
  movedFrom: null,
  movedTo: null,
  rule: null,
  workout: null,
};

test.each([
  ['06:00', 'scheduled', []],
  ['06:15', 'scheduled', ['Priya Nair']],
  ['07:45', 'completed', ['Priya Nair']],
  ['08:00', 'scheduled', []],
  ['07:00', 'cancelled', []],
  ['07:00', 'rescheduled', []],
] as const)(
  'an hour from %s against a %s session at 07:00 overlaps %j',
  (time, outcome, expected) => {
    const span = { at: `2027-01-11T${time}:00+05:30`, durationMinutes: 60 };

    expect(findOverlappingNames(span, [{ ...APPOINTMENT, outcome }])).toEqual(
      expected
    );
  }
);

test.each([
  ['2027-01-10', 'week', '2027-01-04', '2027-01-10'],
  ['2027-02-10', 'month', '2027-02-01', '2027-02-28'],
  ['2027-08-01', 'month', '2027-07-26', '2027-09-05'],
] as const)(
  'the calendar of %s by %s runs from %s to %s',
  (day, mode, first, last) => {
    const dates = listCalendarWeeks(parseDate(day), mode)
      .flat()
      .map(formatIsoDate);

    expect([dates.at(0), dates.at(-1)]).toEqual([first, last]);
  }
);

test.each([
  [{ weekdays: [] }, ['weekdays']],
  [{ endDate: '2027-01-10' }, ['endDate']],
  [{ weekdays: [], endDate: '2027-01-10', isRecurring: false }, []],
])('the form with %j has errors in %j', (changes, expected) => {
  const { error } = appointmentFormSchema.safeParse({
    clientId: 'client',
    date: '2027-01-11',
    time: '07:00',
    durationMinutes: 60,
    isRecurring: true,
    weekdays: [1],
    endDate: null,
    ...changes,
  });

  expect(error?.issues.map(({ path }) => path.join()) ?? []).toEqual(expected);
});
