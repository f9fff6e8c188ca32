import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createReviewCard } from '@test/deck-fixtures';
import { advanceTime } from '@test/launch-app';
import { expectProgress, startStudy } from '@test/study-actions';
import { getControl, press } from '@test/user-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
}));

/** Two taps 150 ms apart. The second lands on the button that replaced the first. */
async function doubleTap(firstName: string | RegExp, secondName: string | RegExp) {
  fireEvent.press(getControl(firstName));
  await advanceTime(150);
  await press(secondName);
}

function listGradeLabels() {
  return screen
    .getAllByRole('button', { name: /^(Again|Hard|Good|Easy),/ })
    .map((button) => button.props.accessibilityLabel);
}

describe('a flashcard', () => {
  it('hides its answer and the grades before Reveal', async () => {
    await startStudy({ 1: null });

    expect(screen.queryByText('Republic')).toBeNull();
    expect(screen.queryByLabelText(/^Good,/)).toBeNull();
  });

  it('reveals its answers and how many to say', async () => {
    await startStudy({ 81: null });

    await press('Reveal answer');

    expect(screen.getByText('Say any five')).toBeVisible();
    expect(screen.getByText('Georgia')).toBeVisible();
  });

  it('sets optional words apart', async () => {
    await startStudy({ 2: null });

    await press('Reveal answer');

    expect(screen.getByText('(U.S.)')).toBeVisible();
  });
});

describe('the grade buttons', () => {
  it('show the first intervals on a new card', async () => {
    await startStudy({ 1: null });

    await press('Reveal answer');

    expect(listGradeLabels()).toEqual([
      'Again, 10 min',
      'Hard, 12 min',
      'Good, 1 day',
      'Easy, 4 days',
    ]);
  });

  it('show the next intervals of a review card', async () => {
    await startStudy({ 1: createReviewCard({ intervalDays: 24 }) });

    await press('Reveal answer');

    expect(listGradeLabels()).toEqual([
      'Again, 10 min',
      'Hard, 29 days',
      'Good, 2 months',
      'Easy, 2.6 months',
    ]);
  });

  it('give haptic feedback', async () => {
    await startStudy({ 1: null });
    await press('Reveal answer');
    const playHaptic = Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync;
    jest.mocked(playHaptic).mockClear();

    await press(/^Good,/);

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap', () => {
  beforeEach(() => startStudy({ 1: null, 2: null }));

  it('on Reveal does not grade the card', async () => {
    await doubleTap('Reveal answer', /^Good,/);

    expectProgress(0, 2);
  });

  it('on a grade grades one card and leaves the next one unrevealed', async () => {
    await press('Reveal answer');

    await doubleTap(/^Good,/, 'Reveal answer');

    expectProgress(1, 2);
    expect(getControl('Reveal answer')).toBeVisible();
  });
});
