import { formatSuggestion } from '../../../utils/session/sessionText';

test.each([
  ['add_weight', 2.5, 8, 'kg', '+2.5 kg, drop to 8'],
  ['add_weight', 1.25, 12, 'kg', '+1.25 kg, drop to 12'],
  ['add_weight', 2.268, 8, 'lb', '+5 lb, drop to 8'],
  ['add_weight', 1.134, 8, 'lb', '+2.5 lb, drop to 8'],
  ['reduce_assistance', 2.5, 8, 'kg', '2.5 kg less assistance, drop to 8'],
  ['add_rep', 0, 11, 'kg', 'Same weight, +1 rep'],
] as const)(
  'the suggestion %s by %d kg is worded for the user',
  (action, stepKg, targetReps, unit, expected) => {
    expect(
      formatSuggestion(
        { action, stepKg, targetReps, weightsKg: [], reasonCode: null },
        unit
      )
    ).toBe(expected);
  }
);
