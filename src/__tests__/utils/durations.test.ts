import { formatDuration, formatTimer } from '../../utils/durations';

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
