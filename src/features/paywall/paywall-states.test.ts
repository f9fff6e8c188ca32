import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeBilling } from '@dev/fakes/fake-billing';
import type { FakeServices } from '@test/fake-services';
import { advanceTime, launchApp } from '@test/launch-app';
import { getControl, press } from '@test/user-actions';

import { CONFIRMATION_DURATION_MS } from './UnlockSuccess';

const BUY_LABEL = 'Buy for $9.99';
const SUCCESS_TITLE = 'Unlocked. Thank you!';
const BUY_ERROR = /payment did not work/;
const SLOW_STORE_DELAY_MS = 4000;

let services: FakeServices;

async function openPaywall(scenario: FakeBilling['scenario']) {
  services.billing.scenario = scenario;
  await press(/^Full interview/);
}

beforeEach(async () => {
  services = await launchApp({ fullInterviewCount: 1 });
});

describe('the price', () => {
  it('comes from the store', async () => {
    jest
      .spyOn(services.billing, 'getPrice')
      .mockResolvedValue({ outcome: 'succeeded', displayPrice: '12,99 €' });

    await openPaywall('succeed');

    expect(getControl('Buy for 12,99 €')).toBeEnabled();
  });

  it('must load before Buy is offered', async () => {
    await openPaywall('slow');

    expect(getControl('Getting the price')).toBeBusy();
    expect(screen.queryByLabelText(/^Buy/)).toBeNull();
  });

  it('loads on Retry after a failure', async () => {
    await openPaywall('noPrice');
    expect(screen.getByText(/could not get the price/)).toBeVisible();
    services.billing.scenario = 'succeed';

    await press('Retry');

    expect(getControl(BUY_LABEL)).toBeEnabled();
  });
});

describe('Buy', () => {
  it('stores the unlock and finishes the transaction', async () => {
    await openPaywall('succeed');

    await press(BUY_LABEL);

    expect(services.storage.readJson('entitlement').lifetimePro).toBe(true);
    expect(services.billing.finishedTransactionIds).toEqual(['fake-transaction']);
  });

  it('goes on to an interview that does not return to the Paywall', async () => {
    await openPaywall('succeed');
    await press(BUY_LABEL);
    await advanceTime(CONFIRMATION_DURATION_MS);
    await press('Start interview');

    await press('Close');
    await press('Leave');

    expect(getControl(/^Full interview/)).toBeVisible();
  });

  it.each([
    ['cancelled', 0],
    ['failed', 1],
  ] as const)(
    'is offered again when %s, with %i error notices',
    async (scenario, expectedCount) => {
      await openPaywall(scenario);

      await press(BUY_LABEL);

      expect(getControl(BUY_LABEL)).toBeEnabled();
      expect(screen.queryAllByText(BUY_ERROR)).toHaveLength(expectedCount);
    },
  );
});

describe('a slow purchase', () => {
  beforeEach(async () => {
    await openPaywall('succeed');
    services.billing.scenario = 'slow';
  });

  it('shows its progress and disables Restore', async () => {
    await press(BUY_LABEL);

    expect(getControl('Buying')).toBeBusy();
    expect(getControl('Restore purchase')).toBeDisabled();
  });

  it.each([0, 600])('is made once by two taps %i ms apart', async (delayMs) => {
    const buyButton = getControl(BUY_LABEL);

    fireEvent.press(buyButton);
    await advanceTime(delayMs);
    fireEvent.press(buyButton);
    await advanceTime(SLOW_STORE_DELAY_MS);

    expect(services.billing.buyCount).toBe(1);
  });

  it('unlocks after the Paywall was closed', async () => {
    await press(BUY_LABEL);

    await press('Close');
    await advanceTime(SLOW_STORE_DELAY_MS);

    expect(services.storage.readJson('entitlement').lifetimePro).toBe(true);
  });
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    await openPaywall('pending');
    await press(BUY_LABEL);
  });

  it('says that it waits, and does not unlock', () => {
    expect(screen.getByText(/waiting for approval/)).toBeVisible();
    expect(services.storage.readJson('entitlement').lifetimePro).toBe(false);
  });

  it('unlocks when it is approved', async () => {
    await act(async () =>
      services.billing.emitOwnership({ lifetimePro: true, transactionId: 'approved' }),
    );

    expect(screen.getByText(SUCCESS_TITLE)).toBeVisible();
  });
});

describe('Restore', () => {
  it.each([
    ['owned', SUCCESS_TITLE],
    ['succeed', /no purchase to restore/],
    ['failed', /could not reach the store/],
  ] as const)('in the store scenario "%s" shows %s', async (scenario, expectedText) => {
    await openPaywall(scenario);

    await press('Restore purchase');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a phone without purchases', () => {
  it('says so and offers quick practice', async () => {
    await openPaywall('unavailable');
    expect(screen.getByText(/^Purchases are not available/)).toBeVisible();

    await press('Try quick practice');
    await press('Start practice');

    expect(screen.getByText('1 of 3')).toBeVisible();
  });
});
