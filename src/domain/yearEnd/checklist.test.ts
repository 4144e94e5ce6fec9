import { computeChecklist } from './checklist';
import { buildExpenseDraft, buildIncome, buildPayer, buildTrip } from '../../../dev/sampleBooks/builders';
import { TODAY } from '../../../test/createTestStore';
import { buildPaymentBooks, buildTimelyPayments } from '../../../test/paymentBooks';
import { createBooks } from '../ledger/books';

test('only the year’s pending drafts are counted', () => {
  const drafts = [
    buildExpenseDraft(),
    buildExpenseDraft({ date: '2027-01-02' }),
    buildExpenseDraft({}, { status: 'discarded' }),
  ];
  expect(computeChecklist(createBooks({ drafts }), 2026, TODAY).pendingDraftCount).toBe(1);
});

test('a blank purpose in the year is missing', () => {
  const trips = [buildTrip(), buildTrip({ purpose: ' ' }), buildTrip({ date: '2025-01-01', purpose: '' })];
  expect(computeChecklist(createBooks({ trips }), 2026, TODAY).missingPurposeCount).toBe(1);
});

test('a payer who may not send a form is not an open item', () => {
  const payers = [buildPayer('Acme'), buildPayer('Birch')];
  const income = [70_000, 200_000].map((amountCents, index) =>
    buildIncome({ amountCents, payerId: payers[index].id }),
  );
  expect(computeChecklist(createBooks({ payers, income }), 2026, TODAY).missingFormCount).toBe(1);
});

describe('the fourth payment', () => {
  function getPayment(paidQuarterCount, today) {
    const books = buildPaymentBooks({}, { payments: buildTimelyPayments(paidQuarterCount) });
    return computeChecklist(books, 2026, today).fourthPayment;
  }

  test('follows the target through its due date', () => {
    expect(getPayment(3, '2027-01-15')).toEqual({
      dueDate: '2027-01-15',
      amountCents: 1_368_419,
      minimumCents: 841_051,
    });
  });

  test('is only the required amount after its due date', () => {
    expect(getPayment(3, '2027-01-16').amountCents).toBe(841_051);
  });

  test('is zero once paid', () => {
    expect(getPayment(4, TODAY).amountCents).toBe(0);
  });

  test('is unknown for a year without rates', () => {
    expect(computeChecklist(createBooks(), 2023, TODAY).fourthPayment).toBeNull();
  });
});
