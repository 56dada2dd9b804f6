import type { ActivityEvent } from '../../../hooks/queries/activity';
import type { Client } from '../../../hooks/queries/clients';
import { describeClientStatus } from '../../../screens/clients/clientStatus';
import {
  buildRosterEntries,
  filterClients,
} from '../../../screens/clients/roster/rosterEntries';
import {
  formatEventAge,
  getEventDetail,
  getEventTitle,
} from '../../../screens/home/feed/activityText';
import { buildFeedEntries } from '../../../screens/home/feed/feedEntries';
import { listClientTasks } from '../../../screens/home/tasks/clientTasks';
import { getFirstName } from '../../../utils/clientNames';

const INVITE = {
  code: 'K7QM3X',
  url: 'https://example.com/invite/K7QM3X',
  expiresAt: '2027-02-09T06:00:00Z',
  sentAt: '2027-01-10T06:00:00Z',
  isExpired: false,
};

function buildClient(fields: Partial<Client>): Client {
  return {
    id: 'priya',
    coachId: 'arjun',
    userId: 'user',
    name: 'Priya Nair',
    goal: 'Fat loss',
    status: 'active',
    inviteCode: null,
    invite: null,
    renewalDate: null,
    renewalStatus: 'not_set',
    complianceRate: null,
    compliancePercent: null,
    attentionReason: null,
    isDemo: false,
    isManaged: false,
    isReadOnly: false,
    isDeleted: false,
    hasLeft: false,
    program: { week: 3, weekCount: 8 },
    lastWorkoutDate: null,
    nextAppointmentAt: null,
    archivedAt: null,
    createdAt: '2026-12-01T06:00:00Z',
    ...fields,
  };
}

function buildEvent(fields: Partial<ActivityEvent>): ActivityEvent {
  return {
    id: 'event',
    clientId: 'sana',
    clientName: 'Sana Sheikh',
    type: 'workout',
    subjectId: null,
    values: {},
    at: '2027-01-11T00:00:00Z',
    ...fields,
  };
}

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

test('the roster has its sections in order, with the archive collapsed', () => {
  const clients = [
    buildClient({ id: 'farhan', status: 'archived' }),
    buildClient({ id: 'neha', status: 'invited' }),
    buildClient({ id: 'priya' }),
    buildClient({
      id: 'rohan',
      attentionReason: { code: 'missed_sessions', value: 2 },
    }),
  ];

  const keys = buildRosterEntries(clients, false).map((entry) => entry.key);

  expect(keys).toEqual([
    'attention',
    'rohan',
    'onTrack',
    'priya',
    'invited',
    'neha',
    'archived',
  ]);
});

test.each([
  ['nair PRI', ['priya']],
  ['k7q', ['neha']],
  ['नेहा', ['neha']],
  ['(', []],
])('searching for “%s” finds %j', (searchText, expectedIds) => {
  const clients = [
    buildClient({}),
    buildClient({ id: 'neha', name: 'नेहा कुलकर्णी', inviteCode: 'K7QM3X' }),
  ];

  expect(filterClients(clients, searchText).map(({ id }) => id)).toEqual(
    expectedIds
  );
});

test.each<[string, string, Partial<ActivityEvent>]>([
  [
    'Sana finished Upper B',
    '18 of 18 sets · “Felt strong”',
    {
      values: {
        title: 'Upper B',
        setCount: 18,
        prescribedSetCount: 18,
        note: 'Felt strong',
      },
    },
  ],
  [
    'Sana set a record',
    'Bench press · 60 kg × 10',
    {
      type: 'record',
      values: { exerciseName: 'Bench press', weightKg: 60, reps: 10 },
    },
  ],
  [
    'Sana checked in',
    '63.2 kg, down 0.6 kg',
    { type: 'check_in', values: { weightKg: 63.2, weightChangeKg: -0.6 } },
  ],
  [
    'Sana missed a session',
    'Fri, 8 Jan',
    { type: 'missed_session', values: { date: '2027-01-08' } },
  ],
])('the feed row reads “%s”', (expectedTitle, expectedDetail, fields) => {
  const event = buildEvent(fields);

  expect([getEventTitle(event), getEventDetail(event, 'kg')]).toEqual([
    expectedTitle,
    expectedDetail,
  ]);
});

test.each([
  ['2027-01-11T06:22:00+05:30', '20 min'],
  ['2027-01-11T05:00:00+05:30', '1 h'],
  ['2027-01-10T06:00:00+05:30', 'Sun'],
  ['2027-01-04T09:00:00+05:30', '4 Jan'],
])('an event at %s is labelled “%s”', (at, expected) => {
  expect(formatEventAge(at)).toBe(expected);
});

test.each([
  ['Priya Nair', 'Priya'],
  ['Dr. K.S. Priya', 'Priya'],
  ['नेहा कुलकर्णी', 'नेहा'],
  ['A B', 'A B'],
])('the first name of “%s” is “%s”', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each<[Partial<Client>, string[]]>([
  [{}, []],
  [{ program: { week: 8, weekCount: 8 } }, ['programEnding']],
  [
    { program: { week: 9, weekCount: 8 }, renewalStatus: 'due_soon' },
    ['programEnded', 'renewalDue'],
  ],
  [{ program: null, createdAt: '2027-01-05T06:00:00Z' }, ['programMissing']],
  [{ program: null, createdAt: '2026-11-01T06:00:00Z' }, []],
  [
    { status: 'invited', invite: { ...INVITE, isExpired: true } },
    ['inviteExpired'],
  ],
  [{ renewalStatus: 'overdue' }, ['renewalOverdue']],
  [{ renewalStatus: 'overdue', isReadOnly: true }, []],
  [{ renewalStatus: 'overdue', isDemo: true }, []],
])('a client with %j gives the tasks %j', (fields, expectedTypes) => {
  const tasks = listClientTasks([buildClient(fields)], new Date());

  expect(tasks.map(({ type }) => type)).toEqual(expectedTypes);
});

test.each([
  [[], [3, 1, 1, 1]],
  [['0'], [1, 1, 1, 1, 1, 1]],
])(
  'with %j expanded, the feed rows hold %j events',
  (expandedIds, expectedSizes) => {
    const events = [0, 1, 2, 3, 4, 5].map((index) =>
      buildEvent({
        id: String(index),
        type: index === 3 ? 'workout' : 'weekly_summary',
      })
    );

    const entries = buildFeedEntries(events, expandedIds);

    expect(entries.map(({ length }) => length)).toEqual(expectedSizes);
  }
);
