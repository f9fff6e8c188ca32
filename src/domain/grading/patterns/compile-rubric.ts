import { uniq } from 'es-toolkit';

import {
  ANY_NUMBER,
  formatPattern,
  GROUP_PREFIX,
  parsePattern,
  PHRASE_SEPARATOR,
} from './pattern-syntax';
import type { Rubric, WrongFact } from '../rubric';
import { getTerm } from '../text/get-term';
import { normalizeText } from '../text/normalize-words';

export interface NormalizedPhrase {
  words: string[];
  /** The space-separated terms of `words`. */
  terms: string;
}

export function normalizePhrase(phrase: string): NormalizedPhrase {
  const words = normalizeText(phrase);
  return { words, terms: words.map(getTerm).join(' ') };
}

/** A rubric whose patterns are still in the maintainer's words. */
export type RubricSource = Omit<Rubric, 'synonyms' | 'vocabulary'>;

/** Normalizes every phrase of `source`. The content build runs this, so the phone does not. */
export function compileRubric(
  source: RubricSource,
  expandPhrase: (phrase: string) => NormalizedPhrase[],
): Rubric {
  const synonyms: Rubric['synonyms'] = {};
  const vocabulary: string[] = [];

  function compilePhrase(phrase: string): string[] {
    if (phrase === ANY_NUMBER) {
      return [phrase];
    }
    const variants = expandPhrase(phrase);
    vocabulary.push(...variants.flatMap(({ words }) => words));
    const compiledPhrases = uniq(variants.map(({ terms }) => terms));
    const isGroupName = phrase.startsWith(GROUP_PREFIX) && !/[\s/]/.test(phrase);
    if (!isGroupName) {
      return compiledPhrases;
    }
    synonyms[phrase] = compiledPhrases.join(PHRASE_SEPARATOR);
    return [phrase];
  }

  function compilePattern(pattern: string): string {
    return formatPattern(
      parsePattern(pattern).map(({ operator, phrases }) => ({
        operator,
        phrases: uniq(phrases.flatMap((phrase) => compilePhrase(phrase.trim()))),
      })),
    );
  }

  function compileFact(fact: WrongFact): WrongFact {
    return { ...fact, pattern: compilePattern(fact.pattern) };
  }

  const answers = source.answers.map((answer) => ({
    ...answer,
    patterns: answer.patterns.map(compilePattern),
  }));
  const wrongAnswers = source.wrongAnswers.map(compileFact);
  const disqualifiers = source.disqualifiers.map(compileFact);
  const neutral = source.neutral.map(compilePattern);
  return {
    answers,
    wrongAnswers,
    disqualifiers,
    neutral,
    synonyms,
    vocabulary: uniq(vocabulary).join(' '),
  };
}
