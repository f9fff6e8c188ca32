import { withTimeout } from 'es-toolkit';
import { z } from 'zod/v4';

import { createCoachingNote } from '@/domain/grading/coaching-note';
import { countAnswers } from '@/domain/grading/count-answers';
import { gradeAnswer } from '@/domain/grading/grade-answer';
import type { GradingReason, GradingResult } from '@/domain/grading/grading-result';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

import type { LanguageModel } from './language-model';

const MODEL_TIMEOUT_MS = 2000;
const INCONCLUSIVE_REASONS: GradingReason[] = ['unrecognized', 'tooFewAnswers', 'tooFewParts'];

/** A name has no paraphrase, so the model never judges a dynamic question. */
function isInconclusive(question: ResolvedQuestion, result: GradingResult): boolean {
  return (
    question.dynamicKind === 'none' &&
    result.contradiction === null &&
    INCONCLUSIVE_REASONS.includes(result.reason)
  );
}

/** Resolves to no answers when the model fails, times out or returns an invalid index. */
async function findExpressedAnswers(
  { text, answers }: ResolvedQuestion,
  transcript: string,
  languageModel: LanguageModel,
): Promise<string[]> {
  const request = { questionText: text, acceptedAnswers: answers, transcript };
  try {
    const output = await withTimeout(
      () => languageModel.findExpressedAnswers(request),
      MODEL_TIMEOUT_MS,
    );
    const indexes = z.array(z.int().nonnegative().lt(answers.length)).parse(output);
    return answers.filter((_answer, index) => indexes.includes(index));
  } catch {
    return [];
  }
}

/** Grades by keywords, then asks the model when they found too little. Never rejects. */
export async function evaluateAnswer(
  question: ResolvedQuestion,
  transcript: string,
  languageModel: LanguageModel | null,
): Promise<GradingResult & { coachingNote: string }> {
  let result = gradeAnswer(question, transcript);
  if (languageModel && isInconclusive(question, result)) {
    const expressedAnswers = await findExpressedAnswers(question, transcript, languageModel);
    // The two lists are not merged: they can name different answers for the same words.
    if (expressedAnswers.length > result.matchedAnswers.length) {
      result = { ...result, ...countAnswers(question, expressedAnswers) };
    }
  }
  return { ...result, coachingNote: createCoachingNote(question, result) };
}
