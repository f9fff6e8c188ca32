import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { readCorrectAnswer, sayAnswer, startRound } from '../user-actions';

describe('acceptance check 5: free interview', () => {
  it('ends with "Passed" after 12 correct answers, with the free interview used', async () => {
    const services = await launchApp();
    await startRound('full', 'Video');

    for (let index = 0; index < 12; index += 1) {
      await sayAnswer(services, readCorrectAnswer());
    }

    expect(screen.getByRole('heading', { name: 'Passed' })).toBeVisible();
    expect(screen.getByText('12 of 12 correct')).toBeVisible();
    expect(services.storage.readJson('entitlement').freeFullInterviewUsed).toBe(true);
  });
});
