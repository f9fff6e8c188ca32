import { screen } from '@testing-library/react-native';

import { GRADES } from '@/domain/scheduling/card-state';
import { GRADE_TONES } from '@/theme/colors';
import { createFakeServices, type FakeServices } from '@test/fake-services';
import { relaunchApp, renderApp } from '@test/launch-app';
import { getControl, press } from '@test/user-actions';

async function openDateStep() {
  await press('Get started');
  await press('Continue');
  await press('Continue');
}

describe('onboarding', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp(createFakeServices());
  });

  it('starts with the disclaimer', () => {
    expect(
      screen.getByText(/Not made or endorsed by the U\.S\. government.*no legal advice/),
    ).toBeVisible();
  });

  it('selects the test version by the filing date', async () => {
    await press('Get started');

    await press(/Before October 20, 2025/, 'radio');
    await press('Continue');
    await press('Continue');
    await press('Skip');

    expect(screen.getByText('2008 test')).toBeVisible();
    expect(screen.getByText('0 of 100 studied')).toBeVisible();
  });

  it('teaches the four grades in their colors', async () => {
    await press('Get started');

    await press('Continue');

    for (const { label, text } of GRADES.map((grade) => GRADE_TONES[grade])) {
      expect(screen.getByText(label)).toHaveStyle({ color: text });
    }
  });

  it('saves the interview date', async () => {
    await openDateStep();

    await press('Next month');
    await press('February 2, 2027', 'radio');
    await press('Save date');

    expect(getControl('Interview in 24 days')).toBeVisible();
  });

  it('accepts no interview date before today', async () => {
    await openDateStep();

    expect(getControl('January 8, 2027', 'radio')).toBeDisabled();
    expect(getControl('January 9, 2027', 'radio')).toBeEnabled();
  });

  it('is not shown again after it is finished', async () => {
    await openDateStep();
    await press('Skip');

    await relaunchApp(services);

    expect(getControl('Start studying')).toBeVisible();
  });

  it('starts again when the app was killed before the last step ended', async () => {
    await openDateStep();

    await relaunchApp(services);

    expect(getControl('Get started')).toBeVisible();
  });
});
