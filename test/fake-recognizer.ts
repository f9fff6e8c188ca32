import type {
  ListeningOptions,
  Recognizer,
  RecognizerAvailability,
  RecognizerError,
} from '@/services/recognizer/recognizer';

export interface FakeRecognizer extends Recognizer {
  availability: RecognizerAvailability;
  /** The user's answer to the permission prompt. */
  grantsPermission: boolean;
  startCount: number;
  isListening: () => boolean;
  /** Both do nothing unless the recognizer is listening. */
  emitTranscript: (transcript: string) => void;
  emitError: (kind: RecognizerError['kind']) => void;
}

export function createFakeRecognizer(
  availability: RecognizerAvailability = 'available',
): FakeRecognizer {
  let listener: ListeningOptions | null = null;
  let lastTranscript = '';

  const recognizer: FakeRecognizer = {
    availability,
    grantsPermission: true,
    startCount: 0,
    isListening: () => listener !== null,
    getAvailability: async () => recognizer.availability,

    async requestPermission() {
      recognizer.availability = recognizer.grantsPermission ? 'available' : 'permissionDenied';
      return recognizer.availability;
    },
    async downloadLanguage() {
      recognizer.availability = 'available';
    },
    start(options) {
      recognizer.startCount += 1;
      listener = options;
      lastTranscript = '';
    },
    async stop() {
      listener = null;
      return lastTranscript;
    },
    emitTranscript(transcript) {
      if (listener) {
        lastTranscript = transcript;
        listener.onVolume(0.8);
        listener.onPartialTranscript(transcript);
      }
    },
    emitError(kind) {
      const onError = listener?.onError;
      listener = null;
      onError?.({ kind, code: `fake-${kind}` });
    },
  };
  return recognizer;
}
