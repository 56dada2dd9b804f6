import { screen } from '@testing-library/react-native';

import { buildPrescribedExercise } from '../../dev/stand-in-server/sampleWorkout';
import {
  createClient,
  createCoach,
  type LifterOptions,
} from '../support/accounts';
import { signGeneratedDietPlan } from '../support/dietPlans';
import { launchApp, pressControl } from '../support/launchApp';
import { publishWorkout } from '../support/workouts';

const DISCLAIMER = /^Kasrat is not a medical device/;

async function arrangeClient(options?: LifterOptions) {
  const coach = await createCoach();
  const client = await createClient(coach, options);
  const { clientId } = client;
  return {
    client,
    publishProgram: () =>
      publishWorkout(coach, [buildPrescribedExercise('bench-press')], {
        clientId,
      }),
    signDietPlan: () => signGeneratedDietPlan(coach, clientId),
  };
}

describe('while the client’s app is open', () => {
  test('a published program appears without a refresh', async () => {
    const { client, publishProgram } = await arrangeClient();
    await launchApp({ account: client });
    await pressControl('Plans', 'tab');
    await screen.findByText('No workout plan yet');

    await publishProgram();

    expect(await screen.findByText('Strength base')).toBeOnTheScreen();
  });

  test('a signed diet plan appears without a refresh', async () => {
    const { client, signDietPlan } = await arrangeClient();
    await launchApp({ account: client });
    await pressControl('Plans', 'tab');
    await screen.findByText('No diet plan yet');

    await signDietPlan();

    expect(await screen.findByText(/Signed by Arjun Rao/)).toBeOnTheScreen();
  });
});

describe('the medical disclaimer', () => {
  test('replaces the first workout until it is accepted', async () => {
    const { client, publishProgram } = await arrangeClient({
      isDisclaimerAccepted: false,
    });
    await publishProgram();
    await launchApp({ account: client });
    await screen.findByText(DISCLAIMER);
    expect(screen.queryByText('Push A')).toBeNull();

    await pressControl('I understand');

    expect(await screen.findByText('Push A')).toBeOnTheScreen();
  });

  test('replaces the first diet plan until it is accepted', async () => {
    const { client, signDietPlan } = await arrangeClient({
      isDisclaimerAccepted: false,
    });
    await signDietPlan();
    await launchApp({ account: client });
    await pressControl('Plans', 'tab');
    await pressControl(/Signed by Arjun Rao/);
    await screen.findByText(DISCLAIMER);
    expect(screen.queryByText('Lunch')).toBeNull();

    await pressControl('I understand');

    expect(await screen.findByText('Lunch')).toBeOnTheScreen();
  });
});
