import type { ActivityEvent } from '../../../hooks/queries/activity';
import {
  formatEventAge,
  getEventDetail,
  getEventTitle,
} from '../../../screens/home/feed/activityText';
import { buildEvent } from './fixtures';

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T06:42:00+05:30') });
});

afterAll(() => {
  jest.useRealTimers();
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

  expect([getEventTitle(event, 'Sana'), getEventDetail(event, 'kg')]).toEqual([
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
