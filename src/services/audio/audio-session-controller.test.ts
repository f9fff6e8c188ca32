import { delay, noop } from 'es-toolkit';
import fc from 'fast-check';

import { createFakeServices, type FakeServices } from '@test/fake-services';

import { createAudioSessionController } from './audio-session-controller';

const RECORDING = { audioUrl: 'question.m4a', text: 'Who vetoes bills?' };
const NAME = { audioUrl: null, text: 'Jane Doe' };
const LISTENING_OPTIONS = {
  contextualPhrases: [],
  onPartialTranscript: noop,
  onVolume: noop,
  onError: noop,
};
const MICROPHONE_RELEASE_MS = 500;

/** Like a phone, its recognizer holds the microphone for a while after `stop()`. */
function createSession() {
  const services = createFakeServices();
  const { recognizer } = services;
  const stopRecognizer = recognizer.stop;
  recognizer.stop = () => delay(MICROPHONE_RELEASE_MS).then(stopRecognizer);
  const failures: string[] = [];
  const session = createAudioSessionController(services, (detail) => failures.push(detail));
  return {
    ...services,
    session,
    failures,
    playUtterance: (utterance = RECORDING, signal = new AbortController().signal) =>
      session.playUtterance(utterance, 'slow', signal),
    startListening: (signal = new AbortController().signal) =>
      session.startListening(LISTENING_OPTIONS, signal),
  };
}

function createAbortedSignal() {
  const controller = new AbortController();
  controller.abort();
  return controller.signal;
}

/** Returns a list that receives the name of each start that finds the audio session in use. */
function recordOverlappingCalls(
  audioPlayer: FakeServices['audioPlayer'],
  recognizer: FakeServices['recognizer'],
) {
  const overlappingCalls: string[] = [];
  function watchMethod(service: object, methodName: string) {
    const method = service[methodName];
    service[methodName] = (...parameters: unknown[]) => {
      if (audioPlayer.isPlaying() || recognizer.isListening()) overlappingCalls.push(methodName);
      return method(...parameters);
    };
  }
  watchMethod(audioPlayer, 'playClip');
  watchMethod(audioPlayer, 'speakText');
  watchMethod(recognizer, 'start');
  return overlappingCalls;
}

