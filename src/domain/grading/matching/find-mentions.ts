import { createMatcher } from './create-matcher';
import {
  isCoveredBy,
  isInsideLongerPhrase,
  type AnswerMatch,
  type Match,
  type WrongMatch,
} from './match';
import type { Token } from './tokenize-transcript';
import { findWrongNames } from './wrong-names';
import type { PreparedQuestion } from '../prepare-question';

/** Everything right or wrong that the transcript contains, whether or not the user meant it. */
export interface Mentions {
  answers: AnswerMatch[];
  wrongAnswers: WrongMatch[];
  disqualifiers: WrongMatch[];
}

/** A negative answer can deny a wrong phrase: "not loyal to my old country". */
function hasNegator(match: Match): boolean {
  return match.tokens.some(({ role }) => role === 'negator');
}

function isPartOf(match: Match, longer: Match): boolean {
  return longer.tokens.length > match.tokens.length && isCoveredBy(match, [longer]);
}

function restatesAnswer(wrong: Match, answers: Match[]): boolean {
  return (
    isCoveredBy(wrong, answers) ||
    answers.some(({ first, last }) => first === wrong.first && last === wrong.last)
  );
}

/** Where a right and a wrong phrase overlap, the longer wins; the right one wins a tie. */
export function findMentions({ rules, nameAnswers }: PreparedQuestion, tokens: Token[]): Mentions {
  const findMatches = createMatcher(tokens);
  const neutral = findMatches(rules.neutral);
  const isRelevant = (match: Match): boolean =>
    !match.tokens.every(({ isEcho }) => isEcho) &&
    !isCoveredBy(match, neutral) &&
    !isInsideLongerPhrase(match, neutral);

  const answers = findMatches(rules.answers).filter(isRelevant);
  const wrongAnswers = [
    ...findMatches(rules.wrongAnswers),
    ...findWrongNames(nameAnswers, { tokens, matches: answers }),
  ].filter((match) => isRelevant(match) && !restatesAnswer(match, answers));
  return {
    answers: answers.filter(
      (match) => hasNegator(match) || !isInsideLongerPhrase(match, wrongAnswers),
    ),
    wrongAnswers: wrongAnswers.filter((match) => !isInsideLongerPhrase(match, wrongAnswers)),
    disqualifiers: findMatches(rules.disqualifiers).filter(
      (match) => isRelevant(match) && !answers.some((answer) => isPartOf(match, answer)),
    ),
  };
}
