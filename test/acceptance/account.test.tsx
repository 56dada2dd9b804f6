import { screen } from '@testing-library/react-native';

import { createCoach } from '../support/accounts';
import { launchApp, pressControl } from '../support/launchApp';

test('a coach gets the trainer tabs', async () => {
  await launchApp({ account: await createCoach() });
  await pressControl('Clients', 'tab');
  expect(await screen.findByRole('tab', { name: 'My log' })).toBeOnTheScreen();
});
