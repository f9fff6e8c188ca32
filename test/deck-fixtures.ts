import { range } from 'es-toolkit';

import { createQuestionId } from '@/domain/questions/question';
import type { AnswerStatus, ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { CardState, Grade } from '@/domain/scheduling/card-state';
import type { Deck, DeckEntry } from '@/domain/scheduling/deck';
import { reviewCard } from '@/domain/scheduling/review-card';
import { buildStudyQueue } from '@/domain/scheduling/study-queue';

/** Parses `YYYY-MM-DDTHH:mm` in the current time zone. */
export function parseLocalTime(localTime: string) {
  return new Date(localTime).getTime();
}

export const NOW = parseLocalTime('2027-01-09T10:00');

export function createQuestion(
  questionNumber: number,
  overrides: Partial<ResolvedQuestion> = {},
): ResolvedQuestion {
  return {
    id: createQuestionId('2025', questionNumber),
    testVersion: '2025',
    number: questionNumber,
    topic: 'Principles of American Government',
    text: 'What is the supreme law of the land?',
    answers: ['(U.S.) Constitution'],
    note: null,
    requiredCount: 1,
    dynamicKind: 'none',
    questionAudioUrl: null,
    answerAudioUrl: null,
    videoUrl: null,
    answerStatus: 'known',
    dynamicAnswers: [],
    ...overrides,
  };
}

/** Question 1, with `names` as today's senators. With no names, its answer is unknown. */
export function createSenatorQuestion(names: string[]) {
  return createQuestion(1, {
    dynamicKind: 'senator',
    answerStatus: names.length > 0 ? 'known' : 'unknown',
    answers: names,
    dynamicAnswers: names.map((text) => ({
      kind: 'person',
      text,
      firstNames: [],
      surnames: [text],
    })),
  });
}

/** By default: graded Good 10 days before `NOW`, and due at `NOW`. */
export function createReviewCard(overrides: Partial<CardState> = {}): CardState {
  return {
    questionId: '2025-001',
    ease: 2.5,
    intervalDays: 10,
    dueAt: NOW,
    reps: 3,
    lapses: 0,
    lastGrade: 'good',
    lastReviewedAt: parseLocalTime('2026-12-30T10:00'),
    ...overrides,
  };
}

/** By default: a review card that is due on February 1. */
export function createFutureCard(overrides: Partial<CardState> = {}) {
  return createReviewCard({
    intervalDays: 33,
    dueAt: parseLocalTime('2027-02-01T10:00'),
    ...overrides,
  });
}

/** By default: graded Again 10 minutes before `NOW`, and due at `NOW`. */
export function createLearningCard(overrides: Partial<CardState> = {}) {
  return createReviewCard({
    ease: 2.3,
    intervalDays: 10 / 1440,
    lapses: 1,
    lastGrade: 'again',
    lastReviewedAt: parseLocalTime('2027-01-09T09:50'),
    ...overrides,
  });
}

export interface EntryOptions {
  card?: CardState | null;
  answerStatus?: AnswerStatus;
  hasNewAnswer?: boolean;
}

export function createEntry(options: EntryOptions = {}, questionNumber = 1): DeckEntry {
  const { card = null, answerStatus = 'known', hasNewAnswer = false } = options;
  const question = createQuestion(questionNumber, { answerStatus });
  return { question, card: card && { ...card, questionId: question.id }, hasNewAnswer };
}

export const UNSEEN: EntryOptions = { card: null };

export function repeatEntry(entryCount: number, options: EntryOptions) {
  return range(entryCount).map(() => options);
}

/** The questions are numbered from 1, in the order of `entryOptions`. */
export function createTestDeck(
  entryOptions: EntryOptions[],
  interviewDate: string | null = null,
): Deck {
  return {
    entries: entryOptions.map((options, index) => createEntry(options, index + 1)),
    interviewDate,
  };
}

export function listNumbers(entries: DeckEntry[]) {
  return entries.map((entry) => entry.question.number);
}

export function listQueueNumbers(deck: Deck, now = NOW) {
  return listNumbers(buildStudyQueue(deck, now));
}

export function gradeQuestions(
  deck: Deck,
  questionNumbers: number[],
  grade: Grade,
  now = NOW,
): Deck {
  const entries = deck.entries.map((entry) =>
    questionNumbers.includes(entry.question.number)
      ? { ...entry, card: reviewCard(entry, grade, deck.interviewDate, now), hasNewAnswer: false }
      : entry,
  );
  return { ...deck, entries };
}
