// Schedule 1-A, Part II.
import { convertDollarsToCents, type Cents } from '../money';
import { computePhaseOutReduction } from './phaseOut';
import { TIPS_DEDUCTION } from './rates/federalConstants';
import type { TaxFacts } from './taxInput';

export interface TipsDeduction {
  netIncomeLimitCents: Cents;
  phaseOutCents: Cents;
  deductionCents: Cents;
}

/**
 * Returns null when the year, the filing status or the kind of business rules the deduction out.
 * `ownerDeductionsCents` is half the self-employment tax plus health insurance and retirement.
 */
export function computeTipsDeduction(
  facts: TaxFacts,
  adjustedGrossIncomeCents: Cents,
  ownerDeductionsCents: Cents,
): TipsDeduction | null {
  const rule = TIPS_DEDUCTION.value;
  const thresholdDollars = rule.phaseOutThreshold[facts.filingStatus];
  const isAvailableYear = rule.firstTaxYear <= facts.taxYear && facts.taxYear <= rule.lastTaxYear;
  if (!isAvailableYear || thresholdDollars === null || facts.isSpecifiedServiceBusiness) return null;

  const netIncomeLimitCents = Math.max(0, facts.scheduleCNetProfitCents - ownerDeductionsCents);
  const allowedCents = Math.min(
    facts.qualifiedTipsCents,
    netIncomeLimitCents,
    convertDollarsToCents(rule.limitPerReturn),
  );
  const reductionCents = computePhaseOutReduction(adjustedGrossIncomeCents, {
    thresholdDollars,
    stepDollars: rule.stepSize,
    reductionPerStepDollars: rule.reductionPerStep,
    roundStepCount: Math.floor,
  });
  const phaseOutCents = Math.min(allowedCents, reductionCents);
  return { netIncomeLimitCents, phaseOutCents, deductionCents: allowedCents - phaseOutCents };
}
