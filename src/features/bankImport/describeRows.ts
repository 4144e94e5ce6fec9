// How one review row, or a payee's group of them, reads.
import type { IconStyle } from '@/components/Icon';
import type { RowContentProps } from '@/components/ListRow';
import type { KnownRecord, Match } from '@/domain/capture/bank/duplicates';
import { needsCategory } from '@/domain/capture/bank/reviewEdits';
import type { ExclusionReason, ReviewRow } from '@/domain/capture/bank/reviewRows';
import type { TransferType } from '@/domain/capture/bank/transfers';
import {
  formatCount,
  formatDate,
  formatInteger,
  formatMoney,
  formatMonthDay,
  formatSignedMoney,
  joinDetails,
} from '@/domain/format';
import type { Books } from '@/domain/ledger/books';
import { getCategory } from '@/domain/ledger/categories';
import { sumBy, type Cents } from '@/domain/money';

interface RowStatus extends IconStyle {
  label: string;
}

interface RowsDescription extends Pick<RowContentProps, 'title' | 'subtitle' | 'value' | 'valueColor'> {
  status: RowStatus | null;
}

const TRANSFERS: Record<TransferType, { label: string; explanation: string }> = {
  cardPayment: {
    label: 'Card payment',
    explanation: 'Paying a card isn’t an expense. Import the card’s own file to count what you bought.',
  },
  tax: {
    label: 'Tax',
    explanation: 'Income tax isn’t a business expense. Record estimated payments in Quarterlies.',
  },
  loan: {
    label: 'Loan',
    explanation: 'Borrowing isn’t income and repaying isn’t an expense. Add business interest by hand.',
  },
  cash: { label: 'Cash', explanation: 'Taking out cash isn’t an expense. Log what you spend it on.' },
  wallet: {
    label: 'Transfer',
    explanation:
      'Import the payment app’s own file to count what clients paid you there, or count this as income.',
  },
  account: {
    label: 'Transfer',
    explanation:
      'Money moved between your own accounts isn’t counted. If someone else sent or got it, change it here.',
  },
};

const EXCLUSIONS: Record<ExclusionReason, { status: RowStatus; explanation: string }> = {
  pending: {
    status: { label: 'Pending', icon: 'time-outline', tone: 'accent' },
    explanation: 'This hasn’t posted, so its amount may change. It will be in your next file.',
  },
  interest: {
    status: { label: 'Interest', icon: 'trending-up-outline' },
    explanation: 'Bank interest is taxable, but it isn’t business income. It goes on your return separately.',
  },
  paycheck: {
    status: { label: 'Paycheck', icon: 'briefcase-outline' },
    explanation:
      'W-2 pay isn’t business income: enter it under Other income and deductions. Include this only if you were paid as a contractor.',
  },
  benefit: {
    status: { label: 'Benefit', icon: 'briefcase-outline' },
    explanation: 'Social Security, unemployment and support payments aren’t business income.',
  },
  previouslyExcluded: {
    status: { label: 'Left out before', icon: 'remove-circle-outline' },
    explanation: 'You left this out when you imported this file before.',
  },
};

export function describeAmount(amountCents: Cents): Pick<RowContentProps, 'value' | 'valueColor'> {
  return amountCents > 0
    ? { value: formatSignedMoney(amountCents), valueColor: 'positive' }
    : { value: formatMoney(-amountCents) };
}

function getRecordNoun({ location, source }: KnownRecord): string {
  if (location === 'assets') return 'asset';
  if (location === 'drafts') return 'draft';
  return source === 'scan' ? 'receipt' : 'entry';
}

function summarizeMatch({ basis, record }: Match): string {
  if (record.location === 'file') return 'Same as another row';
  if (record.location === 'removed') return 'Imported before';
  if (basis === 'payout') return 'Overlaps a payout';
  if (basis === 'amount') return `Same amount ${formatMonthDay(record.date)}`;
  return `Matches your ${getRecordNoun(record)} of ${formatMonthDay(record.date)}`;
}

