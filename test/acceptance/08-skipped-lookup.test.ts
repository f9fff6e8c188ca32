import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { press, startRound, typeCorrectAnswers } from '../user-actions';

describe('acceptance check 8: skipped lookup', () => {
  beforeEach(async () => {
    const services = await launchApp();
    services.drawQuestions([2, 29, 61]);
    await startRound('full', 'Typed');
    await typeCorrectAnswers(1);
  });

  it('asks a different question at the same position', async () => {
    expect(screen.getByText('Name your U.S. representative.')).toBeVisible();

    await press('Skip');

    expect(screen.getByText('What are the two parts of the U.S. Congress?')).toBeVisible();
    expect(screen.getByText('2 of up to 20')).toBeVisible();
  });

  it('leaves the asked and correct counts unchanged after Skip on the lookup screen', async () => {
    await press('Look it up');
    await press('Skip');
    await typeCorrectAnswers(11);

    expect(screen.getByText('12 of 12 correct')).toBeVisible();
  });
});
