import type { Interview } from '@/domain/interview/interview';
import { completeTurn, createRound } from '@/domain/interview/round-turns';
import { getParaphraseTip } from '@/domain/questions/paraphrase-tip';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { Grade } from '@/domain/scheduling/card-state';
import { createDeck, hasKnownAnswer } from '@/domain/scheduling/deck';
import { buildStudyQueue } from '@/domain/scheduling/study-queue';
import { gradeTurn } from '@/features/interview/grade-turn';
import type { Stores } from '@/stores/stores';

const GRADE_POOL: Grade[] = ['again', 'hard', 'good', 'good', 'good', 'good', 'easy', 'easy'];

export function simulateStudyDay(
  stores: Stores,
  questions: ResolvedQuestion[],
  now: number,
  random: () => number,
): void {
  const { cards, gradeCard } = stores.study.getState();
  for (const entry of buildStudyQueue(createDeck(questions, cards, null), now).filter(
    hasKnownAnswer,
  )) {
    gradeCard(entry, GRADE_POOL[Math.floor(random() * GRADE_POOL.length)] ?? 'good', null);
  }
}

function createTranscript(question: ResolvedQuestion, isCorrect: boolean): string {
  if (isCorrect) {
    return getParaphraseTip(question) ?? '';
  }
  return question.requiredCount > 1
    ? `I only remember ${question.answers[0]}`
    : 'I think it is the mayor';
}

/** Answers each question correctly with probability `accuracy`, until the round ends. */
export async function simulateRound(
  stores: Stores,
  interview: Interview,
  questions: ResolvedQuestion[],
  accuracy: number,
  random: () => number,
): Promise<void> {
  const knownQuestions = questions.filter((question) => question.answerStatus === 'known');
  let round = createRound(
    { ...interview, spokenMode: 'audio', typingReason: null },
    knownQuestions,
    random,
  );
  while (round.phase.name !== 'finished') {
    const transcript = createTranscript(round.turn.question, random() < accuracy);
    const answer = await gradeTurn(round.turn, transcript, null);
    stores.interview.getState().saveAnswer(interview.id, answer);
    round = completeTurn(round, answer.verdict);
  }
}
