import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fake-services';
import { advanceTime, launchApp } from '@test/launch-app';
import { getQuestion } from '@test/test-content';
import { getControl, press } from '@test/user-actions';

const DOWNLOAD_LABEL = /^Download for offline use, All audio and video · \d+ MB$/;

describe('Download for offline use', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp();
    await press('Settings', 'tab');
  });

  it('shows its progress', async () => {
    services.network.latencyMs = 100;

    await press(DOWNLOAD_LABEL);

    expect(screen.getByText(/^[1-9]% of \d+ MB$/)).toBeVisible();
  });

  it('makes no request after Cancel', async () => {
    services.network.latencyMs = 100;
    await press(DOWNLOAD_LABEL);

    await press('Cancel');
    const requestCount = services.network.requestedPaths.length;
    await advanceTime(2000);

    expect(services.network.requestedPaths).toHaveLength(requestCount);
  });

  it('completes on Retry after a failure', async () => {
    services.network.isOnline = false;
    await press(DOWNLOAD_LABEL);
    services.network.isOnline = true;

    await press('Retry');

    expect(screen.getByText('Ready for offline use')).toBeVisible();
  });

  it('is offered again after the system purges a clip', async () => {
    await press(DOWNLOAD_LABEL);
    services.mediaCache.removeClip(getQuestion(128).questionAudioUrl);

    await press('Home', 'tab');
    await press('Settings', 'tab');

    expect(getControl(DOWNLOAD_LABEL)).toBeVisible();
  });
});
