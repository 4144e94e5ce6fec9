import * as fc from 'fast-check';

import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { createProfile } from '@/domain/ledger/profile';

import { getEnvelope, SYNC_KEY } from './persistence/layout';
import { createEmptyData } from './persistence/loadStoredData';
import { buildExpense } from '../../dev/sampleBooks/builders';
import { createTestStore, readStoredData } from '../../test/createTestStore';

const CLIENT = { id: 'client-1', name: 'Acme' };
const createVersion = (data) => ({ data, deleted: false, updatedAt: 5, changeIds: ['change-1'] });
const putClient = (name) => () => [putRecord('clients', { ...CLIENT, name })];
const writeClient = (envelope) => () => [{ collection: 'clients', id: CLIENT.id, envelope }];
const listClients = ({ books }) => [...books.clients.values()];

describe('commit', () => {
  test('a change is in storage when it resolves', async () => {
    const { store, storage } = createTestStore();
    await store.commit(putClient('Acme'));
    expect(listClients(readStoredData(storage))).toEqual([CLIENT]);
  });

  test('a write to full storage rejects and leaves memory unchanged', async () => {
    const { store, storage } = createTestStore({ records: { clients: [CLIENT] } });
    storage.remainingWriteCount = 0;
    await expect(store.commit(putClient('Renamed'))).rejects.toThrow();
    expect(listClients(store.getState())).toEqual([CLIENT]);
  });

  test('a failed write does not block the next one', async () => {
    const { store, storage } = createTestStore();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));
    await Promise.allSettled([store.commit(putClient('Rejected')), store.commit(putClient('Acme'))]);
    expect(listClients(store.getState())).toEqual([CLIENT]);
  });

  test('each write is planned against the result of the previous one', async () => {
    const { store } = createTestStore({ records: { clients: [CLIENT] } });
    const appendMark = (state) => putClient(`${listClients(state)[0].name}!`)();
    await Promise.all([store.commit(appendMark), store.commit(appendMark)]);
    expect(listClients(store.getState())[0].name).toBe('Acme!!');
  });

  test('a bulk change writes each of the 64 shards once and notifies once', async () => {
    const { store, storage } = createTestStore();
    const setItem = jest.spyOn(storage, 'setItem');
    const listener = jest.fn();
    store.subscribe(listener);
    await store.commit(() => Array.from({ length: 2000 }, () => putRecord('expenses', buildExpense())));
    expect(setItem).toHaveBeenCalledTimes(64);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('collections are written in the order of their first change', async () => {
    const { store, storage } = createTestStore();
    await store.commit(() => [
      putRecord('expenses', buildExpense({ id: 'a' })),
      putRecord('clients', CLIENT),
      putRecord('expenses', buildExpense({ id: 'b' })),
    ]);
    expect([...storage.values.keys()].map((key) => key.split('/')[2])).toEqual([
      'expenses',
      'expenses',
      'clients',
    ]);
  });

  test('an untouched collection keeps its identity', async () => {
    const { store } = createTestStore({ records: { expenses: [buildExpense()] } });
    const { expenses } = store.getState().books;
    await store.commit(putClient('Acme'));
    expect(store.getState().books.expenses).toBe(expenses);
  });

  test('a deletion leaves a tombstone with one more change id', async () => {
    const { store, storage } = createTestStore({ records: { clients: [CLIENT] } });
    await store.commit(() => [deleteRecord('clients', CLIENT.id)]);
    expect(getEnvelope(readStoredData(storage).shards, 'clients', CLIENT.id).pending).toMatchObject({
      deleted: true,
      changeIds: ['sample-client-1', expect.any(String)],
    });
  });

  test('Undo restores the previous record', async () => {
    const { store, storage } = createTestStore({ records: { clients: [CLIENT] } });
    const undo = await store.commit(putClient('Renamed'));
    await undo();
    expect(listClients(readStoredData(storage))).toEqual([CLIENT]);
  });

  test('a shard of more than 2,000,000 UTF-8 bytes is refused, since Android could not read it', async () => {
    const { store, storage } = createTestStore();
    await expect(store.commit(putClient('東'.repeat(700_000)))).rejects.toThrow('exceeds 2000000 bytes');
    expect(storage.values.size).toBe(0);
  });
});

