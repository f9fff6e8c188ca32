import { sortBy } from 'es-toolkit';

import { isCoveredBy, type Match } from './match';

/** "Serve the country in the military" matches two answers, but is one item. */
function isSameItem(one: Match, other: Match): boolean {
  const clauseIndexes = new Set([...one.tokens, ...other.tokens].map((token) => token.clauseIndex));
  return clauseIndexes.size === 1 && one.tokens.some((token) => other.tokens.includes(token));
}

/**
 * Keeps the longest match of each meaning, in spoken order. Two items can share words ("North and
 * South Carolina"), but each needs a word of its own.
 */
export function selectDistinctMatches<Meaning>(matches: Match<Meaning>[]): Match<Meaning>[] {
  const longestFirst = sortBy(matches, [
    ({ tokens }) => -tokens.length,
    ({ first, last }) => last - first,
  ]);
  const selected: Match<Meaning>[] = [];
  for (const match of longestFirst) {
    const countedMatches = matches.filter(({ meaning }) =>
      selected.some((other) => other.meaning === meaning),
    );
    if (
      !isCoveredBy(match, countedMatches) &&
      !selected.some((other) => isSameItem(match, other))
    ) {
      selected.push(match);
    }
  }
  return sortBy(selected, ['first']);
}
