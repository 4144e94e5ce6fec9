import { formatMoney } from '../../format';
import type { BracketSlice } from '../brackets';
import type { Step } from './figure';

export function listBracketSteps(slices: readonly BracketSlice[]): Step[] {
  return slices.map((slice) => ({
    label: `${slice.ratePercent}% bracket`,
    detail: `${formatMoney(slice.incomeCents)} × ${slice.ratePercent}%`,
    amountCents: slice.taxCents,
  }));
}
