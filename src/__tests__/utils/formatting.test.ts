import fc from 'fast-check';

import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../utils/apiError';
import {
  formatDate,
  formatIsoDate,
  formatRelativeDate,
  formatTime,
  formatWeekday,
} from '../../utils/dates';
import { formatDuration, formatTimer } from '../../utils/durations';
import { formatNumber, parseDecimal, roundHalfUp } from '../../utils/numbers';
import { convertFromKg, convertToKg, formatWeight } from '../../utils/weight';

describe('numbers', () => {
  test.each([
    ['62.5', 62.5],
    ['62,5', 62.5],
    [' 60. ', 60],
    ['.5', 0.5],
    ['', null],
    ['-5', null],
    ['1e3', null],
    ['1.2.3', null],
  ])('parseDecimal(%j) is %j', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test('rounds a half up despite binary error', () => {
    expect(roundHalfUp(1.005, 2)).toBe(1.01);
  });

  test('groups digits in lakhs', () => {
    expect(formatNumber(123456.54, 1)).toBe('1,23,456.5');
  });

  test('drops the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.01, 1)).toBe('0');
  });
});

describe('weight', () => {
  test('any weight in quarter pounds survives storage in kg', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 8800 }), (quarterPounds) => {
        const weightLb = quarterPounds / 4;

        expect(convertFromKg(convertToKg(weightLb, 'lb'), 'lb')).toBe(weightLb);
      }),
      { seed: 1 }
    );
  });

  test.each([
    [62.5, 'kg', '62.5 kg'],
    [61.235, 'lb', '135 lb'],
  ] as const)('%d kg in %s reads %s', (weightKg, unit, expected) => {
    expect(formatWeight(weightKg, unit)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    [90, '1:30'],
    [3725, '1:02:05'],
    [-1, '0:00'],
  ])('a timer at %d s reads %s', (seconds, expected) => {
    expect(formatTimer(seconds)).toBe(expected);
  });

  test.each([
    [45, '45 s'],
    [3120, '52 min'],
    [3590, '1 h'],
    [3900, '1 h 5 min'],
  ])('a duration of %d s reads %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe('dates', () => {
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
});

describe('error messages', () => {
  test.each([
    ['timeout', 'That took too long. Please try again.'],
    ['constructor', 'Something went wrong. Please try again.'],
  ])('code %s reads "%s"', (code, expected) => {
    const error = new ApiError({ code, message: 'technical detail' });

    expect(getErrorMessage(error)).toBe(expected);
  });
});
