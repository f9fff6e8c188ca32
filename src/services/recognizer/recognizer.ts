/**
 * `permissionRequired`: the system prompt can still be shown.
 * `languageMissing`: Android can recognize on the device once English is downloaded.
 * `unsupported`: on-device English is not certain, so the app does not listen.
 */
export type RecognizerAvailability =
  'available' | 'permissionRequired' | 'permissionDenied' | 'languageMissing' | 'unsupported';

export interface RecognizerError {
  kind:
    | 'noSpeech'
    | 'permissionDenied'
    | 'dictationDisabled'
    | 'languageMissing'
    | 'interrupted'
    | 'failed';
  /** The library's error code, for diagnostics. */
  code: string;
}

export interface ListeningOptions {
  /** Phrases that the recognizer should favour; at most 100. */
  contextualPhrases: string[];
  /** Receives the whole transcript so far, each time that it changes. */
  onPartialTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onVolume: (level: number) => void;
  /** Called at most once, when listening ends without `stop()`. */
  onError: (error: RecognizerError) => void;
}

/** On-device speech recognition. No method rejects, and every promise settles. */
export interface Recognizer {
  /** Shows no prompt. */
  getAvailability: () => Promise<RecognizerAvailability>;
  requestPermission: () => Promise<RecognizerAvailability>;
  /** Asks Android to download English. It can resolve before the download ends. */
  downloadLanguage: () => Promise<void>;
  /** Await `stop()` before the next `start()`, also after an error. */
  start: (options: ListeningOptions) => void;
  /**
   * Resolves to the final transcript once the microphone is released. No callback of `start()` runs
   * after this call.
   */
  stop: () => Promise<string>;
}
