import type { QuestionMedia } from './media-plan';
import { InputError } from '../lib/run-script';

/** Selects the questions that the command line names, or the whole plan when it names none. */
export function selectMedia(plan: QuestionMedia[], questionIds: string[]): QuestionMedia[] {
  if (questionIds.length === 0) {
    return plan;
  }
  return questionIds.map((questionId) => {
    const media = plan.find(({ question }) => question.id === questionId);
    if (!media) {
      throw new InputError(`"${questionId}" is not a question id; expected an id such as 2025-001`);
    }
    return media;
  });
}
