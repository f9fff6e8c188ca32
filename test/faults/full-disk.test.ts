import { screen } from '@testing-library/react-native';

import { WRITE_RETRY_DELAY_MS } from '@/stores/persistence/database';

import { advanceTime, launchApp, relaunchApp } from '../launch-app';
import { gradeCards, press, startRound, typeCorrectAnswers } from '../user-actions';

async function launchOnFullDisk() {
  const services = await launchApp();
  services.storage.writeError = new Error('disk full');
  return services;
}

describe('on a full disk', () => {
  it('a warning shows until the grades are stored', async () => {
    const { storage } = await launchOnFullDisk();
    await press('Start studying');
    await gradeCards('Good', 2);
    expect(screen.getByText(/^Not saved yet/)).toBeVisible();

    storage.writeError = null;
    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  it('a round is stored once there is space', async () => {
    const services = await launchOnFullDisk();
    await startRound('quick', 'Typed');
    await typeCorrectAnswers(3);

    services.storage.writeError = null;
    await advanceTime(WRITE_RETRY_DELAY_MS);
    await relaunchApp(services);
    await press('Progress', 'tab');

    expect(screen.getByLabelText(/3 of 3 correct/)).toBeVisible();
  });
});
