// Form 540.
import { applyPercent, convertDollarsToCents, type Cents } from '../money';
import { sliceByBracket, sumBracketTax, type BracketSlice } from './brackets';
import { computePhaseOutReduction } from './phaseOut';
import { getRates } from './rates';
import { BEHAVIORAL_HEALTH_TAX, EXEMPTION_PHASE_OUT } from './rates/californiaConstants';
import type { TaxFacts } from './taxInput';

interface ExemptionCredits {
  /** The personal and dependent credits are after the phase-out. */
  personalCreditCents: Cents;
  dependentCreditCents: Cents;
  reductionPerExemptionCents: Cents;
}

export interface CaliforniaTax extends ExemptionCredits {
  adjustedGrossIncomeCents: Cents;
  standardDeductionCents: Cents;
  taxableIncomeCents: Cents;
  bracketSlices: BracketSlice[];
  bracketTaxCents: Cents;
  /** The credits used, at most `bracketTaxCents`. */
  exemptionCreditCents: Cents;
  behavioralHealthIncomeCents: Cents;
  behavioralHealthTaxCents: Cents;
  totalCents: Cents;
}

function computeExemptionCredits(facts: TaxFacts, federalAgiCents: Cents): ExemptionCredits {
  const rates = getRates(facts.taxYear).california;
  const rule = EXEMPTION_PHASE_OUT.value;
  const reductionPerExemptionCents = computePhaseOutReduction(federalAgiCents, {
    thresholdDollars: rates.exemptionPhaseOutThreshold.value[facts.filingStatus],
    stepDollars: rule.stepSize[facts.filingStatus],
    reductionPerStepDollars: rule.reductionPerStepPerExemption,
    roundStepCount: Math.ceil,
  });
  const computeCredit = (exemptionCount: number, creditDollars: number): Cents =>
    exemptionCount * Math.max(0, convertDollarsToCents(creditDollars) - reductionPerExemptionCents);
  return {
    personalCreditCents: computeCredit(
      rule.personalExemptionCount[facts.filingStatus],
      rates.personalExemptionCredit.value,
    ),
    dependentCreditCents: computeCredit(facts.qualifyingChildCount, rates.dependentExemptionCredit.value),
    reductionPerExemptionCents,
  };
}

export function computeCaliforniaTax(facts: TaxFacts, federalAgiCents: Cents): CaliforniaTax {
  const rates = getRates(facts.taxYear).california;
  const adjustedGrossIncomeCents = federalAgiCents + facts.californiaAdjustmentCents;
  const standardDeductionCents = convertDollarsToCents(rates.standardDeduction.value[facts.filingStatus]);
  const taxableIncomeCents = Math.max(0, adjustedGrossIncomeCents - standardDeductionCents);
  const bracketSlices = sliceByBracket(taxableIncomeCents, rates.brackets.value[facts.filingStatus]);
  const bracketTaxCents = sumBracketTax(bracketSlices);

  const credits = computeExemptionCredits(facts, federalAgiCents);
  const exemptionCreditCents = Math.min(
    bracketTaxCents,
    credits.personalCreditCents + credits.dependentCreditCents,
  );

  const { taxableIncomeThreshold, ratePercent } = BEHAVIORAL_HEALTH_TAX.value;
  const behavioralHealthIncomeCents = Math.max(
    0,
    taxableIncomeCents - convertDollarsToCents(taxableIncomeThreshold),
  );
  const behavioralHealthTaxCents = applyPercent(behavioralHealthIncomeCents, ratePercent);
  return {
    ...credits,
    adjustedGrossIncomeCents,
    standardDeductionCents,
    taxableIncomeCents,
    bracketSlices,
    bracketTaxCents,
    exemptionCreditCents,
    behavioralHealthIncomeCents,
    behavioralHealthTaxCents,
    totalCents: bracketTaxCents - exemptionCreditCents + behavioralHealthTaxCents,
  };
}
