import {
  formatSetRuns,
  formatSuggestion,
} from '../../../utils/session/sessionText';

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
        [{ kind: 'working', reps: 15 }],
        unit
      )
    ).toBe(expected);
  }
);

test('a heavier load at unchanged reps is not worded as a drop', () => {
  const text = formatSuggestion(
    {
      action: 'add_weight',
      stepKg: 2.5,
      targetReps: 5,
      weightsKg: [],
      reasonCode: null,
    },
    [
      { kind: 'warm_up', reps: 10 },
      { kind: 'working', reps: 5 },
    ],
    'kg'
  );

  expect(text).toBe('+2.5 kg, aim for 5');
});

test('consecutive equal sets are counted', () => {
  const sets = [10, 10, 8].map((reps) => ({
    weightKg: 60,
    reps,
    seconds: null,
  }));

  expect(formatSetRuns(sets, 'weight', 'kg')).toBe(
    '2 sets of 60 kg × 10, 60 kg × 8'
  );
});
