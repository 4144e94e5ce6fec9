// Schedule 8812, nonrefundable part only.
import { convertDollarsToCents, type Cents } from '../money';
import { computePhaseOutReduction } from './phaseOut';
import { getRates } from './rates';
import { CHILD_CREDIT_PHASE_OUT } from './rates/federalConstants';
import type { TaxFacts } from './taxInput';

export interface ChildTaxCredit {
  maximumCents: Cents;
  phaseOutCents: Cents;
  creditCents: Cents;
}

export function computeChildTaxCredit(
  facts: TaxFacts,
  adjustedGrossIncomeCents: Cents,
  incomeTaxCents: Cents,
): ChildTaxCredit {
  const rule = CHILD_CREDIT_PHASE_OUT.value;
  const perChildCents = convertDollarsToCents(getRates(facts.taxYear).federal.childTaxCredit.value);
  const maximumCents = facts.qualifyingChildCount * perChildCents;
  const reductionCents = computePhaseOutReduction(adjustedGrossIncomeCents, {
    thresholdDollars: rule.threshold[facts.filingStatus],
    stepDollars: rule.stepSize,
    reductionPerStepDollars: rule.reductionPerStep,
    roundStepCount: Math.ceil,
  });
  const phaseOutCents = Math.min(maximumCents, reductionCents);
  return { maximumCents, phaseOutCents, creditCents: Math.min(maximumCents - phaseOutCents, incomeTaxCents) };
}
