import { screen } from '@testing-library/react-native';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { advanceTime } from '@test/launch-app';
import { expectProgress, expectQuestion, startStudy } from '@test/study-actions';
import { gradeCards } from '@test/user-actions';

describe('the summary', () => {
  beforeEach(async () => {
    await startStudy({ 1: null, 2: null, 3: null });
    await gradeCards('Good', 2);
    await gradeCards('Easy');
  });

  it('counts the cards graded Again, Hard, Good and Easy', () => {
    const captions = screen.getAllByText(/^\d+ cards?$/).map((text) => text.props.children);

    expect(captions).toEqual(['0 cards', '0 cards', '2 cards', '1 card']);
  });

  it('forecasts the next 7 days', () => {
    expect(screen.getAllByLabelText(/to review$/)).toHaveLength(7);
    expect(screen.getByLabelText('Sunday: 2 cards to review')).toBeVisible();
    expect(screen.getByLabelText('Wednesday: 1 card to review')).toBeVisible();
  });
});

describe('a card graded Again', () => {
  it('starts a 10-minute countdown on "All caught up"', async () => {
    await startStudy({ 1: null });
    await advanceTime(30 * millisecondsInSecond);

    await gradeCards('Again');

    expect(screen.getByText('Next card in 10 min')).toBeVisible();
  });

  it('returns when the countdown ends', async () => {
    await startStudy({ 1: null });
    await gradeCards('Again');

    await advanceTime(10 * millisecondsInMinute - millisecondsInSecond);
    expect(screen.getByText('Next card in 1 min')).toBeVisible();
    await advanceTime(millisecondsInSecond);

    expectQuestion(1);
  });

  it('joins the queue without replacing the card on screen', async () => {
    await startStudy({ 1: null, 2: null });
    await gradeCards('Again');

    await advanceTime(10 * millisecondsInMinute);

    expectQuestion(2);
    expectProgress(1, 3);
  });
});
