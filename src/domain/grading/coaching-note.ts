import { toWords } from 'number-to-words';

import type { Question } from '@/domain/questions/question';

import type { GradingResult } from './grading-result';

function describeOutcome({ requiredCount }: Question, result: GradingResult): string {
  switch (result.reason) {
    case 'correct':
      return requiredCount > 1
        ? `This question asks for ${toWords(requiredCount)}, and you named ${toWords(result.matchedAnswers.length)}.`
        : 'You gave a right answer.';
    case 'tooFewAnswers': {
      const namedCount = toWords(result.matchedAnswers.length);
      const qualifier = result.contradiction ? ' correctly' : '';
      return `You named ${namedCount}${qualifier}. This question asks for ${toWords(requiredCount)}.`;
    }
    case 'tooFewParts':
      return `You gave part of the answer. You also need ${result.missingAnswers.join(' and ')}.`;
    case 'empty':
      return 'You did not give an answer. A few words are enough.';
    case 'gaveUp':
      return 'You did not remember this answer. Next time, say your best guess.';
    case 'echo':
      return 'You repeated words from the question, but did not answer it.';
    case 'negated':
      return 'You had the right words, but you said they were not true.';
    case 'retracted':
      return 'Your first answer was right, but you changed it. Your last answer counts.';
    case 'severalGuesses':
      return 'You said something right and something wrong. Give one clear answer.';
    case 'contradicted':
      return result.contradiction?.explanation ? '' : 'That is not the answer to this question.';
    case 'unrecognized':
      return 'Your words did not match an accepted answer.';
  }
}

/** Says what happened in one answer, and what the user's wrong answer really is. */
export function createCoachingNote(question: Question, result: GradingResult): string {
  return [describeOutcome(question, result), result.contradiction?.explanation]
    .filter(Boolean)
    .join(' ');
}
