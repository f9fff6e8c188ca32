import type { LanguageModel, MeaningRequest } from '@/services/language-model/language-model';

/** The answer indexes to return, a rejection, or no reply at all. */
type FakeOutcome = number[] | 'refusal' | 'noReply';

export function createFakeLanguageModel(
  outcome: FakeOutcome,
): LanguageModel & { requests: MeaningRequest[] } {
  const requests: MeaningRequest[] = [];
  return {
    requests,
    findExpressedAnswers(request) {
      requests.push(request);
      if (outcome === 'refusal') {
        return Promise.reject(new Error('The model refused the request'));
      }
      return outcome === 'noReply' ? new Promise(() => {}) : Promise.resolve(outcome);
    },
  };
}
