import { countStreakDays } from '@/domain/scheduling/streak';
import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import {
  gradeCard,
  launchStores,
  listInterviewIds,
  relaunchStores,
  startInterview,
} from '@test/launch-stores';
import { TEST_NOW } from '@test/test-content';

describe.each([
  ['ahead', '2028-01-09T10:00'],
  ['back', '2026-01-09T10:00'],
])('with the clock a year %s', (_direction, wrongTime) => {
  it('launch changes nothing in storage', async () => {
    const storedValues = (await launchStores(FORMAT_VERSION_1_VALUES)).storage.readValues();
    jest.setSystemTime(new Date(wrongTime));

    const { storage } = await launchStores(storedValues);

    expect(storage.readValues()).toEqual(storedValues);
  });

  it('the history keeps the order in which the rounds were taken', async () => {
    const { services, stores } = await launchStores();
    const firstId = startInterview(stores, 'quick', 3);
    jest.setSystemTime(new Date(wrongTime));
    const secondId = startInterview(stores, 'quick', 3);
    jest.setSystemTime(TEST_NOW);
    const thirdId = startInterview(stores, 'quick', 3);

    expect(listInterviewIds(await relaunchStores(services))).toEqual([thirdId, secondId, firstId]);
  });

  it('a grade does not end the real streak', async () => {
    const { services, stores } = await launchStores(FORMAT_VERSION_1_VALUES);
    jest.setSystemTime(new Date(wrongTime));

    gradeCard(stores, 1, 'good');

    const { streaks } = (await relaunchStores(services)).study.getState();
    expect(countStreakDays(streaks, '2027-01-09')).toBe(4);
  });
});
