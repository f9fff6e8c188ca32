import { omit } from 'es-toolkit';
import { z } from 'zod/v4';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCalendarDate, type CalendarDate } from '@/domain/calendar/calendar-date';
import {
  cardStateSchema,
  createCardState,
  type CardStates,
  type Grade,
} from '@/domain/scheduling/card-state';
import type { DeckEntry } from '@/domain/scheduling/deck';
import { reviewCard, scheduleMissedCard } from '@/domain/scheduling/review-card';
import type { Review } from '@/domain/scheduling/session-reducer';
import { addPracticeDate, streakSchema, type Streak } from '@/domain/scheduling/streak';
import { studySessionSchema, type StudySession } from '@/domain/scheduling/study-session';

import { readRecord, writeRecord, type StoredRecord } from './persistence/stored-record';
import type { StoreContext } from './store-context';

const CARDS_RECORD: StoredRecord<CardStates> = {
  key: 'cards',
  schema: z.record(z.string(), cardStateSchema),
  defaultValue: {},
};

const STREAKS_RECORD: StoredRecord<Streak[]> = {
  key: 'streaks',
  schema: z.array(streakSchema),
  defaultValue: [],
};

const SESSION_RECORD: StoredRecord<StudySession | null> = {
  key: 'study-session',
  schema: studySessionSchema,
  defaultValue: null,
};

export interface StudyState {
  /** The cards of both test versions. */
  cards: CardStates;
  streaks: Streak[];
  latestSession: StudySession | null;
  gradeCard: (entry: DeckEntry, grade: Grade, interviewDate: CalendarDate | null) => Review;
  undoReview: (review: Review) => void;
  scheduleMissedCards: (questionIds: string[]) => void;
  extendStreak: () => void;
  saveSession: (session: StudySession) => void;
}

export async function loadStudyStore({
  services: { clock },
  database,
}: StoreContext): Promise<StoreApi<StudyState>> {
  const [storedCards, storedStreaks, storedSession] = await Promise.all([
    readRecord(database, CARDS_RECORD),
    readRecord(database, STREAKS_RECORD),
    readRecord(database, SESSION_RECORD),
  ]);

  return createStore<StudyState>((set, get) => {
    function saveCards(cards: CardStates): void {
      writeRecord(database, CARDS_RECORD, cards);
      set({ cards });
    }

    function saveStreaks(streaks: Streak[]): void {
      if (streaks !== get().streaks) {
        writeRecord(database, STREAKS_RECORD, streaks);
        set({ streaks });
      }
    }

    return {
      cards: storedCards,
      streaks: storedStreaks,
      latestSession: storedSession,

      gradeCard(entry, grade, interviewDate) {
        const { cards, streaks, extendStreak } = get();
        const questionId = entry.question.id;
        const reviewedAt = clock.getNow();
        saveCards({ ...cards, [questionId]: reviewCard(entry, grade, interviewDate, reviewedAt) });
        extendStreak();
        const previousCard = cards[questionId] ?? null;
        return { questionId, grade, reviewedAt, previousCard, previousStreaks: streaks };
      },

      undoReview({ questionId, previousCard, previousStreaks }) {
        const { cards } = get();
        saveCards(
          previousCard ? { ...cards, [questionId]: previousCard } : omit(cards, [questionId]),
        );
        saveStreaks(previousStreaks);
      },

      scheduleMissedCards(questionIds) {
        const now = clock.getNow();
        const cards = { ...get().cards };
        for (const questionId of questionIds) {
          const card = cards[questionId] ?? createCardState(questionId, now);
          cards[questionId] = scheduleMissedCard(card, now);
        }
        saveCards(cards);
      },

      extendStreak() {
        saveStreaks(addPracticeDate(get().streaks, getCalendarDate(clock.getNow())));
      },

      saveSession(latestSession) {
        writeRecord(database, SESSION_RECORD, latestSession);
        set({ latestSession });
      },
    };
  });
}