describe('writeEnvelopes', () => {
  test('the pending version is shown over the remote one', async () => {
    const { store } = createTestStore();
    const remote = { ...createVersion({ ...CLIENT, name: 'Remote' }), sequence: 1 };
    await store.writeEnvelopes(writeClient({ remote, pending: createVersion(CLIENT) }));
    expect(listClients(store.getState())).toEqual([CLIENT]);
  });

  test('an empty envelope removes the record and leaves a readable shard', async () => {
    const { store, storage } = createTestStore({ records: { clients: [CLIENT] } });
    await store.writeEnvelopes(writeClient({}));
    expect(listClients(readStoredData(storage))).toEqual([]);
  });

  test('an envelope that the next launch could not open is refused before any write', async () => {
    const { store, storage } = createTestStore();
    const pending = createVersion({ ...CLIENT, id: 'other' });
    await expect(store.writeEnvelopes(writeClient({ pending }))).rejects.toThrow(
      'holds no record with that id',
    );
    expect(storage.values.size).toBe(0);
  });
});

describe('updatePreferences', () => {
  test('concurrent updates keep both values', async () => {
    const { store, storage } = createTestStore();
    await Promise.all([
      store.updatePreferences({ ownerName: 'Dana' }),
      store.updatePreferences({ selectedYear: 2025 }),
    ]);
    expect(readStoredData(storage).preferences).toMatchObject({ ownerName: 'Dana', selectedYear: 2025 });
  });
});

describe('erase', () => {
  const records = { clients: [CLIENT], expenses: [buildExpense()], profile: [createProfile(2026)] };

  test('removes the app’s keys and no others', async () => {
    const { store, storage } = createTestStore({ records, preferences: { ownerName: 'Dana' } });
    storage.values.set(SYNC_KEY, '{}').set('milepenny/damaged/a', 'x').set('library/key', 'x');
    await store.erase();
    expect([...storage.values.keys()]).toEqual(['library/key']);
    expect(store.getState()).toMatchObject(createEmptyData());
  });

  test.each([0, 1, 2])('a crash after %i writes keeps the profile', async (writeCount) => {
    const { store, storage } = createTestStore({ records });
    storage.remainingWriteCount = writeCount;
    await expect(store.erase()).rejects.toThrow();
    expect(readStoredData(storage).books.profile.size).toBe(1);
  });

  test('the sync cursors are removed before any record', async () => {
    const { store, storage } = createTestStore({ records });
    storage.values.set(SYNC_KEY, '{}');
    storage.remainingWriteCount = 1;
    await expect(store.erase()).rejects.toThrow();
    expect(storage.values.has(SYNC_KEY)).toBe(false);
    expect(listClients(readStoredData(storage))).toEqual([CLIENT]);
  });
});

test('refreshToday follows the clock across New Year', () => {
  const { store, clock } = createTestStore({ today: '2026-12-31T23:59' });
  clock.setLocalTime('2027-01-01T00:00');
  store.refreshToday();
  expect(store.getState().today).toBe('2027-01-01');
});

test('memory equals storage after any sequence of writes and failures', async () => {
  const id = fc.nat(12).map((index) => `id-${index}`);
  const change = fc.oneof(
    fc.record({ id, amountCents: fc.nat(9999) }).map((values) => putRecord('expenses', buildExpense(values))),
    fc.record({ id, name: fc.string() }).map((client) => putRecord('clients', client)),
    fc.tuple(fc.constantFrom('expenses', 'clients'), id).map((target) => deleteRecord(...target)),
  );
  const envelope = fc.constantFrom({}, { remote: { ...createVersion(CLIENT), sequence: 1 } });
  const operation = fc.oneof(
    { weight: 4, arbitrary: fc.array(change).map((changes) => (store) => store.commit(() => changes)) },
    fc.array(change).map((changes) => async (store) => (await store.commit(() => changes))()),
    envelope.map((value) => (store) => store.writeEnvelopes(writeClient(value))),
    fc.string().map((ownerName) => (store) => store.updatePreferences({ ownerName })),
    id.map((name) => (store) => store.addDamagedValue(name, '{')),
    fc.constant((store) => store.erase()),
  );
  const batch = fc.record({
    operations: fc.array(operation, { minLength: 1, maxLength: 3 }),
    writeCount: fc.oneof(fc.nat(6), fc.constant(Infinity)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 3, maxLength: 10 }), async (batches) => {
      const { store, storage } = createTestStore();
      for (const { operations, writeCount } of batches) {
        storage.remainingWriteCount = writeCount;
        await Promise.allSettled(operations.map((runOperation) => runOperation(store)));
        expect(store.getState()).toEqual({ ...readStoredData(storage), today: '2027-01-11' });
      }
    }),
    { numRuns: 150 },
  );
});
