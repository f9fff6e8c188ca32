import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fake-services';
import { launchApp, relaunchApp } from '../launch-app';
import { press, readCorrectAnswer, sayAnswer, startRound } from '../user-actions';

describe('acceptance check 10: offline network', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp();
    await press('Settings', 'tab');
    await press(/^Download for offline use/);
    services.network.isOnline = false;
    services.network.requestedPaths.length = 0;
    jest.setSystemTime(new Date('2027-01-11T10:00'));
    await relaunchApp(services);

    await startRound('full', 'Video');
    for (let index = 0; index < 12; index += 1) {
      await sayAnswer(services, readCorrectAnswer());
    }
  });

  it('plays every question from cached media, and shows the cached officeholder date', () => {
    expect(services.video.mountedUris).toEqual(Array(12).fill(expect.stringMatching(/^cache:/)));
    expect(screen.getByText('12 of 12 correct')).toBeVisible();
    expect(screen.getByText(/^Names as of \w+ \d+, 20\d\d$/)).toBeVisible();
  });

  it('makes no network call with transcript content', () => {
    expect(services.network.requestedPaths).toEqual([
      'officeholders.json',
      'questions/2008.json',
      'questions/2025.json',
    ]);
  });
});
