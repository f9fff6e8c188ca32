import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fake-services';
import { launchApp, relaunchApp, returnAt } from '@test/launch-app';
import { getControl, press } from '@test/user-actions';

const REFUND = { lifetimePro: false, transactionId: 'sample-transaction' };

function expectPaywall() {
  expect(getControl('Buy for $9.99')).toBeVisible();
  expect(screen.queryByLabelText('Start interview')).toBeNull();
}

describe('a locked interview', () => {
  it('opens the Paywall from an empty Progress', async () => {
    const entitlement = { lifetimePro: false, freeFullInterviewUsed: true, transactionId: null };
    await launchApp({}, createFakeServices({ entitlement: JSON.stringify(entitlement) }));
    await press('Progress', 'tab');

    await press('Start an interview');

    expectPaywall();
  });

  it('opens once a purchase was approved while the app was in the background', async () => {
    const { billing } = await launchApp({ fullInterviewCount: 1 });
    jest
      .spyOn(billing, 'getOwnership')
      .mockResolvedValue({ lifetimePro: true, transactionId: 'approved' });

    await returnAt('2027-01-09T18:00');
    await press(/^Full interview/);

    expect(getControl('Start interview')).toBeVisible();
  });
});

describe('an unlock', () => {
  it('survives a relaunch without the store or the network', async () => {
    const services = await launchApp({ fullInterviewCount: 1, isUnlocked: true });
    services.billing.scenario = 'failed';
    services.network.isOnline = false;

    await relaunchApp(services);
    await press(/^Full interview/);

    expect(getControl('Start interview')).toBeVisible();
  });

  it('ends with a refund', async () => {
    const { billing } = await launchApp({ fullInterviewCount: 1, isUnlocked: true });

    await act(async () => billing.emitOwnership(REFUND));
    await press(/^Full interview/);

    expectPaywall();
  });

  it('ends with a refund that arrives while the mode sheet is open', async () => {
    const { billing } = await launchApp({ fullInterviewCount: 1, isUnlocked: true });
    await press(/^Full interview/);

    await act(async () => billing.emitOwnership(REFUND));
    await press('Start interview');

    expectPaywall();
  });
});
