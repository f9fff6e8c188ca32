import { useStore } from 'zustand';

import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { TestVersion } from '@/domain/questions/test-version';

import { useAppContext } from './app-context';

/** The questions of `testVersion`, with today's answers for the saved location. */
export function useQuestions(testVersion: TestVersion): ResolvedQuestion[] {
  return useStore(useAppContext().stores.resolvedContent, (state) => state.questions[testVersion]);
}
