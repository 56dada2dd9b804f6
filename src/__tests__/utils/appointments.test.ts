import type { Appointment } from '../../hooks/queries/schedule';
import {
  findOverlappingNames,
  isAwaitingOutcome,
} from '../../utils/appointments';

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
  ['06:30', true, false],
  ['07:30', false, false],
  ['07:30', true, true],
  ['08:00', false, true],
])(
  'at %s, with isFinished %s, a 07:00 session awaits its outcome: %s',
  (time, isFinished, expected) => {
    const workout = {
      programDayRef: 'day',
      title: 'Push A',
      week: 1,
      weekCount: 8,
      isFinished,
    };
    const now = new Date(`2027-01-11T${time}:00+05:30`);

    expect(isAwaitingOutcome({ ...APPOINTMENT, workout }, now)).toBe(expected);
  }
);
