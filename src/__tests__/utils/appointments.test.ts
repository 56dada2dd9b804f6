import type { Appointment } from '../../hooks/queries/schedule';
import { findOverlappingNames } from '../../utils/appointments';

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
