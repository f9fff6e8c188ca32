import type { CalendarDate } from '@/domain/calendar/calendar-date';
import { hasAnswerChanged, type ResolvedQuestion } from '@/domain/questions/resolved-question';

import { GRADES, type CardState, type CardStates } from './card-state';

export interface DeckEntry {
  question: ResolvedQuestion;
  /** Null while the question is unseen. */
  card: CardState | null;
  /** The officeholder or the user's location changed after the card was last studied. */
  hasNewAnswer: boolean;
}

export interface StudiedEntry extends DeckEntry {
  card: CardState;
}

/** The questions of one test version, in official order, with the user's progress. */
export interface Deck {
  entries: DeckEntry[];
  interviewDate: CalendarDate | null;
}

export const CARD_STATUSES = [...GRADES, 'new'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

function createDeckEntry(question: ResolvedQuestion, card: CardState | null): DeckEntry {
  const hasNewAnswer =
    card?.studiedAnswers !== undefined && hasAnswerChanged(question, card.studiedAnswers);
  if (!hasNewAnswer) {
    return { question, card, hasNewAnswer };
  }
  // The reset is stored only with the next grade, so a corrected address or clock loses nothing.
  const resetCard = { ...card, intervalDays: 0, dueAt: 0 };
  return { question, card: resetCard, hasNewAnswer };
}

export function createDeck(
  questions: ResolvedQuestion[],
  cards: CardStates,
  interviewDate: CalendarDate | null,
): Deck {
  const entries = questions.map((question) =>
    createDeckEntry(question, cards[question.id] ?? null),
  );
  return { entries, interviewDate };
}

export function isStudied(entry: DeckEntry): entry is StudiedEntry {
  return entry.card !== null;
}

export function isUnseen(entry: DeckEntry): boolean {
  return entry.card === null;
}

export function hasKnownAnswer(entry: DeckEntry): boolean {
  return entry.question.answerStatus === 'known';
}

/** The studied cards that Study can offer. */
export function getGradableCards(deck: Deck): CardState[] {
  return deck.entries
    .filter(hasKnownAnswer)
    .filter(isStudied)
    .map((entry) => entry.card);
}

export function getCardStatus(entry: DeckEntry): CardStatus {
  return entry.card?.lastGrade ?? 'new';
}

export function countCardStatuses(deck: Deck): Record<CardStatus, number> {
  const counts = { again: 0, hard: 0, good: 0, easy: 0, new: 0 };
  for (const entry of deck.entries) {
    counts[getCardStatus(entry)] += 1;
  }
  return counts;
}
