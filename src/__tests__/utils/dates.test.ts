import {
  formatDate,
  formatIsoDate,
  formatRelativeDate,
  formatTime,
  formatWeekday,
} from '../../utils/dates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterAll(() => jest.useRealTimers());

test('local midnight keeps its calendar date', () => {
  expect(formatIsoDate(new Date(2027, 6, 1))).toBe('2027-07-01');
});

test.each([
  ['2027-02-10', '10 Feb'],
  ['2026-02-10', '10 Feb 2026'],
])('%s reads %s', (isoDate, expected) => {
  expect(formatDate(isoDate)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-13', 'Wed, 13 Jan'],
])('%s is %s', (isoDate, expected) => {
  expect(formatRelativeDate(isoDate)).toBe(expected);
});

test('a timestamp reads in local time', () => {
  expect(formatTime('2027-01-11T01:30:00Z')).toBe('7:00 am');
});

test('ISO weekday 7 is Sunday', () => {
  expect(formatWeekday(7)).toBe('Sun');
});
