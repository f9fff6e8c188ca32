import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { PLAYBACK_DURATION_MS, type FakeServices } from '@test/fake-services';
import { advanceTime } from '@test/launch-app';
import { launchRound, readLatestRecord, readTranscripts } from '@test/round-actions';
import { press, sayAnswer, sayWords, typeAnswer, waitForListening } from '@test/user-actions';

let services: FakeServices;

/** Makes the next `stop()` take a second and return `transcript`. */
function delayFinalTranscript(transcript: string) {
  const stopRecognizer = services.recognizer.stop;
  jest.spyOn(services.recognizer, 'stop').mockImplementationOnce(async () => {
    await Promise.all([stopRecognizer(), delay(1000)]);
    return transcript;
  });
}

beforeEach(async () => {
  // "How long is a term for a U.S. senator?"
  services = await launchRound('full', 'Audio only', [22]);
});

it('does not listen while the officer speaks', () => {
  expect(services.audioPlayer.isPlaying()).toBe(true);
  expect(services.recognizer.startCount).toBe(0);
});

describe('the silence timer', () => {
  beforeEach(waitForListening);

  it('shows with the words as they are spoken', async () => {
    await sayWords(services, 'six');

    expect(screen.getByText('six')).toBeVisible();
    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('submits 2.5 s after the last word', async () => {
    await sayWords(services, 'six');
    await advanceTime(2400);
    await sayWords(services, 'six years');

    await advanceTime(2400);
    expect(await readTranscripts(services)).toEqual([]);
    await advanceTime(200);
    expect(await readTranscripts(services)).toEqual(['six years']);
  });

  it.each(['um let me think', 'how long is a term'])('does not start at "%s"', async (words) => {
    await sayWords(services, words);
    await advanceTime(3000);

    expect(screen.queryByRole('timer')).toBeNull();
    expect(screen.getByText(words)).toBeVisible();
  });

  it('keeps a tap on "I don’t know" just after it from skipping the next question', async () => {
    await sayWords(services, 'I forgot');
    await advanceTime(2600);

    await press('I don’t know');

    expect(await readTranscripts(services)).toEqual(['I forgot']);
  });

  it('submits once together with Done', async () => {
    await sayWords(services, 'six');
    await advanceTime(2499);

    await press('Done');
    await advanceTime(3000);

    expect(await readTranscripts(services)).toEqual(['six']);
  });
});

describe('late words', () => {
  beforeEach(waitForListening);

  it('count when they arrive with the final transcript', async () => {
    delayFinalTranscript('for six years');
    await sayWords(services, 'for');

    await press('Done');
    await advanceTime(1000);

    expect(await readTranscripts(services)).toEqual(['for six years']);
  });

  it('never land on the next question', async () => {
    const start = jest.spyOn(services.recognizer, 'start');
    await press('Replay');
    await sayAnswer(services, 'six');
    await waitForListening();
    const [firstQuestionOptions] = start.mock.calls[0];

    await act(async () => firstQuestionOptions.onPartialTranscript('six years'));
    await advanceTime(3000);

    expect(screen.queryByText('six years')).toBeNull();
    expect(await readTranscripts(services)).toEqual(['six']);
  });

  it('count as a correct answer after the no-speech timeout', async () => {
    delayFinalTranscript('6');

    await advanceTime(13_500);

    expect((await readLatestRecord(services)).answers).toMatchObject([{ verdict: 'correct' }]);
  });
});

describe.each([
  ['Replay', () => press('Replay')],
  ['"please repeat"', () => sayWords(services, 'four please repeat')],
])('%s', (_name, requestReplay) => {
  beforeEach(async () => {
    await waitForListening();
    await sayWords(services, 'four');
    await requestReplay();
  });

  it('asks the question again with the microphone off', () => {
    const [firstSound] = services.audioPlayer.sounds;

    expect(services.audioPlayer.sounds).toEqual([firstSound, firstSound]);
    expect(services.recognizer.isListening()).toBe(false);
  });

  it('clears the transcript and cancels the timer', async () => {
    await advanceTime(PLAYBACK_DURATION_MS + 3000);

    expect(screen.queryByText(/^four/)).toBeNull();
    expect(await readTranscripts(services)).toEqual([]);
  });
});

describe('no speech', () => {
  const NO_SPEECH_TITLE = 'We didn’t hear an answer';

  beforeEach(waitForListening);

  it('is reported after 12 s, and is not a wrong answer', async () => {
    await advanceTime(11_000);
    expect(screen.queryByText(NO_SPEECH_TITLE)).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText(NO_SPEECH_TITLE)).toBeVisible();
    expect(await readTranscripts(services)).toEqual([]);
  });

  describe('after Done', () => {
    beforeEach(() => press('Done'));

    it('listens again on Try again', async () => {
      await press('Try again');
      await sayAnswer(services, 'six');

      expect(await readTranscripts(services)).toEqual(['six']);
    });

    it('takes a typed answer on Type instead', async () => {
      await press('Type instead');
      await typeAnswer('6 years');

      expect(await readTranscripts(services)).toEqual(['6 years']);
    });

    it('records "I don’t know" as skipped', async () => {
      await press('I don’t know');

      expect((await readLatestRecord(services)).answers).toMatchObject([{ verdict: 'skipped' }]);
    });
  });
});
