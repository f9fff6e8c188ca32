/** `mediaUrl` is a URL from a Question; it resolves against the content URL. */
export interface MediaCache {
  /**
   * Resolves to a playable URI: the cached file, downloaded first when needed, or the remote URL
   * when the disk is full. Rejects when the download fails.
   */
  getClipUri: (mediaUrl: string) => Promise<string>;
  hasClip: (mediaUrl: string) => boolean;
  /** Evicts an unplayable file, so that the next request downloads it again. */
  removeClip: (mediaUrl: string) => void;
}
