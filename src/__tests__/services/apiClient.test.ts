import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import {
  serveStandInForEachTest,
  standIn,
} from '../../../test/support/standInServer';
import { initializeApp } from '../../initializeApp';
import { api } from '../../services/api/client';
import { closeAccount, openAccount, useAuthStore } from '../../store/authStore';

const device = createFakeDevice();

serveStandInForEachTest();

beforeEach(async () => {
  device.network.setOnline(true);
  initializeApp({ device, apiBaseUrl: standIn.url });
  await openAccount(standIn.signIn('priya@example.com'));
});

afterEach(closeAccount);

test('a stalled request fails with the timeout code', async () => {
  standIn.injectFault(/\/me/, { type: 'stall' });

  await expect(api.get('/me', { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'timeout',
    status: undefined,
  });
});

test('a network failure keeps the account open', async () => {
  standIn.injectFault(/\/me/, { type: 'drop_response' });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });
  expect(useAuthStore.getState().account).not.toBeNull();
});

test('nothing is sent while the device is offline', async () => {
  device.network.setOnline(false);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(standIn.requests).toEqual([]);
});

test('a refused download carries the server’s code', async () => {
  standIn.injectFault(/export/, {
    type: 'refuse',
    status: 429,
    code: 'too_many_requests',
  });

  const download = api.download('/me/export.csv', {
    saveAs: { name: 'log.csv', mimeType: 'text/csv' },
  });

  await expect(download).rejects.toMatchObject({
    code: 'too_many_requests',
    status: 429,
  });
});

test('a 401 for the current token closes the account', async () => {
  standIn.injectFault(/\/me/, {
    type: 'refuse',
    status: 401,
    code: 'unauthorized',
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useAuthStore.getState().account).toBeNull();
});

test('a 401 for an earlier token leaves the current account open', async () => {
  await expect(api.get('/me', { token: 'revoked' })).rejects.toMatchObject({
    status: 401,
  });

  expect(useAuthStore.getState().account).not.toBeNull();
});
