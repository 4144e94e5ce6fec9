// Pairs the figures of two years. A year in progress contributes its amounts so far.
import type { Cents } from '../money';
import type { TaxEstimate } from '../tax/estimateTax';
import { listScheduleCLineFigures } from '../tax/figures/scheduleCFigures';
import type { YearEstimate } from '../tax/yearEstimate';

export interface ComparedLine {
  label: string;
  /** The Schedule C line in the later of the years that has this line. */
  lineNumber?: string;
  isTotal?: boolean;
  currentCents: Cents;
  previousCents: Cents;
}

const TAX_LINES: readonly [label: string, getAmount: (estimate: TaxEstimate) => Cents | null][] = [
  ['Adjusted gross income', (estimate) => estimate.adjustedGrossIncomeCents],
  ['Taxable income', (estimate) => estimate.taxableIncomeCents],
  ['Federal income tax', (estimate) => estimate.federalIncomeTaxCents],
  ['Self-employment tax', (estimate) => estimate.selfEmploymentTaxCents],
  ['Total federal tax', (estimate) => estimate.federalTaxCents],
  ['California tax', (estimate) => estimate.californiaTaxCents],
];

/** Returns every line that either year has, in form order, ending with the net profit. */
export function compareScheduleC(current: YearEstimate, previous: YearEstimate): ComparedLine[] {
  // Keyed by label, because line numbers change between years.
  const linesByLabel = new Map<string, ComparedLine & { lineNumber: string }>();
  for (const [yearEstimate, field] of [
    [previous, 'previousCents'],
    [current, 'currentCents'],
  ] as const) {
    for (const { label, lineNumber, amountCents } of listScheduleCLineFigures(
      yearEstimate,
      yearEstimate.soFar,
    )) {
      const line = linesByLabel.get(label) ?? { label, currentCents: 0, previousCents: 0 };
      linesByLabel.set(label, { ...line, lineNumber, [field]: amountCents });
    }
  }
  const lines = [...linesByLabel.values()].sort(
    ({ lineNumber: left }, { lineNumber: right }) =>
      parseInt(left, 10) - parseInt(right, 10) || left.localeCompare(right),
  );
  return [...lines, compareNetProfit(current, previous)];
}

export function compareNetProfit(current: YearEstimate, previous: YearEstimate): ComparedLine {
  return {
    label: 'Net profit',
    lineNumber: '31',
    isTotal: true,
    currentCents: current.soFar.netProfitCents,
    previousCents: previous.soFar.netProfitCents,
  };
}

/** California is compared only for a resident in both years. Another state's tax is unknown, not zero. */
export function compareTax(current: YearEstimate, previous: YearEstimate): ComparedLine[] {
  return TAX_LINES.flatMap(([label, getAmount]) => {
    const currentCents = getAmount(current.soFar.estimate);
    const previousCents = getAmount(previous.soFar.estimate);
    return currentCents === null || previousCents === null ? [] : { label, currentCents, previousCents };
  });
}

/** Returns the size of the change as a whole percent of the previous amount, or null unless that amount is positive. */
export function computeChangePercent({ currentCents, previousCents }: ComparedLine): number | null {
  if (previousCents <= 0) return null;
  return Math.round((100 * Math.abs(currentCents - previousCents)) / previousCents);
}
