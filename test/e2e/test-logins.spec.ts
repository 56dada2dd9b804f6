import { expect, test } from './support/app';
import { clickButtons, findText, getButton } from './support/controls';

test('the test logins lie below the welcome screen', async ({ openApp }) => {
  const page = await openApp(undefined, { hasTestLogins: true });

  const lastControl = await getButton(
    page,
    'I have a code from my coach'
  ).boundingBox();
  const bar = await page.getByTestId('test-login-bar').boundingBox();

  expect(bar?.y).toBeGreaterThan(Number(lastControl?.y));
});

for (const { role, greeting } of [
  { role: 'Coach', greeting: /, Arjun$/ },
  { role: 'Client', greeting: 'Hi, Kabir' },
  { role: 'Lifter', greeting: 'Hi, Meera' },
]) {
  test(`the ${role} test login opens its sample account`, async ({
    openApp,
  }) => {
    const page = await openApp(undefined, { hasTestLogins: true });

    await clickButtons(page, `Test login: ${role}`);

    await expect(findText(page, greeting)).toBeVisible();
  });
}
