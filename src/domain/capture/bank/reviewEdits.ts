// The filters, groups and edits of a review. Every edit returns a new `Review`.
import type { MoneyEntryKind } from './duplicates';
import { isFlagged, type Review, type ReviewRow } from './reviewRows';
import { groupByKey } from '../../groupByKey';

export function needsCategory(row: ReviewRow): boolean {
  return row.isSelected && row.entryKind === 'expense' && row.categoryId === null;
}

export const REVIEW_FILTERS = {
  all: () => true,
  noCategory: needsCategory,
  duplicates: (row) => row.match !== null,
  income: (row) => row.entryKind === 'income',
  transfers: (row) => row.entryKind === null,
  unselected: (row) => !row.isSelected,
} satisfies Record<string, (row: ReviewRow) => boolean>;

export type ReviewFilter = keyof typeof REVIEW_FILTERS;

/** Expenses, income and transfers of one payee are separate groups. A refund is in its purchases' group. */
function getGroupKey({ entryKind, transferType, payee }: ReviewRow): string {
  const hasGenericPayee = entryKind === null && transferType === 'cardPayment';
  return `${entryKind}/${hasGenericPayee ? '' : payee.toLowerCase()}`;
}

/** The largest group is first, so that the first edits cover the most rows. */
export function groupByPayee(rows: readonly ReviewRow[]): ReviewRow[][] {
  return [...groupByKey(rows, getGroupKey).values()].sort(
    (left, right) => right.length - left.length || left[0]!.index - right[0]!.index,
  );
}

function listGroupRows(review: Review, groupKey: string): ReviewRow[] {
  return review.rows.filter((row) => getGroupKey(row) === groupKey);
}

function updateRows(
  review: Review,
  targets: readonly ReviewRow[],
  update: (row: ReviewRow) => Partial<ReviewRow>,
): Review {
  const rows = [...review.rows];
  for (const { index } of targets) rows[index] = { ...rows[index]!, ...update(rows[index]!) };
  return { ...review, rows };
}

/**
 * Deselects `targets` when any is selected. Otherwise selects the unflagged ones, else those that are not
 * duplicates, else all. A transfer is never selected.
 */
export function toggleRows(review: Review, targets: readonly ReviewRow[]): Review {
  if (targets.some((row) => row.isSelected))
    return updateRows(review, targets, () => ({ isSelected: false }));
  const selectableRows = targets.filter((row) => row.entryKind !== null);
  const preferredRows = [
    selectableRows.filter((row) => !isFlagged(row)),
    selectableRows.filter((row) => row.match === null),
  ].find((rows) => rows.length > 0);
  return updateRows(review, preferredRows ?? selectableRows, () => ({ isSelected: true }));
}

/** A transfer that becomes an expense or income is selected, unless it is a duplicate. */
export function setEntryKind(
  review: Review,
  targets: readonly ReviewRow[],
  entryKind: MoneyEntryKind | null,
): Review {
  return updateRows(review, targets, (row) => ({
    entryKind,
    isSelected: entryKind !== null && (row.entryKind === null ? row.match === null : row.isSelected),
  }));
}

/** With a rule for the payee, the category applies to all of its rows. */
export function setCategory(review: Review, targets: readonly ReviewRow[], categoryId: string): Review {
  const [firstRow] = targets;
  const hasRule = firstRow && review.rulePayees.includes(firstRow.payee);
  return updateRows(review, hasRule ? listGroupRows(review, getGroupKey(firstRow)) : targets, () => ({
    categoryId,
  }));
}

export function setPayeeRule(review: Review, row: ReviewRow, hasRule: boolean): Review {
  const otherPayees = review.rulePayees.filter((payee) => payee !== row.payee);
  const updatedReview = { ...review, rulePayees: hasRule ? [...otherPayees, row.payee] : otherPayees };
  return hasRule && row.categoryId !== null
    ? setCategory(updatedReview, [row], row.categoryId)
    : updatedReview;
}
