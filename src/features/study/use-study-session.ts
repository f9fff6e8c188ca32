import { nanoid } from 'nanoid/non-secure';
import { useEffect, useMemo, useReducer, useState } from 'react';

import type { TestVersion } from '@/domain/questions/test-version';
import type { Grade } from '@/domain/scheduling/card-state';
import { hasKnownAnswer, type Deck, type DeckEntry } from '@/domain/scheduling/deck';
import { buildSessionQueue } from '@/domain/scheduling/session-queue';
import {
  INITIAL_SESSION_STATE,
  reduceSession,
  type SessionEvent,
  type SessionState,
} from '@/domain/scheduling/session-reducer';
import { buildStudyAheadBatch, buildStudyQueue } from '@/domain/scheduling/study-queue';
import { useAppContext, useSettingsStore, useStudyStore, useTimeStore } from '@/hooks/app-context';
import { useDeck } from '@/hooks/use-deck';

export interface StudyController {
  deck: Deck;
  session: SessionState;
  startedAt: number;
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

/** Stores the StudySession record as the session changes, and returns its start time. */
function useSessionRecord({ reviews, inviteShown }: SessionState): number {
  const { clock } = useAppContext().services;
  const saveSession = useStudyStore((state) => state.saveSession);
  const spokenMode = useSettingsStore((state) => state.settings.spokenMode);
  const [identity] = useState(() => ({ id: nanoid(), startedAt: clock.getNow() }));

  useEffect(() => {
    saveSession({ ...identity, cardsReviewed: reviews.length, inviteShown, spokenMode });
  }, [saveSession, identity, reviews.length, inviteShown, spokenMode]);

  return identity.startedAt;
}

export function useStudySession(testVersion: TestVersion, startsAhead: boolean): StudyController {
  const deck = useDeck(testVersion);
  const now = useTimeStore((state) => state.now);
  const saveGrade = useStudyStore((state) => state.gradeCard);
  const undoReview = useStudyStore((state) => state.undoReview);
  const [session, dispatch] = useReducer(reduceSession, INITIAL_SESSION_STATE, (state) =>
    startsAhead ? { ...state, aheadIds: listStudyAheadIds(deck) } : state,
  );
  const startedAt = useSessionRecord(session);
  const dueEntries = useMemo(() => buildStudyQueue(deck, now), [deck, now]);
  const queue = buildSessionQueue(deck, dueEntries, session);

  // Recording the card on screen keeps a card that becomes due later from replacing it.
  const [nextEntry] = queue;
  if (session.phase.name === 'idle' && nextEntry && queue.some(hasKnownAnswer)) {
    dispatch({ type: 'cardShown', questionId: nextEntry.question.id });
  }

  return {
    deck,
    session,
    startedAt,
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
