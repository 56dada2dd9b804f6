import type { Client } from '../../../hooks/queries/clients';
import { describeClientStatus } from '../../../screens/clients/clientStatus';
import { buildClient, INVITE } from './fixtures';

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T06:42:00+05:30') });
});

afterAll(() => {
  jest.useRealTimers();
});

test.each<[string, Partial<Client>]>([
  [
    'Missed 2 sessions',
    {
      attentionReason: { code: 'missed_sessions', value: 2 },
      renewalStatus: 'overdue',
    },
  ],
  [
    'Compliance 59%',
    { attentionReason: { code: 'low_compliance', value: 59 } },
  ],
  [
    'No check-in in 12 days',
    { attentionReason: { code: 'check_in_overdue', value: 12 } },
  ],
  [
    'Renews in 4 days',
    { renewalStatus: 'due_soon', renewalDate: '2027-01-15' },
  ],
  [
    'Renewal 1 day overdue',
    { renewalStatus: 'overdue', renewalDate: '2027-01-10' },
  ],
  [
    'Week 3 of 8 · today, 7:00 am',
    { nextAppointmentAt: '2027-01-11T01:30:00Z' },
  ],
  [
    'Week 3 of 8 · trained today',
    {
      lastWorkoutDate: '2027-01-11',
      nextAppointmentAt: '2027-01-12T01:30:00Z',
    },
  ],
  ['Program ended', { program: { week: 9, weekCount: 8 } }],
  ['K7QM3X · sent yesterday', { status: 'invited', invite: INVITE }],
  [
    'Invite expired',
    { status: 'invited', invite: { ...INVITE, isExpired: true } },
  ],
  [
    'Disconnected 3 Jan',
    { status: 'archived', hasLeft: true, archivedAt: '2027-01-03T06:00:00Z' },
  ],
])('the roster row reads “%s”', (expected, fields) => {
  expect(describeClientStatus(buildClient(fields)).text).toBe(expected);
});
