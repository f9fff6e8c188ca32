import type { ReactNode } from 'react';

import { useEntitlementStore } from '@/hooks/app-context';
import type { ScreenProps } from '@/lib/routes';

import { UnlockOffer } from './UnlockOffer';
import { UnlockSuccess } from './UnlockSuccess';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const isUnlocked = useEntitlementStore((state) => state.entitlement.lifetimePro);
  return isUnlocked ? (
    <UnlockSuccess startsInterview={route.params.startsInterview} />
  ) : (
    <UnlockOffer />
  );
}
