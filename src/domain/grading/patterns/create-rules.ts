import { memoize } from 'es-toolkit';

import { GROUP_PREFIX, parsePattern, PHRASE_SEPARATOR } from './pattern-syntax';
import type { Rubric } from '../rubric';

export interface Concept {
  /** The concept's own phrases, then those of each synonym group that it names. */
  phraseSets: Set<string>[];
  followsPrevious: boolean;
}

/** One pattern of a rubric, ready for matching, with what a match of it means. */
export interface Rule<Meaning> {
  concepts: Concept[];
  meaning: Meaning;
}

export type Rules = {
  [Field in 'answers' | 'wrongAnswers' | 'disqualifiers' | 'neutral']: Rule<
    Rubric[Field][number]
  >[];
};

export function createRules(rubric: Rubric): Rules {
  const getGroupPhrases = memoize(
    (name: string) => new Set(rubric.synonyms[name]?.split(PHRASE_SEPARATOR)),
  );

  function createRule<Meaning>(pattern: string, meaning: Meaning): Rule<Meaning> {
    const concepts = parsePattern(pattern).map(({ operator, phrases }) => {
      const groupNames = phrases.filter((phrase) => phrase[0] === GROUP_PREFIX);
      return {
        phraseSets: [new Set(phrases), ...groupNames.map((name) => getGroupPhrases(name))],
        followsPrevious: operator === '>',
      };
    });
    return { concepts, meaning };
  }

  return {
    answers: rubric.answers.flatMap((answer) =>
      answer.patterns.map((pattern) => createRule(pattern, answer)),
    ),
    wrongAnswers: rubric.wrongAnswers.map((fact) => createRule(fact.pattern, fact)),
    disqualifiers: rubric.disqualifiers.map((fact) => createRule(fact.pattern, fact)),
    neutral: rubric.neutral.map((pattern) => createRule(pattern, pattern)),
  };
}
