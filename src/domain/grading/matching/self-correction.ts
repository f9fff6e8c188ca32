import { isTokenMatched, type Match } from './match';
import type { Token } from './tokenize-transcript';
import { CORRECTION_MARKER, GIVE_UP_MARKER, REPHRASE_MARKER } from '../text/phrase-replacements';
import { AUXILIARY_VERBS, createWordSet } from '../text/word-classes';

/** After "I mean", more unmatched content words than this explain the answer, not replace it. */
const MAX_REPLACEMENT_LENGTH = 3;
/** "Sorry, it is …" replaces an answer; "sorry, I am nervous" does not. */
const REPLACEMENT_OPENERS = createWordSet(
  `it is was to so because maybe he she they ${REPHRASE_MARKER}`,
);
/** Fixed phrases, and the verbs in a learner's "no want". */
const NEGATED_BY_NO = createWordSet('matter more longer other need want like');

export interface Correction {
  marker: Token;
  /** The tokens after the marker that state something. */
  replacement: Token[];
}

function isStatement(token: Token, matches: Match[]): boolean {
  return token.role === 'content' || isTokenMatched(token, matches);
}

/** True in "four, no, six" and "four no six"; false in "they have no king". */
function isCorrectiveNo(token: Token, tokens: Token[], matches: Match[]): boolean {
  const previous = tokens[token.index - 1];
  const next = tokens[token.index + 1];
  if (token.text !== 'no' || token.isEcho || !next) {
    return false;
  }
  if (next.clauseIndex !== token.clauseIndex || previous?.role === 'marker') {
    return true;
  }
  const followsStatement =
    previous !== undefined && (previous.role !== 'function' || previous.text === 'one');
  const startsNegation = AUXILIARY_VERBS.has(next.text) || NEGATED_BY_NO.has(next.text);
  return followsStatement && !startsNegation && !isTokenMatched(token, matches);
}

function isCorrection(
  { marker, replacement }: Correction,
  tokens: Token[],
  matches: Match[],
): boolean {
  const laterTexts = tokens.slice(marker.index + 1).map(({ text }) => text);
  if (replacement.length === 0) {
    // "Six, no wait, yes" keeps the answer. "Six, no, I don't know" withdraws it.
    const isWithdrawn = marker.text === CORRECTION_MARKER || laterTexts.includes(GIVE_UP_MARKER);
    return isWithdrawn && marker.text !== REPHRASE_MARKER && !laterTexts.includes('yes');
  }
  if (
    marker.text !== REPHRASE_MARKER ||
    replacement.some((token) => isTokenMatched(token, matches))
  ) {
    return true;
  }
  const firstText = laterTexts.find((text) => !REPLACEMENT_OPENERS.has(text));
  return firstText === replacement[0]?.text && replacement.length <= MAX_REPLACEMENT_LENGTH;
}

export function findCorrections(tokens: Token[], matches: Match[]): Correction[] {
  return tokens
    .filter(
      (token) =>
        token.text === CORRECTION_MARKER ||
        token.text === REPHRASE_MARKER ||
        isCorrectiveNo(token, tokens, matches),
    )
    .map((marker) => ({
      marker,
      replacement: tokens.slice(marker.index + 1).filter((token) => isStatement(token, matches)),
    }))
    .filter((correction) => isCorrection(correction, tokens, matches));
}

/**
 * A correction withdraws every earlier match, except one that the replacement completes:
 * "freed the soldiers, no, the slaves".
 */
export function isRetracted(match: Match, corrections: Correction[]): boolean {
  return corrections.some(({ marker, replacement }) => {
    const isCompleted =
      replacement.length > 0 && replacement.every((token) => match.tokens.includes(token));
    const hasReplacedWord = match.tokens.some(({ index }) => index === marker.index - 1);
    return match.first < marker.index && (hasReplacedWord || !isCompleted);
  });
}

/** In a list, a correction withdraws only the item before it: "Germany, Russia, no, Italy". */
export function isRetractedItem(match: Match, corrections: Correction[], tokens: Token[]): boolean {
  return corrections.some(
    ({ marker }) =>
      match.last < marker.index &&
      marker.text !== REPHRASE_MARKER &&
      tokens.slice(match.last + 1, marker.index).every(({ role }) => role !== 'content'),
  );
}
