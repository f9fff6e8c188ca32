import { act, fireEvent, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

import { createFakeServices } from '../fake-services';
import { FORMAT_VERSION_1_VALUES } from '../fixtures/storage/stored-values';
import { advanceTime, renderApp } from '../launch-app';
import { getControl, press } from '../user-actions';

async function completeOnboarding() {
  for (const label of ['Get started', 'Continue', 'Continue', 'Skip']) {
    await press(label);
  }
}

describe('a launch that cannot read storage', () => {
  async function launchWithReadError() {
    const services = createFakeServices(FORMAT_VERSION_1_VALUES);
    services.storage.readError = new Error('I/O error');
    return renderApp(services);
  }

  it('shows the error again when Retry fails too', async () => {
    await launchWithReadError();

    await press('Retry');

    expect(screen.getByText('We could not open your progress')).toBeVisible();
  });

  it('shows the stored progress after Retry', async () => {
    const { storage } = await launchWithReadError();
    storage.readError = null;

    await press('Retry');

    expect(screen.getByText('4 of 128 studied')).toBeVisible();
  });

  it('opens storage once for two taps on Retry', async () => {
    const { storage } = await launchWithReadError();
    storage.readError = null;
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');

    await act(async () => {
      fireEvent.press(getControl('Retry'), { nativeEvent: { pageX: 20, pageY: 0 } });
      fireEvent.press(getControl('Retry'), { nativeEvent: { pageX: 300, pageY: 0 } });
    });
    await advanceTime(100);

    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });
});

describe('a launch on data in a newer format version', () => {
  it('asks for an app update', async () => {
    await renderApp(createFakeServices({ ...FORMAT_VERSION_1_VALUES, 'format-version': '2' }));

    expect(screen.getByText('Please update the app')).toBeVisible();
  });
});

describe('a launch on corrupt values', () => {
  it('shows the stored progress after onboarding when the settings are corrupt', async () => {
    await renderApp(createFakeServices({ ...FORMAT_VERSION_1_VALUES, settings: '{"test' }));

    await completeOnboarding();

    expect(screen.getByText('4 of 128 studied')).toBeVisible();
  });

  it('starts like a fresh install when every value is corrupt', async () => {
    await renderApp(createFakeServices(mapValues(FORMAT_VERSION_1_VALUES, () => '{"')));

    await completeOnboarding();

    expect(screen.getByText('0 of 128 studied')).toBeVisible();
  });

  it('lists the score of a corrupt interview, and explains its missing answers', async () => {
    await renderApp(
      createFakeServices({ ...FORMAT_VERSION_1_VALUES, 'interview/passed-quick': '{' }),
    );
    await press('Progress', 'tab');

    await press(/2 of 3 correct/);

    expect(screen.getByText('These answers can’t be opened')).toBeVisible();
  });
});

describe.each([
  ['offline', { isOnline: false }],
  ['on a network that does not answer', { latencyMs: 60_000 }],
])('a first launch %s', (_name, networkState) => {
  it('studies the bundled questions', async () => {
    const services = createFakeServices();
    Object.assign(services.network, networkState);
    await renderApp(services);

    await completeOnboarding();
    await press('Start studying');

    expect(screen.getByText('What is the form of government of the United States?')).toBeVisible();
  });
});
