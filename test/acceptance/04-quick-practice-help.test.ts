import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fake-services';
import { launchApp } from '../launch-app';
import { press, sayAnswer, sayWords, startRound, waitForListening } from '../user-actions';

describe('acceptance check 4: quick practice help', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp();
    services.drawQuestions([2, 78, 22]);
    await startRound('quick', 'Video');
    await sayAnswer(services, 'the Constitution');
    await press('Help');
  });

  it('shows the hint on question 2', () => {
    expect(screen.getByText('J________')).toBeVisible();
  });

  it('transcribes the retry', async () => {
    await waitForListening();

    await sayWords(services, 'Thomas');

    expect(screen.getByText('Thomas')).toBeVisible();
  });

  it('asks the question again, without help, before the end', async () => {
    await sayAnswer(services, 'Thomas Jefferson');
    await sayAnswer(services, 'six years');

    expect(screen.getByText('Who wrote the Declaration of Independence?')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Help' })).toBeNull();
  });

  it('counts the recall, not the helped answer', async () => {
    await sayAnswer(services, 'Thomas Jefferson');
    await sayAnswer(services, 'six years');
    await sayAnswer(services, 'George Washington');

    expect(screen.getByText('2 of 3 correct')).toBeVisible();
  });
});
