import { useMemo } from 'react';

import type { TestVersion } from '@/domain/questions/test-version';
import { createDeck, type Deck } from '@/domain/scheduling/deck';

import { useAppContext, useSettingsStore } from './app-context';
import { useFocusedStore } from './use-focused-store';
import { useQuestions } from './use-questions';

export function useDeck(testVersion: TestVersion): Deck {
  const questions = useQuestions(testVersion);
  const cards = useFocusedStore(useAppContext().stores.study, (state) => state.cards);
  const interviewDate = useSettingsStore((state) => state.settings.interviewDate);
  return useMemo(
    () => createDeck(questions, cards, interviewDate),
    [questions, cards, interviewDate],
  );
}
