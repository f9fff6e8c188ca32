/** One playback of one clip, covering its parent. Mount it with a new `key` to replay or retry. */
export interface VideoClipProps {
  uri: string;
  /** Playback starts after this event, so speech never precedes the picture. */
  onFirstFrame: () => void;
  /** Called whenever the playback position advances. */
  onProgress: () => void;
  /** Called at most once, after playback reached the end and the player stopped. */
  onEnd: () => void;
  /** Called when the system pauses playback, as for a call or removed headphones. */
  onInterrupt: () => void;
  onError: () => void;
}
