import { screen } from '@testing-library/react-native';

import { expectProgress, launchWithCards, startStudy } from '@test/study-actions';
import { getControl, gradeCards, press } from '@test/user-actions';

describe('Study ahead', () => {
  it('starts a batch of 25 cards from Home', async () => {
    await launchWithCards({});

    await press('Study ahead');

    expectProgress(0, 25);
  });

  it('adds a batch of 25 cards from the summary', async () => {
    await startStudy({ 1: null });
    await gradeCards('Good');

    await press('Study ahead');

    expectProgress(1, 26);
  });

  it('marks a card due in 23 days as extra practice that only Again reschedules', async () => {
    await launchWithCards({});
    await press('Study ahead');

    await press('Reveal answer');

    expect(screen.getByText(/^Extra practice/)).toBeVisible();
    expect(getControl('Again, 10 min')).toBeVisible();
    expect(getControl('Easy, 23 days')).toBeVisible();
  });
});
