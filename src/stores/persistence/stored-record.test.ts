import { z } from 'zod/v4';

import { createMemoryStorage } from '@test/memory-storage';

import { openDatabase } from './database';
import { readRecord, type StoredRecord } from './stored-record';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const LIST_RECORD = { key: 'value', schema: z.array(z.number()), defaultValue: [] };
const MAP_RECORD = { key: 'value', schema: z.record(z.string(), pointSchema), defaultValue: {} };
const OBJECT_RECORD = { key: 'value', schema: pointSchema, defaultValue: { x: 0, y: 0 } };
const NULLABLE_RECORD = { ...OBJECT_RECORD, defaultValue: null };

async function readJson(
  record: StoredRecord<unknown>,
  json: string,
  storage = createMemoryStorage(),
) {
  storage.values.set(record.key, json);
  const database = await openDatabase(storage);
  const value = await readRecord(database, record);
  await database.flushWrites();
  return { value, storage };
}

function listQuarantinedValues({ values }: ReturnType<typeof createMemoryStorage>) {
  return [...values].filter(([key]) => key.startsWith('quarantine/value/')).map(([, json]) => json);
}

describe('readRecord', () => {
  it('returns defaultValue for an absent key', async () => {
    const database = await openDatabase(createMemoryStorage());

    expect(await readRecord(database, OBJECT_RECORD)).toEqual({ x: 0, y: 0 });
  });

  it.each(['', '{"x":1,', 'null', '[]', '"text"'])('returns defaultValue for %j', async (json) => {
    expect((await readJson(OBJECT_RECORD, json)).value).toEqual({ x: 0, y: 0 });
  });

  it('keeps the valid elements of a list', async () => {
    expect((await readJson(LIST_RECORD, '[1,"two",3,null]')).value).toEqual([1, 3]);
  });

  it('keeps the valid entries of a map', async () => {
    const { value } = await readJson(MAP_RECORD, '{"a":{"x":1},"b":{"x":1,"y":2}}');

    expect(value).toEqual({ b: { x: 1, y: 2 } });
  });

  it.each(['{"x":1,"y":"two"}', '{"x":1}'])(
    'resets only the invalid property of %s',
    async (json) => {
      expect((await readJson(OBJECT_RECORD, json)).value).toEqual({ x: 1, y: 0 });
    },
  );

  it('recovers no part of a record whose defaultValue is null', async () => {
    expect((await readJson(NULLABLE_RECORD, '{"x":1}')).value).toBeNull();
  });

  it('stores the recovered value', async () => {
    const { storage } = await readJson(LIST_RECORD, '[1,"two"]');

    expect(storage.values.get('value')).toBe('[1]');
  });

  it('quarantines each invalid value of a key, unchanged', async () => {
    const { storage } = await readJson(LIST_RECORD, '[1,"two"]');

    await readJson(LIST_RECORD, '[3,', storage);

    expect(listQuarantinedValues(storage)).toEqual(['[1,"two"]', '[3,']);
  });

  it('quarantines no valid value', async () => {
    const { storage } = await readJson(LIST_RECORD, '[1,2]');

    expect(storage.readValues()).toEqual({ value: '[1,2]' });
  });
});
