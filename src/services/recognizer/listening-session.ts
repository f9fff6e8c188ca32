import { clamp, once } from 'es-toolkit';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createRecognitionOptions } from './recognition-options';
import type { ListeningOptions, RecognizerError } from './recognizer';
import { applyResult, EMPTY_SEGMENTS, joinSegments } from './transcript-segments';

const NATIVE_EVENT_TIMEOUT_MS = 1500;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;
/** From this version, the library reports a final result before iOS restarts its text. */
const MIN_SEGMENTED_IOS_VERSION = 18;

/** Every other code is `failed`. */
const ERROR_KINDS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognizerError['kind']>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'dictationDisabled',
  'language-not-supported': 'languageMissing',
  interrupted: 'interrupted',
};

/** The native recognizer's state. `ending` lasts from an error or an abort until the `end` event. */
type NativeState = 'starting' | 'listening' | 'ending' | 'ended';

export interface ListeningSession {
  /** Resolves to the transcript once the microphone is released. Later calls share the result. */
  stop: () => Promise<string>;
}

/** Runs the native recognizer once. The caller has confirmed on-device English. */
export function startListeningSession(options: ListeningOptions): ListeningSession {
  const canRestartWithoutFinal =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_SEGMENTED_IOS_VERSION;
  let callbacks: ListeningOptions | null = options;
  let segments = EMPTY_SEGMENTS;
  let state: NativeState = 'starting';
  let onStateChange: (() => void) | null = null;

  function setState(nextState: NativeState): void {
    state = nextState;
    onStateChange?.();
  }

  /** Resolves when the state is one of `expectedStates`, or after the timeout. */
  function waitForState(...expectedStates: NativeState[]): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, NATIVE_EVENT_TIMEOUT_MS);
      onStateChange = () => {
        if (expectedStates.includes(state)) {
          clearTimeout(timer);
          resolve();
        }
      };
      onStateChange();
    });
  }

  function reportError(error: RecognizerError): void {
    const onError = callbacks?.onError;
    callbacks = null;
    onError?.(error);
  }

  function handleAudioStart(): void {
    if (state === 'starting') {
      setState('listening');
    }
  }

  function handleResult(text: string, isFinal: boolean): void {
    const previousTranscript = joinSegments(segments);
    const result = { text: text.trim(), isFinal, receivedAt: Date.now() };
    segments = applyResult(segments, result, canRestartWithoutFinal);
    const transcript = joinSegments(segments);
    if (transcript !== previousTranscript) {
      callbacks?.onPartialTranscript(transcript);
    }
  }

  function handleVolume(volume: number): void {
    callbacks?.onVolume(clamp((volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME), 0, 1));
  }

  function handleError(code: ExpoSpeechRecognitionErrorCode): void {
    if (code !== 'aborted' && state !== 'ended') {
      setState('ending');
      reportError({ kind: ERROR_KINDS[code] ?? 'failed', code });
    }
  }

  function handleEnd(): void {
    // A session can emit `end` twice. Before `audiostart` or an error, it is the previous one's.
    if (state !== 'starting') {
      setState('ended');
      reportError({ kind: 'noSpeech', code: 'end' });
    }
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('audiostart', handleAudioStart),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
      handleResult(results[0]?.transcript ?? '', isFinal),
    ),
    ExpoSpeechRecognitionModule.addListener('nomatch', () => handleResult('', true)),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => handleVolume(value)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => handleError(error)),
    ExpoSpeechRecognitionModule.addListener('end', handleEnd),
  ];

  async function stop(): Promise<string> {
    callbacks = null;
    // iOS starts asynchronously: a stop that overtook the start would leave the microphone open.
    await waitForState('listening', 'ending', 'ended');
    if (state === 'listening') {
      ExpoSpeechRecognitionModule.stop();
    }
    await waitForState('ended');
    if (state !== 'ended') {
      setState('ending');
      ExpoSpeechRecognitionModule.abort();
      await waitForState('ended');
    }
    subscriptions.forEach((subscription) => subscription.remove());
    return joinSegments(segments);
  }

  try {
    ExpoSpeechRecognitionModule.start(createRecognitionOptions(options.contextualPhrases));
  } catch (error) {
    subscriptions.forEach((subscription) => subscription.remove());
    throw error;
  }
  return { stop: once(stop) };
}
