// A label alone is unreliable in a photo, so the receipt's arithmetic and its payment also count as evidence.
import { hasTotalLabel, listAmountRows, type AmountRow, type Role } from './amountRows';
import type { Row } from './rows';
import { sumBy, type Cents } from '../../money';

export interface TotalReading {
  /** Negative for a refund. */
  totalCents: Cents | null;
  /** Other plausible totals, most plausible first. */
  alternativeTotalsCents: Cents[];
}

const EVIDENCE_WEIGHTS = { totalLabel: 5, sum: 4, payment: 3, largestAmount: 1, belowSubtotal: -4 };

/** The least evidence on which an amount is proposed as the total. */
const MIN_SCORE = 3;
const MAX_ALTERNATIVE_COUNT = 3;

/** The most taxes, fees, tips and discounts between a subtotal and its total. */
const MAX_ADJUSTMENT_COUNT = 6;

const MAX_SALES_TAX_RATE = 0.12;

const ADJUSTMENT_ROLES: readonly Role[] = ['tax', 'tip', 'fee', 'discount'];
const SETTLEMENT_ROLES: readonly Role[] = ['payment', 'cash', 'change', 'cashBack'];

const REFUND_HEADING_PATTERN = /^\W*(refund ?(receipt|transaction)?|return ?transaction)\W*$/i;
const REFUND_TOTAL_PATTERN = /^\W*(total ?refund|refund ?(total|amount|due))\W*(?!0\.00)\b\d/i;

function listAmountsWithRole(rows: readonly AmountRow[], role: Role): Cents[] {
  return rows.filter((row) => row.role === role && row.amountCents > 0).map((row) => row.amountCents);
}

function getAdjustment({ role, amountCents, isNegative }: AmountRow, base: AmountRow): Cents {
  return role === 'discount' || isNegative !== base.isNegative ? -amountCents : amountCents;
}

/** True when the row at `index` is an earlier amount plus the amounts between the two. */
function isRunningSum(rows: readonly AmountRow[], index: number): boolean {
  const precedingRows = rows.slice(Math.max(0, index - MAX_ADJUSTMENT_COUNT - 1), index);
  return precedingRows.some((base, baseIndex) => {
    const adjustments = precedingRows.slice(baseIndex + 1);
    return (
      adjustments.length > 0 &&
      adjustments.every(
        (row) => row.amountCents !== base.amountCents && !SETTLEMENT_ROLES.includes(row.role),
      ) &&
      base.amountCents + sumBy(adjustments, (row) => getAdjustment(row, base)) === rows[index]!.amountCents
    );
  });
}

/** Returns the last subtotal plus the adjustments directly below it, or null without both. */
function computeTotal(rows: readonly AmountRow[]): Cents | null {
  const subtotalIndex = rows.map((row) => row.role).lastIndexOf('subtotal');
  const subtotal = rows[subtotalIndex];
  const laterRows = rows.slice(subtotalIndex + 1);
  const endIndex = laterRows.findIndex((row) => !ADJUSTMENT_ROLES.includes(row.role));
  if (!subtotal || endIndex === 0 || laterRows.length === 0) return null;
  const adjustments = endIndex < 0 ? laterRows : laterRows.slice(0, endIndex);
  return subtotal.amountCents + sumBy(adjustments, (row) => getAdjustment(row, subtotal));
}

/** True when a multiple of $5 and the right change follow the row at `index`, whatever their labels are. */
function isPaidInCash(rows: readonly AmountRow[], index: number): boolean {
  const [due = 0, tendered = 0, change = 0] = rows.slice(index, index + 3).map((row) => row.amountCents);
  return change > 0 && tendered % 500 === 0 && tendered - change === due;
}

function listPaidAmounts(rows: readonly AmountRow[]): Cents[] {
  const changeCents = listAmountsWithRole(rows, 'change')[0] ?? 0;
  const payments = listAmountsWithRole(rows, 'payment');
  return [
    ...payments,
    ...(payments.length > 0 ? [] : listAmountsWithRole(rows, 'cash').map((cents) => cents - changeCents)),
    ...rows
      .filter((_, index) => isRunningSum(rows, index) && isPaidInCash(rows, index))
      .map((row) => row.amountCents),
  ];
}

