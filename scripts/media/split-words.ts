/** The lower-case words of `text`, without punctuation. A hyphen separates words. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? [];
}
