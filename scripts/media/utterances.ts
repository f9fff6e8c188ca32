import { toWords } from 'number-to-words';

import type { Question } from '@/domain/questions/question';
import { getSpokenAnswer, getSpokenQuestion } from '@/domain/questions/spoken-text';

// The lower-case letter excludes an initial, as in "Susan B. Anthony".
const SENTENCE_BOUNDARY_PATTERN = /(?<=[a-z][.?]) /;

/** One utterance a sentence: within an utterance, flite barely pauses at a period. */
export function getQuestionUtterances(question: Question): string[] {
  return getSpokenQuestion(question).split(SENTENCE_BOUNDARY_PATTERN);
}

/** One utterance an answer. A list of choices first says how many of them are required. */
export function getAnswerUtterances({ answers, requiredCount }: Question): string[] {
  const spokenAnswers = answers.map(getSpokenAnswer);
  return answers.length > requiredCount
    ? [`Say ${toWords(requiredCount)} of these.`, ...spokenAnswers]
    : spokenAnswers;
}
