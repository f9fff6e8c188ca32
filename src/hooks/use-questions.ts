import { useMemo } from 'react';

import { resolveQuestion } from '@/domain/officeholders/resolve-question';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { TestVersion } from '@/domain/questions/test-version';

import { useContentStore, useLocationStore } from './app-context';
import { useOfficeholders } from './use-officeholders';

/** The questions of `testVersion`, with today's answers for the saved location. */
export function useQuestions(testVersion: TestVersion): ResolvedQuestion[] {
  const bank = useContentStore((state) => state.banks[testVersion]);
  const location = useLocationStore((state) => state.location);
  const officeholders = useOfficeholders();
  return useMemo(
    () => bank.map((question) => resolveQuestion(question, location, officeholders)),
    [bank, location, officeholders],
  );
}
