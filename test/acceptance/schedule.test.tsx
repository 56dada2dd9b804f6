import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';

import { formatIsoDate } from '../../src/utils/dates';
import { createClient, createCoach } from '../support/accounts';
import { launchApp, pickDateTime, pressControl } from '../support/launchApp';

test('a weekly session keeps the local time that the coach picked', async () => {
  const coach = await createCoach();
  const { clientId } = await createClient(coach);
  await launchApp({ account: coach });
  await pressControl('Schedule', 'tab');

  await pressControl('Add session');
  await pressControl(/^Client,/);
  await pressControl('Priya Nair');
  await pickDateTime('Date', formatIsoDate(addDays(startOfToday(), 1)));
  await pickDateTime('Time', '07:00');
  await pressControl('Every week', 'radio');
  await pressControl('Save sessions');
  await screen.findByText('Sessions saved');

  const { upcoming } = await coach.api.get('/clients/{clientId}/schedule', {
    path: { clientId },
  });
  expect(upcoming.slice(0, 2).map(({ at }) => at)).toEqual(
    [1, 8].map(
      (dayCount) =>
        `${formatIsoDate(addDays(startOfToday(), dayCount))}T01:30:00Z`
    )
  );
});
