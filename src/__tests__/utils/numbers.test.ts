import { formatNumber, parseDecimal, roundHalfUp } from '../../utils/numbers';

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
