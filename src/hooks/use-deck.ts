import { useMemo } from 'react';

import type { TestVersion } from '@/domain/questions/test-version';
import { createDeck, type Deck } from '@/domain/scheduling/deck';

import { useSettingsStore, useStudyStore } from './app-context';
import { useQuestions } from './use-questions';

export function useDeck(testVersion: TestVersion): Deck {
  const questions = useQuestions(testVersion);
  const cards = useStudyStore((state) => state.cards);
  const interviewDate = useSettingsStore((state) => state.settings.interviewDate);
  return useMemo(
    () => createDeck(questions, cards, interviewDate),
    [questions, cards, interviewDate],
  );
}
