import { listRecentImports, summarizeImport } from '@/domain/capture/bank/imports';
import { parseBankCsv } from '@/domain/capture/bank/parseBankCsv';
import { setCategory, setPayeeRule, toggleRows } from '@/domain/capture/bank/reviewEdits';
import { createReview } from '@/domain/capture/bank/reviewRows';
import { toProposal } from '@/domain/ledger/entries';

import { approveImport, removeImport } from './bankImports';
import { confirmDrafts, discardDrafts, updateEntry } from './drafts';
import { removeRecord } from './records';
import { createCardFile, createCheckingFile } from '../../../dev/sampleBankFiles';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { createTestStore } from '../../../test/createTestStore';

const STAPLES_LINE = '2026-03-02,STAPLES 00108423,-45.00';
const ADOBE_LINE = '2026-03-10,ADOBE *800-833-6687,-69.99';
const STRIPE_SALES = 'id,Type,Created,Amount,Fee,Net\ntxn_1,charge,2026-03-02,100.00,3.20,96.80';

const joinLines = (...lines) => ['Date,Description,Amount', ...lines].join('\n');
const listRecords = (store, collection) => [...store.getState().books[collection].values()];
const listSelections = ({ review }) => review.rows.map((row) => row.isSelected);

function openFile(store, text) {
  const file = parseBankCsv(new Uint8Array(Buffer.from(text)));
  const review = createReview(file, store.getState().books);
  return { file, review, importId: `${review.fileDigest}-${store.services.createId()}` };
}

async function importFile(store, text, edit = (review) => review) {
  const { file, review, importId } = openFile(store, text);
  await approveImport(store, file, edit(review), importId);
  return importId;
}

function confirmAllDrafts(store) {
  return confirmDrafts(store, [...store.getState().books.drafts.keys()]);
}

test('approval writes drafts with the bank’s text, and no entry', async () => {
  const { store } = createTestStore();

  const importId = await importFile(store, joinLines(STAPLES_LINE));

  expect(listRecords(store, 'drafts')).toMatchObject([
    {
      status: 'pending',
      source: 'csv',
      importId,
      sourceText: 'STAPLES 00108423',
      payload: { date: '2026-03-02', amountCents: 4500, payee: 'Staples', note: 'STAPLES 00108423' },
    },
  ]);
  expect(listRecords(store, 'expenses')).toEqual([]);
});

test('the stored import hash keeps its format', async () => {
  const { store } = createTestStore();

  await importFile(store, joinLines(STAPLES_LINE));

  expect(listRecords(store, 'drafts')[0].payload.importHash).toBe('bank/-4500/2026-03-02/1280358069');
});

test('a seller’s refund is a negative expense, and a refund to a customer is negative income', async () => {
  const { store } = createTestStore();

  await importFile(
    store,
    'Date,Name,Type,Gross,Fee,Net\n2026-03-02,eBay,Refund,8.00,0,8.00\n2026-03-02,Ana,Refund,-9.00,0,-9.00',
  );

  expect(
    listRecords(store, 'drafts')
      .map(({ kind, payload }) => [kind, payload.amountCents])
      .sort(),
  ).toEqual([
    ['expense', -800],
    ['income', -900],
  ]);
});

test('a checking file and a card file count their shared card payments in neither', async () => {
  const { store } = createTestStore();

  await importFile(store, createCheckingFile(40));
  await importFile(store, createCardFile(200));

  const drafts = listRecords(store, 'drafts');
  expect(drafts.filter(({ payload }) => Math.abs(payload.amountCents) === 125_000)).toEqual([]);
  expect(drafts.filter(({ kind }) => kind === 'income')).toHaveLength(20);
  expect(drafts.filter(({ kind }) => kind === 'expense')).toHaveLength(241);
});

test('the same file proposes nothing after its rows were confirmed, discarded, deleted or left out', async () => {
  const { store } = createTestStore();
  const text = joinLines(
    STAPLES_LINE,
    ADOBE_LINE,
    '2026-03-15,LYFT,-9.00',
    '2026-03-20,UBER,-8.00',
    '2026-03-25,SAFEWAY,-7.00',
  );
  const importId = await importFile(store, text, (review) => toggleRows(review, [review.rows[4]]));
  await confirmDrafts(store, [`${importId}-0`, `${importId}-1`]);
  await removeRecord(store, 'expenses', `${importId}-1`);
  await discardDrafts(store, [`${importId}-2`]);

  const { rows } = openFile(store, text).review;

  expect(rows.map((row) => row.match?.record.location ?? row.exclusionReason)).toEqual([
    'books',
    'removed',
    'removed',
    'drafts',
    'previouslyExcluded',
  ]);
  expect(rows.some((row) => row.isSelected)).toBe(false);
});

