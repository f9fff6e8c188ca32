import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { advanceTime, launchApp, relaunchApp } from '@test/launch-app';
import { launchRound } from '@test/round-actions';
import { getControl, press, startRound, waitForListening } from '@test/user-actions';

const FREE_INTERVIEW_NOTICE = /uses your one free full interview/;

describe('the mode sheet', () => {
  it.each([
    ['Full interview', false, 1],
    ['Full interview', true, 0],
    ['Quick practice', false, 0],
  ])(
    'for %s, unlocked: %s, has %i free-interview notices',
    async (title, isUnlocked, expectedCount) => {
      await launchApp({ isUnlocked });

      await press(new RegExp(`^${title}`));

      expect(screen.queryAllByText(FREE_INTERVIEW_NOTICE)).toHaveLength(expectedCount);
    },
  );

  it('shows the date of the names', async () => {
    await launchApp();

    await press(/^Quick practice/);

    expect(screen.getByText(/^Names as of/)).toBeVisible();
  });

  it('preselects the last choice after a relaunch', async () => {
    await relaunchApp(await launchRound('quick', 'Audio only'));

    await press(/^Full interview/);

    expect(getControl(/^Audio only,/, 'radio')).toBeChecked();
  });

  it('starts no round when it is closed during the speech check', async () => {
    const { recognizer } = await launchApp();
    jest
      .spyOn(recognizer, 'getAvailability')
      .mockImplementation(() => delay(2000).then(() => 'available'));
    await startRound('full', 'Audio only');

    fireEvent(screen.getByText('How do you want to practice?'), 'requestClose');
    await advanceTime(2000);

    expect(screen.queryByText('1 of up to 20')).toBeNull();
  });
});

describe('the microphone prompt', () => {
  it('is not shown for a typed round', async () => {
    const { recognizer } = await launchApp();
    recognizer.availability = 'permissionRequired';

    await startRound('quick', 'Typed');

    expect(recognizer.availability).toBe('permissionRequired');
  });

  // Android reports a dismissed prompt as denied, although it can show the prompt again.
  it.each(['permissionRequired', 'permissionDenied'] as const)(
    'turns speech on from %s',
    async (availability) => {
      const { recognizer } = await launchApp();
      recognizer.availability = availability;

      await startRound('quick', 'Audio only');
      await waitForListening();

      expect(recognizer.isListening()).toBe(true);
    },
  );
});

describe('a phone without on-device English', () => {
  it('says why the app does not listen', async () => {
    const { recognizer } = await launchApp();
    recognizer.availability = 'unsupported';

    await press(/^Quick practice/);

    expect(screen.getByText(/To keep your voice private/)).toBeVisible();
  });

  it('lets the officer ask, takes typed answers and never listens', async () => {
    const { recognizer, audioPlayer } = await launchApp();
    recognizer.availability = 'unsupported';

    await startRound('quick', 'Audio only');
    await waitForListening();

    expect(audioPlayer.sounds).toHaveLength(1);
    expect(screen.getByLabelText('Your answer')).toBeVisible();
    expect(recognizer.startCount).toBe(0);
  });

  it('listens after the language download that the sheet offers', async () => {
    const { recognizer } = await launchApp();
    recognizer.availability = 'languageMissing';
    await press(/^Quick practice/);

    await press('Download English');
    await press('Start practice');
    await waitForListening();

    expect(recognizer.isListening()).toBe(true);
  });
});
