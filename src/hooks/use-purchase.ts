import { useState } from 'react';

import type { BillingResult } from '@/services/billing/billing';

import { useAppContext, useEntitlementStore } from './app-context';

export type PurchaseStatus =
  | 'idle'
  | 'buying'
  | 'restoring'
  | 'pending'
  | 'nothingToRestore'
  | 'buyFailed'
  | 'restoreFailed'
  | 'unavailable';

interface Purchase {
  /** Returns to `idle` after a cancellation or a success; a success shows in the entitlement. */
  status: PurchaseStatus;
  buyUnlock: () => Promise<void>;
  restoreUnlock: () => Promise<void>;
}

function getResultStatus(result: BillingResult, failedStatus: PurchaseStatus): PurchaseStatus {
  switch (result.outcome) {
    case 'succeeded':
      return result.lifetimePro ? 'idle' : 'nothingToRestore';
    case 'cancelled':
      return 'idle';
    case 'failed':
      return failedStatus;
    case 'pending':
    case 'unavailable':
      return result.outcome;
  }
}

export function usePurchase(): Purchase {
  const { billing } = useAppContext().services;
  const applyOwnership = useEntitlementStore((state) => state.applyOwnership);
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  function applyResult(result: BillingResult, failedStatus: PurchaseStatus): void {
    if (result.outcome === 'succeeded') {
      void applyOwnership(result);
    }
    setStatus(getResultStatus(result, failedStatus));
  }

  return {
    status,
    async buyUnlock() {
      setStatus('buying');
      applyResult(await billing.buy(), 'buyFailed');
    },
    async restoreUnlock() {
      setStatus('restoring');
      applyResult(await billing.restore(), 'restoreFailed');
    },
  };
}
