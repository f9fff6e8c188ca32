import { uniq } from 'es-toolkit';

import { removeOptionalWords } from '@/domain/questions/answer-text';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { compileRubric, normalizePhrase } from './compile-rubric';
import { ANY_NUMBER } from './pattern-syntax';
import type { Rubric, RubricAnswer, WrongFact } from '../rubric';
import { normalizeText } from '../text/normalize-words';
import { createWordSet, isFunctionWord } from '../text/word-classes';

const NO_OFFICE_PATTERNS = [
  'none, nobody',
  'no, not, without > senator, governor, representative, representation, congressman, capital',
  'not have, not get, have no, not exist, there is no, there is not, not state, no state, zero',
];

/** Wrong answers that contain a right one. */
const NEAR_MISSES = { pattern: 'vice president, west virginia, white house' };

const SURNAME_PARTICLES = createWordSet('de del la le van von der mc saint');

/** A compound surname is accepted whole, without spaces, and by each of its names. */
function listSurnameForms(surname: string): string[] {
  const names = normalizeText(surname);
  const mainNames = names.filter((name) => name.length > 1 && !SURNAME_PARTICLES.has(name));
  return [names.join(' '), names.join(''), ...mainNames];
}

function listDynamicPatterns(answer: DynamicAnswer): string[] {
  switch (answer.kind) {
    case 'person': {
      const surnames = uniq(answer.surnames.flatMap(listSurnameForms));
      const firstNames = answer.firstNames.map((name) => normalizeText(name).join(' '));
      return surnames.flatMap((surname) => [
        surname,
        ...firstNames.map((firstName) => `${firstName} ${surname}`),
      ]);
    }
    case 'term':
      return [answer.text, ...answer.acceptedForms].map((form) => normalizeText(form).join(' '));
    case 'noOffice':
      return NO_OFFICE_PATTERNS;
  }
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
export function deriveDynamicRubric(answers: DynamicAnswer[], published?: Rubric): Rubric {
  const derived = compileAnswers(
    answers.map((answer) => ({ text: answer.text, patterns: listDynamicPatterns(answer) })),
    [],
  );
  if (!published) {
    return derived;
  }
  const vocabulary = `${derived.vocabulary} ${published.vocabulary}`;
  return { ...published, answers: derived.answers, vocabulary };
}
