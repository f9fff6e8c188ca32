import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getFullInterviewAccess } from '@/domain/billing/entitlement';
import { useEntitlementStore } from '@/hooks/app-context';
import { useRequestRound } from '@/hooks/use-request-round';

const MESSAGE = 'Your scores show up here after your first interview.';

export function EmptyProgress(): ReactNode {
  const access = useEntitlementStore((state) => getFullInterviewAccess(state.entitlement));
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
