import { partition } from 'es-toolkit';

import { isCompetingGuess } from './competing-guesses';
import { createMatcher } from './create-matcher';
import {
  isCoveredBy,
  isInsideLongerPhrase,
  type AnswerMatch,
  type Match,
  type WrongMatch,
} from './match';
import { findNegators, isNegated } from './negation';
import { findCorrections, isRetracted, isRetractedItem } from './self-correction';
import type { Token } from './tokenize-transcript';
import { findWrongNames } from './wrong-names';
import type { PreparedQuestion } from '../prepare-question';

interface Mentions {
  answers: AnswerMatch[];
  wrongAnswers: WrongMatch[];
  disqualifiers: WrongMatch[];
}

/** What the user asserted, after echoes, negations, corrections and asides are removed. */
export interface Evidence extends Mentions {
  hasNegatedAnswer: boolean;
  hasRetractedAnswer: boolean;
}

/** A negative answer can deny a wrong phrase: "not loyal to my old country". */
function hasNegator(match: Match): boolean {
  return match.tokens.some(({ role }) => role === 'negator');
}

function isPartOf(match: Match, longer: Match): boolean {
  return longer.tokens.length > match.tokens.length && isCoveredBy(match, [longer]);
}

/** Where a right and a wrong phrase overlap, the longer wins; the right one wins a tie. */
function findMentions({ rules, dynamicAnswers }: PreparedQuestion, tokens: Token[]): Mentions {
  const findMatches = createMatcher(tokens);
  const neutral = findMatches(rules.neutral);
  const isRelevant = (match: Match): boolean =>
    !match.tokens.every(({ isEcho }) => isEcho) &&
    !isCoveredBy(match, neutral) &&
    !isInsideLongerPhrase(match, neutral);

  const answers = findMatches(rules.answers).filter(isRelevant);
  const wrongAnswers = [
    ...findMatches(rules.wrongAnswers),
    ...findWrongNames(dynamicAnswers, { tokens, matches: answers }),
  ].filter((match) => isRelevant(match) && !isCoveredBy(match, answers));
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

export function collectEvidence(question: PreparedQuestion, tokens: Token[]): Evidence {
  const mentions = findMentions(question, tokens);
  const matches = [...mentions.answers, ...mentions.wrongAnswers, ...mentions.disqualifiers];
  const corrections = findCorrections(tokens, matches);
  const negators = findNegators(tokens).filter(
    (negator) => !corrections.some(({ marker }) => marker === negator),
  );
  const isDenied = (match: Match): boolean =>
    isNegated(match, { tokens, negators, answers: mentions.answers, matches });
  const isAsserted = (match: Match): boolean =>
    !isRetracted(match, corrections) && !isDenied(match);

  const [retractedAnswers, keptAnswers] = partition(mentions.answers, (match) =>
    question.expectsList
      ? isRetractedItem(match, corrections, tokens)
      : isRetracted(match, corrections),
  );
  const [negatedAnswers, answers] = partition(keptAnswers, isDenied);
  return {
    answers,
    wrongAnswers: mentions.wrongAnswers.filter(
      (match) => isAsserted(match) && isCompetingGuess(match, { tokens, answers, matches }),
    ),
    disqualifiers: mentions.disqualifiers.filter(isAsserted),
    hasNegatedAnswer: negatedAnswers.length > 0,
    hasRetractedAnswer: retractedAnswers.length > 0,
  };
}
