import { BigNumber } from 'bignumber.js';

/** An integer number of US cents. */
export type Cents = number;

export const MAX_AMOUNT_CENTS: Cents = 9_999_999_999;

/** Rounds half away from zero, so a refund cancels its purchase exactly. Never returns -0. */
export function roundToCents(value: BigNumber): Cents {
  return value.integerValue(BigNumber.ROUND_HALF_UP).toNumber() || 0;
}

export function convertDollarsToCents(dollars: number | string): Cents {
  return roundToCents(new BigNumber(dollars).times(100));
}

/** Converts hundredths of a cent, an integer, to cents. Rounds like `roundToCents`. */
export function roundHundredthsToCents(hundredths: number): Cents {
  return Math.sign(hundredths) * Math.round(Math.abs(hundredths) / 100) || 0;
}

export function applyPercent(amountCents: Cents, percent: number): Cents {
  // Per-entry percentages are integers, and BigNumber would dominate the cost of totaling a year.
  if (Number.isInteger(percent)) return roundHundredthsToCents(amountCents * percent);
  return roundToCents(new BigNumber(amountCents).times(percent).times(0.01));
}

export function applyRatio(amountCents: Cents, numerator: number, denominator: number): Cents {
  return roundToCents(new BigNumber(amountCents).times(numerator).dividedBy(denominator));
}

export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Splits `totalCents` in proportion to `weights`. Rounding is cumulative, so the parts sum to the total. */
export function allocateCents(totalCents: Cents, weights: readonly number[]): Cents[] {
  const totalWeight = sumBy(weights, (weight) => weight);
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const partCents = applyRatio(totalCents, cumulativeWeight, totalWeight) - allocatedCents;
    allocatedCents += partCents;
    return partCents;
  });
}

const DECIMAL_PATTERN = /^(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/;

/** Parses an unsigned US decimal such as "1,200.5". Returns null for any other text, including "1,20". */
export function parseDecimal(text: string): BigNumber | null {
  const trimmedText = text.trim();
  if (!/\d/.test(trimmedText) || !DECIMAL_PATTERN.test(trimmedText)) return null;
  return new BigNumber(trimmedText.replace(/,/g, '').replace(/\.$/, ''));
}

/** Parses a typed dollar amount such as "1,200", "$45" or "45.5". Returns null for a fraction of a cent. */
export function parseAmount(text: string): Cents | null {
  const cents = parseDecimal(text.trim().replace(/^\$/, ''))?.times(100);
  return cents?.isInteger() ? cents.toNumber() : null;
}
