import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_ENTITLEMENT,
  entitlementSchema,
  type Entitlement,
} from '@/domain/billing/entitlement';
import type { Ownership } from '@/services/billing/billing';

import { readRecord, writeRecord, type StoredRecord } from './persistence/stored-record';
import type { StoreContext } from './store-context';

export const ENTITLEMENT_RECORD: StoredRecord<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: DEFAULT_ENTITLEMENT,
};

export interface EntitlementState {
  entitlement: Entitlement;
  setFreeInterviewUsed: (freeFullInterviewUsed: boolean) => void;
  applyOwnership: (ownership: Ownership) => Promise<void>;
}

export async function loadEntitlementStore({
  services,
  database,
}: StoreContext): Promise<StoreApi<EntitlementState>> {
  const storedEntitlement = await readRecord(database, ENTITLEMENT_RECORD);

  return createStore<EntitlementState>((set, get) => {
    function updateEntitlement(changes: Partial<Entitlement>): void {
      const entitlement = { ...get().entitlement, ...changes };
      if (!isEqual(entitlement, get().entitlement)) {
        writeRecord(database, ENTITLEMENT_RECORD, entitlement);
        set({ entitlement });
      }
    }

    return {
      entitlement: storedEntitlement,
      setFreeInterviewUsed: (freeFullInterviewUsed) => updateEntitlement({ freeFullInterviewUsed }),
      async applyOwnership({ lifetimePro, transactionId }) {
        updateEntitlement({ lifetimePro, transactionId });
        const isStored = await database.flushWrites();
        // The store delivers an unfinished transaction again, which recovers a failed write.
        if (isStored && transactionId !== null) {
          await services.billing.finishTransaction(transactionId);
        }
      },
    };
  });
}
