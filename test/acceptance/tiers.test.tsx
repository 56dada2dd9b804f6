import { screen, within } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/fakeDevice';
import { createFixedTierBilling } from '../fakes/fixedTierBilling';
import { CLIENT_NAMES, createLapsedCoach } from '../support/lapsedTier';
import { launchApp, pressControl } from '../support/launchApp';

async function openPlanScreen(
  tiers?: Parameters<typeof createFixedTierBilling>[0]
) {
  const coach = await createLapsedCoach();
  const billing = tiers && createFixedTierBilling(tiers);
  await launchApp({ account: coach, device: createFakeDevice({ billing }) });
  await pressControl(/Kasrat Pro has ended/);
  await screen.findByText('2 clients are read-only');
  return coach;
}

test('acceptance check 11, lapsed tier: all 5 clients remain visible and 2 are read-only', async () => {
  await launchApp({ account: await createLapsedCoach() });

  await pressControl('Clients', 'tab');

  const readOnlyNames = [];
  for (const name of CLIENT_NAMES) {
    // A writable row is followed by its invite button, which also has the name.
    const buttons = await screen.findAllByRole('button', {
      name: new RegExp(name),
    });
    if (buttons.some((button) => within(button).queryByText('Read-only'))) {
      readOnlyNames.push(name);
    }
  }
  expect(readOnlyNames).toEqual(['Rohan Mehta', 'Divya Iyer']);
});

test('a purchase renews a lapsed tier', async () => {
  await openPlanScreen({ owned: 'free', purchased: 'paid' });

  await pressControl('Renew Pro');

  expect(await screen.findByText('5 clients, with no limit')).toBeOnTheScreen();
});

test('a purchase that the store already holds is restored', async () => {
  await openPlanScreen({ owned: 'paid', purchased: 'free' });
  await screen.findByText('You’ve already bought Pro');

  await pressControl('Restore purchase');

  expect(await screen.findByText('5 clients, with no limit')).toBeOnTheScreen();
});

test('without a store, the plan screen says so and offers no purchase', async () => {
  await openPlanScreen();

  expect(screen.getByText('Purchases aren’t available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Renew Pro' })).toBeNull();
});
