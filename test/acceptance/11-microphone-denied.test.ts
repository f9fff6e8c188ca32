import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { launchApp } from '../launch-app';
import { press, startRound } from '../user-actions';

describe('acceptance check 11: microphone denied', () => {
  beforeEach(async () => {
    const { recognizer } = await launchApp();
    recognizer.availability = 'permissionRequired';
    recognizer.grantsPermission = false;
    await startRound('full', 'Video');
  });

  it('shows the typed-answer input', () => {
    expect(screen.getByLabelText('Your answer')).toBeVisible();
  });

  it('links to the system settings', async () => {
    await press('Open settings', 'link');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
