import type { Token } from './tokenize-transcript';
import type { RubricAnswer, WrongFact } from '../rubric';

/** Consecutive tokens, from index `first` to index `last` inclusive. */
export interface TokenRange {
  first: number;
  last: number;
}

/** One occurrence of a pattern. Its own range runs from its first phrase to its last. */
export interface Match<Meaning = unknown> extends TokenRange {
  meaning: Meaning;
  /** One range for each concept of the pattern. */
  phrases: TokenRange[];
  /** The tokens of `phrases` in spoken order, without the words between them. */
  tokens: Token[];
}

export type AnswerMatch = Match<RubricAnswer>;
export type WrongMatch = Match<Pick<WrongFact, 'explanation'>>;

export function createMatch<Meaning>(
  meaning: Meaning,
  phrases: TokenRange[],
  tokens: Token[],
): Match<Meaning> {
  return {
    meaning,
    phrases,
    tokens: phrases
      .flatMap(({ first, last }) => tokens.slice(first, last + 1))
      .sort((one, other) => one.index - other.index),
    first: Math.min(...phrases.map(({ first }) => first)),
    last: Math.max(...phrases.map(({ last }) => last)),
  };
}

/** The number of tokens between two ranges; negative when they overlap. */
export function measureGap(one: TokenRange, other: TokenRange): number {
  return Math.max(one.first, other.first) - Math.min(one.last, other.last) - 1;
}

export function isTokenMatched(token: Token, matches: Match[]): boolean {
  return matches.some((match) => match.tokens.includes(token));
}

export function isCoveredBy(match: Match, others: Match[]): boolean {
  return match.tokens.every((token) => isTokenMatched(token, others));
}

/** True when a phrase of `match` is inside a longer one: "President" in "Vice President". */
export function isInsideLongerPhrase(match: Match, others: Match[]): boolean {
  return others.some((other) =>
    other.phrases.some((outer) =>
      match.phrases.some(
        (inner) =>
          outer.first <= inner.first &&
          inner.last <= outer.last &&
          outer.last - outer.first > inner.last - inner.first,
      ),
    ),
  );
}
