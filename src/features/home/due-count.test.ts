import { screen } from '@testing-library/react-native';
import { millisecondsInSecond } from 'date-fns/constants';

import { createLearningCard, createReviewCard, parseLocalTime } from '@test/deck-fixtures';
import { advanceTime, launchApp, returnAt } from '@test/launch-app';
import { expectProgress, launchWithCards, startStudy } from '@test/study-actions';
import { gradeCards, press } from '@test/user-actions';

const TOMORROW_CARD = createReviewCard({ dueAt: parseLocalTime('2027-01-10T18:00') });

async function selectTestVersion(testVersion: string) {
  await press('Settings', 'tab');
  await press(/^Test version/);
  await press(new RegExp(`^${testVersion} test`), 'radio');
  await press('Done');
  await press('Home', 'tab');
}

describe('the due count on Home', () => {
  it('is 25 cards on the first day', async () => {
    await launchApp();

    expect(screen.getByText('25 cards')).toBeVisible();
    expect(screen.getByText(/^to start/)).toBeVisible();
  });

  it('equals the number of cards in Study', async () => {
    await launchWithCards({ 1: createReviewCard(), 2: createLearningCard(), 30: null, 31: null });
    expect(screen.getByText('3 cards')).toBeVisible();

    await press('Start studying');

    expectProgress(0, 3);
  });

  it('becomes "All caught up", with a streak, after the last card', async () => {
    await startStudy({ 1: null });
    await gradeCards('Good');

    await press('Back to Home');

    expect(screen.getByText('All caught up')).toBeVisible();
    expect(screen.getByLabelText('1 day in a row')).toBeVisible();
  });

  it('refreshes on foreground', async () => {
    await launchWithCards({ 1: TOMORROW_CARD });

    await returnAt('2027-01-10T08:00');

    expect(screen.getByText('1 card')).toBeVisible();
  });

  it('refreshes at midnight', async () => {
    await launchWithCards({ 1: TOMORROW_CARD });
    await returnAt('2027-01-09T23:59:59');
    expect(screen.getByText('All caught up')).toBeVisible();

    await advanceTime(millisecondsInSecond);

    expect(screen.getByText('1 card')).toBeVisible();
  });

  it('is kept for each test version', async () => {
    await launchApp();
    await press('Start studying');
    await gradeCards('Good');
    await press('Close');

    await selectTestVersion('2008');
    expect(screen.getByText('25 cards')).toBeVisible();
    await selectTestVersion('2025');

    expect(screen.getByText('24 cards')).toBeVisible();
  });
});
