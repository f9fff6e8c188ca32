import { screen } from '@testing-library/react-native';

import { createFutureCard } from '@test/deck-fixtures';
import { launchApp } from '@test/launch-app';
import { expectProgress, expectQuestion, launchWithCards } from '@test/study-actions';
import { getControl, press } from '@test/user-actions';

// With no location and no known Speaker, 123 of the 128 questions can be studied.
describe('the interview date on Home', () => {
  it('raises the daily new cards when it is 4 days away', async () => {
    await launchApp();

    await press('Add interview date');
    await press('January 13, 2027', 'radio');
    await press('Save date');

    expect(screen.getByText('41 cards')).toBeVisible();
  });

  it('can be removed', async () => {
    await launchApp({ daysUntilInterview: 4 });

    await press('Interview in 4 days');
    await press('Remove');

    expect(screen.getByText('25 cards')).toBeVisible();
  });

  it('adds a quarter of the studied cards as a final review 4 days before', async () => {
    await launchWithCards({}, { daysUntilInterview: 4 });

    expect(screen.getByText('31 cards')).toBeVisible();
  });

  it('offers 20 cards on the day, lowest ease first', async () => {
    await launchWithCards({ 81: createFutureCard({ ease: 1.3 }) }, { daysUntilInterview: 0 });
    expect(getControl('Interview today')).toBeVisible();

    await press('Start studying');

    expectQuestion(81);
    expectProgress(0, 20);
  });
});
