import { screen } from '@testing-library/react-native';

import {
  CLEAR_HEALTH_ANSWERS,
  createClient,
  createCoach,
  type LifterOptions,
  type TestAccount,
} from '../support/accounts';
import { launchApp, pressControl } from '../support/launchApp';

async function openClientPage(options?: LifterOptions) {
  const coach = await createCoach();
  const client = await createClient(coach, options);
  await launchApp({ account: coach });
  await pressControl('Clients', 'tab');
  await pressControl(/Priya Nair/);
  return { coach, client };
}

async function listPrograms(account: TestAccount, clientId?: string) {
  return (await account.api.get('/programs', { query: { clientId } })).items;
}

test('acceptance check 3, flagged health screen: Draft with AI shows the referral, and no draft is created', async () => {
  const healthAnswers = { ...CLEAR_HEALTH_ANSWERS, chest_pain: true };
  const { coach, client } = await openClientPage({ intake: { healthAnswers } });
  const { clientId } = client;

  await pressControl('Draft with AI');

  expect(
    await screen.findByText(/refer Priya to a qualified professional/)
  ).toBeOnTheScreen();
  expect(await screen.findByText('Chest pain')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create draft' })).toBeNull();
  await expect(
    coach.api.post('/programs/draft', { body: { clientId } })
  ).rejects.toThrow(/409.*health_flagged/);
  expect(await listPrograms(coach, clientId)).toEqual([]);
});

test('acceptance check 4, AI draft stays private: the client sees a draft from the vetted pool only after Publish', async () => {
  const { coach, client } = await openClientPage();

  await pressControl('Draft with AI');
  await pressControl('Create draft');

  expect(await screen.findByText(/· Draft$/)).toBeOnTheScreen();
  const [summary] = await listPrograms(coach, client.clientId);
  const path = { programId: String(summary?.id) };
  const program = await coach.api.get('/programs/{programId}', { path });
  const { items } = await coach.api.get('/exercises');
  const vettedIds = items.filter(({ vetted }) => vetted).map(({ id }) => id);
  const draftedIds = program.days.flatMap((day) =>
    day.exercises.map(({ exerciseId }) => exerciseId)
  );
  expect(program).toMatchObject({ status: 'draft', source: 'ai', weeks: 8 });
  expect(draftedIds).not.toHaveLength(0);
  expect(draftedIds.filter((id) => !vettedIds.includes(id))).toEqual([]);

  await launchApp({ account: client });
  await pressControl('Plans', 'tab');
  expect(await screen.findByText('No workout plan yet')).toBeOnTheScreen();
  await expect(
    client.api.get('/programs/{programId}', { path })
  ).rejects.toThrow(/404/);

  await coach.api.post('/programs/{programId}/publish', { path, body: {} });
  await launchApp({ account: client });
  await pressControl('Plans', 'tab');
  expect(await screen.findByText(program.title)).toBeOnTheScreen();
});
