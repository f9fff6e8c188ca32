export const GROUP_PREFIX = '$';
/** The built-in group that matches every number except "one" and "first", which have other uses. */
export const ANY_NUMBER = '$number';
export const PHRASE_SEPARATOR = ',';
/** In words, after normalization. */
export const MAX_PHRASE_LENGTH = 5;

export interface ConceptSource {
  /** `>` requires the concept to follow the previous one; `+` allows any order. */
  operator: '+' | '>';
  phrases: string[];
}

/** Parses "a, b + c > d" into its concepts. The first concept has the operator `+`. */
export function parsePattern(pattern: string): ConceptSource[] {
  return pattern.split('+').flatMap((sequence) =>
    sequence.split('>').map((concept, index) => ({
      operator: index === 0 ? ('+' as const) : ('>' as const),
      phrases: concept.split(PHRASE_SEPARATOR),
    })),
  );
}

export function formatPattern(concepts: ConceptSource[]): string {
  return concepts
    .map(
      ({ operator, phrases }, index) =>
        (index > 0 ? operator : '') + phrases.join(PHRASE_SEPARATOR),
    )
    .join('');
}
