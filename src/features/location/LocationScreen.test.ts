import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createFakeDistrictLookup } from '@dev/fakes/fake-district-lookup';
import { createFakeServices } from '@test/fake-services';
import { advanceTime, launchApp } from '@test/launch-app';
import { getControl, lookUpAddress, press, typeText } from '@test/user-actions';

import { LOOKUP_TIMEOUT_MS } from './use-district-lookup';

async function openLookup(services = createFakeServices()) {
  await launchApp({}, services);
  await press(/^Add your local answers/);
  return services;
}

function openFakeLookup(scenario: string) {
  const districtLookup = Object.assign(createFakeDistrictLookup(), { scenario });
  return openLookup({ ...createFakeServices(), districtLookup });
}

describe('the address form', () => {
  it('fills the state from the ZIP code', async () => {
    await openLookup();

    await typeText('ZIP code', '00901');

    expect(getControl('State or territory: Puerto Rico')).toBeVisible();
  });

  it('names the problem with a short ZIP code', async () => {
    await openLookup();

    await lookUpAddress('1 Main St', '5401');

    expect(screen.getByText(/^A ZIP code has 5 digits/)).toBeVisible();
  });

  it('finds a state by its abbreviation', async () => {
    await openLookup();
    await press(/^State or territory/);

    await typeText('Search states', ' d.c. ');

    expect(screen.getByText('District of Columbia')).toBeVisible();
    expect(screen.queryByText('Delaware')).toBeNull();
  });

  it('discards the result when the address changes', async () => {
    await openLookup();
    await lookUpAddress('100 Main Street', '95814');

    await typeText('ZIP code', '95815');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('an address in one district', () => {
  it('shows the district for a ZIP+4 code', async () => {
    await openLookup();

    await lookUpAddress('  100 main st. apt 4 ', '95814-1234');

    expect(screen.getByRole('heading', { name: 'California, District 7' })).toBeVisible();
  });

  it('saves the district and not the address', async () => {
    const { storage } = await openLookup();
    await lookUpAddress('100 Juniper Street', '95814');

    await press('Save');

    expect(storage.readJson('location')).toMatchObject({
      state: 'CA',
      district: '7',
      capital: 'Sacramento',
    });
    expect([...storage.values.values()].join()).not.toMatch(/Juniper|"95814/);
  });
});

describe('an address that can be in several districts', () => {
  it('saves the district that the user chooses', async () => {
    const { storage } = await openLookup();
    await lookUpAddress('1 Elm St', '77002');

    await press(/District 7$/);
    await press('Save');

    expect(storage.readJson('location')).toMatchObject({ state: 'TX', district: '7' });
  });

  it('saves only the state when the user is not sure', async () => {
    const { storage } = await openLookup();
    await lookUpAddress('1 Elm St', '77002');

    await press('I’m not sure');

    expect(storage.readJson('location')).toMatchObject({
      state: 'TX',
      district: null,
      capital: 'Austin',
    });
  });

  it('links to house.gov', async () => {
    await openLookup();
    await lookUpAddress('1 Elm St', '77002');

    await press('Check on house.gov', 'link');

    expect(openURL).toHaveBeenCalledWith(
      'https://www.house.gov/representatives/find-your-representative',
    );
  });
});

describe('"Address not found"', () => {
  it('shows for an unknown ZIP code', async () => {
    await openLookup();

    await lookUpAddress('1 Main St', '00000');

    expect(screen.getByText('Address not found')).toBeVisible();
  });

  it('names the state of a ZIP code that is in another one', async () => {
    await openLookup();
    await press(/^State or territory/);
    await press('Nevada');

    await lookUpAddress('100 Main Street', '95814');

    expect(screen.getByText(/^This ZIP code is in California\./)).toBeVisible();
  });
});

describe('a failed lookup', () => {
  it.each([
    ['offline', 'district data unavailable'],
    ['timeout', 'timeout'],
  ])('records lookupFail without the address when %s', async (scenario, detail) => {
    const { storage } = await openFakeLookup(scenario);

    await lookUpAddress('100 Main Street', '95814');
    await advanceTime(LOOKUP_TIMEOUT_MS);

    expect(storage.readJson('diagnostics')).toMatchObject([{ kind: 'lookupFail', detail }]);
  });

  it('succeeds on Retry', async () => {
    const { districtLookup } = await openFakeLookup('offline');
    await lookUpAddress('100 Main Street', '95814');
    districtLookup.scenario = 'found';

    await press('Retry');

    expect(screen.getByRole('heading', { name: 'California, District 7' })).toBeVisible();
  });
});

describe('a saved location', () => {
  beforeEach(async () => {
    await launchApp({ residence: { state: 'DC', district: '0' } });
    await press('Settings', 'tab');
    await press(/^Location/);
  });

  it('shows the official wording for an office that does not exist there', () => {
    expect(screen.getByText('D.C. does not have a governor')).toBeVisible();
  });

  it('can be changed', async () => {
    await press('Change');
    await lookUpAddress('', '05401');
    await press('Save');

    expect(getControl('Location, Vermont')).toBeVisible();
  });

  it('can be removed', async () => {
    await press('Remove');

    expect(getControl('Location, Not set')).toBeVisible();
  });
});
