import { createLapsedCoach } from '../support/lapsedTier';
import { expect, takeScreenshot, test } from './support/app';

test('a lapsed coach renews from the upgrade prompt', async ({ openApp }) => {
  const page = await openApp(await createLapsedCoach());
  await expect(
    page.getByText('2 clients are read-only until you renew.')
  ).toBeVisible();
  await takeScreenshot(page, 'tier-lapsed');

  await page.getByRole('button', { name: 'Add client' }).first().click();
  await takeScreenshot(page, 'tier-prompt');
  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await takeScreenshot(page, 'tier-plans');
  await page.getByRole('button', { name: 'Renew Pro' }).click();

  await expect(page.getByText('5 clients, with no limit')).toBeVisible();
  await takeScreenshot(page, 'tier-paid');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Kasrat Pro has ended')).toHaveCount(0);
});
