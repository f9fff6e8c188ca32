export type PlaybackSpeed = 'normal' | 'slow';

/** `stopped` follows `stop()` or a newer sound. `interrupted` is a call or removed headphones. */
export type PlaybackOutcome = 'finished' | 'stopped' | 'interrupted' | 'failed';

/** Plays one sound at a time. No method rejects, and every promise settles. */
export interface AudioPlayer {
  /** Sets the audio session to playback. Listening changes it, so call this afterwards. */
  activatePlayback: () => Promise<void>;
  playClip: (uri: string, speed: PlaybackSpeed) => Promise<PlaybackOutcome>;
  /** Uses the phone's voice, which can need the network: never pass a transcript or an address. */
  speakText: (text: string, speed: PlaybackSpeed) => Promise<PlaybackOutcome>;
  stop: () => void;
}
