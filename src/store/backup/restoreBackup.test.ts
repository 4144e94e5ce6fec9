import * as fc from 'fast-check';

import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { listPendingDrafts } from '@/domain/ledger/drafts';
import { createProfile } from '@/domain/ledger/profile';

import { summarizeBackup } from './summarizeBackup';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import {
  buildExpense,
  buildExpenseDraft,
  buildIncome,
  DEFAULT_PAYER,
} from '../../../dev/sampleBooks/builders';
import { SCENARIOS } from '../../../dev/sampleBooks/scenarios';
import { createBackupBytes, readBackupBytes, restoreBackupBytes } from '../../../test/backupFiles';
import { createTestStore, readStoredData } from '../../../test/createTestStore';
import { confirmDrafts } from '../commands/drafts';
import { listUnresolvedDamage } from '../persistence/damagedValues';
import { getEnvelope } from '../persistence/layout';

const EXPENSE = buildExpense({ id: 'a', amountCents: 100, receiptId: 'receipt-a' });
const IMAGES = new Map([['receipt-a', new Uint8Array([1, 2, 3])]]);

/** Two stores that start with the same records. `target` has the later clock. */
function createStores(records = { expenses: [EXPENSE] }) {
  const source = createTestStore({ records, today: '2027-01-04' }).store;
  const { store: target, ...context } = createTestStore({ records });
  return { source, target, ...context };
}

const setAmount = (store, amountCents, id = 'a') =>
  store.commit(() => [putRecord('expenses', { ...EXPENSE, id, amountCents })]);
const getAmount = (store) => store.getState().books.expenses.get('a')?.amountCents;
const listConflictRecords = ({ books }) =>
  [...books.drafts.values()].filter(({ kind }) => kind === 'conflict').map(({ payload }) => payload.record);
const restoreFrom = async (source, target, mediaStore) =>
  restoreBackupBytes(target, await createBackupBytes(source.getState(), IMAGES), mediaStore);

describe('on empty storage', () => {
  test.each(['empty', 'photographer', 'driver', 'extreme'])('the %s books are identical', async (name) => {
    const source = createTestStore(SCENARIOS[name]()).store;
    const { store, storage } = createTestStore();
    await restoreFrom(source, store);
    expect(readStoredData(storage).shards).toEqual(source.getState().shards);
  });

  test('any text, tombstones and any image bytes are identical', async () => {
    const item = fc.record({
      note: fc.string({ unit: 'binary' }),
      image: fc.uint8Array({ minLength: 1 }),
      isDeleted: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(item), async (items) => {
        const expenses = items.map(({ note }, index) => buildExpense({ note, receiptId: `r${index}` }));
        const source = createTestStore({ records: { expenses } }).store;
        await source.commit(() =>
          expenses.filter((_, index) => items[index].isDeleted).map(({ id }) => deleteRecord('expenses', id)),
        );
        const images = new Map(
          items.flatMap(({ image, isDeleted }, index) => (isDeleted ? [] : [[`r${index}`, image]])),
        );
        const { store, storage } = createTestStore();
        const mediaStore = createFakeMediaStore();
        await restoreBackupBytes(store, await createBackupBytes(source.getState(), images), mediaStore);
        expect(readStoredData(storage).shards).toEqual(source.getState().shards);
        expect(mediaStore.images).toEqual(images);
      }),
      { numRuns: 50 },
    );
  });

  test.each([
    ['2026-03-02', 2026],
    ['2027-01-02', null],
  ])('books that end on %s set selectedYear to %s', async (date, expectedYear) => {
    const { store } = createTestStore();
    await restoreFrom(createStores({ expenses: [buildExpense({ date })] }).source, store);
    expect(store.getState().preferences.selectedYear).toBe(expectedYear);
  });
});

