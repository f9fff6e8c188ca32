import { noop, withTimeout } from 'es-toolkit';

import type { Billing, BillingResult, Ownership, PriceResult } from './billing';
import type { StoreKitModule, StoreKitTransaction } from './store-kit-module';

/** The non-consumable in-app purchase in App Store Connect. */
const LIFETIME_PRODUCT_ID = 'org.civicsaloud.app.lifetime';
const PRICE_TIMEOUT_MS = 15_000;

const FAILED_RESULT = { outcome: 'failed' } as const;

function isLifetimeProduct(transaction: StoreKitTransaction): boolean {
  return transaction.productId === LIFETIME_PRODUCT_ID;
}

function isUnlock(transaction: StoreKitTransaction): boolean {
  return isLifetimeProduct(transaction) && transaction.isVerified && !transaction.isRevoked;
}

function isRevocation(transaction: StoreKitTransaction): boolean {
  return isLifetimeProduct(transaction) && transaction.isVerified && transaction.isRevoked;
}

function createOwnership(transaction: StoreKitTransaction): Ownership {
  return { lifetimePro: isUnlock(transaction), transactionId: transaction.id };
}

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  async function getPrice(): Promise<PriceResult> {
    if (!storeKit.canMakePayments()) {
      return { outcome: 'unavailable' };
    }
    const displayPrice = await withTimeout(
      () => storeKit.getDisplayPrice(LIFETIME_PRODUCT_ID),
      PRICE_TIMEOUT_MS,
    );
    return { outcome: 'succeeded', displayPrice };
  }

  async function buyUnlock(): Promise<BillingResult> {
    if (!storeKit.canMakePayments()) {
      return { outcome: 'unavailable' };
    }
    const result = await storeKit.purchaseProduct(LIFETIME_PRODUCT_ID);
    if (result.status !== 'purchased') {
      return { outcome: result.status };
    }
    return isUnlock(result.transaction)
      ? { outcome: 'succeeded', ...createOwnership(result.transaction) }
      : FAILED_RESULT;
  }

  async function restoreUnlock(): Promise<BillingResult> {
    if ((await storeKit.syncTransactions()) === 'cancelled') {
      return { outcome: 'cancelled' };
    }
    const entitlements = await storeKit.getCurrentEntitlements();
    const unlock = entitlements.find(isUnlock);
    if (unlock) {
      return { outcome: 'succeeded', ...createOwnership(unlock) };
    }
    // A real purchase can fail verification, so only its absence removes an existing unlock.
    return entitlements.some(isLifetimeProduct)
      ? FAILED_RESULT
      : { outcome: 'succeeded', lifetimePro: false, transactionId: null };
  }

  async function getOwnership(): Promise<Ownership | null> {
    const unlock = (await storeKit.getCurrentEntitlements()).find(isUnlock);
    if (unlock) {
      return createOwnership(unlock);
    }
    // Without a sync, empty entitlements can be stale; only a revocation is certain.
    const latest = await storeKit.getLatestTransaction(LIFETIME_PRODUCT_ID);
    return latest && isRevocation(latest) ? createOwnership(latest) : null;
  }

  /** The user can hold a second transaction, from Family Sharing or a later purchase. */
  async function getOwnershipAfter(revocation: StoreKitTransaction): Promise<Ownership> {
    const unlocks = (await storeKit.getCurrentEntitlements()).filter(isUnlock);
    return createOwnership(unlocks.find(({ id }) => id !== revocation.id) ?? revocation);
  }

  function addOwnershipListener(listener: (ownership: Ownership) => void): () => void {
    const subscription = storeKit.addListener('onStoreKitTransactionUpdate', (transaction) => {
      if (isUnlock(transaction)) {
        listener(createOwnership(transaction));
      } else if (isRevocation(transaction)) {
        // After a failure, the next getOwnership() reports the revocation.
        getOwnershipAfter(transaction).then(listener, noop);
      }
    });
    return () => subscription.remove();
  }

  return {
    getPrice: () => getPrice().catch(() => FAILED_RESULT),
    buy: () => buyUnlock().catch(() => FAILED_RESULT),
    restore: () => restoreUnlock().catch(() => FAILED_RESULT),
    getOwnership: () => getOwnership().catch(() => null),
    addOwnershipListener,
    // After a failure, StoreKit delivers the transaction again at the next launch.
    finishTransaction: (transactionId) => storeKit.finishTransaction(transactionId).catch(noop),
  };
}
