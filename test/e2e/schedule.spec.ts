import {
  createClient,
  createCoach,
  getSampleAccount,
} from '../support/accounts';
import {
  expect,
  failRequests,
  holdRequests,
  pickDateTime,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { getButton, openTab } from './support/controls';

const HOUR_MS = 3_600_000;
/** These waits begin before the page loads. */
const LAUNCH_TIMEOUT_MS = 60_000;

/** A morning in India on the current date, so that the agenda has a past and a future. */
function getMorning(): Date {
  const today = new Date().toLocaleDateString('en-CA', {
    timeZone: 'Asia/Kolkata',
  });
  return new Date(`${today}T06:42:00+05:30`);
}

test('a coach books a weekly session, moves one and ends the rest', async ({
  openApp,
}) => {
  const coach = await createCoach();
  await createClient(coach);
  const page = await openApp(coach);
  await openTab(page, 'Schedule');
  await getButton(page, 'Next week').click();
  await expect(page.getByText('A free day')).toBeVisible();
  await takeScreenshot(page, 'schedule-empty');

  await getButton(page, 'Book a session').click();
  await getButton(page, 'Save session').click();
  await expect(
    page.getByText('Choose who this session is with.')
  ).toBeVisible();
  await getButton(page, /^Client,/).click();
  await takeScreenshot(page, 'schedule-choose-client');
  await getButton(page, 'Priya Nair').click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await takeScreenshot(page, 'schedule-form');
  await getButton(page, 'Save sessions').click();

  await getButton(page, /^Priya Nair Every/).click();
  await takeScreenshot(page, 'schedule-actions');
  await getButton(page, 'Reschedule').click();
  await pickDateTime(page, 'Time', '18:30');
  await takeScreenshot(page, 'schedule-edit');
  await getButton(page, 'Save session').click();
  await expect(page.getByText('6:30', { exact: true })).toBeVisible();

  await getButton(page, 'Next week').click();
  await expect(page.getByText('7:00', { exact: true })).toBeVisible();
  await getButton(page, /^Priya Nair Every/).click();
  await getButton(page, 'Delete').click();
  await page.getByRole('radio', { name: 'This and all future' }).click();
  await takeScreenshot(page, 'schedule-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('A free day')).toBeVisible();
});

test('a coach marks an outcome, undoes it and sees overlaps', async ({
  openApp,
}) => {
  const morning = getMorning();
  const coach = await createCoach();
  const hourOffsetsByName = {
    'Kabir Singh': [-1.2],
    'Priya Nair': [0.3, 12.3],
    'Venkatanarasimha Rajuvaripeta Subramanyam': [11.8],
  };
  for (const [displayName, offsets] of Object.entries(hourOffsetsByName)) {
    const { clientId } = await createClient(coach, { displayName });
    for (const offset of offsets) {
      const at = new Date(morning.getTime() + offset * HOUR_MS).toISOString();
      await coach.api.post('/appointments', { body: { clientId, at } });
    }
  }
  const page = await openApp(coach, {
    prepare: (newPage) => newPage.clock.setSystemTime(morning),
  });
  await openTab(page, 'Schedule');
  await expect(page.getByText('Overlaps with Priya Nair')).toBeVisible();
  await takeScreenshot(page, 'schedule-day');

  await getButton(page, 'Missed, Kabir Singh').click();
  await expect(getButton(page, /^Kabir Singh .* Missed$/)).toBeVisible();
  await takeScreenshot(page, 'schedule-marked');
  await getButton(page, 'Undo').click();

  await expect(page.getByText('How did it go?')).toBeVisible();
});

test('a booking appears on the client’s open screen', async ({ openApp }) => {
  const coach = await createCoach();
  const client = await createClient(coach);
  let socketJoin: Promise<unknown> | undefined;
  let initialLoad: Promise<unknown> | undefined;
  const page = await openApp(client, {
    async prepare(newPage) {
      initialLoad = newPage.waitForResponse(/next-appointment/, {
        timeout: LAUNCH_TIMEOUT_MS,
      });
      // A Socket.IO packet that starts with 40 accepts the connection.
      socketJoin = newPage
        .waitForEvent('websocket', { timeout: LAUNCH_TIMEOUT_MS })
        .then((socket) =>
          socket.waitForEvent('framereceived', ({ payload }) =>
            String(payload).startsWith('40')
          )
        );
    },
  });
  await Promise.all([socketJoin, initialLoad]);

  const at = new Date(Date.now() + HOUR_MS).toISOString();
  await coach.api.post('/appointments', {
    body: { clientId: client.clientId, at },
  });

  await expect(page.getByText('Session with Arjun')).toBeVisible();
  await takeScreenshot(page, 'schedule-client-today');
});

test('the schedule has loading, error, month and offline states', async ({
  openApp,
}) => {
  const page = await openApp(await getSampleAccount('coach'));
  await expect(page.getByText(/^Next session/)).toBeVisible();
  await takeScreenshot(page, 'schedule-next-session');
  const endFailure = await failRequests(page, /^\/appointments$/);
  const release = await holdRequests(page, /^\/appointments$/);
  await openTab(page, 'Schedule');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' })
  ).toBeVisible();
  await takeScreenshot(page, 'schedule-loading');
  release();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'schedule-error');

  await endFailure();
  await getButton(page, 'Retry').click();
  await getButton(page, /show the whole month/).click();
  await expect(
    page.getByRole('tab', { name: /^Today, .*session/ })
  ).toBeVisible();
  await takeScreenshot(page, 'schedule-month');

  await setOffline(page, true);
  await getButton(page, 'Next month').click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await takeScreenshot(page, 'schedule-offline');
});

test('a client’s page lists their sessions', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('coach'));
  await page.getByRole('tab', { name: 'Clients' }).click();
  await getButton(page, /^Rohan Mehta/)
    .last()
    .click();

  await page.getByRole('tab', { name: 'Schedule' }).last().click();

  await expect(page.getByText('Every Mon, Wed, Fri and Sun')).toBeVisible();
  await takeScreenshot(page, 'schedule-client-tab');
});
