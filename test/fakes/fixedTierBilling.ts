import { randomUUID } from 'node:crypto';

import type { Billing, StoreTier } from '../../src/services/device';

/** Returns a receipt that the development server's gateway accepts. */
export function createStandInReceipt(): string {
  return `stand-in:monthly:${randomUUID()}`;
}

type FixedTiers = {
  /** The result of `getTier` and `restore`. */
  owned: StoreTier['tier'];
  /** The result of `purchase`; `free` is a buyer who cancels. */
  purchased: StoreTier['tier'];
};

export function createFixedTierBilling({
  owned,
  purchased,
}: FixedTiers): Billing {
  const storeTiers: Record<StoreTier['tier'], StoreTier> = {
    free: { tier: 'free' },
    paid: { tier: 'paid', receipt: createStandInReceipt() },
  };
  return {
    isAvailable: true,
    getTier: async () => storeTiers[owned],
    purchase: async () => storeTiers[purchased],
    restore: async () => storeTiers[owned],
  };
}