describe('merging', () => {
  test('an old backup does not overwrite a newer edit', async () => {
    const { source, target } = createStores();
    await setAmount(target, 200);
    await restoreFrom(source, target);
    expect(getAmount(target)).toBe(200);
    expect(listConflictRecords(target.getState())).toEqual([]);
  });

  test('an old backup does not bring back a deleted record', async () => {
    const { source, target } = createStores();
    await target.commit(() => [deleteRecord('expenses', 'a')]);
    await restoreFrom(source, target);
    expect(getAmount(target)).toBeUndefined();
  });

  test('an old backup does not make a confirmed draft pending again', async () => {
    const { source, target } = createStores({ drafts: [buildExpenseDraft({}, { id: 'a' })] });
    await confirmDrafts(target, ['a']);
    await restoreFrom(source, target);
    expect(listPendingDrafts(target.getState().books)).toEqual([]);
  });

  test('a later version in the backup replaces the stored one', async () => {
    const { source, target } = createStores();
    await setAmount(source, 300);
    await restoreFrom(source, target);
    expect(getAmount(target)).toBe(300);
  });

  test('of two concurrent edits the later wins, and the other becomes a draft', async () => {
    const { source, target } = createStores();
    await setAmount(source, 300);
    await setAmount(target, 200);
    await restoreFrom(source, target);
    expect(getAmount(target)).toBe(200);
    expect(listConflictRecords(target.getState())).toMatchObject([{ id: 'a', amountCents: 300 }]);
  });

  test('a second restore writes nothing', async () => {
    const { source, target, storage } = createStores();
    await setAmount(source, 300);
    await setAmount(target, 200);
    const mediaStore = createFakeMediaStore();
    await restoreFrom(source, target, mediaStore);
    const writeSpies = [jest.spyOn(storage, 'setItem'), jest.spyOn(mediaStore, 'put')];
    await restoreFrom(source, target, mediaStore);
    expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('the restored version is pending, and this phone’s remote version is kept', async () => {
    const { source, target } = createStores();
    const remote = { ...getEnvelope(target.getState().shards, 'expenses', 'a').pending, sequence: 7 };
    await target.writeEnvelopes(() => [{ collection: 'expenses', id: 'a', envelope: { remote } }]);
    await setAmount(source, 300);
    await restoreFrom(source, target);
    expect(getEnvelope(target.getState().shards, 'expenses', 'a')).toMatchObject({
      remote: { sequence: 7, data: { amountCents: 100 } },
      pending: { data: { amountCents: 300 } },
    });
  });

  test('the summary counts what the restore will change', async () => {
    const expenses = ['a', 'updated', 'deleted', 'same'].map((id) => ({ ...EXPENSE, id }));
    const { source, target } = createStores({ expenses });
    await setAmount(source, 300);
    await setAmount(target, 200);
    await setAmount(source, 400, 'updated');
    await source.commit(() => [
      deleteRecord('expenses', 'deleted'),
      putRecord('income', buildIncome({ date: '2026-11-05' })),
      putRecord('drafts', buildExpenseDraft({}, { status: 'confirmed' })),
    ]);
    const backup = await readBackupBytes(await createBackupBytes(source.getState()));
    expect(summarizeBackup(backup, target.getState())).toMatchObject({
      recordCounts: { expenses: 3, income: 1, drafts: 0 },
      dateRange: { first: '2026-03-02', last: '2026-11-05' },
      effect: { addedCount: 1, updatedCount: 1, deletedCount: 1, conflictCount: 1 },
    });
  });
});

describe('damaged values', () => {
  test('a complete backup resolves them', async () => {
    const { source, target } = createStores();
    await target.addDamagedValue('a', '{');
    await restoreFrom(source, target);
    expect(listUnresolvedDamage(target.getState())).toEqual([]);
  });

  test('a backup that holds one leaves the restored books marked as incomplete', async () => {
    const { source, target } = createStores();
    await source.addDamagedValue('a', '{');
    await restoreFrom(source, target);
    expect(listUnresolvedDamage(target.getState())).toEqual([['a', '{']]);
  });
});

describe('interruption', () => {
  test('a failed image write precedes every record', async () => {
    const { store, storage } = createTestStore();
    await expect(
      restoreFrom(
        createStores().source,
        store,
        createFakeMediaStore(() => 'failed'),
      ),
    ).rejects.toThrow();
    expect(storage.values.size).toBe(0);
  });

  test('a partly written image is replaced', async () => {
    const { source, target } = createStores();
    const mediaStore = createFakeMediaStore(undefined, new Map([['receipt-a', new Uint8Array([1])]]));
    await restoreFrom(source, target, mediaStore);
    expect(mediaStore.images).toEqual(IMAGES);
  });

  /** Crashes a restore at each write in turn, calls `inspect`, restores again and compares with a clean run. */
  async function crashAtEveryWrite(bytes, initialValues, inspect) {
    function createTarget() {
      const { storage, restart } = createTestStore();
      initialValues.forEach((text, key) => storage.values.set(key, text));
      return { store: restart(), storage, restart };
    }
    const reference = createTarget();
    const setItem = jest.spyOn(reference.storage, 'setItem');
    await restoreBackupBytes(reference.store, bytes);
    expect(setItem.mock.calls.length).toBeGreaterThan(10);

    for (let writeCount = 0; writeCount < setItem.mock.calls.length; writeCount += 1) {
      const { store, storage, restart } = createTarget();
      storage.remainingWriteCount = writeCount;
      await expect(restoreBackupBytes(store, bytes)).rejects.toThrow();
      inspect(readStoredData(storage));
      await restoreBackupBytes(restart(), bytes);
      expect(readStoredData(storage)).toEqual(readStoredData(reference.storage));
    }
  }

  test('after a crash at any write, no record precedes one it depends on and onboarding has not ended', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e'];
    const { source } = createStores({
      profile: [createProfile(2026)],
      payers: [DEFAULT_PAYER],
      income: [buildIncome(), buildIncome()],
      drafts: ids.map((id) => buildExpenseDraft({}, { id })),
    });
    await confirmDrafts(source, ids);
    await crashAtEveryWrite(await createBackupBytes(source.getState()), new Map(), ({ books }) => {
      expect(books.profile.size).toBe(0);
      books.income.forEach(({ payerId }) => expect(books.payers.has(payerId)).toBe(true));
      books.drafts.forEach(({ id }) => expect(books.expenses.has(id)).toBe(true));
    });
  });

  test('after a crash at any write, each losing edit is still the record or already a draft', async () => {
    const createRecords = (payee) => ({
      expenses: Array.from({ length: 4 }, (_, index) => buildExpense({ id: `expense-${index}`, payee })),
      drafts: Array.from({ length: 20 }, (_, index) =>
        buildExpenseDraft({ payee }, { id: `draft-${index}` }),
      ),
    });
    const listChanges = (records) =>
      Object.entries(records).flatMap(([name, list]) => list.map((record) => putRecord(name, record)));
    const earlier = createTestStore({ today: '2027-01-02' });
    const later = createTestStore();
    await earlier.store.commit(() => listChanges(createRecords('Loser')));
    await later.store.commit(() => listChanges(createRecords('Winner')));

    await crashAtEveryWrite(
      await createBackupBytes(later.store.getState()),
      earlier.storage.values,
      (data) => {
        const records = [
          ...data.books.expenses.values(),
          ...data.books.drafts.values(),
          ...listConflictRecords(data),
        ];
        const losers = records.filter((record) => (record.payload ?? record).payee === 'Loser');
        expect(new Set(losers.map(({ id }) => id)).size).toBe(24);
      },
    );
  });
});
