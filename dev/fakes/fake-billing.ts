import { delay } from 'es-toolkit';

import type { Billing, BillingResult, Ownership } from '@/services/billing/billing';

/** `owned` is an account that bought the unlock before this install. */
export const BILLING_SCENARIOS = [
  'succeed',
  'slow',
  'cancelled',
  'failed',
  'pending',
  'noPrice',
  'unavailable',
  'owned',
] as const;

const SLOW_DELAY_MS = 4000;
const PURCHASE: Ownership = { lifetimePro: true, transactionId: 'fake-transaction' };

export interface FakeBilling extends Billing {
  scenario: (typeof BILLING_SCENARIOS)[number];
  buyCount: number;
  finishedTransactionIds: string[];
  /** Delivers an approval or a refund, as the store does. */
  emitOwnership: (ownership: Ownership) => void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(ownership: Ownership) => void>();
  let hasPurchased = false;

  async function waitForStore(): Promise<void> {
    if (billing.scenario === 'slow') {
      await delay(SLOW_DELAY_MS);
    }
  }

  const billing: FakeBilling = {
    scenario: 'succeed',
    buyCount: 0,
    finishedTransactionIds: [],

    async getPrice() {
      await waitForStore();
      if (billing.scenario === 'unavailable') {
        return { outcome: 'unavailable' };
      }
      return billing.scenario === 'noPrice'
        ? { outcome: 'failed' }
        : { outcome: 'succeeded', displayPrice: '$9.99' };
    },

    async buy(): Promise<BillingResult> {
      billing.buyCount += 1;
      await waitForStore();
      const { scenario } = billing;
      if (
        scenario === 'cancelled' ||
        scenario === 'failed' ||
        scenario === 'pending' ||
        scenario === 'unavailable'
      ) {
        return { outcome: scenario };
      }
      hasPurchased = true;
      return { outcome: 'succeeded', ...PURCHASE };
    },

    async restore(): Promise<BillingResult> {
      await waitForStore();
      const { scenario } = billing;
      if (scenario === 'cancelled' || scenario === 'failed' || scenario === 'unavailable') {
        return { outcome: scenario };
      }
      return hasPurchased || scenario === 'owned'
        ? { outcome: 'succeeded', ...PURCHASE }
        : { outcome: 'succeeded', lifetimePro: false, transactionId: null };
    },

    getOwnership: () => Promise.resolve(null),
    emitOwnership: (ownership) => listeners.forEach((listener) => listener(ownership)),

    addOwnershipListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    finishTransaction(transactionId) {
      billing.finishedTransactionIds.push(transactionId);
      return Promise.resolve();
    },
  };
  return billing;
}
