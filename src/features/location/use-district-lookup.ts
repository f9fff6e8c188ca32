import { TimeoutError, withTimeout } from 'es-toolkit';
import { useRef, useState } from 'react';

import type { Residence } from '@/domain/officeholders/location';
import { useAppContext, useDiagnosticsStore, useLocationStore } from '@/hooks/app-context';
import { useOfficeholders } from '@/hooks/use-officeholders';
import type { DistrictMatch, LookupResult } from '@/services/district-lookup/district-lookup';

import type { Address } from './use-address-form';

export const LOOKUP_TIMEOUT_MS = 8000;

type LookupPhase =
  | { name: 'editing' | 'searching' | 'failed' }
  | { name: 'notFound'; zipStates: string[] }
  | { name: 'choosing'; state: string; candidates: DistrictMatch[] }
  | { name: 'found' | 'saved'; residence: Residence };

export interface LookupController {
  phase: LookupPhase;
  /** Discards the result, and any lookup in progress. */
  editAddress: () => void;
  chooseResidence: (residence: Residence) => void;
  lookUpAddress: (address: Address) => Promise<void>;
}

function getResultPhase(result: LookupResult, state: string): LookupPhase {
  switch (result.outcome) {
    case 'found':
      return { name: 'found', residence: { state, district: result.district } };
    case 'ambiguous':
      return { name: 'choosing', state, candidates: result.candidates };
    case 'notFound':
      return { name: 'notFound', zipStates: result.zipStates };
  }
}

export function useDistrictLookup(): LookupController {
  const { districtLookup } = useAppContext().services;
  const officeholders = useOfficeholders();
  const location = useLocationStore((state) => state.location);
  const recordEvent = useDiagnosticsStore((state) => state.recordEvent);
  const latestRequestIdRef = useRef(0);
  const [phase, setPhase] = useState<LookupPhase>(
    location ? { name: 'saved', residence: location } : { name: 'editing' },
  );

  async function findResultPhase({ street, zip, state }: Address): Promise<LookupPhase> {
    const [lookupState] = state === '' ? await districtLookup.findStates(zip) : [state];
    if (lookupState === undefined) {
      return { name: 'notFound', zipStates: [] };
    }
    const result = await districtLookup.lookup(street, zip, lookupState, officeholders);
    return getResultPhase(result, lookupState);
  }

  function handleFailure(error: unknown): LookupPhase {
    recordEvent(
      'lookupFail',
      error instanceof TimeoutError ? 'timeout' : 'district data unavailable',
    );
    return { name: 'failed' };
  }

  async function lookUpAddress(address: Address): Promise<void> {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    setPhase({ name: 'searching' });
    const resultPhase = await withTimeout(() => findResultPhase(address), LOOKUP_TIMEOUT_MS).catch(
      handleFailure,
    );
    if (requestId === latestRequestIdRef.current) {
      setPhase(resultPhase);
    }
  }

  function editAddress(): void {
    latestRequestIdRef.current += 1;
    setPhase({ name: 'editing' });
  }

  return {
    phase,
    editAddress,
    lookUpAddress,
    chooseResidence: (residence) => setPhase({ name: 'found', residence }),
  };
}
