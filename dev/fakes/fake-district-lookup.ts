import type { DistrictLookup } from '@/services/district-lookup/district-lookup';

export const LOOKUP_SCENARIOS = ['found', 'notFound', 'timeout', 'offline'] as const;

interface FakeDistrictLookup extends DistrictLookup {
  scenario: (typeof LOOKUP_SCENARIOS)[number];
}

export function createFakeDistrictLookup(): FakeDistrictLookup {
  const districtLookup: FakeDistrictLookup = {
    scenario: 'found',
    findStates: () => Promise.resolve(['CA']),
    lookup() {
      switch (districtLookup.scenario) {
        case 'found':
          return Promise.resolve({
            outcome: 'found',
            district: '7',
            representativeName: 'Jane Doe',
            senators: ['John Roe', 'Mary Major'],
          });
        case 'notFound':
          return Promise.resolve({ outcome: 'notFound', zipStates: [] });
        case 'timeout':
          return new Promise(() => undefined);
        case 'offline':
          return Promise.reject(new Error('Network request failed'));
      }
    },
  };
  return districtLookup;
}
