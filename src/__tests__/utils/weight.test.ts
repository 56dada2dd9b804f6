import fc from 'fast-check';

import { convertFromKg, convertToKg, formatWeight } from '../../utils/weight';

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
