import { planPayerMerge } from './payerMerge';
import { buildDraft, buildIncome, buildPayer } from '../../../dev/sampleBooks/builders';
import { createTestStore } from '../../../test/createTestStore';
import { createBooks } from '../ledger/books';
import { createIncomePayload } from '../ledger/drafts';

const SOURCE = buildPayer('ACME STUDIO LLC', {
  2025: { status: 'received', amountCents: 90_000 },
  2026: { status: 'received', amountCents: 70_000 },
  2027: { status: 'expected', amountCents: null },
});
const TARGET = buildPayer('Acme Studio', {
  2025: { status: 'received', amountCents: 95_000 },
  2026: { status: 'expected', amountCents: null },
});
const RECORDS = {
  payers: [SOURCE, TARGET],
  income: ['2025-05-01', '2026-05-01'].map((date) => buildIncome({ date, payerId: SOURCE.id })),
  drafts: ['acme studio  llc', 'Lumen'].map((payerName) =>
    buildDraft({ kind: 'income', source: 'csv', payload: createIncomePayload('2026-05-01', { payerName }) }),
  ),
};

async function mergePayers() {
  const { store } = createTestStore({ records: RECORDS });
  const undo = await store.commit(({ books }) => planPayerMerge(books, SOURCE.id, TARGET.id));
  return { store, undo, books: store.getState().books };
}

test('the income of every year moves, and the source is deleted', async () => {
  const { books } = await mergePayers();
  expect([...books.income.values()].map((payment) => payment.payerId)).toEqual([TARGET.id, TARGET.id]);
  expect([...books.payers.keys()]).toEqual([TARGET.id]);
});

test('each year keeps the more advanced form, and the target’s on a tie', async () => {
  const { books } = await mergePayers();
  expect(books.payers.get(TARGET.id).forms).toEqual({
    2025: { status: 'received', amountCents: 95_000 },
    2026: { status: 'received', amountCents: 70_000 },
    2027: { status: 'expected', amountCents: null },
  });
});

test('only the pending drafts that name the source are renamed', async () => {
  const { books } = await mergePayers();
  expect(RECORDS.drafts.map(({ id }) => books.drafts.get(id).payload.payerName)).toEqual([
    'Acme Studio',
    'Lumen',
  ]);
});

test('undo restores both payers and the income', async () => {
  const { store, undo } = await mergePayers();
  await undo();
  expect(store.getState().books).toEqual(createBooks(RECORDS));
});

test.each([SOURCE.id, 'missing'])('target %s is rejected', (targetId) => {
  expect(() => planPayerMerge(createBooks(RECORDS), SOURCE.id, targetId)).toThrow(`targetId "${targetId}"`);
});
