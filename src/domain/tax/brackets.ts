import { applyPercent, convertDollarsToCents, sumBy, type Cents } from '../money';
import type { Bracket } from './rates/types';

export interface BracketSlice {
  ratePercent: number;
  incomeCents: Cents;
  taxCents: Cents;
}

/** Returns one slice per bracket that `taxableIncomeCents` reaches. */
export function sliceByBracket(taxableIncomeCents: Cents, brackets: readonly Bracket[]): BracketSlice[] {
  const slices: BracketSlice[] = [];
  let remainingCents = taxableIncomeCents;
  for (const [overDollars, ratePercent] of [...brackets].reverse()) {
    const incomeCents = remainingCents - convertDollarsToCents(overDollars);
    if (incomeCents <= 0) continue;
    slices.unshift({ ratePercent, incomeCents, taxCents: applyPercent(incomeCents, ratePercent) });
    remainingCents -= incomeCents;
  }
  return slices;
}

export function sumBracketTax(slices: readonly BracketSlice[]): Cents {
  return sumBy(slices, (slice) => slice.taxCents);
}
