import { z } from 'zod';

import type { DistrictLookup, LookupResult } from '@/services/district-lookup/district-lookup';

import { districtFieldSchema, stateFieldSchema, zipFieldSchema } from '../districts/address-fields';
import { readJsonLinesFile } from '../lib/read-json-lines-file';
import { InputError } from '../lib/run-script';

export const OFFICE_ADDRESSES_PATH = 'scripts/districts/office-addresses.jsonl';

const addressCaseSchema = z.object({
  street: z.string(),
  zip: zipFieldSchema,
  state: stateFieldSchema,
  expectedDistrict: districtFieldSchema,
});
type AddressCase = z.infer<typeof addressCaseSchema>;

type CaseOutcome = 'resolved' | 'ambiguous' | 'error' | 'notFound';

export interface DistrictMetrics {
  caseCount: number;
  resolvedRate: number;
  ambiguousRate: number;
  errorRate: number;
  notFoundRate: number;
}

export function readAddressCases(filePath: string): AddressCase[] {
  const addressCases = readJsonLinesFile(filePath, addressCaseSchema);
  if (addressCases.length === 0) {
    throw new InputError(`${filePath}: the file has no cases`);
  }
  return addressCases;
}

function classifyResult(result: LookupResult, expectedDistrict: string): CaseOutcome {
  switch (result.outcome) {
    case 'found':
      return result.district === expectedDistrict ? 'resolved' : 'error';
    case 'ambiguous':
      return result.candidates.some(({ district }) => district === expectedDistrict)
        ? 'ambiguous'
        : 'error';
    case 'notFound':
      return 'notFound';
  }
}

export async function evaluateAddressCases(
  addressCases: AddressCase[],
  districtLookup: DistrictLookup,
): Promise<DistrictMetrics> {
  const counts: Record<CaseOutcome, number> = { resolved: 0, ambiguous: 0, error: 0, notFound: 0 };
  for (const { street, zip, state, expectedDistrict } of addressCases) {
    const result = await districtLookup.lookup(street, zip, state, []);
    counts[classifyResult(result, expectedDistrict)] += 1;
  }
  const caseCount = addressCases.length;
  return {
    caseCount,
    resolvedRate: counts.resolved / caseCount,
    ambiguousRate: counts.ambiguous / caseCount,
    errorRate: counts.error / caseCount,
    notFoundRate: counts.notFound / caseCount,
  };
}
