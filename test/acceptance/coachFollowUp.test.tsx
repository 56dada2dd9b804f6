import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { getTodayIsoDate } from '../../src/utils/dates';
import {
  createClient,
  createCoach,
  DEFAULT_INTAKE,
  type LifterOptions,
} from '../support/accounts';
import { enterText, launchApp, pressControl } from '../support/launchApp';
import { createProgramDraft } from '../support/programs';

async function arrangeClient(intake: LifterOptions['intake'] = {}) {
  const coach = await createCoach();
  const client = await createClient(coach, { intake });
  const { clientId } = client;

  function bookPastSession(daysAgo: number) {
    const at = subDays(new Date(), daysAgo).toISOString();
    return coach.api.post('/appointments', { body: { clientId, at } });
  }

  async function publishOneWeekProgram() {
    const shape = { clientId, weekCount: 1, dayCount: 2 };
    const { id } = await createProgramDraft(coach, shape);
    await coach.api.post('/programs/{programId}/publish', {
      path: { programId: id },
      body: { startDate: getTodayIsoDate(), weekdays: [1, 4] },
    });
  }

  async function openClientPage() {
    const app = await launchApp({ account: coach });
    await pressControl('Clients', 'tab');
    await pressControl(/Priya Nair/);
    return app;
  }

  return {
    coach,
    client,
    clientId,
    bookPastSession,
    publishOneWeekProgram,
    openClientPage,
  };
}

test('an unmarked session gets its outcome from Home', async () => {
  const { coach, bookPastSession } = await arrangeClient();
  await bookPastSession(1);
  await launchApp({ account: coach });

  await pressControl(/Mark Priya’s session/);
  await pressControl('Mark completed');

  await screen.findByText('Marked completed');
  await waitFor(() =>
    expect(screen.queryByText('Mark Priya’s session')).toBeNull()
  );
});

test('the reminder for missed sessions opens WhatsApp with a message', async () => {
  const { coach, bookPastSession, openClientPage } = await arrangeClient();
  for (const daysAgo of [1, 2]) {
    const { id } = await bookPastSession(daysAgo);
    await coach.api.put('/appointments/{appointmentId}/outcome', {
      path: { appointmentId: id },
      body: { outcome: 'missed' },
    });
  }
  const { device } = await openClientPage();

  await pressControl('Remind on WhatsApp');

  expect(device.sharing.shareOnWhatsApp).toHaveBeenCalledWith(
    expect.stringMatching(/^Hi Priya, I missed you at our last sessions/)
  );
});

test('a program in its last week is repeated as a draft', async () => {
  const { coach, clientId, publishOneWeekProgram } = await arrangeClient();
  await publishOneWeekProgram();
  await launchApp({ account: coach });

  await pressControl(/Plan Priya’s next block/);
  await pressControl('Repeat it');

  await screen.findByRole('button', { name: 'Save draft' });
  const { items } = await coach.api.get('/programs', { query: { clientId } });
  expect(items.map(({ status }) => status).sort()).toEqual([
    'draft',
    'published',
  ]);
});

test('a coach starts any workout of the client’s program', async () => {
  const { client, publishOneWeekProgram, openClientPage } =
    await arrangeClient();
  await publishOneWeekProgram();
  await openClientPage();

  await pressControl('Choose another workout');
  await pressControl(/^Workout B/);

  await screen.findByRole('button', { name: 'Finish' });
  const { items } = await client.api.get('/sessions/open');
  expect(items.map(({ title }) => title)).toEqual(['Workout B']);
});

describe('for a client with a knee injury', () => {
  async function openSquatDraft() {
    const { coach, clientId, openClientPage } = await arrangeClient({
      injuryAreas: ['knee'],
    });
    await createProgramDraft(coach, {
      clientId,
      exerciseIds: ['back-squat', 'bench-press'],
    });
    await openClientPage();
    await pressControl(/Strength base/);
  }

  test('the picker marks an exercise that loads the knee', async () => {
    await openSquatDraft();
    await pressControl('Add exercise to Workout A');

    await enterText('Search exercises', 'goblet squat');

    expect(
      await screen.findByRole('button', { name: 'Goblet squat' })
    ).toHaveTextContent(/Loads the injured knee/);
  });

  test('the publish sheet counts the exercises that load the knee', async () => {
    await openSquatDraft();

    await pressControl('Publish');

    expect(
      await screen.findByText('1 exercise loads an injury')
    ).toBeOnTheScreen();
  });
});

test('a diet is generated again with the targets of a changed intake', async () => {
  const { coach, client, clientId, openClientPage } = await arrangeClient();
  await coach.api.post('/diet/generate', { body: { clientId } });
  await client.api.put('/users/{userId}/intake', {
    path: { userId: client.user.id },
    body: { ...DEFAULT_INTAKE, weightKg: 70 },
  });
  await openClientPage();
  await pressControl('Diet plan');
  await pressControl('Generate again');

  await fireEvent(
    await screen.findByLabelText('Use the intake’s targets'),
    'valueChange',
    true
  );
  await pressControl('Generate draft');

  await waitFor(async () => {
    const { draft } = await coach.api.get('/clients/{clientId}/diet', {
      path: { clientId },
    });
    expect(draft?.targets.proteinG).toBe(112);
  });
});
