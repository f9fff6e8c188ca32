import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { press } from '../user-actions';

describe('acceptance check 7: restore', () => {
  it('sets lifetimePro after Restore on a reinstall', async () => {
    const { billing, storage } = await launchApp();
    billing.scenario = 'owned';
    await press('Settings', 'tab');

    await press('Restore purchase');

    expect(storage.readJson('entitlement').lifetimePro).toBe(true);
    expect(screen.getByText('Unlocked')).toBeVisible();
  });
});
