import { getCategoryIcon } from '@/components/categoryIcons';
import type { IconStyle } from '@/components/Icon';
import { getYear } from '@/domain/dates';
import { formatMiles, formatMoney, formatSignedMoney } from '@/domain/format';
import type { Books } from '@/domain/ledger/books';
import { getCategory } from '@/domain/ledger/categories';
import { getTreatment, getTreatmentLabel } from '@/domain/ledger/deductions';
import { computeTripDeduction, findMileageRate, formatRoute } from '@/domain/ledger/mileage';
import { getProfile } from '@/domain/ledger/profile';
import type { EntryProposal, ExpensePayload, IncomePayload, TripPayload } from '@/domain/ledger/records';
import type { ColorName } from '@/theme/colors';

import { ENTRY_KINDS } from './entryKinds';

/** How an entry, a draft or a template reads in a row. */
export interface ProposalDescription extends IconStyle {
  title: string;
  /** The category, the purpose or the kind. */
  detail: string;
  /** The amount or the miles. Undefined while it is missing. */
  value?: string;
  valueColor?: ColorName;
  /** A trip's deduction, or the limit on an expense's. */
  deductionLabel?: string;
}

type DescriptionBooks = Pick<Books, 'categories' | 'profile'>;

function describeExpense(
  books: DescriptionBooks,
  { amountCents, categoryId, payee, date }: ExpensePayload,
): ProposalDescription {
  const category = categoryId === null ? null : getCategory(books.categories, categoryId);
  const treatment = category && getTreatment(category, getProfile(books.profile, getYear(date)));
  const description = {
    ...getCategoryIcon(categoryId),
    title: payee || (category?.name ?? 'Expense'),
    detail: category?.name ?? 'No category',
    value: amountCents === null ? undefined : formatMoney(amountCents),
    deductionLabel: (treatment && getTreatmentLabel(treatment)) ?? undefined,
  };
  if (amountCents === null || amountCents >= 0) return description;
  return {
    ...description,
    icon: 'return-down-back-outline',
    tone: 'positive',
    detail: `Refund · ${description.detail}`,
    value: formatSignedMoney(-amountCents),
    valueColor: 'positive',
  };
}

function describeIncome({ amountCents, payerName }: IncomePayload): ProposalDescription {
  const isRefund = amountCents !== null && amountCents < 0;
  return {
    icon: ENTRY_KINDS.income.icon,
    tone: ENTRY_KINDS.income.tone,
    title: payerName || 'Income',
    detail: isRefund ? 'Refund to payer' : 'Income',
    value: amountCents === null ? undefined : formatSignedMoney(amountCents),
    valueColor: isRefund ? 'text' : 'positive',
  };
}

function describeTrip(books: DescriptionBooks, trip: TripPayload): ProposalDescription {
  const { miles, date } = trip;
  const { vehicleMethod } = getProfile(books.profile, getYear(date));
  const hasDeduction = miles !== null && vehicleMethod === 'standardMileage' && findMileageRate(date);
  return {
    icon: ENTRY_KINDS.trip.icon,
    tone: ENTRY_KINDS.trip.tone,
    title: formatRoute(trip),
    detail: [trip.purpose || 'No purpose yet', ...(trip.isRoundTrip ? ['Round trip'] : [])].join(' · '),
    value: miles === null ? undefined : `${formatMiles(miles)} mi`,
    deductionLabel: hasDeduction
      ? formatMoney(computeTripDeduction({ date, miles }, vehicleMethod))
      : undefined,
  };
}

export function describeProposal(books: DescriptionBooks, proposal: EntryProposal): ProposalDescription {
  switch (proposal.kind) {
    case 'expense':
      return describeExpense(books, proposal.payload);
    case 'income':
      return describeIncome(proposal.payload);
    case 'trip':
      return describeTrip(books, proposal.payload);
  }
}

/** "Adobe $69.99", for toasts and button labels. */
export function summarizeProposal(books: DescriptionBooks, proposal: EntryProposal): string {
  const { title, value } = describeProposal(books, proposal);
  return value ? `${title} ${value}` : title;
}
