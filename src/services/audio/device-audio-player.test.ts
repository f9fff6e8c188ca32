import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import * as Speech from 'expo-speech';
import { AppState, type AppStateStatus } from 'react-native';

import type { PlaybackSpeed } from './audio-player';
import { createDeviceAudioPlayer } from './device-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: async () => [{ identifier: 'en-us-x-iol-local', language: 'en-US' }],
}));

function createNativePlayer() {
  const addListener = jest.fn((_event: string, _listener: (status: object) => void) => ({
    remove: jest.fn(),
  }));
  return {
    addListener,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setPlaybackRate: jest.fn(),
    emitStatus: (status: Partial<AudioStatus>) =>
      addListener.mock.lastCall?.[1]({ currentTime: 0, error: null, ...status }),
  };
}

function startClip(speed: PlaybackSpeed = 'normal', audioPlayer = createDeviceAudioPlayer()) {
  const nativePlayer = createNativePlayer();
  (createAudioPlayer as jest.Mock).mockReturnValueOnce(nativePlayer);
  const outcome = audioPlayer.playClip('file:///clip.m4a', speed);
  return { audioPlayer, nativePlayer, outcome };
}

function emitAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

describe('activatePlayback', () => {
  it('restores the playback mode that recognition changes', async () => {
    jest.mocked(setAudioModeAsync).mockResolvedValueOnce();

    await createDeviceAudioPlayer().activatePlayback();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('resolves when the system refuses the mode', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('session is busy'));

    await expect(createDeviceAudioPlayer().activatePlayback()).resolves.toBeUndefined();
  });
});

describe('playClip', () => {
  it('keeps the audio session active', () => {
    startClip();

    expect(createAudioPlayer).toHaveBeenCalledWith(
      { uri: 'file:///clip.m4a' },
      { keepAudioSessionActive: true },
    );
  });

  it('plays once when the clip has loaded', () => {
    const { nativePlayer } = startClip();

    nativePlayer.emitStatus({ isLoaded: true });
    nativePlayer.emitStatus({ isLoaded: true, playing: true });

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('plays a clip that loaded before the first status event', () => {
    const nativePlayer = { ...createNativePlayer(), isLoaded: true };
    (createAudioPlayer as jest.Mock).mockReturnValueOnce(nativePlayer);

    createDeviceAudioPlayer().playClip('file:///clip.m4a', 'normal');

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('corrects the pitch of slow playback', () => {
    const { nativePlayer } = startClip('slow');

    nativePlayer.emitStatus({ isLoaded: true });

    expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
  });

  it.each<[string, Partial<AudioStatus>]>([
    ['progress', { currentTime: 2, playing: true }],
    ['the pause that iOS reports at the end', { currentTime: 2, playing: false }],
  ])('finishes on didJustFinish after %s', async (_, precedingStatus) => {
    const { nativePlayer, outcome } = startClip();

    nativePlayer.emitStatus(precedingStatus);
    nativePlayer.emitStatus({ currentTime: 2, playing: false, didJustFinish: true });

    await expect(outcome).resolves.toBe('finished');
  });

  it('releases the native player after the clip', () => {
    const { nativePlayer } = startClip();

    nativePlayer.emitStatus({ didJustFinish: true });

    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  it('does not time out while a long clip advances', async () => {
    const { nativePlayer, outcome } = startClip();

    for (let currentTime = 1; currentTime <= 60; currentTime += 1) {
      jest.advanceTimersByTime(1000);
      nativePlayer.emitStatus({ currentTime, playing: true });
    }
    nativePlayer.emitStatus({ didJustFinish: true });

    await expect(outcome).resolves.toBe('finished');
  });

  it.each<[string, Partial<AudioStatus>]>([
    ['reports an error', { error: 'Source error' }],
    ['does not load within 3 s', { isLoaded: false }],
    ['does not start within 3 s', { isLoaded: true }],
    ['buffers for 3 s', { currentTime: 1, playing: false, isBuffering: true }],
  ])('fails when the player %s', async (_, status) => {
    const { nativePlayer, outcome } = startClip();

    nativePlayer.emitStatus(status);
    jest.advanceTimersByTime(3000);

    await expect(outcome).resolves.toBe('failed');
  });

  it('fails when the native player cannot be created', async () => {
    jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
      throw new Error('no activity');
    });

    await expect(createDeviceAudioPlayer().playClip('file:///clip.m4a', 'normal')).resolves.toBe(
      'failed',
    );
  });

  it('fails when the audio session cannot be activated', async () => {
    const { nativePlayer, outcome } = startClip();
    nativePlayer.play.mockImplementation(() => {
      throw new Error('session activation failed');
    });

    nativePlayer.emitStatus({ isLoaded: true });

    await expect(outcome).resolves.toBe('failed');
  });

  it('is interrupted when the system pauses the player', async () => {
    const { nativePlayer, outcome } = startClip();

    nativePlayer.emitStatus({ currentTime: 1, playing: false });
    jest.advanceTimersByTime(300);

    await expect(outcome).resolves.toBe('interrupted');
  });

  it('is interrupted when the app enters the background', async () => {
    const { outcome } = startClip();

    emitAppState('background');

    await expect(outcome).resolves.toBe('interrupted');
  });

  it('stops the previous clip', async () => {
    const { audioPlayer, outcome } = startClip();

    startClip('normal', audioPlayer);

    await expect(outcome).resolves.toBe('stopped');
  });

  it("silences the phone's voice", () => {
    const audioPlayer = createDeviceAudioPlayer();
    audioPlayer.speakText('Albany', 'normal');

    startClip('normal', audioPlayer);

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('ignores a late event of the previous clip', async () => {
    const previousClip = startClip();
    const { nativePlayer, outcome } = startClip('normal', previousClip.audioPlayer);

    previousClip.nativePlayer.emitStatus({ error: 'released' });
    nativePlayer.emitStatus({ didJustFinish: true });

    await expect(outcome).resolves.toBe('finished');
  });
});

describe('speakText', () => {
  it('uses the offline voice once the voice list has arrived', async () => {
    const audioPlayer = createDeviceAudioPlayer();
    await jest.advanceTimersByTimeAsync(0);

    audioPlayer.speakText('Albany', 'normal');

    expect(Speech.speak).toHaveBeenCalledWith(
      'Albany',
      expect.objectContaining({ voice: 'en-us-x-iol-local' }),
    );
  });

  it('stops the current clip', async () => {
    const { audioPlayer, outcome } = startClip();

    audioPlayer.speakText('Albany', 'normal');

    await expect(outcome).resolves.toBe('stopped');
  });
});

describe('stop', () => {
  it('pauses the clip', () => {
    const { audioPlayer, nativePlayer } = startClip();

    audioPlayer.stop();

    expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
  });

  it('touches no native player when nothing is playing', () => {
    const { audioPlayer, nativePlayer } = startClip();
    nativePlayer.emitStatus({ didJustFinish: true });
    jest.clearAllMocks();

    audioPlayer.stop();

    expect(nativePlayer.pause).not.toHaveBeenCalled();
    expect(Speech.stop).not.toHaveBeenCalled();
  });
});
