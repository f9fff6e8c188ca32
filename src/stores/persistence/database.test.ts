import { delay } from 'es-toolkit';

import { createMemoryStorage } from '@test/memory-storage';

import { openDatabase, WRITE_RETRY_DELAY_MS } from './database';

async function openWritableDatabase(storedValues: Record<string, string> = {}) {
  const storage = createMemoryStorage(storedValues);
  const database = await openDatabase(storage);
  database.enableWrites();
  await database.flushWrites();
  return { storage, database };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a write', () => {
  it('is stored without a delay', async () => {
    const { storage, database } = await openWritableDatabase();

    database.setItem('a', '1');
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.readValues()).toEqual({ a: '1' });
  });

  it('of null removes the key', async () => {
    const { storage, database } = await openWritableDatabase({ a: '1', b: '2' });

    database.setItem('a', null);
    await database.flushWrites();

    expect(storage.readValues()).toEqual({ b: '2' });
  });

  it('is only buffered before enableWrites', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);

    database.setItem('a', '1');
    await jest.runAllTimersAsync();

    expect(storage.readValues()).toEqual({});
  });

  it('replaces a value whose own write is still in progress', async () => {
    const { storage, database } = await openWritableDatabase();
    const { multiSet } = storage;
    storage.multiSet = (entries) => delay(100).then(() => multiSet(entries));
    database.setItem('a', '1');
    await jest.advanceTimersByTimeAsync(50);

    database.setItem('a', '2');
    await jest.runAllTimersAsync();

    expect(storage.readValues()).toEqual({ a: '2' });
  });
});

describe('a failed write', () => {
  async function failWrite() {
    const { storage, database } = await openWritableDatabase({ removed: '0' });
    storage.writeError = new Error('disk full');
    database.setItem('added', '1');
    database.setItem('removed', null);
    return { storage, database, isStored: await database.flushWrites() };
  }

  it('resolves flushWrites to false', async () => {
    expect((await failWrite()).isStored).toBe(false);
  });

  it('sets hasFailed until a retry succeeds', async () => {
    const { storage, database } = await failWrite();
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(database.status.getState().hasFailed).toBe(true);

    storage.writeError = null;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(database.status.getState().hasFailed).toBe(false);
  });

  it('is retried until it is stored', async () => {
    const { storage } = await failWrite();
    await jest.advanceTimersByTimeAsync(10 * WRITE_RETRY_DELAY_MS);

    storage.writeError = null;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(storage.readValues()).toEqual({ added: '1' });
  });

  it('is visible to getItem', async () => {
    const { database } = await failWrite();

    expect(await Promise.all(['added', 'removed'].map(database.getItem))).toEqual(['1', null]);
  });

  it('is visible to listKeys', async () => {
    const { database } = await failWrite();

    expect(await database.listKeys()).toEqual(['added']);
  });
});

describe('the journal of an interrupted batch', () => {
  const storedValues = { a: '1', b: '2', journal: '[["a","3"],["b",null]]' };

  it('is applied and removed', async () => {
    const { storage } = await openWritableDatabase(storedValues);

    expect(storage.readValues()).toEqual({ a: '3' });
  });

  it('does not overwrite a later value', async () => {
    const storage = createMemoryStorage(storedValues);
    const database = await openDatabase(storage);

    database.setItem('b', '4');
    database.enableWrites();
    await database.flushWrites();

    expect(storage.readValues()).toEqual({ a: '3', b: '4' });
  });

  it('is quarantined when it is corrupt', async () => {
    const { storage } = await openWritableDatabase({ journal: '[["a",' });

    expect([...storage.values]).toEqual([
      [expect.stringMatching(/^quarantine\/journal\//), '[["a",'],
    ]);
  });
});
