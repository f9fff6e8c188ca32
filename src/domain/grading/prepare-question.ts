import type { Question } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { createRules, type Rules } from './patterns/create-rules';
import { deriveDynamicRubric, deriveKeywordRubric } from './patterns/derive-rubric';
import type { Rubric, RubricAnswer } from './rubric';
import { createLexicon, type Lexicon } from './spelling/lexicon';
import { getTerm } from './text/get-term';
import { normalizeWords } from './text/normalize-words';
import { splitWords } from './text/split-words';

/** A ResolvedQuestion, or a plain Question whose answers are fixed. */
export type GradableQuestion = Question & { dynamicAnswers?: DynamicAnswer[] };

/** Everything that grading derives from a question alone. */
export interface PreparedQuestion {
  rules: Rules;
  lexicon: Lexicon;
  questionTerms: string[];
  rubricAnswers: RubricAnswer[];
  dynamicAnswers: DynamicAnswer[];
  /** True when a full answer lists several items or parts. */
  expectsList: boolean;
}

const preparedQuestions = new WeakMap<GradableQuestion, PreparedQuestion>();

function selectRubric({ answers, rubric, dynamicAnswers = [] }: GradableQuestion): Rubric {
  if (dynamicAnswers.length > 0) {
    return deriveDynamicRubric(dynamicAnswers, rubric);
  }
  return rubric && rubric.answers.length > 0 ? rubric : deriveKeywordRubric(answers);
}

function listSpokenForms(answer: DynamicAnswer): string[] {
  if (answer.kind === 'person') {
    return answer.surnames.flatMap((surname) =>
      answer.firstNames.map((firstName) => `${firstName} ${surname}`),
    );
  }
  return answer.kind === 'term' ? answer.acceptedForms : [];
}

function createPreparedQuestion(question: GradableQuestion): PreparedQuestion {
  const { answers, dynamicAnswers = [], requiredCount } = question;
  const rubric = selectRubric(question);
  const questionWords = splitWords(question.text);
  return {
    rules: createRules(rubric),
    lexicon: createLexicon(
      [...rubric.vocabulary.split(' '), ...questionWords.map(({ text }) => text)],
      [...answers, ...dynamicAnswers.flatMap(listSpokenForms)],
    ),
    questionTerms: normalizeWords(questionWords).map(({ text }) => getTerm(text)),
    rubricAnswers: rubric.answers,
    dynamicAnswers,
    expectsList: requiredCount > 1 || rubric.answers.some(({ part }) => part !== undefined),
  };
}

/** Prepares `question` on first use. Partial transcripts of one answer reuse the result. */
export function prepareQuestion(question: GradableQuestion): PreparedQuestion {
  const prepared = preparedQuestions.get(question) ?? createPreparedQuestion(question);
  preparedQuestions.set(question, prepared);
  return prepared;
}
