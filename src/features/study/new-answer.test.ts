import { screen } from '@testing-library/react-native';

import { createFutureCard, createReviewCard } from '@test/deck-fixtures';
import { returnAt } from '@test/launch-app';
import { expectQuestion, startStudy } from '@test/study-actions';
import { getControl, gradeCards, press } from '@test/user-actions';

const OHIO = { state: 'OH', district: '3' };

describe('a studied card', () => {
  it('returns as "New answer" on inauguration day, offline', async () => {
    const { network } = await startStudy({ 61: createReviewCard() }, { residence: OHIO });
    await gradeCards('Easy');
    network.isOnline = false;

    await returnAt('2027-01-11T08:00');
    expect(screen.getByText('New answer')).toBeVisible();
    await press('Reveal answer');

    expect(screen.getByText('Amy Acton')).toBeVisible();
  });

  it('restarts from the first interval after a move to another state', async () => {
    await startStudy(
      { 62: createFutureCard({ studiedAnswers: ['Montpelier'] }) },
      { residence: OHIO },
    );

    await press('Reveal answer');

    expectQuestion(62);
    expect(getControl('Good, 1 day')).toBeVisible();
  });

  it('is reset again when its grade is undone', async () => {
    await startStudy(
      { 62: createFutureCard({ studiedAnswers: ['Montpelier'] }) },
      { residence: OHIO },
    );
    await gradeCards('Good');

    await press('Undo');

    expect(getControl('Hard, 12 min')).toBeVisible();
  });
});
