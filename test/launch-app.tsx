import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { writeSampleData, type SampleOptions } from '@dev/sample-data/write-sample-data';

import { createFakeServices, type FakeServices } from './fake-services';
import { TEST_NOW } from './test-content';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers and promises of the next `durationMs`, with a render after each step. */
export async function advanceTime(durationMs: number) {
  const stepMs = Math.max(100, durationMs / 200);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Leaves the app and comes back at `localTime`. */
export async function returnAt(localTime: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(localTime));
  await setAppState('active');
  await advanceTime(100);
}

export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime(100);
  return services;
}

/** Launches the whole app for a user who has finished onboarding. */
export async function launchApp(
  sampleOptions: SampleOptions = {},
  services = createFakeServices(),
) {
  await writeSampleData(services, sampleOptions);
  return renderApp(services);
}

/** Kills the app and launches it on the same storage. */
export function relaunchApp(services: FakeServices) {
  screen.unmount();
  // Reinstalling the fake timers drops the pending ones and keeps the time.
  jest.useFakeTimers({ now: Date.now() });
  return renderApp(services);
}