/** A "$" read as a digit turns $46.66 into 846.66, and a lost decimal point turns it into $4666. */
function isMisreadOf(printedCents: Cents, computedCents: Cents): boolean {
  return (
    printedCents === computedCents * 100 ||
    String(printedCents).replace(/^[3589]/, '') === String(computedCents)
  );
}

function scoreAmounts(rows: readonly AmountRow[]): Map<Cents, number> {
  const computedCents = computeTotal(rows);
  const labelledTotals = listAmountsWithRole(rows, 'total').map((cents) =>
    computedCents !== null && isMisreadOf(cents, computedCents) ? computedCents : cents,
  );
  const chargeRows = rows.filter((row) => !SETTLEMENT_ROLES.includes(row.role) && row.role !== 'discount');
  const largestCents = Math.max(...chargeRows.map((row) => row.amountCents));
  const paidAmounts = listPaidAmounts(rows);
  const sums = rows
    .filter(
      (row, index) =>
        isRunningSum(rows, index) && (row.role !== 'subtotal' || rows[index - 1]?.role === 'tax'),
    )
    .map((row) => row.amountCents)
    .concat(computedCents ?? [])
    .filter(
      (cents) => labelledTotals.includes(cents) || paidAmounts.includes(cents) || cents === largestCents,
    );
  const subtotalCents = Math.max(...listAmountsWithRole(rows, 'subtotal'));

  const scores = new Map<Cents, number>();
  function addEvidence(amounts: readonly Cents[], weight: number): void {
    new Set(amounts).forEach((cents) => cents > 0 && scores.set(cents, (scores.get(cents) ?? 0) + weight));
  }
  addEvidence(labelledTotals, EVIDENCE_WEIGHTS.totalLabel);
  addEvidence(sums, EVIDENCE_WEIGHTS.sum);
  addEvidence(paidAmounts, EVIDENCE_WEIGHTS.payment);
  addEvidence([largestCents, computedCents ?? 0], EVIDENCE_WEIGHTS.largestAmount);
  addEvidence(
    [...scores.keys()].filter((cents) => cents < subtotalCents / 2 && !sums.includes(cents)),
    EVIDENCE_WEIGHTS.belowSubtotal,
  );
  return scores;
}

/** A total can be followed by a tip, a fee or a discount, and then by the amount that was charged. */
function applyLaterAdjustments(rows: readonly AmountRow[], totalCents: Cents): Cents {
  let finalCents = totalCents;
  let base: AmountRow | undefined;
  let adjustmentCents = 0;
  for (const row of rows) {
    const isCharged = row.role === 'total' || row.role === 'payment';
    if (row.amountCents === finalCents || (isCharged && row.amountCents === finalCents + adjustmentCents)) {
      finalCents = row.amountCents;
      base = row;
      adjustmentCents = 0;
    } else if (base && ADJUSTMENT_ROLES.includes(row.role)) {
      adjustmentCents += getAdjustment(row, base);
    }
  }
  return finalCents;
}

/** On curled paper, "Total" can line up with the subtotal. A tax and their sum then follow it. */
function applyMislabelledTax(rows: readonly AmountRow[], totalCents: Cents): Cents {
  const index = rows.map((row) => row.amountCents).lastIndexOf(totalCents);
  const [taxCents = 0, sumCents] = rows.slice(index + 1, index + 3).map((row) => row.amountCents);
  const isTaxed = sumCents === totalCents + taxCents && taxCents <= totalCents * MAX_SALES_TAX_RATE;
  // A whole-dollar sum is cash, below its change.
  return isTaxed && sumCents % 100 !== 0 ? sumCents : totalCents;
}

function removeCashBack(rows: readonly AmountRow[], totalCents: Cents): Cents {
  const purchaseCents = totalCents - (listAmountsWithRole(rows, 'cashBack')[0] ?? 0);
  return rows.some((row) => row.amountCents === purchaseCents) ? purchaseCents : totalCents;
}

