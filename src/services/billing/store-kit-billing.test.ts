import { createStoreKitBilling } from './store-kit-billing';

const PURCHASE = {
  id: '18446744073709551615',
  productId: 'org.civicsaloud.app.lifetime',
  isVerified: true,
  isRevoked: false,
};
const REVOKED = { ...PURCHASE, isRevoked: true };
const UNVERIFIED = { ...PURCHASE, isVerified: false };
const OTHER_PRODUCT = { ...PURCHASE, productId: 'org.civicsaloud.app.other' };

const UNLOCKED = { lifetimePro: true, transactionId: '18446744073709551615' };
const RELOCKED = { lifetimePro: false, transactionId: '18446744073709551615' };
const NETWORK_ERROR = new Error('StoreKitError.networkError');

function setUpBilling() {
  const subscription = { remove: jest.fn() };
  const storeKit = {
    canMakePayments: jest.fn().mockReturnValue(true),
    getDisplayPrice: jest.fn().mockResolvedValue('9,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'purchased', transaction: PURCHASE }),
    syncTransactions: jest.fn().mockResolvedValue('synced'),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getLatestTransaction: jest.fn().mockResolvedValue(null),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue(subscription),
  };
  return { storeKit, subscription, billing: createStoreKitBilling(storeKit) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['getPrice', 'buy'] as const)(
  '%s is unavailable when purchases are blocked',
  async (method) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.canMakePayments.mockReturnValue(false);

    expect(await billing[method]()).toEqual({ outcome: 'unavailable' });
  },
);

it.each([
  ['getPrice', 'getDisplayPrice'],
  ['buy', 'purchaseProduct'],
  ['restore', 'syncTransactions'],
  ['restore', 'getCurrentEntitlements'],
] as const)('%s fails when %s rejects', async (method, nativeMethod) => {
  const { storeKit, billing } = setUpBilling();
  storeKit[nativeMethod].mockRejectedValue(NETWORK_ERROR);

  expect(await billing[method]()).toEqual({ outcome: 'failed' });
});

describe('getPrice', () => {
  it("returns the store's price text", async () => {
    const { billing } = setUpBilling();

    expect(await billing.getPrice()).toEqual({ outcome: 'succeeded', displayPrice: '9,99 €' });
  });

  it('fails after 15 s without a response', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getDisplayPrice.mockReturnValue(new Promise(() => {}));

    const price = billing.getPrice();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await price).toEqual({ outcome: 'failed' });
  });
});

describe('buy', () => {
  it('purchases the lifetime product', async () => {
    const { storeKit, billing } = setUpBilling();

    await billing.buy();

    expect(storeKit.purchaseProduct).toHaveBeenCalledWith('org.civicsaloud.app.lifetime');
  });

  it('unlocks for a verified transaction', async () => {
    const { billing } = setUpBilling();

    expect(await billing.buy()).toEqual({ outcome: 'succeeded', ...UNLOCKED });
  });

  it.each([UNVERIFIED, REVOKED, OTHER_PRODUCT])('fails for %j', async (transaction) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchaseProduct.mockResolvedValue({ status: 'purchased', transaction });

    expect(await billing.buy()).toEqual({ outcome: 'failed' });
  });

  it.each(['cancelled', 'pending', 'failed'])('reports a %s purchase', async (status) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.buy()).toEqual({ outcome: status });
  });

  it('leaves the transaction unfinished until the caller has stored it', async () => {
    const { storeKit, billing } = setUpBilling();

    await billing.buy();

    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('unlocks when the entitlements include the product', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([OTHER_PRODUCT, PURCHASE]);

    expect(await billing.restore()).toEqual({ outcome: 'succeeded', ...UNLOCKED });
  });

  it('succeeds without an unlock when the sync finds nothing', async () => {
    const { billing } = setUpBilling();

    expect(await billing.restore()).toEqual({
      outcome: 'succeeded',
      lifetimePro: false,
      transactionId: null,
    });
  });

  it('fails instead of relocking when the purchase is unverified', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([UNVERIFIED]);

    expect(await billing.restore()).toEqual({ outcome: 'failed' });
  });

  it('reports a cancelled sign-in', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.syncTransactions.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
  });
});

describe('getOwnership', () => {
  it.each([
    ['a current entitlement', [PURCHASE], PURCHASE, UNLOCKED],
    ['a refund', [], REVOKED, RELOCKED],
    ['no transaction', [], null, null],
    ['an unverified refund', [], { ...REVOKED, isVerified: false }, null],
    ['an unverified entitlement', [UNVERIFIED], UNVERIFIED, null],
  ])('reports the ownership for %s', async (_description, entitlements, latest, expected) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue(entitlements);
    storeKit.getLatestTransaction.mockResolvedValue(latest);

    expect(await billing.getOwnership()).toEqual(expected);
  });

  it('resolves to null when StoreKit rejects', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockRejectedValue(NETWORK_ERROR);

    expect(await billing.getOwnership()).toBeNull();
  });

  it('never prompts for sign-in', async () => {
    const { storeKit, billing } = setUpBilling();

    await billing.getOwnership();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('addOwnershipListener', () => {
  it.each([
    ['unlocks at an approved purchase', PURCHASE, [], [UNLOCKED]],
    ['relocks at a refund', REVOKED, [], [RELOCKED]],
    ['relocks at a refund that the entitlements do not show yet', REVOKED, [PURCHASE], [RELOCKED]],
    [
      'stays unlocked at the refund of an older purchase',
      { ...REVOKED, id: '7' },
      [PURCHASE],
      [UNLOCKED],
    ],
    ['ignores an unverified transaction', UNVERIFIED, [], []],
    ['ignores another product', OTHER_PRODUCT, [], []],
  ])('%s', async (_description, transaction, entitlements, expected) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue(entitlements);
    const listener = jest.fn();
    billing.addOwnershipListener(listener);
    const [, emitUpdate] = storeKit.addListener.mock.lastCall;

    emitUpdate(transaction);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls.flat()).toEqual(expected);
  });

  it('removes the native listener on unsubscribe', () => {
    const { subscription, billing } = setUpBilling();
    const unsubscribe = billing.addOwnershipListener(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('finishTransaction', () => {
  it('passes the 64-bit identifier as a string', async () => {
    const { storeKit, billing } = setUpBilling();

    await billing.finishTransaction('18446744073709551615');

    expect(storeKit.finishTransaction).toHaveBeenCalledWith('18446744073709551615');
  });

  it('resolves when StoreKit rejects', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.finishTransaction.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.finishTransaction('7')).resolves.toBeUndefined();
  });
});
