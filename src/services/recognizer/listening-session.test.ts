import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { startListeningSession } from './listening-session';

const mockEmitter = new EventEmitter();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      mockEmitter.on(eventName, listener);
      return { remove: () => mockEmitter.off(eventName, listener) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

/** The native recognizer has not emitted `audiostart` yet. */
function createStartingSession(contextualPhrases: string[] = []) {
  const callbacks = { onPartialTranscript: jest.fn(), onVolume: jest.fn(), onError: jest.fn() };
  return { ...callbacks, ...startListeningSession({ contextualPhrases, ...callbacks }) };
}

function createListeningSession() {
  const session = createStartingSession();
  mockEmitter.emit('audiostart');
  return session;
}

function emitPartial(transcript: string) {
  mockEmitter.emit('result', { isFinal: false, results: [{ transcript }] });
}

function emitFinal(transcript: string) {
  mockEmitter.emit('result', { isFinal: true, results: [{ transcript }] });
}

function emitEnd() {
  mockEmitter.emit('end');
}

function emitErrorAndEnd(error: string) {
  mockEmitter.emit('error', { error });
  emitEnd();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockEmitter.removeAllListeners();
  nativeModule.start.mockReset();
  nativeModule.stop.mockReset().mockImplementation(emitEnd);
  nativeModule.abort.mockReset().mockImplementation(() => emitErrorAndEnd('aborted'));
});

afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('requests continuous on-device English, with no recording and no service package', () => {
    createStartingSession(['Publius']);

    expect(nativeModule.start).toHaveBeenCalledWith({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: ['Publius'],
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  });

  it('passes at most 100 contextual phrases', () => {
    createStartingSession(Array(101).fill('Publius'));

    expect(nativeModule.start.mock.lastCall?.[0].contextualStrings).toHaveLength(100);
  });
});

describe('listening', () => {
  it('reports each change of the transcript across several finals', () => {
    const session = createListeningSession();

    emitPartial('life');
    emitFinal('life');
    emitPartial(' liberty');
    emitFinal(' liberty and happiness');

    expect(session.onPartialTranscript.mock.calls).toEqual([
      ['life'],
      ['life liberty'],
      ['life liberty and happiness'],
    ]);
  });

  it.each([
    ['result', { isFinal: true, results: [{ transcript: '' }] }],
    ['result', { isFinal: true, results: [] }],
    ['nomatch', null],
  ])('keeps a partial after the empty final %s %j', async (eventName, event) => {
    const session = createListeningSession();

    emitPartial('speech');
    mockEmitter.emit(eventName, event);
    emitPartial('and religion');

    expect(await session.stop()).toBe('speech and religion');
  });

  it.each([
    ['ios', '17.1', 'the Senate House'],
    ['ios', '18.0', 'House'],
    ['android', 34, 'House'],
  ] as const)(
    'on %s %s, reads an unrelated partial as "%s"',
    async (operatingSystem, version, expected) => {
      const replacedPlatform = jest.replaceProperty(Platform, 'OS', operatingSystem);
      const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      const session = createListeningSession();
      replacedPlatform.restore();
      versionSpy.mockRestore();

      emitPartial('the Senate');
      emitPartial('House');

      expect(await session.stop()).toBe(expected);
    },
  );

  it.each([
    [-10, 0],
    [4, 0.5],
    [14, 1],
  ])('reports volume %d as level %d', (value, expected) => {
    const session = createListeningSession();

    mockEmitter.emit('volumechange', { value });

    expect(session.onVolume).toHaveBeenCalledWith(expected);
  });
});

describe('ending without stop', () => {
  it.each([
    ['no-speech', 'noSpeech'],
    ['speech-timeout', 'noSpeech'],
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', 'dictationDisabled'],
    ['language-not-supported', 'languageMissing'],
    ['interrupted', 'interrupted'],
    ['busy', 'failed'],
    ['audio-capture', 'failed'],
    ['network', 'failed'],
    ['client', 'failed'],
  ])('reports the error %s once, as %s', (code, kind) => {
    const session = createListeningSession();

    emitErrorAndEnd(code);

    expect(session.onError.mock.calls).toEqual([[{ kind, code }]]);
  });

  it('reports an error that precedes audiostart', () => {
    const session = createStartingSession();

    emitErrorAndEnd('not-allowed');

    expect(session.onError).toHaveBeenCalledWith({ kind: 'permissionDenied', code: 'not-allowed' });
  });

  it('reports an end without an error as noSpeech', () => {
    const session = createListeningSession();

    emitEnd();

    expect(session.onError).toHaveBeenCalledWith({ kind: 'noSpeech', code: 'end' });
  });

  it('retains the text for stop', async () => {
    const session = createListeningSession();

    emitPartial('the Constitution');
    emitEnd();

    expect(await session.stop()).toBe('the Constitution');
  });
});

describe('stopping', () => {
  it('includes a final that arrives after stop', async () => {
    const session = createListeningSession();
    emitPartial('the Bill of');

    const transcript = session.stop();
    emitFinal('the Bill of Rights');

    expect(await transcript).toBe('the Bill of Rights');
  });

  it('retains the partial when a client error replaces the final', async () => {
    nativeModule.stop.mockImplementation(() => emitErrorAndEnd('client'));
    const session = createListeningSession();
    emitPartial('Congress');

    expect(await session.stop()).toBe('Congress');
  });

  it('runs no callback after stop', async () => {
    nativeModule.stop.mockImplementation(() => {
      mockEmitter.emit('volumechange', { value: 4 });
      emitFinal('Congress');
      emitErrorAndEnd('client');
    });
    const { stop, onPartialTranscript, onVolume, onError } = createListeningSession();

    await stop();

    expect([onPartialTranscript, onVolume, onError].flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  it('defers the native stop until audiostart', async () => {
    const transcript = createStartingSession().stop();
    await jest.advanceTimersByTimeAsync(200);
    expect(nativeModule.stop).not.toHaveBeenCalled();

    mockEmitter.emit('audiostart');
    await transcript;

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('stops the native recognizer once for two calls', async () => {
    const session = createListeningSession();

    await Promise.all([session.stop(), session.stop()]);

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('aborts when end does not follow within 1.5 s', async () => {
    nativeModule.stop.mockReset();

    createListeningSession().stop();
    await jest.advanceTimersByTimeAsync(1500);

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  it('resolves when the native recognizer emits no event at all', async () => {
    nativeModule.abort.mockReset();

    const transcript = createStartingSession().stop();
    await jest.runAllTimersAsync();

    expect(await transcript).toBe('');
  });

  it('removes its listeners', async () => {
    await createListeningSession().stop();

    expect(mockEmitter.eventNames()).toEqual([]);
  });
});

describe('a second session straight after the first', () => {
  beforeEach(async () => {
    const firstSession = createListeningSession();
    emitFinal('Congress');
    await firstSession.stop();
  });

  it('starts with an empty transcript', async () => {
    const session = createListeningSession();

    emitPartial('nine');

    expect(await session.stop()).toBe('nine');
  });

  it("ignores the first session's duplicate end", () => {
    const session = createStartingSession();

    emitEnd();

    expect(session.onError).not.toHaveBeenCalled();
  });
});
