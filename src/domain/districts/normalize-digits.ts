const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts the digits of Chinese, Japanese, Arabic and Persian keypads to ASCII. */
export function normalizeDigits(text: string): string {
  // The code point of each Arabic zero is a multiple of 16.
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}
