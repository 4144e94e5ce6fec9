import { getShardKey, PREFERENCES_KEY, serializeValue } from './layout';
import { createEmptyData, loadStoredData } from './loadStoredData';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { serializeSample } from '../../../dev/sampleBooks/sample';
import { DEFAULT_PREFERENCES } from '../preferences';

const CLIENTS_KEY = getShardKey('clients', 'a');
const records = { expenses: [buildExpense()], clients: [{ id: 'a', name: 'Acme' }] };
const createStorage = (entries = []) =>
  createFakeStorage(new Map([...serializeSample({ records }), ...entries]));
const createEnvelope = (id) => ({
  pending: { data: { id }, deleted: false, updatedAt: 1, changeIds: ['c'] },
});

/** As on iOS: the first read of `key` rejects the whole call, and the key is no longer listed afterwards. */
function makeKeyUnreadable(storage, key) {
  jest.spyOn(storage, 'multiGet').mockImplementationOnce(async () => {
    storage.values.delete(key);
    throw new Error('Failed to read storage file.');
  });
}

test('empty storage opens as empty books', async () => {
  expect(await loadStoredData(createFakeStorage())).toEqual({ status: 'loaded', data: createEmptyData() });
});

test('unknown keys are ignored', async () => {
  const result = await loadStoredData(
    createStorage([
      ['milepenny/other', '{'],
      ['library/key', '{'],
    ]),
  );
  expect(result.status).toBe('loaded');
});

test('storage that lists no keys because it fails is unreadable, not empty', async () => {
  expect(await loadStoredData(createFakeStorage(new Map(), () => 'unreadable'))).toEqual({
    status: 'unreadable',
  });
});

test('storage that fails every read is unreadable, not damaged', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Database is locked'));
  expect(await loadStoredData(storage)).toEqual({ status: 'unreadable' });
});

test.each([CLIENTS_KEY, PREFERENCES_KEY])('a later format version in %s blocks the load', async (key) => {
  const storage = createStorage([[key, '{"version":2,"content":{}}']]);
  expect(await loadStoredData(storage)).toEqual({ status: 'newerFormat' });
});

describe('a damaged shard', () => {
  test.each([
    ['truncated JSON', '{"version":1,"content":{"a":'],
    ['empty text', ''],
    ['null', 'null'],
    ['no version', '{"content":{}}'],
    ['an array as content', '{"version":1,"content":[]}'],
    ['a null envelope', serializeValue({ a: null })],
    ['an envelope without a version', serializeValue({ a: {} })],
    ['a record under another id', serializeValue({ a: createEnvelope('b') })],
    ['a tombstone without change ids', serializeValue({ a: { pending: { deleted: true } } })],
  ])('with %s is reported by its key', async (_name, text) => {
    const result = await loadStoredData(createStorage([[CLIENTS_KEY, text]]));
    expect(result).toMatchObject({ status: 'damaged', damagedKeys: [CLIENTS_KEY] });
  });

  test('is left untouched', async () => {
    const storage = createStorage([[CLIENTS_KEY, '{']]);
    const expectedValues = new Map(storage.values);
    await loadStoredData(storage);
    expect(storage.values).toEqual(expectedValues);
  });

  test('contributes none of its records to the readable data', async () => {
    const text = serializeValue({ a: createEnvelope('a'), b: null });
    const { readableData } = await loadStoredData(createStorage([[CLIENTS_KEY, text]]));
    expect([readableData.books.clients.size, readableData.books.expenses.size]).toEqual([0, 1]);
  });

  test('that makes the whole read fail does not hide the other shards', async () => {
    const storage = createStorage();
    makeKeyUnreadable(storage, CLIENTS_KEY);
    const { damagedKeys, readableData } = await loadStoredData(storage);
    expect(damagedKeys).toEqual([CLIENTS_KEY]);
    expect(readableData.books.expenses.size).toBe(1);
  });

  test('that storage has stopped listing is still damaged on a second attempt', async () => {
    const storage = createStorage();
    makeKeyUnreadable(storage, CLIENTS_KEY);
    const { damagedKeys } = await loadStoredData(storage);
    expect(await loadStoredData(storage, damagedKeys)).toMatchObject({ damagedKeys: [CLIENTS_KEY] });
  });
});

describe('preferences', () => {
  test('a damaged value gives the defaults and does not block the books', async () => {
    const { data } = await loadStoredData(createStorage([[PREFERENCES_KEY, '{"vers']]));
    expect(data.preferences).toEqual(DEFAULT_PREFERENCES);
    expect(data.books.expenses.size).toBe(1);
  });

  test('a field of the wrong type takes its default, and the others are kept', async () => {
    const text = serializeValue({
      dismissedPromptIds: {},
      entitlement: null,
      ownerName: 'Dana',
      selectedYear: 2025,
    });
    const { data } = await loadStoredData(createStorage([[PREFERENCES_KEY, text]]));
    expect(data.preferences).toEqual({ ...DEFAULT_PREFERENCES, ownerName: 'Dana', selectedYear: 2025 });
  });
});
