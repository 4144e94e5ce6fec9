import { createReceiptDraft } from './receiptDraft';
import { buildExpense, buildExpenseDraft } from '../../../../dev/sampleBooks/builders';
import { createBooks } from '../../ledger/books';

const RECEIPT = { merchant: 'Starbucks', date: '2027-01-08', totalCents: 645, alternativeTotalsCents: [] };

function createTestDraft(values = {}, records = {}) {
  return createReceiptDraft(createBooks(records), { ...RECEIPT, ...values }, 'image', '2027-01-11');
}

test('a receipt becomes a categorized expense with its image', () => {
  expect(createTestDraft()).toMatchObject({
    source: 'scan',
    alternativeAmountsCents: [],
    payload: {
      payee: 'Starbucks',
      date: '2027-01-08',
      amountCents: 645,
      categoryId: 'meals',
      receiptId: 'image',
    },
  });
});

test('an unreadable receipt is dated today and has no amount or category', () => {
  const { payload } = createTestDraft({ merchant: null, date: null, totalCents: null });
  expect(payload).toMatchObject({ payee: '', date: '2027-01-11', amountCents: null, categoryId: null });
});

test('the alternatives include the chosen total', () => {
  expect(createTestDraft({ alternativeTotalsCents: [545] }).alternativeAmountsCents).toEqual([645, 545]);
});

test('the business share is that of the payee’s latest expense', () => {
  const expenses = [buildExpense({ payee: 'starbucks', businessUsePct: 60 })];
  expect(createTestDraft({}, { expenses }).payload.businessUsePct).toBe(60);
});

test.each([
  ['an expense two days later', { expenses: [buildExpense({ date: '2027-01-10', amountCents: 645 })] }, true],
  [
    'an expense three days later',
    { expenses: [buildExpense({ date: '2027-01-11', amountCents: 645 })] },
    false,
  ],
  ['a pending draft', { drafts: [buildExpenseDraft({ date: '2027-01-08', amountCents: 645 })] }, true],
  [
    'a discarded draft',
    { drafts: [buildExpenseDraft({ date: '2027-01-08', amountCents: 645 }, { status: 'discarded' })] },
    false,
  ],
])('the duplicate flag for the same amount in %s', (_description, records, expectedFlag) => {
  expect(createTestDraft({}, records).isPossibleDuplicate).toBe(expectedFlag);
});
