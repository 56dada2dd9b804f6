import axios from 'axios';

import { createStandInReceipt } from '../fakes/fixedTierBilling';
import { createCoach, getApiUrl, type TestAccount } from './accounts';

export const CLIENT_NAMES = [
  'Priya Nair',
  'Kabir Singh',
  'Sana Sheikh',
  'Rohan Mehta',
  'Divya Iyer',
];

export async function createPaidCoach(): Promise<TestAccount> {
  const coach = await createCoach();
  await coach.api.post('/me/tier/receipts', {
    body: { receipt: createStandInReceipt() },
  });
  return coach;
}

export async function lapseTier({ token }: TestAccount): Promise<void> {
  await axios.post(`${getApiUrl()}/dev/lapse-tier`, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Returns a coach who added `CLIENT_NAMES`, in order, on a paid tier that has since lapsed. */
export async function createLapsedCoach(): Promise<TestAccount> {
  const coach = await createPaidCoach();
  for (const name of CLIENT_NAMES) {
    await coach.api.post('/clients', { body: { name, goal: 'Get stronger' } });
  }
  await lapseTier(coach);
  return coach;
}
