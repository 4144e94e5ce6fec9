import { dismissDamage, listUnresolvedDamage, quarantineDamagedShards } from './damagedValues';
import { getShardKey, serializeValue, SYNC_KEY } from './layout';
import { loadStoredData } from './loadStoredData';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { createTestStore, readStoredData } from '../../../test/createTestStore';

const CLIENTS_KEY = getShardKey('clients', 'a');
const DAMAGED_TEXT = '{"version":1,"content":{"a":{"pend';

function createDamagedStore() {
  const context = createTestStore({ records: { expenses: [buildExpense()] } });
  context.storage.values.set(CLIENTS_KEY, DAMAGED_TEXT).set(SYNC_KEY, '{}');
  return context;
}

test('quarantine opens the remaining records', async () => {
  const { storage } = createDamagedStore();
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  expect(readStoredData(storage).books.expenses.size).toBe(1);
});

test('quarantine keeps the raw text under the damaged prefix', async () => {
  const { storage } = createDamagedStore();
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  expect([...storage.values].filter(([, text]) => text === DAMAGED_TEXT)).toEqual([
    [expect.stringMatching(/^milepenny\/damaged\/books-clients-0-\w+$/), DAMAGED_TEXT],
  ]);
});

test('quarantine removes the sync state', async () => {
  const { storage } = createDamagedStore();
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  expect(storage.values.has(SYNC_KEY)).toBe(false);
});

test.each([0, 1, 2])(
  'after a crash at write %i the shard is intact and quarantine can be repeated',
  async (count) => {
    const { storage } = createDamagedStore();
    storage.remainingWriteCount = count;
    await expect(quarantineDamagedShards(storage, [CLIENTS_KEY])).rejects.toThrow();
    expect(storage.values.get(CLIENTS_KEY)).toBe(DAMAGED_TEXT);

    storage.remainingWriteCount = Infinity;
    await quarantineDamagedShards(storage, [CLIENTS_KEY]);
    expect((await loadStoredData(storage)).status).toBe('loaded');
  },
);

test('a shard that has become readable is not quarantined', async () => {
  const { storage } = createDamagedStore();
  storage.values.set(CLIENTS_KEY, serializeValue({}));
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  expect(storage.values.has(CLIENTS_KEY)).toBe(true);
});

test('damage that the user has not confirmed is not quarantined', async () => {
  const { storage } = createDamagedStore();
  await expect(quarantineDamagedShards(storage, [])).rejects.toThrow('outside confirmedKeys');
  expect(storage.values.get(CLIENTS_KEY)).toBe(DAMAGED_TEXT);
});

test('a dismissal survives a restart and keeps the raw text', async () => {
  const { storage, restart } = createDamagedStore();
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  await dismissDamage(restart());
  expect(listUnresolvedDamage(readStoredData(storage))).toEqual([]);
  expect([...readStoredData(storage).damagedValues.values()]).toEqual([DAMAGED_TEXT]);
});

test('identical damage after a dismissal is unresolved again', async () => {
  const { storage, restart } = createDamagedStore();
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  await dismissDamage(restart());
  storage.values.set(CLIENTS_KEY, DAMAGED_TEXT);
  await quarantineDamagedShards(storage, [CLIENTS_KEY]);
  expect(listUnresolvedDamage(readStoredData(storage))).toHaveLength(1);
});
