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

/** Returns a coach who added `CLIENT_NAMES`, in order, on a paid tier that has since lapsed. */
export async function createLapsedCoach(): Promise<TestAccount> {
  const coach = await createCoach();
  await coach.api.post('/me/tier/receipts', {
    body: { receipt: createStandInReceipt() },
  });
  for (const name of CLIENT_NAMES) {
    await coach.api.post('/clients', { body: { name, goal: 'Get stronger' } });
  }
  await axios.post(`${getApiUrl()}/dev/lapse-tier`, undefined, {
    headers: { Authorization: `Bearer ${coach.token}` },
  });
  return coach;
}
