import { partition } from 'es-toolkit';

import { isCompetingGuess } from './competing-guesses';
import { findMentions, type Mentions } from './find-mentions';
import type { Match } from './match';
import { findNegators, isNegated } from './negation';
import { findCorrections, isRetracted, isRetractedItem } from './self-correction';
import { findSideStatementSubject } from './side-statements';
import type { Token } from './tokenize-transcript';
import type { PreparedQuestion } from '../prepare-question';

/** What the user asserted, after echoes, negations, corrections and asides are removed. */
export interface Evidence extends Mentions {
  hasNegatedAnswer: boolean;
  hasRetractedAnswer: boolean;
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
  const describesOtherSubject = (match: Match): boolean => {
    const subject = findSideStatementSubject(match, answers, tokens);
    return subject.length > 0 && subject.every(({ index }) => index < match.first);
  };
  return {
    answers,
    wrongAnswers: mentions.wrongAnswers.filter(
      (match) => isAsserted(match) && isCompetingGuess(match, { tokens, answers, matches }),
    ),
    disqualifiers: mentions.disqualifiers.filter(
      (match) => isAsserted(match) && !describesOtherSubject(match),
    ),
    hasNegatedAnswer: negatedAnswers.length > 0,
    hasRetractedAnswer: retractedAnswers.length > 0,
  };
}
