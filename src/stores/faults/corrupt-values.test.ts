import { omit } from 'es-toolkit';
import fc from 'fast-check';

import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import { launchStores, listInterviewIds, readUserData, relaunchStores } from '@test/launch-stores';

/** For each key, the fields of `readUserData` that its loss changes. */
const DEPENDENT_FIELDS = {
  'format-version': [],
  settings: ['settings'],
  entitlement: ['entitlement'],
  location: ['location'],
  cards: ['cards'],
  streaks: ['streaks'],
  'study-session': ['latestSession'],
  diagnostics: ['events'],
  'interview/failed-full': ['answers'],
  'interview/abandoned-full': ['answers'],
  'interview/passed-quick': ['answers'],
  'interview/open-quick': ['answers'],
  'interview-index/0': [],
  'gap-index': [],
  journal: [],
};
const CORRUPT_VALUES = ['', '{"truncated":[1,', 'null', '"wrong type"', '[{"wrong":"shape"}]'];

let validValues: Record<string, string>;

beforeEach(async () => {
  validValues = (await launchStores(FORMAT_VERSION_1_VALUES)).storage.readValues();
});

async function launchWith(changedValues: Record<string, string>) {
  const launch = await launchStores({ ...validValues, ...changedValues });
  const data = await readUserData(launch.stores);
  await launch.stores.flushWrites();
  return { ...launch, data };
}

function launchWithReplacedText(key: string, text: string, replacement: string) {
  return launchWith({ [key]: validValues[key].replace(text, replacement) });
}

it('covers every key of user data in the fixture', () => {
  const keys = Object.keys(FORMAT_VERSION_1_VALUES);

  expect(Object.keys(DEPENDENT_FIELDS)).toEqual(
    keys.filter((key) => !/^(content|quarantine)\//.test(key)),
  );
});

describe.each(Object.entries(DEPENDENT_FIELDS))('a corrupt value under %s', (key, fields) => {
  it.each(CORRUPT_VALUES)('costs no other data: %j', async (json) => {
    const { data: validData } = await launchWith({});

    const { data } = await launchWith({ [key]: json });

    expect(omit(data, fields)).toEqual(omit(validData, fields));
  });

  it('is quarantined', async () => {
    const { storage } = await launchWith({ [key]: '{"truncated' });

    expect([...storage.values]).toContainEqual([
      expect.stringContaining(`quarantine/${key}/`),
      '{"truncated',
    ]);
  });
});

describe('one invalid entry', () => {
  it('does not cost the other cards', async () => {
    const { data } = await launchWithReplacedText('cards', '"ease":2.35', '"ease":null');

    expect(Object.keys(data.cards)).toEqual(['2008-001', '2025-001', '2025-010', '2025-062']);
  });

  it('does not cost the other settings', async () => {
    const { data } = await launchWithReplacedText('settings', '2027-03-01', '2027-13-01');

    expect(data.settings).toMatchObject({
      onboarded: true,
      spokenMode: 'typed',
      interviewDate: null,
    });
  });

  it('does not cost the purchase', async () => {
    const { data } = await launchWithReplacedText('entitlement', '"2000000123456789"', '2');

    expect(data.entitlement.lifetimePro).toBe(true);
  });

  it.each([
    ['gap-index', '"missCount":2'],
    ['interview-index/0', '"askedCount":3'],
  ])('of %s is rebuilt from the interview records', async (key, text) => {
    const { data } = await launchWithReplacedText(key, text, '"invalid":0');

    expect(data).toEqual((await launchWith({})).data);
  });
});

describe('a corrupt interview record', () => {
  it('keeps its score in the history when the gap index is rebuilt', async () => {
    const { stores } = await launchWith({ 'interview/failed-full': '{', 'gap-index': '{' });

    expect(listInterviewIds(stores)).toContain('failed-full');
  });

  it('still lets its gaps be added to Study, once', async () => {
    const { stores } = await launchWith({ 'interview/failed-full': '{' });

    stores.interview.getState().addGapsToStudy('failed-full', ['2008-002']);
    stores.interview.getState().addGapsToStudy('failed-full', ['2008-002']);

    expect(stores.study.getState().cards['2008-002'].lapses).toBe(1);
  });
});

it('recovers the same data at every launch, whichever character of a value is replaced', async () => {
  const property = fc.asyncProperty(
    // Another digit in the format version is a newer format, not a corrupt value.
    fc.constantFrom(...Object.keys(omit(validValues, ['format-version']))),
    fc.nat(),
    fc.constantFrom(...'9x-",]}'),
    async (key, position, character) => {
      const json = validValues[key];
      const index = position % json.length;
      const corruptJson = json.slice(0, index) + character + json.slice(index + 1);

      const { services, data } = await launchWith({ [key]: corruptJson });

      expect(await readUserData(await relaunchStores(services))).toEqual(data);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
