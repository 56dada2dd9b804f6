import { createLifter } from '../support/accounts';
import { BENCH_DAY, publishWorkout } from '../support/workouts';
import { expect, setOffline, takeScreenshot, test } from './support/app';
import { clickButtons, findText, getButton } from './support/controls';

test('a set of a workout that another phone deleted stays on Today for review', async ({
  openApp,
}) => {
  const lifter = await createLifter();
  await publishWorkout(lifter, BENCH_DAY);
  const page = await openApp(lifter);
  await clickButtons(page, 'Start session');
  await expect(getButton(page, 'Finish')).toBeVisible();
  await setOffline(page, true);
  await clickButtons(page, 'Log Bench press, Set 1', 'Minimize');
  const { items } = await lifter.api.get('/sessions/open');
  await lifter.api.delete('/sessions/{sessionId}', {
    path: { sessionId: String(items[0]?.id) },
  });

  await setOffline(page, false);
  await expect(findText(page, '1 set wasn’t uploaded')).toBeVisible();
  await takeScreenshot(page, 'session-today-rejected');
  await clickButtons(page, /1 set wasn’t uploaded/);

  await expect(findText(page, '60 kg × 8')).toBeVisible();
  await takeScreenshot(page, 'session-rejected-sets');
});