async function runUntilSettled<Result>(promise: Promise<Result>) {
  await jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('playUtterance', () => {
  it('plays the cached recording at the given speed', async () => {
    const { playUtterance, audioPlayer } = createSession();

    expect(await runUntilSettled(playUtterance())).toBe('finished');
    expect(audioPlayer.sounds).toEqual([{ uri: 'cache://question.m4a', speed: 'slow' }]);
  });

  it("speaks a name in the phone's voice, which is no failure", async () => {
    const { playUtterance, audioPlayer, failures } = createSession();

    await runUntilSettled(playUtterance(NAME));

    expect(audioPlayer.sounds).toEqual([{ text: 'Jane Doe', speed: 'slow' }]);
    expect(failures).toEqual([]);
  });

  it.each([
    [999, { uri: 'cache://question.m4a' }],
    [1001, { text: 'Who vetoes bills?' }],
  ])('after a download of %i ms plays only %j', async (latencyMs, expectedSound) => {
    const { playUtterance, audioPlayer, network } = createSession();
    network.latencyMs = latencyMs;

    await runUntilSettled(playUtterance());

    expect(audioPlayer.sounds).toMatchObject([expectedSound]);
  });

  it('speaks the text and reports a failed download', async () => {
    const { playUtterance, network, failures } = createSession();
    network.isOnline = false;

    expect(await runUntilSettled(playUtterance())).toBe('finished');
    expect(failures).toEqual(['clip not ready: question.m4a']);
  });

  it('speaks the text and reports an unplayable clip', async () => {
    const { playUtterance, audioPlayer, failures } = createSession();
    audioPlayer.clipOutcome = 'failed';

    await runUntilSettled(playUtterance());

    expect(audioPlayer.sounds.at(-1)).toMatchObject({ text: 'Who vetoes bills?' });
    expect(failures).toEqual(['clip not playable: question.m4a']);
  });

  it('evicts an unplayable clip', async () => {
    const { playUtterance, audioPlayer, mediaCache } = createSession();
    audioPlayer.clipOutcome = 'failed';

    await runUntilSettled(playUtterance());

    expect(mediaCache.hasClip('question.m4a')).toBe(false);
  });

  it('does not speak over a call that interrupts the clip', async () => {
    const { playUtterance, audioPlayer } = createSession();
    audioPlayer.clipOutcome = 'interrupted';

    expect(await runUntilSettled(playUtterance())).toBe('interrupted');
    expect(audioPlayer.sounds).toHaveLength(1);
  });

  it("reports a failure of the phone's voice without its text", async () => {
    const { playUtterance, audioPlayer, failures } = createSession();
    jest.spyOn(audioPlayer, 'speakText').mockResolvedValue('failed');

    expect(await runUntilSettled(playUtterance(NAME))).toBe('failed');
    expect(failures).toEqual(['speech synthesis failed']);
  });

  it('neither plays nor reports a clip that is aborted during its download', async () => {
    const { playUtterance, audioPlayer, network, failures } = createSession();
    network.latencyMs = 5000;
    const controller = new AbortController();
    const outcome = playUtterance(RECORDING, controller.signal);

    controller.abort();

    expect(await runUntilSettled(outcome)).toBe('stopped');
    expect([...audioPlayer.sounds, ...failures]).toEqual([]);
  });

  it('keeps playing when the signal of an earlier sound aborts', async () => {
    const { playUtterance } = createSession();
    const controller = new AbortController();
    const outcomes = [playUtterance(RECORDING, controller.signal), playUtterance(NAME)];
    await jest.advanceTimersByTimeAsync(100);

    controller.abort();

    expect(await runUntilSettled(Promise.all(outcomes))).toEqual(['stopped', 'finished']);
  });

  it('leaves the current sound alone when its own signal is already aborted', async () => {
    const { playUtterance } = createSession();

    const outcomes = [playUtterance(), playUtterance(NAME, createAbortedSignal())];

    expect(await runUntilSettled(Promise.all(outcomes))).toEqual(['finished', 'stopped']);
  });
});

describe('listening', () => {
  it.each([
    [299, false],
    [300, true],
  ])('after %i ms has started: %s', async (elapsedMs, expected) => {
    const { startListening, recognizer } = createSession();

    void startListening();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(recognizer.isListening()).toBe(expected);
  });

  it('never opens the microphone for a signal that is already aborted', async () => {
    const { startListening, recognizer } = createSession();

    await runUntilSettled(startListening(createAbortedSignal()));

    expect(recognizer.startCount).toBe(0);
  });

  it('returns the final transcript after an abort', async () => {
    const { startListening, recognizer, session } = createSession();
    const controller = new AbortController();
    await runUntilSettled(startListening(controller.signal));
    recognizer.emitTranscript('the President');

    controller.abort();

    expect(await runUntilSettled(session.stopListening())).toBe('the President');
  });

  it('never returns the transcript of the previous question', async () => {
    const { startListening, recognizer, session } = createSession();
    await runUntilSettled(startListening());
    recognizer.emitTranscript('the President');

    void startListening();

    expect(await runUntilSettled(session.stopListening())).toBe('');
  });

  it('releases the microphone and restores playback mode before a video', async () => {
    const { startListening, recognizer, audioPlayer, session } = createSession();
    await runUntilSettled(startListening());
    audioPlayer.activatePlayback.mockClear();

    const stateWhenReady = session.prepareVideo().then(() => ({
      isListening: recognizer.isListening(),
      activationCount: audioPlayer.activatePlayback.mock.calls.length,
    }));

    expect(await runUntilSettled(stateWhenReady)).toEqual({
      isListening: false,
      activationCount: 1,
    });
  });
});

describe('any sequence of calls', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'playRecording',
      'playName',
      'startListening',
      'stopListening',
      'prepareVideo',
      'abort',
    ),
    signalIndex: fc.nat(3),
    delayMs: fc.constantFrom(0, 100, 300, 500, 1000),
  });

  it('never starts a sound or the microphone while either is active', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8 }),
      fc.constantFrom(0, 400, 2000),
      fc.constantFrom('finished', 'failed'),
      async (steps, latencyMs, clipOutcome) => {
        const { audioPlayer, recognizer, network, session, playUtterance, startListening } =
          createSession();
        network.latencyMs = latencyMs;
        audioPlayer.clipOutcome = clipOutcome;
        const overlappingCalls = recordOverlappingCalls(audioPlayer, recognizer);
        const controllers = Array.from({ length: 4 }, () => new AbortController());
        const actions: Record<string, (controller: AbortController) => unknown> = {
          playRecording: ({ signal }) => playUtterance(RECORDING, signal),
          playName: ({ signal }) => playUtterance(NAME, signal),
          startListening: ({ signal }) => startListening(signal),
          stopListening: session.stopListening,
          prepareVideo: session.prepareVideo,
          abort: (controller) => controller.abort(),
        };

        for (const { action, signalIndex, delayMs } of steps) {
          actions[action](controllers[signalIndex]);
          await jest.advanceTimersByTimeAsync(delayMs);
        }
        await jest.runAllTimersAsync();

        expect(overlappingCalls).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 5, numRuns: 60 });
  });
});
