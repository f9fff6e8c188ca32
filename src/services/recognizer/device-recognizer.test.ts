import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { queryAvailability, requestMicrophonePermission } from './device-availability';
import { createDeviceRecognizer } from './device-recognizer';
import type { Recognizer } from './recognizer';

const mockEmitter = new EventEmitter();

jest.mock('./device-availability');
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(() => mockEmitter.emit('audiostart')),
    stop: jest.fn(() => mockEmitter.emit('end')),
    addListener(eventName: string, listener: () => void) {
      mockEmitter.on(eventName, listener);
      return { remove: () => mockEmitter.off(eventName, listener) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

function createOptions() {
  return {
    contextualPhrases: [],
    onPartialTranscript: jest.fn(),
    onVolume: jest.fn(),
    onError: jest.fn(),
  };
}

async function startListening(recognizer: Recognizer) {
  const options = createOptions();
  recognizer.start(options);
  await setImmediate();
  return options;
}

async function recognizeAnswer(recognizer: Recognizer, transcript: string) {
  await startListening(recognizer);
  mockEmitter.emit('result', { isFinal: true, results: [{ transcript }] });
  return recognizer.stop();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEmitter.removeAllListeners();
  jest.mocked(queryAvailability).mockResolvedValue('available');
});

describe.each([
  ['unsupported', 'failed'],
  ['languageMissing', 'languageMissing'],
  ['permissionRequired', 'permissionDenied'],
  ['permissionDenied', 'permissionDenied'],
] as const)('when the availability is %s', (availability, kind) => {
  beforeEach(() => {
    jest.mocked(queryAvailability).mockResolvedValue(availability);
  });

  it('does not listen', async () => {
    await startListening(createDeviceRecognizer());

    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it(`reports ${kind}`, async () => {
    const { onError } = await startListening(createDeviceRecognizer());

    expect(onError.mock.calls).toEqual([[expect.objectContaining({ kind })]]);
  });
});

it('starts without another query after permission is granted', async () => {
  jest.mocked(requestMicrophonePermission).mockResolvedValue('available');
  const recognizer = createDeviceRecognizer();
  await recognizer.requestPermission();

  await startListening(recognizer);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(queryAvailability).not.toHaveBeenCalled();
});

it('does not listen after a later query finds English removed', async () => {
  const recognizer = createDeviceRecognizer();
  await recognizer.getAvailability();
  jest.mocked(queryAvailability).mockResolvedValue('languageMissing');
  await recognizer.getAvailability();

  await startListening(recognizer);

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('does not listen when stopped during the availability query', async () => {
  const recognizer = createDeviceRecognizer();

  recognizer.start(createOptions());
  await recognizer.stop();
  await setImmediate();

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('reports failed when the native start throws', async () => {
  nativeModule.start.mockImplementationOnce(() => {
    throw new Error('reactContext is null');
  });

  const { onError } = await startListening(createDeviceRecognizer());

  expect(onError).toHaveBeenCalledWith({ kind: 'failed', code: 'start-failed' });
});

it('keeps consecutive answers separate', async () => {
  const recognizer = createDeviceRecognizer();
  await recognizeAnswer(recognizer, 'Congress');

  expect(await recognizeAnswer(recognizer, 'nine')).toBe('nine');
});

it('resolves stop to an empty transcript before the first start', async () => {
  expect(await createDeviceRecognizer().stop()).toBe('');
});

it('does not return a transcript a second time', async () => {
  const recognizer = createDeviceRecognizer();
  await recognizeAnswer(recognizer, 'Congress');

  expect(await recognizer.stop()).toBe('');
});
