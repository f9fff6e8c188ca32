import type { ReactNode } from 'react';

import { useEntitlementStore } from '@/hooks/app-context';
import type { RootStackScreenProps } from '@/lib/routes';

import { UnlockOffer } from './UnlockOffer';
import { UnlockSuccess } from './UnlockSuccess';

export function PaywallScreen({ route }: RootStackScreenProps<'Paywall'>): ReactNode {
  const isUnlocked = useEntitlementStore((state) => state.entitlement.lifetimePro);
  return isUnlocked ? (
    <UnlockSuccess startsInterview={route.params.startsInterview} />
  ) : (
    <UnlockOffer />
  );
}
