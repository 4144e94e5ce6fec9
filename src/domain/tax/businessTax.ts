// The tax that the business causes, as opposed to the tax on wages and K-1 income.
import type { ExpenseDeduction } from '../ledger/deductions';
import type { Cents } from '../money';
import { estimateTax, type TaxEstimate } from './estimateTax';
import type { TaxReturn } from './taxReturn';

export interface BusinessTax {
  /** Includes Additional Medicare Tax. */
  selfEmploymentCents: Cents;
  federalIncomeCents: Cents;
  californiaCents: Cents;
  totalCents: Cents;
  /** The total tax there would be with no Schedule C business. */
  otherIncomeTaxCents: Cents;
}

/** Returns the difference between the estimate with and without the Schedule C business. */
export function computeBusinessTax({ estimate }: TaxReturn): BusinessTax {
  const baseline = estimateTax({
    ...estimate.facts,
    scheduleCNetProfitCents: 0,
    qualifiedTipsCents: 0,
    californiaAdjustmentCents: 0,
  });
  const getIncrease = (getAmount: (result: TaxEstimate) => Cents): Cents =>
    getAmount(estimate) - getAmount(baseline);
  return {
    selfEmploymentCents: getIncrease(
      (result) => result.selfEmploymentTaxCents + result.additionalMedicareTaxCents,
    ),
    federalIncomeCents: getIncrease((result) => result.federalIncomeTaxCents - result.childTaxCreditCents),
    californiaCents: getIncrease((result) => result.californiaTaxCents ?? 0),
    totalCents: getIncrease((result) => result.totalTaxCents),
    otherIncomeTaxCents: baseline.totalTaxCents,
  };
}

/** The whole percent of each payment received that covers the business's tax, rounded up. Null without income. */
export function computeSetAsidePercent(taxReturn: TaxReturn): number | null {
  const { incomeCents } = taxReturn.activity;
  if (incomeCents <= 0) return null;
  return Math.ceil((100 * Math.max(0, computeBusinessTax(taxReturn).totalCents)) / incomeCents);
}

/** Returns how much lower the tax is with one more deduction. Negative for a refund. */
export function computeTaxSaving({ estimate }: TaxReturn, deduction: ExpenseDeduction): Cents {
  const { facts } = estimate;
  const withDeduction = estimateTax({
    ...facts,
    scheduleCNetProfitCents: facts.scheduleCNetProfitCents - deduction.deductibleCents,
    californiaAdjustmentCents:
      facts.californiaAdjustmentCents + deduction.deductibleCents - deduction.californiaDeductibleCents,
  });
  return estimate.totalTaxCents - withDeduction.totalTaxCents;
}
