export interface ContentSource {
  /** GETs a JSON file relative to the content URL. Rejects on every kind of failure. */
  fetchJson: (relativePath: string) => Promise<unknown>;
}
