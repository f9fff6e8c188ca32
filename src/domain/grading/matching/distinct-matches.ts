import { isCoveredBy, type Match } from './match';

/**
 * Keeps the longest match of each meaning, in spoken order. Two items can share words ("North and
 * South Carolina"), but each needs a word of its own.
 */
export function selectDistinctMatches<Meaning>(matches: Match<Meaning>[]): Match<Meaning>[] {
  const longestFirst = [...matches].sort((one, other) => other.tokens.length - one.tokens.length);
  const selected: Match<Meaning>[] = [];
  for (const match of longestFirst) {
    const countedMatches = matches.filter(({ meaning }) =>
      selected.some((other) => other.meaning === meaning),
    );
    if (!isCoveredBy(match, countedMatches)) {
      selected.push(match);
    }
  }
  return selected.sort((one, other) => one.first - other.first);
}
