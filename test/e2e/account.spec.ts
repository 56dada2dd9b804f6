import { getSampleAccount } from '../support/accounts';
import { expect, takeScreenshot, test } from './support/app';

test('a coach gets the trainer tabs', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('coach'));
  await expect(page.getByRole('tab', { name: 'My log' })).toBeVisible();
  await takeScreenshot(page, 'tabs');
});
