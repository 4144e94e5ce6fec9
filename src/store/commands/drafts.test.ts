import { createExpensePayload, createIncomePayload, listPendingDrafts } from '@/domain/ledger/drafts';
import { getYearTotals } from '@/domain/ledger/yearTotals';

import { confirmDraft, confirmDrafts, deleteExpiredDrafts, discardDrafts, updateEntry } from './drafts';
import { buildDraft, buildExpense, buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { PAID_ENTITLEMENT } from '../../../dev/sampleBooks/sample';
import { createTestStore } from '../../../test/createTestStore';
import { getEnvelope } from '../persistence/layout';

const listIds = (records) => [...records.values()].map((record) => record.id);
const createCounter = (expensesConfirmed) => ({ id: '2027-01', expensesConfirmed, voiceCaptures: 0 });
const buildIncomeDraft = (payerName) =>
  buildDraft({
    kind: 'income',
    source: 'csv',
    payload: createIncomePayload('2026-03-02', { amountCents: 500, payerName }),
  });

describe('confirming', () => {
  test('a pending draft is not counted', () => {
    const { store } = createTestStore({ records: { drafts: [buildExpenseDraft()] } });
    expect(getYearTotals(store.getState().books, 2026).expenseCents).toBe(0);
  });

  test('the entry takes the draft’s id', async () => {
    const draft = buildExpenseDraft();
    const { store, restart } = createTestStore({ records: { drafts: [draft] } });
    await confirmDrafts(store, [draft.id]);
    expect(listIds(restart().getState().books.expenses)).toEqual([draft.id]);
  });

  test('two concurrent confirmations write one entry and use the quota once', async () => {
    const draft = buildExpenseDraft();
    const { store } = createTestStore({ records: { drafts: [draft] } });
    await Promise.all([confirmDrafts(store, [draft.id]), confirmDrafts(store, [draft.id])]);
    expect(store.getState().books.expenses.size).toBe(1);
    expect(store.getState().books.counters.get('2027-01').expensesConfirmed).toBe(1);
  });

  test('confirm, Undo, confirm writes one entry and uses the quota once', async () => {
    const draft = buildExpenseDraft();
    const { store } = createTestStore({ records: { drafts: [draft] } });
    await (await confirmDrafts(store, [draft.id])).undo();
    await confirmDrafts(store, [draft.id]);
    expect(store.getState().books.expenses.size).toBe(1);
    expect(store.getState().books.counters.get('2027-01').expensesConfirmed).toBe(1);
  });

  test('a confirmation after Undo has a change id that the tombstone lacks', async () => {
    const draft = buildExpenseDraft();
    const { store } = createTestStore({ records: { drafts: [draft] } });
    await (await confirmDrafts(store, [draft.id])).undo();
    await confirmDrafts(store, [draft.id]);
    expect(new Set(getEnvelope(store.getState().shards, 'expenses', draft.id).pending.changeIds).size).toBe(
      3,
    );
  });

  test('two devices that confirm one draft write the same change id', async () => {
    const draft = buildExpenseDraft();
    const stores = [0, 1].map(() => createTestStore({ records: { drafts: [draft] } }).store);
    await Promise.all(stores.map((store) => confirmDrafts(store, [draft.id])));
    const [first, second] = stores.map(
      (store) => getEnvelope(store.getState().shards, 'expenses', draft.id).pending,
    );
    expect(first.changeIds).toEqual(second.changeIds);
  });

  test('a draft without an amount stays pending', async () => {
    const draft = buildExpenseDraft({ amountCents: null });
    const { store } = createTestStore({ records: { drafts: [draft] } });
    expect(await confirmDrafts(store, [draft.id])).toMatchObject({
      confirmedIds: [],
      incompleteIds: [draft.id],
    });
  });

  test('two spellings of a payer in one batch create one payer', async () => {
    const drafts = [buildIncomeDraft('Acme Studio'), buildIncomeDraft(' acme  studio')];
    const { store } = createTestStore({ records: { drafts } });
    await confirmDrafts(store, listIds(drafts));
    expect([...store.getState().books.payers.values()]).toMatchObject([{ name: 'Acme Studio' }]);
  });

  test('the other version of a draft that was since confirmed replaces its entry', async () => {
    const draft = buildExpenseDraft();
    const otherVersion = { ...draft, payload: { ...draft.payload, amountCents: 1234 } };
    const conflict = {
      ...buildExpenseDraft(),
      kind: 'conflict',
      payload: { collection: 'drafts', record: otherVersion },
    };
    const { store } = createTestStore({ records: { drafts: [draft, conflict] } });
    await confirmDrafts(store, [draft.id]);
    await confirmDrafts(store, [conflict.id]);
    expect([...store.getState().books.expenses.values()]).toMatchObject([
      { id: draft.id, amountCents: 1234 },
    ]);
  });

  test('a crash at any write of a bulk confirmation neither loses nor doubles a draft', async () => {
    const drafts = [
      buildExpenseDraft(),
      buildIncomeDraft('Acme'),
      buildExpenseDraft(),
      buildIncomeDraft('Lumen'),
    ];
    for (let writeCount = 0; writeCount <= 10; writeCount += 1) {
      const { store, storage, restart } = createTestStore({ records: { drafts } });
      storage.remainingWriteCount = writeCount;
      await confirmDrafts(store, listIds(drafts)).catch(() => undefined);

      const { books } = restart().getState();
      const survivingIds = [books.expenses, books.income, listPendingDrafts(books)].flatMap(listIds);
      expect(survivingIds.sort()).toEqual(listIds(drafts).sort());
      expect([...books.income.values()].every((payment) => books.payers.has(payment.payerId))).toBe(true);
    }
  });

  test('a crash at any write of an Undo leaves the draft either confirmed or pending', async () => {
    const draft = buildExpenseDraft();
    for (let writeCount = 0; writeCount <= 3; writeCount += 1) {
      const { store, storage, restart } = createTestStore({ records: { drafts: [draft] } });
      const { undo } = await confirmDrafts(store, [draft.id]);
      storage.remainingWriteCount = writeCount;
      await undo().catch(() => undefined);

      const { books } = restart().getState();
      expect([books.expenses, listPendingDrafts(books)].flatMap(listIds)).toEqual([draft.id]);
    }
  });
});

describe('the free limit', () => {
  test('a bulk confirmation books what fits and leaves the rest pending', async () => {
    const drafts = [buildExpenseDraft(), buildExpenseDraft(), buildIncomeDraft('Acme')];
    const { store } = createTestStore({ records: { drafts, counters: [createCounter(9)] } });
    expect(await confirmDrafts(store, listIds(drafts))).toMatchObject({
      confirmedIds: [drafts[0].id, drafts[2].id],
      overLimitIds: [drafts[1].id],
    });
  });

  test('a manual expense over the limit is stored as a pending draft', async () => {
    const { store } = createTestStore({ records: { counters: [createCounter(10)] } });
    const payload = createExpensePayload('2027-01-11', { amountCents: 100, categoryId: 'supplies' });
    await confirmDraft(store, 'typed', { kind: 'expense', payload });
    expect(listPendingDrafts(store.getState().books)).toMatchObject([{ id: 'typed', payload }]);
  });

  test('the counter resets on the 1st, by the local month', async () => {
    const draft = buildExpenseDraft();
    const { store, clock } = createTestStore({
      records: { drafts: [draft], counters: [createCounter(10)] },
      today: '2027-01-31T23:59',
    });
    expect((await confirmDrafts(store, [draft.id])).confirmedIds).toEqual([]);
    clock.setLocalTime('2027-02-01T00:00');
    expect((await confirmDrafts(store, [draft.id])).confirmedIds).toEqual([draft.id]);
  });

  test.each([
    ['an active plan lifts it', PAID_ENTITLEMENT, 1],
    ['a lapsed plan does not', { plan: 'monthly', expiresAt: Date.UTC(2027, 0, 1) }, 0],
  ])('%s', async (_name, entitlement, expectedCount) => {
    const draft = buildExpenseDraft();
    const { store } = createTestStore({
      records: { drafts: [draft], counters: [createCounter(10)] },
      preferences: { entitlement },
    });
    await confirmDrafts(store, [draft.id]);
    expect(store.getState().books.expenses.size).toBe(expectedCount);
  });

  test('an edit is free', async () => {
    const expense = buildExpense();
    const { store } = createTestStore({ records: { expenses: [expense], counters: [createCounter(10)] } });
    await updateEntry(store, expense.id, { kind: 'expense', payload: { ...expense, amountCents: 1 } });
    expect(store.getState().books.expenses.get(expense.id).amountCents).toBe(1);
  });
});

test.each([
  ['kept for 29 days', '2027-02-09', 1],
  ['deleted after 30 days', '2027-02-10T12:01', 0],
])('a discarded draft is %s', async (_name, laterTime, expectedCount) => {
  const draft = buildExpenseDraft();
  const { store, clock } = createTestStore({ records: { drafts: [draft] } });
  await discardDrafts(store, [draft.id]);
  clock.setLocalTime(laterTime);
  await deleteExpiredDrafts(store);
  expect(store.getState().books.drafts.size).toBe(expectedCount);
});
