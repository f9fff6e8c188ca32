import {
  downloadLanguage,
  queryAvailability,
  requestMicrophonePermission,
} from './device-availability';
import { startListeningSession, type ListeningSession } from './listening-session';
import type {
  ListeningOptions,
  Recognizer,
  RecognizerAvailability,
  RecognizerError,
} from './recognizer';

const UNAVAILABLE_ERRORS: Record<Exclude<RecognizerAvailability, 'available'>, RecognizerError> = {
  permissionRequired: { kind: 'permissionDenied', code: 'not-allowed' },
  permissionDenied: { kind: 'permissionDenied', code: 'not-allowed' },
  languageMissing: { kind: 'languageMissing', code: 'language-not-supported' },
  unsupported: { kind: 'failed', code: 'on-device-unsupported' },
};

/** Importing this file throws where the native module is absent, as in Expo Go. */
export function createDeviceRecognizer(): Recognizer {
  let lastAvailability: RecognizerAvailability | null = null;
  let startController: AbortController | null = null;
  let session: ListeningSession | null = null;

  async function getAvailability(): Promise<RecognizerAvailability> {
    lastAvailability = await queryAvailability();
    return lastAvailability;
  }

  async function requestPermission(): Promise<RecognizerAvailability> {
    lastAvailability = await requestMicrophonePermission();
    return lastAvailability;
  }

  async function startIfAvailable(options: ListeningOptions, signal: AbortSignal): Promise<void> {
    // A query binds Android's speech service, which would delay every answer. Should English be
    // removed after a successful query, the native start fails; it never uses the network.
    const availability = lastAvailability === 'available' ? 'available' : await getAvailability();
    if (signal.aborted) {
      return;
    }
    if (availability !== 'available') {
      options.onError(UNAVAILABLE_ERRORS[availability]);
      return;
    }
    session = startListeningSession(options);
  }

  function start(options: ListeningOptions): void {
    startController = new AbortController();
    const { signal } = startController;
    startIfAvailable(options, signal).catch(() => {
      if (!signal.aborted) {
        options.onError({ kind: 'failed', code: 'start-failed' });
      }
    });
  }

  async function stop(): Promise<string> {
    startController?.abort();
    const stoppedSession = session;
    const transcript = await stoppedSession?.stop();
    // Another caller's stop() can resolve first and start the next session.
    if (session === stoppedSession) {
      session = null;
    }
    return transcript ?? '';
  }

  return { getAvailability, requestPermission, downloadLanguage, start, stop };
}
