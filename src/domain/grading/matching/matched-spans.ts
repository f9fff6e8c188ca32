import { isTokenMatched, type Match } from './match';
import type { Token } from './tokenize-transcript';
import type { TextSpan } from '../grading-result';

/** The transcript spans of `matches`. Consecutive tokens of one match form one span. */
export function getMatchedSpans(matches: Match[], tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const token of tokens) {
    const ownMatches = matches.filter((match) => match.tokens.includes(token));
    if (ownMatches.length === 0) {
      continue;
    }
    const previousToken = tokens[token.index - 1];
    const continuesMatch = previousToken !== undefined && isTokenMatched(previousToken, ownMatches);
    const lastSpan = spans.at(-1);
    if (lastSpan && (continuesMatch || token.start < lastSpan.end)) {
      lastSpan.end = token.end;
    } else {
      spans.push({ start: token.start, end: token.end });
    }
  }
  return spans;
}
