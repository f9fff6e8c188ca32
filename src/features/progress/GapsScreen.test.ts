import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fake-services';
import { launchApp, relaunchApp, returnAt } from '@test/launch-app';
import {
  getControl,
  gradeCards,
  press,
  startRound,
  typeCorrectAnswers,
  typeWrongAnswers,
} from '@test/user-actions';

let services: FakeServices;

async function takeQuickRound(missedNumbers: number[], knownNumbers: number[]) {
  services.drawQuestions([...missedNumbers, ...knownNumbers]);
  await startRound('quick', 'Typed');
  await typeWrongAnswers(missedNumbers.length);
  await typeCorrectAnswers(knownNumbers.length);
  await press('Back to Home');
}

describe('interview gaps', () => {
  beforeEach(async () => {
    services = await launchApp();
    await takeQuickRound([1, 2, 7], []);
    await takeQuickRound([7], [1, 3]);
    await relaunchApp(services);
    await press('Progress', 'tab');
    await press(/^2 answers to practice/);
  });

  it('lists the questions whose latest answer was missed, most often missed first', () => {
    const labels = screen.getAllByLabelText(/Missed/).map((row) => row.props.accessibilityLabel);

    expect(labels).toEqual([
      'How many amendments does the U.S. Constitution have?, Missed 2 times',
      'What is the supreme law of the land?, Missed 1 time',
    ]);
  });

  it('applies Again once to each gap from any round', async () => {
    await press('Add gaps to Study');

    expect(services.storage.readJson('cards')).toEqual({
      '2025-002': expect.objectContaining({ lastGrade: 'again', lapses: 1 }),
      '2025-007': expect.objectContaining({ lastGrade: 'again', lapses: 1 }),
    });
  });

  it('says so when the answers cannot be read', async () => {
    services.storage.readError = new Error('read failed');

    await press('Add gaps to Study');

    expect(screen.getByText('We could not add every card. Please try again.')).toBeVisible();
  });

  it('clears a gap after Good on a later day', async () => {
    await press('Add gaps to Study');
    await returnAt('2027-01-10T09:00');
    await press('Study now');

    await gradeCards('Good');
    await press('Close');
    await press('Back');

    expect(getControl(/^1 answer to practice/)).toBeVisible();
  });
});
