import { screen } from '@testing-library/react-native';

import { CONFIRMATION_DURATION_MS } from '@/features/paywall/UnlockSuccess';

import { advanceTime, launchApp } from '../launch-app';
import { press } from '../user-actions';

describe('acceptance check 6: locked interview', () => {
  beforeEach(async () => {
    await launchApp({ fullInterviewCount: 1 });
    await press(/^Full interview.*Locked/);
  });

  it('opens the Paywall after the free interview', () => {
    expect(screen.getByRole('heading', { name: 'Lifetime unlock' })).toBeVisible();
  });

  it('opens the interview after a successful purchase', async () => {
    await press('Buy for $9.99');
    await advanceTime(CONFIRMATION_DURATION_MS);
    await press('Start interview');

    expect(screen.getByText('1 of up to 20')).toBeVisible();
  });
});
