import { changeServing } from '../../screens/diet/builder/mealEdits';
import { type DietPlan, getProteinShortfall } from '../../utils/dietPlans';
import { buildDietPlanText } from '../../utils/dietPlanText';
import { type Food, formatPortion, sumNutrients } from '../../utils/servings';

const ROTI: Food = {
  id: 'roti',
  name: 'Roti',
  role: 'bread',
  kcal100: 300,
  protein100: 10,
  carb100: 55,
  fat100: 4,
  dietTags: ['veg'],
  allergens: ['gluten'],
  portions: [{ unit: 'roti', grams: 40 }],
};
const RICE: Food = {
  ...ROTI,
  id: 'rice',
  name: 'Rice',
  kcal100: 130,
  allergens: [],
  portions: [{ unit: 'katori', grams: 100 }],
};
const PLAN: DietPlan = {
  id: 'plan',
  clientId: 'client',
  coachName: 'Arjun Rao',
  status: 'signed',
  source: 'manual',
  cuisine: null,
  version: 1,
  targets: { kcal: 1800, proteinG: 90 },
  totals: { kcal: 1790, proteinG: 88 },
  meals: [
    {
      name: 'Lunch',
      kind: 'lunch',
      note: 'By 2 pm',
      items: [
        {
          foodId: 'roti',
          unit: 'roti',
          qty: 2,
          swaps: [{ foodId: 'rice', unit: 'katori', qty: 1.5 }],
        },
      ],
    },
  ],
  foods: [ROTI, RICE],
  conflicts: [],
  note: 'Drink water',
  signedAt: '2027-01-10T20:00:00Z',
};

test.each([
  ['katori', 1.5, '1½ katori'],
  ['glass', 0.5, '½ glass'],
  ['glass', 1.5, '1½ glasses'],
  ['piece', 1, '1 piece'],
  ['roti', 3, '3 roti'],
  ['gram', 1200, '1,200 g'],
] as const)('%s × %d reads "%s"', (unit, qty, expectedText) => {
  expect(formatPortion({ unit, qty })).toBe(expectedText);
});

test('totals round once, after summing', () => {
  const serving = { food: RICE, unit: 'gram', qty: 1 } as const;

  expect(sumNutrients([serving, serving, serving]).kcal).toBe(4);
});

test.each([
  [90, 0],
  [89, 11],
])(
  '%d g of a 100 g protein target shows a shortfall of %d g',
  (proteinG, expectedG) => {
    expect(getProteinShortfall(proteinG, 100)).toBe(expectedG);
  }
);

test('changing a quantity resizes the swaps to the same energy', () => {
  const swaps = [{ food: RICE, unit: 'katori', qty: 2 } as const];
  const item = { food: ROTI, unit: 'roti' as const, qty: 2, swaps };

  const changedItem = changeServing(item, { ...item, qty: 3 });

  expect(changedItem.swaps[0]?.qty).toBe(3);
});

test('the WhatsApp text has the signature, meals, swaps, notes and disclaimer', () => {
  expect(buildDietPlanText(PLAN).split('\n')).toEqual([
    '*Diet plan*',
    'Signed by Arjun Rao on 11 Jan 2027',
    'About 1,790 kcal and 88 g protein a day',
    '',
    '*Lunch*',
    '• Roti, 2 roti',
    '   _or Rice, 1½ katori_',
    'By 2 pm',
    '',
    'Drink water',
    '',
    expect.stringContaining('not medical advice'),
  ]);
});

test('the WhatsApp text warns of a row with a new allergen', () => {
  const conflicts: DietPlan['conflicts'] = [
    {
      foodId: 'roti',
      foodName: 'Roti',
      reason: 'allergen',
      allergens: ['gluten'],
    },
  ];

  expect(buildDietPlanText({ ...PLAN, conflicts })).toContain(
    '• Roti, 2 roti *(Do not eat: has gluten)*'
  );
});

test('the WhatsApp text leaves out a swap that is ruled out', () => {
  const conflicts: DietPlan['conflicts'] = [
    { foodId: 'rice', foodName: 'Rice', reason: 'excluded', allergens: [] },
  ];

  expect(buildDietPlanText({ ...PLAN, conflicts })).not.toContain('Rice');
});
