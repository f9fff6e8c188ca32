import { useEffect, useMemo, useReducer } from 'react';

import type { TestVersion } from '@/domain/questions/test-version';
import type { Grade } from '@/domain/scheduling/card-state';
import { hasKnownAnswer, type Deck, type DeckEntry } from '@/domain/scheduling/deck';
import { buildSessionQueue } from '@/domain/scheduling/session-queue';
import {
  createSession,
  hasSessionTimedOut,
  reduceSession,
  type SessionEvent,
  type SessionState,
} from '@/domain/scheduling/session-reducer';
import { buildStudyAheadBatch, buildStudyQueue } from '@/domain/scheduling/study-queue';
import { useAppContext, useSettingsStore, useStudyStore } from '@/hooks/app-context';
import { useDeck } from '@/hooks/use-deck';
import { useNow } from '@/hooks/use-now';

export interface StudyController {
  deck: Deck;
  session: SessionState;

  /** In the `card` phase, the first entry is the card on screen. */
  queue: DeckEntry[];
  dispatch: (event: SessionEvent) => void;
  gradeCard: (entry: DeckEntry, grade: Grade) => void;
  undoGrade: () => void;
  studyAhead: () => void;
}

function listStudyAheadIds(deck: Deck): string[] {
  return buildStudyAheadBatch(deck).map((entry) => entry.question.id);
}

/** Stores the StudySession record as the session changes. */
function useSessionRecord({ startedAt, reviews, inviteShown }: SessionState): void {
  const saveSession = useStudyStore((state) => state.saveSession);
  const spokenMode = useSettingsStore((state) => state.settings.spokenMode);
  const cardsReviewed = reviews.length;

  useEffect(() => {
    saveSession({ id: `study-${startedAt}`, startedAt, cardsReviewed, inviteShown, spokenMode });
  }, [saveSession, startedAt, cardsReviewed, inviteShown, spokenMode]);
}

export function useStudySession(testVersion: TestVersion, startsAhead: boolean): StudyController {
  const { clock } = useAppContext().services;
  const deck = useDeck(testVersion);
  const now = useNow();
  const saveGrade = useStudyStore((state) => state.gradeCard);
  const undoReview = useStudyStore((state) => state.undoReview);
  const [session, dispatch] = useReducer(reduceSession, null, () =>
    createSession(clock.getNow(), startsAhead ? listStudyAheadIds(deck) : []),
  );
  useSessionRecord(session);
  const dueEntries = useMemo(() => buildStudyQueue(deck, now), [deck, now]);
  const queue = buildSessionQueue(deck, dueEntries, session);

  const [nextEntry] = queue;
  if (hasSessionTimedOut(session, now)) {
    dispatch({ type: 'sessionRestarted', startedAt: now });
  } else if (session.phase.name === 'idle' && nextEntry && queue.some(hasKnownAnswer)) {
    // Recording the card on screen keeps a card that becomes due later from replacing it.
    dispatch({ type: 'cardShown', questionId: nextEntry.question.id });
  }

  return {
    deck,
    session,

    queue,
    dispatch,
    gradeCard(entry, grade) {
      dispatch({ type: 'cardGraded', review: saveGrade(entry, grade, deck.interviewDate) });
    },
    undoGrade() {
      const review = session.reviews.at(-1);
      if (review) {
        undoReview(review);
        dispatch({ type: 'gradeUndone' });
      }
    },
    studyAhead: () => dispatch({ type: 'studyAheadStarted', questionIds: listStudyAheadIds(deck) }),
  };
}
