import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  CLEAR_HEALTH_ANSWERS,
  createClient,
  createCoach,
  type LifterOptions,
} from '../support/accounts';
import { signGeneratedDietPlan } from '../support/dietPlans';
import { enterText, launchApp, pressControl } from '../support/launchApp';

async function arrangeClient(intake: LifterOptions['intake'] = {}) {
  const coach = await createCoach();
  const client = await createClient(coach, { intake });
  const path = { clientId: client.clientId };
  const getDiet = () => coach.api.get('/clients/{clientId}/diet', { path });
  const generateDraft = () => coach.api.post('/diet/generate', { body: path });

  async function openBuilder() {
    const app = await launchApp({ account: coach });
    await pressControl('Clients', 'tab');
    await pressControl(/Priya Nair/);
    await pressControl('Diet plan');
    return app;
  }

  return {
    coach,
    client,
    getDiet,
    generateDraft,
    openBuilder,
    signGeneratedPlan: () => signGeneratedDietPlan(coach, client.clientId),
  };
}

async function listServingLabels(): Promise<string[]> {
  const buttons = await screen.findAllByRole('button', { name: /^Change / });
  return buttons.map(({ props }) =>
    String(props['aria-label'] ?? props.accessibilityLabel)
  );
}

test('acceptance check 8, diet filtering: a vegetarian draft has no meat or peanut, meets the floor and repeats', async () => {
  const { openBuilder, getDiet } = await arrangeClient({
    dietType: 'veg',
    allergens: ['peanut'],
    confirmedFoodIds: ['poha', 'roasted-peanuts', 'chicken-curry'],
  });
  await openBuilder();

  await pressControl('Generate draft');
  const firstLabels = await listServingLabels();
  const first = await getDiet();
  await pressControl('Generate again');
  await pressControl('Generate draft');
  await waitFor(() =>
    expect(screen.queryByText('Try other dishes')).toBeNull()
  );
  const second = await getDiet();

  const forbiddenFoods = first.draft?.foods.filter(
    ({ dietTags, allergens }) =>
      !dietTags.includes('veg') || allergens.includes('peanut')
  );
  expect(forbiddenFoods).toEqual([]);
  expect(firstLabels.join()).not.toMatch(/Poha|peanuts|Chicken/);
  expect(first.draft?.totals.kcal).toBeGreaterThanOrEqual(
    Number(first.profile?.floorKcal)
  );
  expect(second.draft).toEqual({ ...first.draft, version: 2 });
  expect(await listServingLabels()).toEqual(firstLabels);
});

test('acceptance check 9, diet sign-off: the client sees the plan only after Sign', async () => {
  const { client, generateDraft, openBuilder } = await arrangeClient();
  await generateDraft();
  await launchApp({ account: client });
  await pressControl('Plans', 'tab');
  expect(await screen.findByText('No diet plan yet')).toBeOnTheScreen();

  await openBuilder();
  await pressControl('Sign and publish');
  await pressControl('Sign');
  await screen.findByText('Priya Nair · Signed');
  await launchApp({ account: client });
  await pressControl('Plans', 'tab');
  await pressControl(/Signed by Arjun Rao/);

  expect(
    await screen.findByRole('heading', { name: 'Lunch' })
  ).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('a flagged client gets the referral instead of a diet draft', async () => {
  const { openBuilder, getDiet } = await arrangeClient({
    healthAnswers: { ...CLEAR_HEALTH_ANSWERS, heart: true },
  });
  await openBuilder();

  await pressControl('Generate draft');

  expect(
    await screen.findByText('Priya should see a doctor first')
  ).toBeOnTheScreen();
  expect((await getDiet()).draft).toBeNull();
});

test('2 roti of 40 g at 300 kcal for 100 g are 240 kcal before and after saving', async () => {
  const { coach, openBuilder } = await arrangeClient();
  await coach.api.post('/foods', {
    body: {
      name: 'Khoba roti',
      kcal100: 300,
      protein100: 10,
      carb100: 55,
      fat100: 4,
      dietTags: ['veg'],
      allergens: ['gluten'],
      portions: [{ unit: 'roti', grams: 40 }],
    },
  });
  await openBuilder();
  await pressControl('Build by hand');
  await pressControl('Add food to Lunch');
  await enterText('Search foods', 'khoba');
  await pressControl(/^Khoba roti/);
  await pressControl('Increase Quantity');
  await pressControl('Done');
  expect(await screen.findByText('240 kcal · 8 g')).toBeOnTheScreen();

  await pressControl('Save');
  await screen.findByText('Draft saved');
  await openBuilder();

  expect(await screen.findByText('240 kcal · 8 g')).toBeOnTheScreen();
});

test('a stale save keeps the edits, and the coach can save them over the newer draft', async () => {
  const { generateDraft, openBuilder, getDiet } = await arrangeClient();
  await generateDraft();
  await openBuilder();
  await enterText('Note for Priya', 'Drink 3 litres of water');
  await generateDraft();

  await pressControl('Save');
  await pressControl('Keep mine');

  await screen.findByText('Draft saved');
  expect((await getDiet()).draft?.note).toBe('Drink 3 litres of water');
});

test('a signed plan opens offline after the app restarts', async () => {
  const { client, signGeneratedPlan } = await arrangeClient();
  await signGeneratedPlan();
  const app = await launchApp({ account: client });
  await pressControl('Plans', 'tab');
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys()
    );
    expect(JSON.stringify(entries)).toContain('signedAt');
  });

  await app.setOnline(false);
  await app.relaunch();
  await pressControl('Plans', 'tab');
  await pressControl(/Signed by Arjun Rao/);

  expect(
    await screen.findByRole('heading', { name: 'Dinner' })
  ).toBeOnTheScreen();
});

test('a draft that cannot reach the protein target shows the shortfall', async () => {
  const { generateDraft, openBuilder } = await arrangeClient({
    dietType: 'vegan',
    allergens: ['soy'],
    goal: 'fat_loss',
    weightKg: 120,
  });
  await generateDraft();

  await openBuilder();

  expect(
    await screen.findByText(/^\d+ g short of the protein target$/)
  ).toBeOnTheScreen();
});
