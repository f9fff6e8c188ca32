import { screen } from '@testing-library/react-native';

import { launchRound, readLatestRecord } from '@test/round-actions';
import {
  getControl,
  lookUpAddress,
  press,
  typeAnswer,
  typeCorrectAnswers,
  waitForListening,
} from '@test/user-actions';

const REPRESENTATIVE = 29;
const GOVERNOR = 61;
const CAPITAL = 62;

describe('the first local question without a location', () => {
  it('offers the lookup before the officer speaks or listens', async () => {
    const { audioPlayer, recognizer } = await launchRound('full', 'Audio only', [CAPITAL]);

    await waitForListening();

    expect(getControl('Look it up')).toBeVisible();
    expect([audioPlayer.sounds.length, recognizer.startCount]).toEqual([0, 0]);
  });

  it('returns on Save, and is graded against the saved location', async () => {
    const services = await launchRound('full', 'Typed', [CAPITAL]);
    await press('Look it up');
    await lookUpAddress('149 Church Street', '05401');

    await press('Save');
    await typeAnswer('Montpelier');

    expect((await readLatestRecord(services)).answers).toMatchObject([
      { questionId: '2025-062', verdict: 'correct' },
    ]);
  });

  it('is the only offer: after Skip, later ones are swapped silently', async () => {
    await launchRound('quick', 'Typed', [CAPITAL, GOVERNOR, REPRESENTATIVE]);

    await press('Skip');
    await typeCorrectAnswers(3);

    expect(screen.getByText('3 of 3 correct')).toBeVisible();
    expect(screen.queryByText(/your state|your U.S. representative/)).toBeNull();
  });
});

describe('a question whose officeholder has left', () => {
  it('is swapped without an offer', async () => {
    jest.setSystemTime(new Date('2040-01-01T10:00'));

    await launchRound('quick', 'Typed', [GOVERNOR], { residence: { state: 'VT', district: '0' } });

    expect(screen.getByText('Name one thing the U.S. Constitution does.')).toBeVisible();
    expect(screen.getByText('1 of 3')).toBeVisible();
  });
});
