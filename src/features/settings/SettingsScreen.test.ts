import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/launch-app';
import { getControl, press } from '@test/user-actions';

async function openSettings(sampleOptions = {}) {
  const services = await launchApp(sampleOptions);
  await press('Settings', 'tab');
  return services;
}

describe('Settings', () => {
  it('changes the test version', async () => {
    await openSettings();

    await press(/^Test version/);
    await press(/^2008 test/, 'radio');
    await press('Done');

    expect(getControl('Test version, 2008 · 100 questions')).toBeVisible();
  });

  it('sets the interview date', async () => {
    await openSettings();

    await press(/^Interview date/);
    await press('Next month');
    await press('February 2, 2027', 'radio');
    await press('Save date');

    expect(getControl('Interview date, February 2, 2027')).toBeVisible();
  });

  it('removes the interview date', async () => {
    await openSettings({ daysUntilInterview: 5 });

    await press(/^Interview date/);
    await press('Remove');

    expect(getControl('Interview date, Not set')).toBeVisible();
  });

  it.each([
    ['succeed', /^We found no purchase to restore/],
    ['failed', /^We could not reach the store/],
    ['unavailable', /^Purchases are not available/],
  ])(
    'explains a restore that unlocks nothing in the billing scenario "%s"',
    async (scenario, message) => {
      const { billing } = await openSettings();
      billing.scenario = scenario;

      await press('Restore purchase');

      expect(screen.getByText(message)).toBeVisible();
    },
  );

  it.each([/gives no legal advice/, 'Version 1.0.0', /GeoNames.*CC BY 4\.0/])(
    'shows %s in About',
    async (text) => {
      await openSettings();

      await press('About and disclaimer');

      expect(screen.getByText(text)).toBeVisible();
    },
  );
});

describe('Delete all data', () => {
  it('deletes nothing on Cancel', async () => {
    const { storage } = await openSettings({ studyDayCount: 1, fullInterviewCount: 1 });
    const storedValues = new Map(storage.values);

    await press('Delete all data');
    await press('Cancel');

    expect(storage.values).toEqual(storedValues);
  });

  it('empties Home but keeps the free interview used', async () => {
    await openSettings({ studyDayCount: 1, fullInterviewCount: 1 });

    await press('Delete all data');
    await press('Delete everything');
    await press('Done');
    await press('Home', 'tab');

    expect(screen.getByText('0 of 128 studied')).toBeVisible();
    expect(screen.getByText('0 interviews')).toBeVisible();
    expect(getControl(/^Full interview.*Locked/)).toBeVisible();
  });
});
