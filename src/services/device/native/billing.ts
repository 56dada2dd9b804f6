import type { Billing } from '../types';

async function rejectPurchase(): Promise<never> {
  throw new Error(
    'no store billing library is linked; check isAvailable first'
  );
}

export const billing: Billing = {
  isAvailable: false,
  getTier: async () => ({ tier: 'free' }),
  purchase: rejectPurchase,
  restore: rejectPurchase,
};
