import { uniq } from 'es-toolkit';

import { removeOptionalWords } from '@/domain/questions/answer-text';
import type { DynamicKind, Question } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { compileRubric, normalizePhrase } from './compile-rubric';
import { listNameForms } from './name-forms';
import { ANY_NUMBER } from './pattern-syntax';
import type { Rubric, RubricAnswer, WrongFact } from '../rubric';
import { normalizeText } from '../text/normalize-words';
import { isFunctionWord } from '../text/word-classes';

/** Wrong answers that contain a right one. */
const NEAR_MISSES = { pattern: 'vice president, west virginia, white house' };

/** The ways to say that the office does not exist. `dynamicKind` is the English word for it. */
function listNoOfficePatterns(dynamicKind: DynamicKind): string[] {
  return [
    'none, nobody, zero, not have, no have, not exist, not apply, not state, no state',
    `no, not, without > ${dynamicKind}, representation, congressman, vote`,
    'there is not, not get > one, any',
    'only, instead + mayor',
  ];
}

function createKeywordPattern(answer: string): string {
  const words = uniq(normalizeText(removeOptionalWords(answer)));
  const keywords = words.filter((word) => word !== 'america' && !isFunctionWord(word));
  return (keywords.length > 0 ? keywords : words).join(' + ');
}

function compileAnswers(answers: RubricAnswer[], wrongAnswers: WrongFact[]): Rubric {
  const source = { answers, wrongAnswers, disqualifiers: [], neutral: [] };
  return compileRubric(source, (phrase) => [normalizePhrase(phrase)]);
}

/** The rubric of a question that has none: each answer requires its own keywords. */
export function deriveKeywordRubric(answers: string[]): Rubric {
  return compileAnswers(
    answers.map((text) => ({ text, patterns: [createKeywordPattern(text)] })),
    answers.length === 1 ? [NEAR_MISSES, { pattern: ANY_NUMBER }] : [NEAR_MISSES],
  );
}

/** Adds today's names to the published rubric, which holds only the wrong answers. */
export function deriveDynamicRubric(question: Question, answers: DynamicAnswer[]): Rubric {
  const { dynamicKind, rubric: published } = question;
  const derived = compileAnswers(
    answers.map((answer) => ({
      text: answer.text,
      patterns:
        answer.kind === 'noOffice' ? listNoOfficePatterns(dynamicKind) : listNameForms(answer),
    })),
    [],
  );
  if (!published) {
    return derived;
  }
  const vocabulary = `${derived.vocabulary} ${published.vocabulary}`;
  return { ...published, answers: derived.answers, vocabulary };
}
