import { createFakeDevice } from '../../../test/fakes/fakeDevice';
import {
  serveStandInForEachTest,
  standIn,
} from '../../../test/support/standInServer';
import { initializeApp } from '../../initializeApp';
import { api } from '../../services/api/client';

serveStandInForEachTest();
beforeEach(() =>
  initializeApp({ device: createFakeDevice(), apiBaseUrl: standIn.url })
);

async function signIn(identifier: string, role: 'trainer' | 'lifter') {
  await api.post('/auth/request-code', { body: { identifier } });
  return (
    await api.post('/auth/verify', {
      body: { identifier, code: 'K7QM3X', role },
    })
  ).token;
}

test('the stand-in carries a client from invite to a published draft', async () => {
  const token = await signIn('arjun@example.com', 'trainer');
  const client = await api.post('/clients', {
    token,
    body: { name: 'Priya', goal: 'Strength' },
  });
  const clientToken = await signIn('priya@example.com', 'lifter');
  const { user } = await api.post('/invites/redeem', {
    token: clientToken,
    body: { code: String(client.inviteCode) },
  });
  const draft = await api.post('/programs/draft', {
    token,
    body: { clientId: client.id },
  });

  const program = await api.post('/programs/{programId}/publish', {
    token,
    path: { programId: draft.id },
    body: {},
  });

  expect(program).toMatchObject({ status: 'published', athleteId: user.id });
});

test('a deleted account’s token is refused', async () => {
  const token = await signIn('priya@example.com', 'lifter');

  await api.delete('/me', { token });

  await expect(api.get('/me', { token })).rejects.toMatchObject({
    status: 401,
  });
});

test.each([
  [{ type: 'stall' }, 50, { code: 'timeout', status: undefined }],
  [
    { type: 'drop_response' },
    undefined,
    { code: 'network', status: undefined },
  ],
  [
    { type: 'refuse', status: 409, code: 'health_flagged' },
    undefined,
    { code: 'health_flagged', status: 409 },
  ],
] as const)(
  'the fault %j reaches the app as an error code',
  async (fault, timeoutMs, expected) => {
    const token = await signIn('arjun@example.com', 'trainer');
    standIn.injectFault(/diet/, fault);

    const response = api.post('/diet/generate', {
      token,
      timeoutMs,
      body: { clientId: 'client' },
    });

    await expect(response).rejects.toMatchObject(expected);
  }
);
