// Schedule SE and Form 8959.
import { applyPercent, convertDollarsToCents, type Cents } from '../money';
import { getRates } from './rates';
import { ADDITIONAL_MEDICARE_TAX, SELF_EMPLOYMENT_TAX } from './rates/federalConstants';
import { getWages, type TaxFacts } from './taxInput';

export interface SelfEmploymentTax {
  profitCents: Cents;
  /** Zero below the $400 floor. */
  netEarningsCents: Cents;
  socialSecurityEarningsCents: Cents;
  socialSecurityCents: Cents;
  medicareCents: Cents;
  totalCents: Cents;
  deductibleHalfCents: Cents;
}

export interface AdditionalMedicareTax {
  excessCents: Cents;
  totalCents: Cents;
}

export function computeSelfEmploymentTax(facts: TaxFacts): SelfEmploymentTax {
  const rule = SELF_EMPLOYMENT_TAX.value;
  const profitCents = facts.scheduleCNetProfitCents + facts.k1SelfEmploymentIncomeCents;
  const earningsCents = applyPercent(profitCents, rule.netEarningsPercent);
  const netEarningsCents = earningsCents < convertDollarsToCents(rule.minimumNetEarnings) ? 0 : earningsCents;

  // The wage base is per person, so a spouse's wages do not reduce it.
  const wageBaseCents = convertDollarsToCents(getRates(facts.taxYear).federal.socialSecurityWageBase.value);
  const socialSecurityEarningsCents = Math.min(
    netEarningsCents,
    Math.max(0, wageBaseCents - facts.w2WagesCents),
  );
  const socialSecurityCents = applyPercent(socialSecurityEarningsCents, rule.socialSecurityRatePercent);
  const medicareCents = applyPercent(netEarningsCents, rule.medicareRatePercent);
  const totalCents = socialSecurityCents + medicareCents;
  return {
    profitCents,
    netEarningsCents,
    socialSecurityEarningsCents,
    socialSecurityCents,
    medicareCents,
    totalCents,
    deductibleHalfCents: applyPercent(totalCents, rule.deductiblePercent),
  };
}

export function computeAdditionalMedicareTax(
  facts: TaxFacts,
  netEarningsCents: Cents,
): AdditionalMedicareTax {
  const { threshold, ratePercent } = ADDITIONAL_MEDICARE_TAX.value;
  const thresholdCents = convertDollarsToCents(threshold[facts.filingStatus]);
  const excessCents = Math.max(0, getWages(facts) + netEarningsCents - thresholdCents);
  return { excessCents, totalCents: applyPercent(excessCents, ratePercent) };
}
