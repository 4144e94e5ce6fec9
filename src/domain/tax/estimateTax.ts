import { convertDollarsToCents, type Cents } from '../money';
import { sliceByBracket, sumBracketTax, type BracketSlice } from './brackets';
import { computeCaliforniaTax, type CaliforniaTax } from './californiaTax';
import { computeChildTaxCredit, type ChildTaxCredit } from './childTaxCredit';
import { computeQbiDeduction, type QbiDeduction } from './qbiDeduction';
import { getRates } from './rates';
import {
  computeAdditionalMedicareTax,
  computeSelfEmploymentTax,
  type AdditionalMedicareTax,
  type SelfEmploymentTax,
} from './selfEmploymentTax';
import { getBusinessIncome, getWages, resolveTaxFacts, type TaxFacts, type TaxInput } from './taxInput';
import { computeTipsDeduction, type TipsDeduction } from './tipsDeduction';

/** The intermediate values behind each line, for source sheets and the export. */
export interface TaxWorksheets {
  selfEmployment: SelfEmploymentTax;
  additionalMedicare: AdditionalMedicareTax;
  tips: TipsDeduction | null;
  qbi: QbiDeduction;
  bracketSlices: BracketSlice[];
  childCredit: ChildTaxCredit;
  california: CaliforniaTax | null;
}

export interface TaxEstimate {
  facts: TaxFacts;
  selfEmploymentTaxCents: Cents;
  additionalMedicareTaxCents: Cents;
  halfSelfEmploymentTaxDeductionCents: Cents;
  healthAndRetirementDeductionCents: Cents;
  adjustedGrossIncomeCents: Cents;
  standardDeductionCents: Cents;
  tipsDeductionCents: Cents;
  taxableIncomeBeforeQbiCents: Cents;
  qbiDeductionCents: Cents;
  taxableIncomeCents: Cents;
  /** Before credits. */
  federalIncomeTaxCents: Cents;
  childTaxCreditCents: Cents;
  /** Income tax after credits, self-employment tax and Additional Medicare Tax. */
  federalTaxCents: Cents;
  /** Null for a non-resident, whose state tax is unknown and not zero. */
  californiaTaxableIncomeCents: Cents | null;
  californiaTaxCents: Cents | null;
  totalTaxCents: Cents;
  worksheets: TaxWorksheets;
}

/** Computes Form 1040 and Form 540 for one year. Throws a `RangeError` when `taxYear` has no rate table. */
export function estimateTax(input: TaxInput): TaxEstimate {
  const facts = resolveTaxFacts(input);
  const rates = getRates(facts.taxYear).federal;

  const selfEmployment = computeSelfEmploymentTax(facts);
  const additionalMedicare = computeAdditionalMedicareTax(facts, selfEmployment.netEarningsCents);

  const healthAndRetirementDeductionCents = Math.min(
    facts.healthInsuranceCents + facts.retirementCents,
    Math.max(0, selfEmployment.profitCents - selfEmployment.deductibleHalfCents),
  );
  const ownerDeductionsCents = selfEmployment.deductibleHalfCents + healthAndRetirementDeductionCents;
  const adjustedGrossIncomeCents = getBusinessIncome(facts) + getWages(facts) - ownerDeductionsCents;

  const standardDeductionCents = convertDollarsToCents(rates.standardDeduction.value[facts.filingStatus]);
  const tips = computeTipsDeduction(facts, adjustedGrossIncomeCents, ownerDeductionsCents);
  const tipsDeductionCents = tips?.deductionCents ?? 0;
  const taxableIncomeBeforeQbiCents = Math.max(
    0,
    adjustedGrossIncomeCents - standardDeductionCents - tipsDeductionCents,
  );

  const qualifiedIncomeCents = Math.max(
    0,
    getBusinessIncome(facts) - ownerDeductionsCents - tipsDeductionCents,
  );
  const qbi = computeQbiDeduction(facts, qualifiedIncomeCents, taxableIncomeBeforeQbiCents);
  const taxableIncomeCents = Math.max(0, taxableIncomeBeforeQbiCents - qbi.deductionCents);

  const bracketSlices = sliceByBracket(taxableIncomeCents, rates.brackets.value[facts.filingStatus]);
  const federalIncomeTaxCents = sumBracketTax(bracketSlices);
  const childCredit = computeChildTaxCredit(facts, adjustedGrossIncomeCents, federalIncomeTaxCents);
  const federalTaxCents =
    federalIncomeTaxCents -
    childCredit.creditCents +
    selfEmployment.totalCents +
    additionalMedicare.totalCents;

  const california = facts.isCaliforniaResident
    ? computeCaliforniaTax(facts, adjustedGrossIncomeCents)
    : null;

  return {
    facts,
    selfEmploymentTaxCents: selfEmployment.totalCents,
    additionalMedicareTaxCents: additionalMedicare.totalCents,
    halfSelfEmploymentTaxDeductionCents: selfEmployment.deductibleHalfCents,
    healthAndRetirementDeductionCents,
    adjustedGrossIncomeCents,
    standardDeductionCents,
    tipsDeductionCents,
    taxableIncomeBeforeQbiCents,
    qbiDeductionCents: qbi.deductionCents,
    taxableIncomeCents,
    federalIncomeTaxCents,
    childTaxCreditCents: childCredit.creditCents,
    federalTaxCents,
    californiaTaxableIncomeCents: california?.taxableIncomeCents ?? null,
    californiaTaxCents: california?.totalCents ?? null,
    totalTaxCents: federalTaxCents + (california?.totalCents ?? 0),
    worksheets: { selfEmployment, additionalMedicare, tips, qbi, bracketSlices, childCredit, california },
  };
}
