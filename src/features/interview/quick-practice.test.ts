import { screen } from '@testing-library/react-native';

import { launchRound } from '@test/round-actions';
import {
  getControl,
  press,
  sayWords,
  typeAnswer,
  typeCorrectAnswers,
  waitForListening,
} from '@test/user-actions';

// "Name two important ideas from the Declaration of Independence and the U.S. Constitution."
const TWO_IDEAS = 10;

describe('quick practice', () => {
  it('starts after the free interview is used', async () => {
    await launchRound('quick', 'Typed', [], { fullInterviewCount: 1 });

    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  it('hints at as many answers as are required', async () => {
    await launchRound('quick', 'Typed', [TWO_IDEAS]);

    await press('Help');

    expect(screen.getByText('L______, E_______')).toBeVisible();
  });

  it('shows and speaks the answer with the microphone off', async () => {
    const { audioPlayer, recognizer } = await launchRound('quick', 'Audio only', [TWO_IDEAS]);
    await waitForListening();
    await press('Help');

    await press('Show answer');

    expect(screen.getByText('Liberty, Equality')).toBeVisible();
    expect(audioPlayer.sounds.at(-1)).toEqual({ text: 'Liberty. Equality', speed: 'normal' });
    expect(recognizer.isListening()).toBe(false);
  });

  it('discards the words that were said before Help', async () => {
    const services = await launchRound('quick', 'Audio only', [TWO_IDEAS]);
    await waitForListening();
    await sayWords(services, 'taxes');

    await press('Help');

    expect(screen.queryByText('taxes')).toBeNull();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('starts the recall of the last question without the hint or the typed answer', async () => {
    await launchRound('quick', 'Typed', [1, 2, 78]);
    await typeCorrectAnswers(2);
    await press('Help');

    await typeAnswer('Jefferson');

    expect(screen.queryByText('J________')).toBeNull();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('counts a correct recall after "I don’t know" with help', async () => {
    await launchRound('quick', 'Typed');
    await press('Help');
    await press('I don’t know');

    await typeCorrectAnswers(3);

    expect(screen.getByText('3 of 3 correct')).toBeVisible();
  });

  it('leads from its result to Home', async () => {
    await launchRound('quick', 'Typed');
    await typeCorrectAnswers(3);

    await press('Back to Home');

    expect(getControl(/^Quick practice/)).toBeVisible();
  });
});