test('an overlapping file proposes only its new rows', async () => {
  const { store } = createTestStore();
  await importFile(store, joinLines(STAPLES_LINE, ADOBE_LINE));

  const opened = openFile(store, joinLines(ADOBE_LINE, '2026-03-11,KESTREL,-69.99'));

  expect(listSelections(opened)).toEqual([false, true]);
});

test('two identical purchases can both be imported, and both match afterwards', async () => {
  const { store } = createTestStore();
  const text = joinLines(STAPLES_LINE, STAPLES_LINE);
  await importFile(store, text, (review) => toggleRows(review, [review.rows[1]]));
  await confirmAllDrafts(store);

  expect(listRecords(store, 'expenses')).toHaveLength(2);
  expect(openFile(store, text).review.rows.map((row) => row.match.record.location)).toEqual([
    'books',
    'books',
  ]);
});

test('an entry whose date and amount were edited still matches its row', async () => {
  const { store } = createTestStore();
  await importFile(store, joinLines(STAPLES_LINE));
  await confirmAllDrafts(store);
  const [record] = listRecords(store, 'expenses');
  const { payload } = toProposal(new Map(), { kind: 'expense', record });
  await updateEntry(store, record.id, {
    kind: 'expense',
    payload: { ...payload, date: '2026-05-01', amountCents: 100 },
  });

  expect(listSelections(openFile(store, joinLines(STAPLES_LINE, ADOBE_LINE)))).toEqual([false, true]);
});

test('a payout is flagged within a week of imported sales, and not later', async () => {
  const { store } = createTestStore();
  await importFile(store, STRIPE_SALES);

  const opened = openFile(
    store,
    joinLines('2026-03-09,STRIPE TRANSFER,96.80', '2026-03-10,STRIPE TRANSFER,50.00'),
  );

  expect(listSelections(opened)).toEqual([false, true]);
});

test('a sale and its fee are flagged when their payout was imported first', async () => {
  const { store } = createTestStore();
  await importFile(store, joinLines('2026-03-04,STRIPE TRANSFER DEPOSIT,96.80'));

  expect(openFile(store, STRIPE_SALES).review.rows.map((row) => row.match.basis)).toEqual([
    'payout',
    'payout',
  ]);
});

test('a rule is written with the import', async () => {
  const { store } = createTestStore();

  await importFile(store, joinLines('2026-03-02,KESTREL WORKS 4412,-5.00'), (review) =>
    setCategory(setPayeeRule(review, review.rows[0], true), review.rows, 'rent'),
  );

  expect(listRecords(store, 'keywordRules')).toMatchObject([
    { keyword: 'Kestrel Works', categoryId: 'rent' },
  ]);
});

test('a retry after a partial write leaves one draft for each selected row', async () => {
  const { store, storage } = createTestStore();
  const { file, review, importId } = openFile(store, createCardFile(50));
  storage.remainingWriteCount = 4;
  await expect(approveImport(store, file, review, importId)).rejects.toThrow();
  storage.remainingWriteCount = Infinity;
  const selectedRows = review.rows.filter((row) => row.isSelected);

  await approveImport(store, file, toggleRows(review, selectedRows.slice(10)), importId);

  expect(listRecords(store, 'drafts')).toHaveLength(10);
});

test('a summary counts ready, incomplete and confirmed drafts', async () => {
  const { store } = createTestStore();
  const importId = await importFile(store, joinLines(STAPLES_LINE, ADOBE_LINE, '2026-04-01,KESTREL,-5.00'));
  await confirmDrafts(store, [`${importId}-0`]);

  expect(summarizeImport(store.getState().books, importId)).toMatchObject({
    rowCount: 3,
    readyIds: [`${importId}-1`],
    incompleteCount: 1,
    confirmedCount: 1,
    dateRange: { firstDate: '2026-03-02', lastDate: '2026-04-01' },
  });
});

test('removing an import deletes only its drafts and entries, and the file can be imported again', async () => {
  const otherExpense = buildExpense({ date: '2026-01-05' });
  const { store } = createTestStore({ records: { expenses: [otherExpense] } });
  const text = joinLines(STAPLES_LINE, ADOBE_LINE);
  const importId = await importFile(store, text);
  await confirmDrafts(store, [`${importId}-0`]);

  await removeImport(store, importId);

  expect(listRecords(store, 'expenses')).toEqual([otherExpense]);
  expect(listRecentImports(store.getState().books, 3)).toEqual([]);
  expect(listSelections(openFile(store, text))).toEqual([true, true]);
});
