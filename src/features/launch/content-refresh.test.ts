import type { FakeServices } from '@test/fake-services';
import { launchApp, relaunchApp, returnAt } from '@test/launch-app';

function countFeedRequests({ network }: FakeServices) {
  return network.requestedPaths.filter((path) => path === 'officeholders.json').length;
}

describe.each([
  ['23 hours', '2027-01-10T09:00', 1],
  ['25 hours', '2027-01-10T11:00', 2],
])('%s after the first download', (_name, localTime, expectedCount) => {
  it(`a launch brings the count of feed requests to ${expectedCount}`, async () => {
    const services = await launchApp();
    jest.setSystemTime(new Date(localTime));

    await relaunchApp(services);

    expect(countFeedRequests(services)).toBe(expectedCount);
  });

  it(`a return to the app brings the count of feed requests to ${expectedCount}`, async () => {
    const services = await launchApp();

    await returnAt(localTime);

    expect(countFeedRequests(services)).toBe(expectedCount);
  });
});
