/** What the store says for certain about the lifetime unlock. */
export interface Ownership {
  lifetimePro: boolean;
  transactionId: string | null;
}

/** `unavailable`: this phone cannot make purchases. `failed`: a retry can succeed. */
export type PriceResult =
  { outcome: 'succeeded'; displayPrice: string } | { outcome: 'failed' | 'unavailable' };

/** A restore that finds nothing succeeds with `lifetimePro: false`. */
export type BillingResult =
  | ({ outcome: 'succeeded' } & Ownership)
  | { outcome: 'cancelled' | 'pending' | 'failed' | 'unavailable' };

/** No method rejects. */
export interface Billing {
  getPrice: () => Promise<PriceResult>;
  buy: () => Promise<BillingResult>;
  /** Can prompt for sign-in, so call it only on a tap. */
  restore: () => Promise<BillingResult>;
  /** Shows no prompt. Resolves to null unless the store shows a purchase or its revocation. */
  getOwnership: () => Promise<Ownership | null>;
  /** Reports approvals, purchases made elsewhere and refunds. Returns the unsubscribe function. */
  addOwnershipListener: (listener: (ownership: Ownership) => void) => () => void;
  /** Call once the ownership is stored; until then the store delivers the transaction again. */
  finishTransaction: (transactionId: string) => Promise<void>;
}
