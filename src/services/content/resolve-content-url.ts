/** Resolves `relativeUrl` below `contentUrl`, keeping any subpath of `contentUrl`. */
export function resolveContentUrl(contentUrl: string, relativeUrl: string): string {
  const directoryUrl = contentUrl.endsWith('/') ? contentUrl : `${contentUrl}/`;
  return new URL(relativeUrl.replace(/^\/+/, ''), directoryUrl).href;
}
