import type { GradedAnswer } from '@/domain/interview/interview-answer';
import type { Turn } from '@/domain/interview/round-state';
import { evaluateAnswer } from '@/services/language-model/evaluate-answer';
import type { LanguageModel } from '@/services/language-model/language-model';

export async function gradeTurn(
  { question, isRecall }: Turn,
  transcript: string,
  languageModel: LanguageModel | null,
): Promise<GradedAnswer> {
  const result = await evaluateAnswer(question, transcript, languageModel);
  return {
    questionId: question.id,
    transcript,
    verdict: transcript === '' ? 'skipped' : result.verdict,
    matchedAnswers: result.matchedAnswers,
    matchedSpans: result.matchedSpans,
    missingAnswers: result.missingAnswers,
    acceptedNames: question.dynamicAnswers.map((answer) => answer.text),
    coachingNote: result.coachingNote,
    helpUsed: isRecall,
  };
}
