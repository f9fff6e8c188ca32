import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createFakeServices } from '@test/fake-services';
import { launchApp } from '@test/launch-app';
import { TEST_NOW } from '@test/test-content';
import { press } from '@test/user-actions';

const EVENTS = [{ id: 'event-1', at: TEST_NOW, kind: 'lookupFail', detail: 'timeout' }];

describe('Diagnostics', () => {
  beforeEach(async () => {
    await launchApp({}, createFakeServices({ diagnostics: JSON.stringify(EVENTS) }));
    await press('Settings', 'tab');
  });

  it('lists the recorded events', async () => {
    await press('See diagnostics');

    expect(screen.getByText('Lookup failed')).toBeVisible();
  });

  it('passes the events to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await press('See diagnostics');

    await press('Share');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('2027-01-09T15:00:00.000Z lookupFail timeout'),
    });
  });

  it('clears the events', async () => {
    await press('See diagnostics');

    await press('Clear');

    expect(screen.getByText('No problems recorded')).toBeVisible();
  });

  it('says when the switch is off', async () => {
    await press('Diagnostics', 'switch');
    await press('See diagnostics');

    await press('Clear');

    expect(screen.getByText(/^Diagnostics are off/)).toBeVisible();
  });
});
