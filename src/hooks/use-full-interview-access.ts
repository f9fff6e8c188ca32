import { getFullInterviewAccess, type FullInterviewAccess } from '@/domain/billing/entitlement';

import { useEntitlementStore } from './app-context';

export function useFullInterviewAccess(): FullInterviewAccess {
  return useEntitlementStore((state) => getFullInterviewAccess(state.entitlement));
}
