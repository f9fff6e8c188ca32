import { requireOptionalNativeModule } from 'expo';

export interface StoreKitTransaction {
  id: string;
  productId: string;
  /** The other fields are untrusted when this is false. */
  isVerified: boolean;
  isRevoked: boolean;
}

type StoreKitPurchaseResult =
  | { status: 'purchased'; transaction: StoreKitTransaction }
  | { status: 'pending' | 'cancelled' | 'failed' };

/** The interface of modules/store-kit-billing. A StoreKit error rejects the call. */
export interface StoreKitModule {
  /** False when Screen Time or a management profile blocks purchases. */
  canMakePayments(): boolean;
  getDisplayPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>;
  /** Prompts for sign-in. */
  syncTransactions(): Promise<'synced' | 'cancelled'>;
  /** Omits revoked transactions. */
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  /** Includes a revoked transaction. */
  getLatestTransaction(productId: string): Promise<StoreKitTransaction | null>;
  /** Does nothing for a transaction that is already finished. */
  finishTransaction(transactionId: string): Promise<void>;
  addListener(
    eventName: 'onStoreKitTransactionUpdate',
    listener: (transaction: StoreKitTransaction) => void,
  ): { remove(): void };
}

/** Returns null on Android, and in an iOS build that excludes the module. */
export function findStoreKitModule(): StoreKitModule | null {
  return requireOptionalNativeModule<StoreKitModule>('StoreKitBilling');
}
