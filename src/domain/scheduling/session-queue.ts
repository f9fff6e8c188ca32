import { compact, keyBy, uniq } from 'es-toolkit';

import { isLearningCard } from './card-state';
import { hasKnownAnswer, type Deck, type DeckEntry } from './deck';
import type { SessionState } from './session-reducer';

/** The card on screen, then `dueEntries`, then the rest of the "Study ahead" batch. */
export function buildSessionQueue(
  deck: Deck,
  dueEntries: DeckEntry[],
  session: SessionState,
): DeckEntry[] {
  const { phase, reviews, aheadIds, skippedIds, hasSkippedLookup } = session;
  const entriesById = keyBy(deck.entries, (entry) => entry.question.id);
  const gradedIds = new Set(reviews.map((review) => review.questionId));

  function isOffered({ question, card }: DeckEntry): boolean {
    switch (question.answerStatus) {
      case 'needsLocation':
        return !hasSkippedLookup;
      case 'unknown':
        return !skippedIds.includes(question.id);
      case 'known':
        // A review card graded just before midnight is due again minutes later.
        return card === null || isLearningCard(card) || !gradedIds.has(question.id);
    }
  }

  return uniq([
    ...compact([phase.name === 'card' && entriesById[phase.questionId]]),
    ...dueEntries.filter(isOffered),
    ...compact(aheadIds.map((questionId) => entriesById[questionId])).filter(hasKnownAnswer),
  ]);
}
