import type { Billing, StoreTier } from '../src/services/device';
import { createId } from '../src/services/ids';

let storeTier: StoreTier = { tier: 'free' };

/** Sells every plan for nothing. Only the development server accepts its receipts. */
export const standInBilling: Billing = {
  isAvailable: true,
  getTier: async () => storeTier,
  async purchase(plan) {
    storeTier = { tier: 'paid', receipt: `stand-in:${plan}:${createId()}` };
    return storeTier;
  },
  restore: async () => storeTier,
};
