import type { PlaybackOutcome } from './audio-player';

/** One playback of a clip or an utterance. */
export interface Sound {
  /** Can throw. Only the first call of `onOutcome` counts. */
  start: (onOutcome: (outcome: PlaybackOutcome) => void) => void;
  /** Silences the sound and frees its timers and native resources. */
  release: () => void;
}