function explainMatch({ basis, record }: Match): string {
  if (record.location === 'file')
    return 'This file has an identical row. If there really were two, include this one too.';
  if (record.location === 'removed')
    return 'You imported this before, then discarded it, deleted it or made it an asset.';
  const details = joinDetails(
    record.name,
    formatMoney(Math.abs(record.amountCents)),
    formatDate(record.date),
  );
  if (basis === 'payout')
    return `Sales and their payout to your bank are the same money. You already have ${details}.`;
  return `Matches your ${getRecordNoun(record)}: ${details}.`;
}

/** Returns why the row started unchecked, or null. */
export function explainRow({ match, entryKind, transferType, exclusionReason }: ReviewRow): string | null {
  if (match) return explainMatch(match);
  if (entryKind === null) return TRANSFERS[transferType ?? 'account'].explanation;
  return exclusionReason && EXCLUSIONS[exclusionReason].explanation;
}

function getStatus({
  match,
  entryKind,
  transferType,
  exclusionReason,
  amountCents,
}: ReviewRow): RowStatus | null {
  if (match) {
    return {
      label: match.basis === 'hash' ? 'Duplicate' : 'Possible duplicate',
      icon: 'copy-outline',
      tone: 'accent',
    };
  }
  if (entryKind === null) {
    const label = transferType === 'cardPayment' ? 'Transfer' : TRANSFERS[transferType ?? 'account'].label;
    return { label, icon: 'swap-horizontal' };
  }
  if (exclusionReason) return EXCLUSIONS[exclusionReason].status;
  const isRefund = amountCents > 0 === (entryKind === 'expense');
  return isRefund ? { label: 'Refund', icon: 'return-down-back-outline', tone: 'positive' } : null;
}

function getGroupStatus(rows: readonly ReviewRow[]): RowStatus | null {
  const duplicateCount = rows.filter((row) => row.match).length;
  if (duplicateCount > 0)
    return { label: formatCount(duplicateCount, 'duplicate'), icon: 'copy-outline', tone: 'accent' };
  return rows.every((row) => row.entryKind === null || row.exclusionReason) ? getStatus(rows[0]!) : null;
}

function getKindLabel(rows: readonly ReviewRow[], categories: Books['categories']): string {
  const { entryKind, categoryId, amountCents } = rows[0]!;
  if (entryKind === null) return amountCents > 0 ? 'Not income' : 'Not an expense';
  if (entryKind === 'income') return 'Income';
  if (rows.some((row) => row.categoryId !== categoryId)) return 'Several categories';
  return categoryId === null ? 'No category' : getCategory(categories, categoryId).name;
}

export function getRowTitle({ entryKind, transferType, payee }: ReviewRow): string {
  return entryKind === null && transferType === 'cardPayment'
    ? TRANSFERS.cardPayment.label
    : payee || 'No description';
}

/** `rows` is one row, or several of one payee. A partly selected group shows the sum of its selected rows. */
export function describeRows(rows: readonly ReviewRow[], categories: Books['categories']): RowsDescription {
  const firstRow = rows[0]!;
  const selectedRows = rows.filter((row) => row.isSelected);
  const kindLabel = getKindLabel(rows, categories);
  const categoryStatus: RowStatus | null = rows.some(needsCategory)
    ? { label: 'Choose category', icon: 'pricetag-outline', tone: 'primary' }
    : null;
  const common = {
    title: getRowTitle(firstRow),
    ...describeAmount(sumBy(selectedRows.length > 0 ? selectedRows : rows, (row) => row.amountCents)),
  };
  if (rows.length === 1) {
    const { match, date } = firstRow;
    const subtitle = match ? summarizeMatch(match) : joinDetails(kindLabel, formatMonthDay(date));
    return { ...common, subtitle, status: getStatus(firstRow) ?? categoryStatus };
  }
  const isPartlySelected = selectedRows.length > 0 && selectedRows.length < rows.length;
  const countLabel = `${isPartlySelected ? `${formatInteger(selectedRows.length)} of ` : ''}${formatCount(rows.length, 'row')}`;
  return {
    ...common,
    subtitle: joinDetails(countLabel, kindLabel),
    status: categoryStatus ?? getGroupStatus(rows),
  };
}
