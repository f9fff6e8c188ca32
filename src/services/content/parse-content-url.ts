import { z } from 'zod/v4';

// A query or a fragment would be dropped when a content path resolves against the URL.
const contentUrlSchema = z.url({ protocol: /^https$/ }).regex(/^https:\/\/[^?#]+$/i);

/** Validates the value of EXPO_PUBLIC_CONTENT_URL. */
export function parseContentUrl(value: string | undefined): string {
  const result = contentUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_CONTENT_URL must be an https:// URL without a query or fragment, received ${JSON.stringify(value)}`,
    );
  }
  return result.data;
}
