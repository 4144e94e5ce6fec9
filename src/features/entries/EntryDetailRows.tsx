import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ListRow';
import { getYear } from '@/domain/dates';
import { formatMiles, formatMoney, joinDetails } from '@/domain/format';
import { getCategory, getScheduleCLine } from '@/domain/ledger/categories';
import { computeExpenseDeduction, getTreatmentLabel } from '@/domain/ledger/deductions';
import type { Entry } from '@/domain/ledger/entries';
import { getForm1099 } from '@/domain/ledger/payers';
import type { Expense, Income, Trip } from '@/domain/ledger/records';
import { useCollection, useProfile } from '@/store/hooks';

const FORM_1099_LABELS = { notExpected: null, expected: 'Expected', received: 'Received' };

function ExpenseRows({ expense }: { expense: Expense }): ReactElement {
  const year = getYear(expense.date);
  const userCategories = useCollection('categories');
  const category = getCategory(userCategories, expense.categoryId);
  const deduction = computeExpenseDeduction(expense, category, useProfile(year));
  return (
    <>
      <DetailRow label="Category" value={category.name} />
      <DetailRow label="Schedule C" value={`Line ${getScheduleCLine(category.id, year, userCategories)}`} />
      <DetailRow label="Business use" value={`${deduction.businessUsePct}%`} />
      <DetailRow
        label="Deductible"
        value={joinDetails(formatMoney(deduction.deductibleCents), getTreatmentLabel(deduction.treatment))}
      />
      <DetailRow label="Note" value={expense.note} />
    </>
  );
}

function IncomeRows({ income }: { income: Income }): ReactElement {
  const form = getForm1099(useCollection('payers').get(income.payerId), getYear(income.date));
  return (
    <>
      <DetailRow label="Tips included" value={income.tipsCents ? formatMoney(income.tipsCents) : null} />
      <DetailRow label="Form 1099" value={FORM_1099_LABELS[form.status]} />
      <DetailRow label="Note" value={income.note} />
    </>
  );
}

function TripRows({ trip: { purpose, isRoundTrip, odometer } }: { trip: Trip }): ReactElement {
  return (
    <>
      <DetailRow label="Purpose" value={purpose || 'None yet. The IRS asks for one.'} />
      <DetailRow label="Distance" value={isRoundTrip ? 'Round trip' : null} />
      <DetailRow
        label="Odometer"
        value={odometer && `${formatMiles(odometer.start)} to ${formatMiles(odometer.end)}`}
      />
    </>
  );
}

export function EntryDetailRows({ entry }: { entry: Entry }): ReactElement {
  switch (entry.kind) {
    case 'expense':
      return <ExpenseRows expense={entry.record} />;
    case 'income':
      return <IncomeRows income={entry.record} />;
    case 'trip':
      return <TripRows trip={entry.record} />;
  }
}
