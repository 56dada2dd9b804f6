import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../../../test/support/launchApp';
import {
  listServerSets,
  standIn,
} from '../../../../test/support/standInServer';

export function openToday() {
  return launchApp({
    account: standIn.signIn('kabir@example.com'),
    apiBaseUrl: standIn.url,
  });
}

export async function openLiveSession() {
  const app = await openToday();
  await pressControl('Start session');
  await findButton('Log Bench press, Set 1');
  return app;
}

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export async function logBenchSet(number: number) {
  await pressControl(`Log Bench press, Set ${number}`);
  await findButton(new RegExp(`^(Undo|Fix) Bench press, Set ${number}`));
}

/** Sets the clock without running timers, as when the app is suspended. */
export function freezeClock(nowMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

export const waitForServerSets = (expected: object[]) =>
  waitFor(() => expect(listServerSets()).toMatchObject(expected));
