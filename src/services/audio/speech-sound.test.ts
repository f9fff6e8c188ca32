import * as Speech from 'expo-speech';

import type { PlaybackSpeed } from './audio-player';
import { createSpeechSound, findOfflineVoiceId } from './speech-sound';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(),
}));

function startSpeech(speed: PlaybackSpeed = 'normal') {
  const onOutcome = jest.fn();
  const sound = createSpeechSound('Albany', speed, 'en-us-x-iol-local');
  sound.start(onOutcome);
  const [, options] = (Speech.speak as jest.Mock).mock.lastCall;
  return { sound, onOutcome, options };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

describe('createSpeechSound', () => {
  it('speaks American English with the given voice', () => {
    expect(startSpeech().options).toMatchObject({ language: 'en-US', voice: 'en-us-x-iol-local' });
  });

  it('lowers the rate of slow speech', () => {
    expect(startSpeech('slow').options.rate).toBe(0.65);
  });

  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'interrupted'],
    ['onError', 'failed'],
  ])('reports %s as %s', (callbackName, expectedOutcome) => {
    const { onOutcome, options } = startSpeech();

    options[callbackName]();

    expect(onOutcome).toHaveBeenCalledWith(expectedOutcome);
  });

  it('fails when the utterance does not start within 4 s', () => {
    const { onOutcome } = startSpeech();

    jest.advanceTimersByTime(4000);

    expect(onOutcome).toHaveBeenCalledWith('failed');
  });

  it('extends the timeout once the utterance starts', () => {
    const { onOutcome, options } = startSpeech();

    options.onStart();
    jest.advanceTimersByTime(5499);

    expect(onOutcome).not.toHaveBeenCalled();
  });

  it('fails when a started utterance never ends', () => {
    const { onOutcome, options } = startSpeech();

    options.onStart();
    jest.advanceTimersByTime(5500);

    expect(onOutcome).toHaveBeenCalledWith('failed');
  });

  it('stops an unfinished utterance on release', () => {
    startSpeech().sound.release();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('does not call the speech engine on release after the utterance ended', () => {
    const { sound, options } = startSpeech();
    options.onDone();

    sound.release();

    expect(Speech.stop).not.toHaveBeenCalled();
  });

  it('sets no timer when onStart arrives after release', () => {
    const { sound, options } = startSpeech();
    sound.release();

    options.onStart();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('findOfflineVoiceId', () => {
  const spanishVoice = { identifier: 'es-us-x-esd-local', language: 'es-US' };
  const britishVoice = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };
  const networkVoice = { identifier: 'en-us-x-iol-network', language: 'en-US' };
  const americanVoice = { identifier: 'en-us-x-iol-local', language: 'en-US' };

  it.each([
    [
      'the American offline voice',
      [britishVoice, networkVoice, americanVoice],
      'en-us-x-iol-local',
    ],
    [
      'another English offline voice',
      [spanishVoice, networkVoice, britishVoice],
      'en-gb-x-gba-local',
    ],
    ['no voice when none is English and offline', [spanishVoice, networkVoice], undefined],
  ])('selects %s', async (_, voices, expectedVoiceId) => {
    (Speech.getAvailableVoicesAsync as jest.Mock).mockResolvedValueOnce(voices);

    await expect(findOfflineVoiceId()).resolves.toBe(expectedVoiceId);
  });
});
