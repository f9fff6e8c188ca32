import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fake-services';
import { advanceTime, setAppState } from '@test/launch-app';
import {
  emitRecognizerError,
  launchRound,
  readDiagnosticKinds,
  readTranscripts,
} from '@test/round-actions';
import {
  getControl,
  press,
  sayAnswer,
  sayWords,
  typeAnswer,
  waitForListening,
} from '@test/user-actions';

let services: FakeServices;

beforeEach(async () => {
  // "How long is a term for a U.S. senator?"
  services = await launchRound('full', 'Audio only', [22]);
  await waitForListening();
});

describe('the first recognizer error of a question', () => {
  it('is retried without a diagnostic', async () => {
    await emitRecognizerError(services, 'failed');
    await advanceTime(400);

    expect(services.recognizer.isListening()).toBe(true);
    expect(readDiagnosticKinds(services)).toEqual([]);
  });

  it('asks the question again when it cuts off an answer', async () => {
    await sayWords(services, 'six');

    await emitRecognizerError(services, 'failed');
    await advanceTime(3000);

    expect(services.audioPlayer.sounds).toHaveLength(2);
    expect(await readTranscripts(services)).toEqual([]);
  });
});

describe('the second recognizer error of a question', () => {
  beforeEach(async () => {
    await emitRecognizerError(services, 'failed');
    await advanceTime(400);
    await sayWords(services, 'sixty');
    await emitRecognizerError(services, 'failed');
    await advanceTime(3000);
  });

  it('falls back to typing and submits nothing', async () => {
    expect(screen.getByLabelText('Your answer')).toBeVisible();
    expect(await readTranscripts(services)).toEqual([]);
  });

  it('records recognizerError without the transcript', () => {
    expect(services.storage.readJson('diagnostics')).toMatchObject([
      { kind: 'recognizerError', detail: 'fake-failed on question 2025-022' },
    ]);
  });

  it('listens again on the next question', async () => {
    await typeAnswer('six');
    await waitForListening();

    expect(services.recognizer.isListening()).toBe(true);
  });
});

describe('a recognizer that ends by itself', () => {
  it('keeps the words that it heard', async () => {
    await sayWords(services, 'four years');

    await emitRecognizerError(services, 'noSpeech');
    await advanceTime(2600);

    expect(await readTranscripts(services)).toEqual(['four years']);
  });

  it('keeps a correct answer that arrives together with the end', async () => {
    await act(async () => {
      services.recognizer.emitTranscript('six');
      services.recognizer.emitError('noSpeech');
    });
    await advanceTime(2600);

    expect(await readTranscripts(services)).toEqual(['six']);
  });
});

describe('Dictation that is turned off', () => {
  it('offers typing and names the setting', async () => {
    await emitRecognizerError(services, 'dictationDisabled');

    expect(screen.getByLabelText('Your answer')).toBeVisible();
    expect(screen.getByText(/turn on Dictation/)).toBeVisible();
  });
});

describe('a permission that is withdrawn during the round', () => {
  beforeEach(async () => {
    services.recognizer.availability = 'permissionDenied';
    await emitRecognizerError(services, 'permissionDenied');
    await setAppState('background');
  });

  it('keeps the typed input and the settings link while it stays off', async () => {
    await setAppState('active');
    await press('Resume');

    expect(screen.getByLabelText('Your answer')).toBeVisible();
    expect(getControl('Open settings', 'link')).toBeVisible();
  });

  it('listens again on return from the settings with the permission granted', async () => {
    services.recognizer.availability = 'available';

    await setAppState('active');
    await press('Resume');
    await sayAnswer(services, 'six');

    expect(await readTranscripts(services)).toEqual(['six']);
  });
});

describe('Type instead', () => {
  beforeEach(async () => {
    await sayWords(services, 'sick ears');
    await press('Type instead');
  });

  it('closes the microphone and cancels the timer', async () => {
    await advanceTime(3000);

    expect(services.recognizer.isListening()).toBe(false);
    expect(await readTranscripts(services)).toEqual([]);
  });

  it('is undone by Speak instead', async () => {
    await press('Speak instead');
    await sayAnswer(services, 'six years');

    expect(await readTranscripts(services)).toEqual(['six years']);
  });
});
