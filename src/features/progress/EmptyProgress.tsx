import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useFullInterviewAccess } from '@/hooks/use-full-interview-access';
import { useRequestRound } from '@/hooks/use-request-round';

const MESSAGE = 'Your scores show up here after your first interview.';

export function EmptyProgress(): ReactNode {
  const access = useFullInterviewAccess();
  const requestRound = useRequestRound();

  return (
    <EmptyState
      pose="idle"
      title="No interviews yet"
      message={access === 'free' ? `${MESSAGE} The first one is free.` : MESSAGE}
    >
      <Button label="Start an interview" onPress={() => requestRound('full')} />
    </EmptyState>
  );
}
