import { isTokenMatched, type Match } from './match';
import { findSideStatementSubject } from './side-statements';
import type { Token } from './tokenize-transcript';
import { ASIDE_MARKERS } from '../text/word-classes';

const ALTERNATIVE_MARKERS = ['or', 'another', 'choice', 'guess', 'option'];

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

/** True in "six years four years". */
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

/** True in "or maybe it is four", "four years or" and "another choice is four". */
function isInAlternativeClause(wrong: Match, tokens: Token[]): boolean {
  const wrongClauseIndex = tokens[wrong.first]?.clauseIndex ?? 0;
  return tokens.some(({ text, clauseIndex, isEcho }) => {
    const isInSameClause = clauseIndex === wrongClauseIndex && ALTERNATIVE_MARKERS.includes(text);
    const isInNextClause = clauseIndex === wrongClauseIndex + 1 && text === 'or';
    return !isEcho && (isInSameClause || isInNextClause);
  });
}

/** True in "after Congress", and for both names in "with Franklin and Adams". */
function isAside(wrong: Match, context: GuessContext): boolean {
  const { tokens, matches, answers } = context;
  const previousItem = matches.find(({ last }) => last === wrong.first - 2);
  if (previousItem && !answers.includes(previousItem) && tokens[wrong.first - 1]?.text === 'and') {
    return isAside(previousItem, context);
  }
  const earlierTokens = tokens.slice(0, wrong.first);
  const start = earlierTokens.findLastIndex(({ role }) => role !== 'function') + 1;
  return earlierTokens.slice(start).some(({ text }) => ASIDE_MARKERS.has(text));
}

/** Whether `wrong` reads as the user's answer at least as much as `answer` does. */
function outranksAnswer(wrong: Match, answer: Match, context: GuessContext): boolean {
  const { tokens } = context;
  const isEarlier = wrong.first < answer.first;
  if (tokens[wrong.first]?.clauseIndex === tokens[answer.last]?.clauseIndex) {
    return isEarlier || followsDirectly(wrong, answer, context);
  }
  const unrelatedCountNearWrong = countUnrelatedWords(wrong, context);
  const unrelatedCountNearAnswer = countUnrelatedWords(answer, context);
  return (
    unrelatedCountNearWrong === 0 ||
    (isEarlier && unrelatedCountNearWrong < unrelatedCountNearAnswer)
  );
}

/**
 * Whether the user offered `wrong` as an answer ("the President or Congress") and did not only
 * mention it ("the President, after Congress passes the bill").
 */
export function isCompetingGuess(wrong: Match, context: GuessContext): boolean {
  const { tokens, answers } = context;
  if (answers.length === 0 || isBesideOr(wrong, tokens)) {
    return true;
  }
  const repeatsQuestion = wrong.tokens.every(({ role }) => role !== 'content');
  if (repeatsQuestion || isAside(wrong, context)) {
    return false;
  }
  if (isInAlternativeClause(wrong, tokens)) {
    return true;
  }
  const isSideStatement = findSideStatementSubject(wrong, answers, tokens).length > 0;
  return !isSideStatement && answers.some((answer) => outranksAnswer(wrong, answer, context));
}