/** A heading counts only above the total, because the refund policy is printed below it. */
function hasRefundLabel(rows: readonly Row[]): boolean {
  return rows.some(
    ({ text }, index) =>
      REFUND_TOTAL_PATTERN.test(text) ||
      (REFUND_HEADING_PATTERN.test(text) && hasTotalLabel(rows.slice(index))),
  );
}

/** A dash alone is not enough, because it also separates a label from its amount. */
function isRefund(rows: readonly Row[], amountRows: readonly AmountRow[], totalCents: Cents): boolean {
  const totalRows = amountRows.filter((row) => row.amountCents === totalCents && row.role === 'total');
  const hasNegativeTotal = totalRows.length > 0 && totalRows.every((row) => row.isNegative);
  const hasNegativeSubtotal = amountRows.some((row) => row.role === 'subtotal' && row.isNegative);
  return (
    hasRefundLabel(rows) ||
    (hasNegativeTotal && (hasNegativeSubtotal || rows.some((row) => /refund|return/i.test(row.text))))
  );
}

/** The total plus a tip written below it, and the computed total where one of its digits differs. */
function listUnprintedTotals(rows: readonly AmountRow[], totalCents: Cents): Cents[] {
  const laterRows = rows.slice(rows.map((row) => row.amountCents).lastIndexOf(totalCents) + 1);
  const tips = listAmountsWithRole(laterRows, 'tip');
  const computedCents = computeTotal(rows) ?? 0;
  const differsInOneDigit = /^[1-9]0*$/.test(String(Math.abs(computedCents - totalCents)));
  return [
    ...(tips.length === 1 ? [totalCents + tips[0]!] : []),
    ...(computedCents > 0 && differsInOneDigit ? [computedCents] : []),
  ];
}

/** On curled paper, the total can line up with "Tax", which is then larger than every amount above it. */
function findMislabelledTotal(rows: readonly AmountRow[]): Cents | null {
  const taxCents = Math.max(0, ...listAmountsWithRole(rows.slice(1), 'tax'));
  return taxCents > 0 && rows.every((row) => row.amountCents <= taxCents) ? taxCents : null;
}

/** For a total that is unreadable, or left blank for a tip. A photo that is cropped above it has none. */
function inferBlankTotal(rows: readonly Row[], amountRows: readonly AmountRow[]): Cents | null {
  if (!hasTotalLabel(rows)) return null;
  return (
    findMislabelledTotal(amountRows) ??
    computeTotal(amountRows) ??
    listAmountsWithRole(amountRows, 'subtotal').pop() ??
    null
  );
}

export function findTotal(rows: readonly Row[]): TotalReading {
  const amountRows = listAmountRows(rows);
  const ranking = [...scoreAmounts(amountRows)]
    .filter(([, score]) => score > 0)
    .sort(
      ([leftCents, leftScore], [rightCents, rightScore]) => rightScore - leftScore || rightCents - leftCents,
    );
  const [bestCents = 0, bestScore = 0] = ranking[0] ?? [];
  const baseCents = bestScore >= MIN_SCORE ? bestCents : inferBlankTotal(rows, amountRows);
  if (baseCents === null)
    return { totalCents: null, alternativeTotalsCents: ranking.map(([cents]) => cents) };

  const chargedCents = applyLaterAdjustments(amountRows, applyMislabelledTax(amountRows, baseCents));
  const totalCents = removeCashBack(amountRows, chargedCents);
  const sign = isRefund(rows, amountRows, totalCents) ? -1 : 1;
  const alternatives = new Set([
    ...listUnprintedTotals(amountRows, totalCents),
    ...ranking.filter(([, score]) => score >= MIN_SCORE).map(([cents]) => cents),
  ]);
  alternatives.delete(totalCents);
  return {
    totalCents: sign * totalCents,
    alternativeTotalsCents: [...alternatives].slice(0, MAX_ALTERNATIVE_COUNT).map((cents) => sign * cents),
  };
}
