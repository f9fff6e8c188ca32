import { screen } from '@testing-library/react-native';

import { createReviewCard } from '@test/deck-fixtures';
import type { FakeServices } from '@test/fake-services';
import { expectProgress, expectQuestion, startStudy } from '@test/study-actions';
import { getControl, gradeCards, press } from '@test/user-actions';

describe('Undo', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await startStudy({ 1: createReviewCard(), 2: null });
  });

  it('is disabled before the first grade', () => {
    expect(getControl('Undo')).toBeDisabled();
  });

  it('returns to the graded card and its position', async () => {
    await gradeCards('Again');

    await press('Undo');

    expectQuestion(1);
    expectProgress(0, 2);
  });

  it('restores the stored cards, one grade at a time', async () => {
    const expectedCards = services.storage.readJson('cards');
    await gradeCards('Again', 2);

    await press('Undo');
    await press('Undo');

    expect(services.storage.readJson('cards')).toEqual(expectedCards);
  });

  it('restores the counts and the streak on Home', async () => {
    await gradeCards('Again');

    await press('Undo');
    await press('Close');

    expect(screen.getByText('2 cards')).toBeVisible();
    expect(screen.getByLabelText('Again: 0')).toBeVisible();
    expect(screen.getByLabelText('0 days in a row')).toBeVisible();
  });

  it('removes the grade from the summary', async () => {
    await gradeCards('Good', 2);

    await press('Undo');
    await press(/^Easy,/);

    expect(screen.getByText('You studied 2 cards in 1 minute.')).toBeVisible();
    expect(screen.getByLabelText('Sunday: 0 cards to review')).toBeVisible();
  });
});
