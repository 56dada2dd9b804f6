import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../../test/support/launchApp';
import {
  listServerSets,
  serveStandInForEachTest,
  standIn,
} from '../../../../test/support/standInServer';
import {
  findButton,
  freezeClock,
  logBenchSet,
  openLiveSession,
  waitForServerSets,
} from './sessionSteps';

serveStandInForEachTest();
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

const WEIGHT_FIELD = 'Weight (kg)';

test('a planned set is logged by one tap while the server stalls', async () => {
  await openLiveSession();
  standIn.injectFault(/batch/, { type: 'stall' });

  await pressControl('Log Bench press, Set 1');

  expect(await findButton('Undo Bench press, Set 1')).toBeOnTheScreen();
});

test('a logged set plays one haptic', async () => {
  const { device } = await openLiveSession();

  await logBenchSet(1);

  expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test.each([
  [['62,5'], 62.5],
  [['62.5'], 62.5],
  [['', '6', '65'], 65],
])('typing %j logs %d kg', async (texts, weightKg) => {
  await openLiveSession();
  await pressControl('Weight (kg), Bench press, Set 1');

  for (const text of texts) await enterText(WEIGHT_FIELD, text);
  await pressControl('Log set');

  await waitForServerSets([{ weightKg }]);
});

test('an implausible weight is logged only after confirmation', async () => {
  await openLiveSession();
  await pressControl('Weight (kg), Bench press, Set 1');
  await enterText(WEIGHT_FIELD, '375');
  await pressControl('Log set');
  await screen.findByText('Is 375 kg right?');
  expect(listServerSets()).toEqual([]);

  await pressControl('Yes, it’s right');

  await waitForServerSets([{ weightKg: 375 }]);
});

test('a deleted set returns with Undo', async () => {
  await openLiveSession();
  await logBenchSet(1);
  await pressControl('Edit Bench press, Set 1');
  await pressControl('Delete set');
  await waitFor(() =>
    expect([...standIn.state.sets.values()]).toMatchObject([
      { isDeleted: true },
    ])
  );

  await pressControl('Undo');

  await waitForServerSets([{ weightKg: 60, setPosition: 0 }]);
});

test('a timed set logs itself when its countdown ends', async () => {
  await openLiveSession();
  await pressControl('Start Plank, Set 1');
  await findButton('Stop and log the set');

  freezeClock(Date.now() + 45_000);

  await waitForServerSets([{ exerciseId: 'plank', seconds: 45 }]);
});

test('stopping a timed set from its row logs the elapsed time', async () => {
  await openLiveSession();
  const startMs = Date.now();
  freezeClock(startMs);
  await pressControl('Start Plank, Set 1');
  await findButton('Stop Plank, Set 1');

  freezeClock(startMs + 20_000);
  await pressControl('Stop Plank, Set 1');

  await waitForServerSets([{ exerciseId: 'plank', seconds: 20 }]);
});

test('an invalid set stays visible, blocks no other, and uploads once fixed', async () => {
  standIn.state.isSetRejected = ({ setPosition, weightKg }) =>
    setPosition === 0 && weightKg === 60;
  const { setOnline } = await openLiveSession();
  await setOnline(false);
  await logBenchSet(1);
  await logBenchSet(2);
  await setOnline(true);
  await waitForServerSets([{ setPosition: 1 }]);

  freezeClock(Date.now() + 1000);
  await pressControl('Fix Bench press, Set 1');
  await enterText(WEIGHT_FIELD, '55');
  await pressControl('Save');

  await waitForServerSets([{ setPosition: 1 }, { weightKg: 55 }]);
});

test('the screen stays awake only while the session is shown', async () => {
  const { keepAwake } = (await openLiveSession()).device;
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await pressControl('Minimize');

  await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalledTimes(1));
});
