import type { Match } from './match';
import type { Token } from './tokenize-transcript';

const COPULAS = ['is', 'are', 'was', 'were'];

/** The subject of a clause that has the form "subject, copula, predicate"; otherwise no tokens. */
function findSubject(clause: Token[]): Token[] {
  const copulaIndex = clause.findIndex(({ text }) => COPULAS.includes(text));
  const hasPredicate = clause.slice(copulaIndex + 1).some(({ role }) => role === 'content');
  return copulaIndex > 0 && hasPredicate
    ? clause.slice(0, copulaIndex).filter(({ role }) => role === 'content')
    : [];
}

/**
 * A side statement follows the answer and has a subject that the question lacks: "the first
 * President, Adams was the second". Returns that subject when `match` is in one.
 */
export function findSideStatementSubject(match: Match, answers: Match[], tokens: Token[]): Token[] {
  const clauseIndex = tokens[match.first]?.clauseIndex ?? 0;
  const followsAnswer = answers.some((answer) =>
    answer.tokens.every((token) => token.clauseIndex < clauseIndex),
  );
  const clause = tokens.filter((token) => token.clauseIndex === clauseIndex);
  return followsAnswer ? findSubject(clause) : [];
}
