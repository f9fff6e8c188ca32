import { normalizeDigits } from './normalize-digits';

const ZIP_CODE_PATTERN = /^(\d{5})(?:\d{4}|[-\u2010-\u2015]\d{0,4})?$/;

/**
 * Reads the five digits of a typed ZIP or ZIP+4 code. Four digits are not padded with a zero: the
 * missing digit can be any of the five, and the padded code is often a real one elsewhere.
 */
export function parseZipCode(text: string): string | null {
  return ZIP_CODE_PATTERN.exec(normalizeDigits(text).replace(/\s/g, ''))?.[1] ?? null;
}
