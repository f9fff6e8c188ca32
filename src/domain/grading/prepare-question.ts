import type { Question } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { createRules, type Rules } from './patterns/create-rules';
import { deriveDynamicRubric, deriveKeywordRubric } from './patterns/derive-rubric';
import type { Rubric, RubricAnswer } from './rubric';
import { createLexicon, type Lexicon } from './spelling/lexicon';
import { getTerm } from './text/get-term';
import { normalizeText } from './text/normalize-words';

/** A ResolvedQuestion, or a plain Question whose answers are fixed. */
export type GradableQuestion = Question & { dynamicAnswers?: DynamicAnswer[] };

/** Everything that grading derives from a question alone. */
export interface PreparedQuestion {
  rules: Rules;
  lexicon: Lexicon;
  questionTerms: string[];
  rubricAnswers: RubricAnswer[];
  /** The dynamic answers, or the historical people among the fixed answers. */
  nameAnswers: DynamicAnswer[];
  /** True when a full answer lists several items or parts. */
  expectsList: boolean;
}

/** How the official answers print a person: "(Thomas) Jefferson". */
const PERSON_PATTERN = /^\(([A-Z][a-z]+)\) ([A-Z][a-z]+)$/;

const preparedQuestions = new WeakMap<GradableQuestion, PreparedQuestion>();

function listHistoricalPeople(answers: string[]): DynamicAnswer[] {
  return answers.flatMap((text) => {
    const [, firstName, surname] = PERSON_PATTERN.exec(text) ?? [];
    return firstName && surname
      ? [{ kind: 'person', text, firstNames: [firstName], surnames: [surname] }]
      : [];
  });
}

function selectRubric(question: GradableQuestion): Rubric {
  const { answers, rubric, dynamicAnswers = [] } = question;
  if (dynamicAnswers.length > 0) {
    return deriveDynamicRubric(question, dynamicAnswers);
  }
  return rubric && rubric.answers.length > 0 ? rubric : deriveKeywordRubric(answers);
}

function createPreparedQuestion(question: GradableQuestion): PreparedQuestion {
  const { answers, dynamicAnswers = [], requiredCount } = question;
  const rubric = selectRubric(question);
  return {
    rules: createRules(rubric),
    lexicon: createLexicon(question, rubric.vocabulary, dynamicAnswers),
    questionTerms: normalizeText(question.text).map(getTerm),
    rubricAnswers: rubric.answers,
    nameAnswers: [...dynamicAnswers, ...listHistoricalPeople(answers)],
    expectsList: requiredCount > 1 || rubric.answers.some(({ part }) => part !== undefined),
  };
}

/** Prepares `question` on first use. Partial transcripts of one answer reuse the result. */
export function prepareQuestion(question: GradableQuestion): PreparedQuestion {
  const prepared = preparedQuestions.get(question) ?? createPreparedQuestion(question);
  preparedQuestions.set(question, prepared);
  return prepared;
}
