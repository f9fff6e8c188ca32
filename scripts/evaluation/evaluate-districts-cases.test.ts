import {
  evaluateAddressCases,
  OFFICE_ADDRESSES_PATH,
  readAddressCases,
} from './evaluate-districts-cases';
import { createFileDistrictLookup } from '../districts/file-district-lookup';

const districtLookup = createFileDistrictLookup();

describe('evaluateAddressCases', () => {
  it.each([
    ['the expected district', 'resolvedRate', '01001', '1'],
    ['another district', 'errorRate', '01001', '2'],
    ['candidates with the expected district', 'ambiguousRate', '01007', '2'],
    ['candidates without the expected district', 'errorRate', '01007', '3'],
    ['an unknown ZIP code', 'notFoundRate', '00000', '1'],
  ])('counts %s in %s', async (_description, rateName, zip, expectedDistrict) => {
    const addressCase = { street: '', zip, state: 'MA', expectedDistrict };

    expect(await evaluateAddressCases([addressCase], districtLookup)).toHaveProperty(rateName, 1);
  });

  it('meets the accuracy targets on the office addresses', async () => {
    const metrics = await evaluateAddressCases(
      readAddressCases(OFFICE_ADDRESSES_PATH),
      districtLookup,
    );

    expect(metrics.resolvedRate).toBeGreaterThanOrEqual(0.78);
    expect(metrics.errorRate).toBeLessThanOrEqual(0.01);
  });
});
