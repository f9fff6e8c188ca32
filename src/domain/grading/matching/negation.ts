import { isTokenMatched, type Match } from './match';
import type { Token } from './tokenize-transcript';
import { AUXILIARY_VERBS } from '../text/word-classes';

/** A negator reaches over this many unrelated content words: "did not want freedom". */
const MAX_UNRELATED_WORD_COUNT = 1;
const CONDITION_WORDS = ['if', 'when'];

export interface NegationContext {
  tokens: Token[];
  negators: Token[];
  answers: Match[];
  /** Every match in the transcript, right or wrong. */
  matches: Match[];
}

/** The negators that deny something. "If he cannot serve" states a condition instead. */
export function findNegators(tokens: Token[]): Token[] {
  return tokens.filter(
    ({ role, isEcho, clauseIndex }) =>
      role === 'negator' &&
      !isEcho &&
      !tokens.some(
        (token) => token.clauseIndex === clauseIndex && CONDITION_WORDS.includes(token.text),
      ),
  );
}

/** True when `negator` applies to something before `target`, as in "not four six". */
function isUsedBefore(negator: Token, target: Token, context: NegationContext): boolean {
  return context.matches.some(
    (other) =>
      other.first >= negator.index &&
      other.last < target.index &&
      (other.tokens.includes(negator) || !context.answers.includes(other)),
  );
}

/** "It is not the President", and "not Congress or the President". */
function negatesForward(negator: Token, match: Match, context: NegationContext): boolean {
  const { tokens, matches } = context;
  const target = match.tokens.find(({ index }) => index > negator.index);
  if (!target) {
    return false;
  }
  const unrelatedCount = tokens
    .slice(negator.index + 1, target.index)
    .filter(({ role, isInLexicon }) => role === 'content' && !isInLexicon).length;
  const clauseDistance = target.clauseIndex - negator.clauseIndex;
  if (clauseDistance === 1 && tokens[target.index - 1]?.text === 'or') {
    return unrelatedCount === 0 && !isTokenMatched(negator, matches);
  }
  return (
    clauseDistance === 0 &&
    !isUsedBefore(negator, target, context) &&
    unrelatedCount <= MAX_UNRELATED_WORD_COUNT
  );
}

/** "The President does not sign bills": the predicate only repeats the question. */
function negatesSubject(negator: Token, match: Match, context: NegationContext): boolean {
  const { tokens, matches } = context;
  const verb = tokens[match.last + 1];
  if (negator.index !== match.last + 2 || !verb || !AUXILIARY_VERBS.has(verb.text)) {
    return false;
  }
  return tokens
    .slice(negator.index + 1)
    .filter(({ clauseIndex }) => clauseIndex === negator.clauseIndex)
    .every((token) => token.role !== 'content' && !isTokenMatched(token, matches));
}

/** "Not to stop communism" has the words of "not communism", but denies a right answer. */
function isDoubleNegative(negator: Token, match: Match, context: NegationContext): boolean {
  return context.answers.some(
    (other) =>
      other.first > negator.index &&
      other.tokens.length >= match.tokens.length &&
      match.tokens.every((token) => token === negator || other.tokens.includes(token)) &&
      negatesForward(negator, other, context),
  );
}

/** A negator that is part of `match` ("No one is above the law") does not negate it. */
export function isNegated(match: Match, context: NegationContext): boolean {
  return context.negators.some((negator) =>
    match.tokens.includes(negator)
      ? isDoubleNegative(negator, match, context)
      : negatesForward(negator, match, context) || negatesSubject(negator, match, context),
  );
}
