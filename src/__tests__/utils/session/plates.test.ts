import { calculatePlates } from '../../../utils/session/plates';

test.each([
  [62.5, 'kg', [20, 1.25]],
  [140, 'kg', [20, 20, 20]],
  [20, 'kg', []],
  [15, 'kg', null],
  [61, 'kg', null],
  [225, 'lb', [45, 45]],
] as const)(
  '%d %s takes the plates %j on each side',
  (weight, unit, expected) => {
    expect(calculatePlates(weight, unit)).toEqual(expected);
  }
);
