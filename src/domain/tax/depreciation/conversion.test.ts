import { createAssetFromExpense } from './assetForm';
import { planAssetSave } from './conversion';
import { buildExpense } from '../../../../dev/sampleBooks/builders';
import { createTestStore, TODAY } from '../../../../test/createTestStore';
import { getYearEstimate } from '../yearEstimate';

const EXPENSE = buildExpense({
  payee: 'Apple',
  amountCents: 250_000,
  businessUsePct: 80,
  receiptId: 'receipt',
});
const AS_EXPENSE_CENTS = 200_000;
const AS_ASSET_CENTS = 40_000;

function convertExpense(store) {
  return store.commit(({ books }) => planAssetSave(books, createAssetFromExpense(EXPENSE)));
}

function getDeduction(store) {
  return -getYearEstimate(store.getState().books, 2026, TODAY).fullYear.netProfitCents;
}

test('the asset takes the expense’s id, receipt and business use, and replaces its deduction', async () => {
  const { store } = createTestStore({ records: { expenses: [EXPENSE] } });

  await convertExpense(store);

  expect(store.getState().books.assets.get(EXPENSE.id)).toMatchObject({
    receiptId: 'receipt',
    businessUsePct: 80,
  });
  expect(getDeduction(store)).toBe(AS_ASSET_CENTS);
});

test.each([0, 1])(
  'a crash after %i writes leaves one deduction, and a retry completes',
  async (writeCount) => {
    const { store, storage, restart } = createTestStore({ records: { expenses: [EXPENSE] } });
    storage.remainingWriteCount = writeCount;

    await expect(convertExpense(store)).rejects.toThrow();
    const reopenedStore = restart();
    expect(getDeduction(reopenedStore)).toBe(AS_EXPENSE_CENTS);

    await convertExpense(reopenedStore);
    expect(getDeduction(reopenedStore)).toBe(AS_ASSET_CENTS);
  },
);

test.each([
  [0, AS_ASSET_CENTS],
  [1, AS_EXPENSE_CENTS],
])('a crash after %i writes of Undo deducts %i cents', async (writeCount, expectedCents) => {
  const { store, storage, restart } = createTestStore({ records: { expenses: [EXPENSE] } });
  const undo = await convertExpense(store);
  storage.remainingWriteCount = writeCount;

  await expect(undo()).rejects.toThrow();

  expect(getDeduction(restart())).toBe(expectedCents);
});
