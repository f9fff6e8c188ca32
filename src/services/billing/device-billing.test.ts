import { requireOptionalNativeModule } from 'expo';

import { createDeviceBilling, isStoreKitLinked } from './device-billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function setNativeModules(nativeModules: Record<string, object>) {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((moduleName) => nativeModules[moduleName] ?? null);
}

describe('without the StoreKit module', () => {
  beforeEach(() => setNativeModules({}));

  it('reports that StoreKit is not linked', () => {
    expect(isStoreKitLinked()).toBe(false);
  });

  it.each(['getPrice', 'buy', 'restore'] as const)('%s is unavailable', async (method) => {
    expect(await createDeviceBilling()[method]()).toEqual({ outcome: 'unavailable' });
  });

  it('reports no ownership, so a stored unlock stays', async () => {
    expect(await createDeviceBilling().getOwnership()).toBeNull();
  });
});

describe('with the StoreKit module', () => {
  beforeEach(() =>
    setNativeModules({
      StoreKitBilling: { canMakePayments: () => true, getDisplayPrice: async () => '$9.99' },
    }),
  );

  it('reports that StoreKit is linked', () => {
    expect(isStoreKitLinked()).toBe(true);
  });

  it('reads the price from StoreKit', async () => {
    expect(await createDeviceBilling().getPrice()).toEqual({
      outcome: 'succeeded',
      displayPrice: '$9.99',
    });
  });
});
