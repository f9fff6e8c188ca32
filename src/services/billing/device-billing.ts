import { noop } from 'es-toolkit';

import type { Billing } from './billing';
import { createStoreKitBilling } from './store-kit-billing';
import { findStoreKitModule } from './store-kit-module';

const unavailableBilling: Billing = {
  getPrice: () => Promise.resolve({ outcome: 'unavailable' }),
  buy: () => Promise.resolve({ outcome: 'unavailable' }),
  restore: () => Promise.resolve({ outcome: 'unavailable' }),
  getOwnership: () => Promise.resolve(null),
  addOwnershipListener: () => noop,
  finishTransaction: () => Promise.resolve(),
};

export function isStoreKitLinked(): boolean {
  return findStoreKitModule() !== null;
}

/** Android reports `unavailable`: Google Play can be reached only through its billing library. */
export function createDeviceBilling(): Billing {
  const storeKit = findStoreKitModule();
  return storeKit ? createStoreKitBilling(storeKit) : unavailableBilling;
}
