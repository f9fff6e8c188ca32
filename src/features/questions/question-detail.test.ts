import { screen } from '@testing-library/react-native';

import { createFutureCard } from '@test/deck-fixtures';
import { launchWithCards } from '@test/study-actions';
import { getQuestion } from '@test/test-content';
import { lookUpAddress, press, typeText } from '@test/user-actions';

async function openQuestion(questionNumber: number) {
  await press('Questions', 'tab');
  await typeText('Search 128 questions', String(questionNumber));
  await press(new RegExp(`^${questionNumber}\\. `));
}

describe('the question detail', () => {
  it('shows the next due date and the times reviewed and forgotten', async () => {
    await launchWithCards({ 1: createFutureCard({ reps: 7, lapses: 2 }) });

    await openQuestion(1);

    expect(screen.getByText('February 1, 2027')).toBeVisible();
    expect(screen.getByLabelText('Times reviewed: 7')).toBeVisible();
    expect(screen.getByLabelText('Times forgotten: 2')).toBeVisible();
  });

  it('shows and plays the answers', async () => {
    const { audioPlayer } = await launchWithCards({ 1: null });
    await openQuestion(1);

    await press('Play answer');

    expect(screen.getByText('Representative democracy')).toBeVisible();
    expect(audioPlayer.sounds).toEqual([
      { uri: `cache://${getQuestion(1).answerAudioUrl}`, speed: 'normal' },
    ]);
  });

  it('shows a local answer with the date of its source after the lookup', async () => {
    await launchWithCards({ 29: null });
    await openQuestion(29);

    await press('Look it up');
    await lookUpAddress('149 Church Street', '05401');
    await press('Save');

    expect(screen.getByText('Becca Balint')).toBeVisible();
    expect(screen.getByText(/^Names as of /)).toBeVisible();
  });
});
