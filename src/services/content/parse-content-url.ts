import { z } from 'zod';

// A query or a fragment would be dropped when a content path resolves against the URL.
const contentUrlSchema = z.url({ protocol: /^https$/ }).regex(/^https:\/\/[^?#]+$/i);

/**
 * Validates the value of EXPO_PUBLIC_CONTENT_URL. The result ends with a slash, so that a relative
 * content path resolves below it.
 */
export function parseContentUrl(value: string | undefined): string {
  const result = contentUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_CONTENT_URL must be an https:// URL without a query or fragment, received ${JSON.stringify(value)}`,
    );
  }
  const { href } = new URL(result.data);
  return href.endsWith('/') ? href : `${href}/`;
}
