import { isTokenMatched, type Match } from './match';
import type { Token } from './tokenize-transcript';
import { ASIDE_MARKERS } from '../text/word-classes';

interface GuessContext {
  tokens: Token[];
  answers: Match[];
  /** Every match in the transcript, right or wrong. */
  matches: Match[];
}

function isUnmatchedContent(token: Token, { matches }: GuessContext): boolean {
  return token.role === 'content' && !isTokenMatched(token, matches);
}

/** The more unrelated words a clause has, the less likely it is the user's answer. */
function countUnrelatedWords(match: Match, context: GuessContext): number {
  const clauseIndex = context.tokens[match.first]?.clauseIndex;
  return context.tokens.filter(
    (token) => token.clauseIndex === clauseIndex && isUnmatchedContent(token, context),
  ).length;
}

/** True in "six years four years" and "President of Mexico". */
function followsDirectly(wrong: Match, answer: Match, context: GuessContext): boolean {
  const between = context.tokens.slice(answer.last + 1, wrong.first);
  return (
    !between.some((token) => isUnmatchedContent(token, context)) &&
    between.filter(({ role }) => role === 'question').length <= 1
  );
}

function isBesideOr(wrong: Match, tokens: Token[]): boolean {
  return [tokens[wrong.first - 1], tokens[wrong.last + 1]].some((token) => token?.text === 'or');
}

/** True in "or maybe it is four" and "four years or". */
function isInAlternativeClause(wrong: Match, tokens: Token[]): boolean {
  const ownIndex = tokens[wrong.first]?.clauseIndex ?? 0;
  return tokens.some(
    ({ text, clauseIndex, isEcho }) =>
      text === 'or' && !isEcho && [ownIndex, ownIndex + 1].includes(clauseIndex),
  );
}

/** True in "after Congress" and "before it was Philadelphia". */
function isAside(wrong: Match, tokens: Token[]): boolean {
  const earlierTokens = tokens.slice(0, wrong.first);
  const start = earlierTokens.findLastIndex(({ role }) => role !== 'function') + 1;
  return earlierTokens.slice(start).some(({ text }) => ASIDE_MARKERS.has(text));
}

function outranksAnswer(wrong: Match, answer: Match, context: GuessContext): boolean {
  const { tokens } = context;
  const isEarlier = wrong.first < answer.first;
  if (tokens[wrong.first]?.clauseIndex === tokens[answer.last]?.clauseIndex) {
    return isEarlier || followsDirectly(wrong, answer, context);
  }
  const wrongCount = countUnrelatedWords(wrong, context);
  const answerCount = countUnrelatedWords(answer, context);
  return wrongCount === 0 || (isEarlier && wrongCount < answerCount);
}

/**
 * Whether the user offered `wrong` as an answer ("the President or Congress") and did not only
 * mention it ("the President, after Congress passes the bill").
 */
export function isCompetingGuess(wrong: Match, context: GuessContext): boolean {
  if (context.answers.length === 0 || isBesideOr(wrong, context.tokens)) {
    return true;
  }
  const repeatsQuestion = wrong.tokens.every(({ role }) => role !== 'content');
  if (repeatsQuestion || isAside(wrong, context.tokens)) {
    return false;
  }
  return (
    isInAlternativeClause(wrong, context.tokens) ||
    context.answers.some((answer) => outranksAnswer(wrong, answer, context))
  );
}
