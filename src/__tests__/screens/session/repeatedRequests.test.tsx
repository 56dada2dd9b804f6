import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/launchApp';
import {
  serveStandInForEachTest,
  standIn,
} from '../../../../test/support/standInServer';
import {
  findButton,
  freezeClock,
  logBenchSet,
  openLiveSession,
  openToday,
  waitForServerSets,
} from './sessionSteps';

serveStandInForEachTest();
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function pressTwice(name: string) {
  const button = await findButton(name);
  await fireEvent.press(button);
  await fireEvent.press(button);
}

test('a double tap logs one set', async () => {
  await openLiveSession();
  freezeClock(Date.now());

  await logBenchSet(1);
  await pressControl('Undo Bench press, Set 1');
  await logBenchSet(2);

  await waitForServerSets([{ setPosition: 0 }, { setPosition: 1 }]);
});

test('a double tap on Start sends one request', async () => {
  await openToday();

  await pressTwice('Start session');

  await findButton('Log Bench press, Set 1');
  expect(
    standIn.requests.filter(({ path }) => path === '/sessions/start')
  ).toHaveLength(1);
});

test('Start with a lost response opens the same session on Retry', async () => {
  await openToday();
  standIn.injectFault(/start/, { type: 'drop_response' });
  await pressControl('Start session');

  await pressControl('Retry');

  await findButton('Log Bench press, Set 1');
  expect(standIn.state.sessions.size).toBe(1);
});

test('Finish with a lost response shows the summary on Retry', async () => {
  await openLiveSession();
  await logBenchSet(1);
  standIn.injectFault(/finish/, { type: 'drop_response' });
  await pressControl('Finish');
  await pressTwice('Finish workout');

  await pressControl('Retry');

  expect(await screen.findByText('Workout complete')).toBeOnTheScreen();
  expect(
    standIn.requests.filter(({ path }) => path.endsWith('/finish'))
  ).toHaveLength(2);
});
