import { screen } from '@testing-library/react-native';

import { createFakeLanguageModel } from '@test/fake-language-model';
import { PLAYBACK_DURATION_MS, type FakeServices } from '@test/fake-services';
import { advanceTime, returnAt, setAppState } from '@test/launch-app';
import {
  emitRecognizerError,
  launchRound,
  readLatestRecord,
  readTranscripts,
} from '@test/round-actions';
import {
  getControl,
  press,
  sayAnswer,
  sayWords,
  typeAnswer,
  typeText,
  waitForListening,
} from '@test/user-actions';

describe.each([
  ['backgrounding', () => setAppState('background')],
  ['a call', (services: FakeServices) => emitRecognizerError(services, 'interrupted')],
])('%s during an answer', (_name, interruptRound) => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchRound('full', 'Audio only', [9]);
    await waitForListening();
    await sayWords(services, 'the Declaration of');
    await interruptRound(services);
    await advanceTime(3000);
  });

  it('closes the microphone and grades nothing', async () => {
    expect(services.recognizer.isListening()).toBe(false);
    expect(await readTranscripts(services)).toEqual([]);
  });

  it('asks the question again on Resume', async () => {
    const [firstSound] = services.audioPlayer.sounds;
    await setAppState('active');

    await press('Resume');

    expect(services.audioPlayer.sounds).toEqual([firstSound, firstSound]);
  });
});

describe('a pause', () => {
  it('follows a call that interrupts the officer', async () => {
    const { audioPlayer } = await launchRound('full', 'Audio only');
    audioPlayer.clipOutcome = 'interrupted';

    await press('Replay');
    await advanceTime(PLAYBACK_DURATION_MS);

    expect(getControl('Resume')).toBeVisible();
  });

  it('keeps a typed draft', async () => {
    await launchRound('full', 'Typed');
    await typeText('Your answer', 'a repub');

    await returnAt('2027-01-09T10:05');
    await press('Resume');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('a repub');
  });

  it('waits for an answer that is being graded', async () => {
    const services = await launchRound('full', 'Audio only', [47]);
    services.languageModel = createFakeLanguageModel('noReply');
    await sayAnswer(services, 'whispers wisdom');

    await setAppState('background');
    await advanceTime(4000);

    expect(await readTranscripts(services)).toEqual(['whispers wisdom']);
    expect(getControl('Resume')).toBeVisible();
  });

  it('across an inauguration grades against the new governor', async () => {
    const services = await launchRound('full', 'Typed', [61], {
      residence: { state: 'GA', district: '5' },
    });

    await returnAt('2027-01-13T10:00');
    await press('Resume');
    await typeAnswer('Keisha Lance Bottoms');

    expect((await readLatestRecord(services)).answers).toMatchObject([{ verdict: 'correct' }]);
  });
});
