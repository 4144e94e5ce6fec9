import { formatDollars, formatMoney } from '../../format';
import { FILING_STATUS_LABELS } from '../../ledger/profile';
import type { TaxEstimate } from '../estimateTax';
import { getRates } from '../rates';
import {
  ADJUSTED_GROSS_INCOME_SOURCE,
  QBI_DEDUCTION,
  SELF_EMPLOYMENT_TAX,
  TAXABLE_INCOME_SOURCE,
  TIPS_DEDUCTION,
} from '../rates/federalConstants';
import { getWages } from '../taxInput';
import { negateCents, omitZeroAmounts, toStep, type Figure } from './figure';

function describeHalfSelfEmploymentTax(estimate: TaxEstimate): Figure {
  const amountCents = estimate.halfSelfEmploymentTaxDeductionCents;
  const detail = `${formatMoney(estimate.selfEmploymentTaxCents)} × ${SELF_EMPLOYMENT_TAX.value.deductiblePercent}%`;
  return {
    label: 'Half of self-employment tax',
    amountCents,
    role: 'deduction',
    explanation: 'You deduct the half that an employer would have paid.',
    steps: [{ label: 'Self-employment tax', detail, amountCents }],
    sources: [SELF_EMPLOYMENT_TAX.source],
  };
}

function describeHealthAndRetirement({ facts, healthAndRetirementDeductionCents }: TaxEstimate): Figure {
  return {
    label: 'Health insurance and retirement',
    amountCents: healthAndRetirementDeductionCents,
    role: 'deduction',
    explanation: 'These lower your income tax, but not your self-employment tax.',
    steps: omitZeroAmounts([
      { label: 'Health insurance', amountCents: facts.healthInsuranceCents },
      { label: 'Retirement contributions', amountCents: facts.retirementCents },
      {
        label: 'Above the limit',
        detail: 'At most your profit minus half the self-employment tax',
        amountCents: healthAndRetirementDeductionCents - facts.healthInsuranceCents - facts.retirementCents,
      },
    ]),
    sources: [ADJUSTED_GROSS_INCOME_SOURCE],
  };
}

function describeOtherIncome({ facts }: TaxEstimate): Figure[] {
  return omitZeroAmounts([
    {
      label: 'K-1 income',
      amountCents: facts.k1SelfEmploymentIncomeCents + facts.k1OtherIncomeCents,
      explanation: 'Your share of the ordinary income of a partnership or S corporation.',
      steps: omitZeroAmounts([
        { label: 'Counts as self-employment income', amountCents: facts.k1SelfEmploymentIncomeCents },
        { label: 'Does not count', amountCents: facts.k1OtherIncomeCents },
      ]),
      sources: [ADJUSTED_GROSS_INCOME_SOURCE],
    },
    {
      label: 'W-2 wages',
      amountCents: getWages(facts),
      explanation: 'The full year’s wages, as you entered them under Other income and deductions.',
      steps: omitZeroAmounts([
        { label: 'Your wages', amountCents: facts.w2WagesCents },
        { label: 'Your spouse’s wages', amountCents: facts.spouseW2WagesCents },
      ]),
      sources: [ADJUSTED_GROSS_INCOME_SOURCE],
    },
  ]);
}

function describeStandardDeduction({ facts, standardDeductionCents }: TaxEstimate): Figure {
  return {
    label: 'Standard deduction',
    caption: FILING_STATUS_LABELS[facts.filingStatus],
    amountCents: standardDeductionCents,
    role: 'deduction',
    explanation:
      'The part of your income that has no federal income tax. It comes on top of your business expenses.',
    steps: [{ label: FILING_STATUS_LABELS[facts.filingStatus], amountCents: standardDeductionCents }],
    sources: [getRates(facts.taxYear).federal.standardDeduction.source],
  };
}

function describeTips({ facts, worksheets: { tips } }: TaxEstimate): Figure[] {
  if (!tips || facts.qualifiedTipsCents === 0) return [];
  const limit = formatDollars(TIPS_DEDUCTION.value.limitPerReturn);
  const figure: Figure = {
    label: 'Tips deduction',
    amountCents: tips.deductionCents,
    role: 'deduction',
    explanation:
      'Voluntary tips in a listed occupation that appear on a 1099 have no federal income tax. Self-employment tax and California tax still apply.',
    steps: omitZeroAmounts([
      { label: 'Tips received', amountCents: facts.qualifiedTipsCents },
      {
        label: 'Above the limit',
        detail: `At most ${limit}, and at most your ${formatMoney(tips.netIncomeLimitCents)} of net business income`,
        amountCents: tips.deductionCents + tips.phaseOutCents - facts.qualifiedTipsCents,
      },
      { label: 'Phase-out', detail: 'For higher incomes', amountCents: negateCents(tips.phaseOutCents) },
    ]),
    sources: [TIPS_DEDUCTION.source],
  };
  return [figure];
}

function describeQbi({ facts, worksheets: { qbi }, taxableIncomeBeforeQbiCents }: TaxEstimate): Figure {
  const rates = getRates(facts.taxYear).federal;
  const { deductionPercent, taxableIncomeLimitPercent } = QBI_DEDUCTION.value;
  const threshold = formatDollars(rates.qbiThreshold.value[facts.filingStatus]);
  const range = formatDollars(rates.qbiPhaseInRange.value[facts.filingStatus]);
  const limitedCents = Math.min(qbi.afterPhaseInCents, qbi.incomeLimitCents);
  const adjustments = [
    {
      label: facts.isSpecifiedServiceBusiness
        ? 'Phase-out for a service business'
        : 'Phase-out without payroll',
      detail: `${(qbi.phaseInRatio * 100).toFixed(1)}% of the way through the ${range} above ${threshold}`,
      amountCents: qbi.afterPhaseInCents - qbi.tentativeCents,
    },
    {
      label: 'Taxable income limit',
      detail: `At most ${formatMoney(taxableIncomeBeforeQbiCents)} × ${taxableIncomeLimitPercent}%`,
      amountCents: limitedCents - qbi.afterPhaseInCents,
    },
    {
      label: 'Raised to the minimum',
      detail: `At least ${formatMoney(qbi.minimumCents)}`,
      amountCents: qbi.deductionCents - limitedCents,
    },
  ];
  return {
    label: 'QBI deduction',
    caption: 'Qualified business income',
    amountCents: qbi.deductionCents,
    role: 'deduction',
    explanation: `Up to ${deductionPercent}% of your business income has no federal income tax. The deduction shrinks once taxable income passes ${threshold}.`,
    steps: [
      {
        label: 'Qualified business income',
        detail: `${formatMoney(qbi.qualifiedIncomeCents)} after your self-employed deductions × ${deductionPercent}%`,
        amountCents: qbi.tentativeCents,
      },
      ...omitZeroAmounts(adjustments),
    ],
    sources: [
      QBI_DEDUCTION.source,
      rates.qbiThreshold.source,
      ...(qbi.phaseInRatio > 0 ? [rates.qbiPhaseInRange.source] : []),
      ...(rates.qbiMinimum && qbi.deductionCents > limitedCents ? [rates.qbiMinimum.source] : []),
    ],
  };
}

/** Returns the lines from business profit down to federal taxable income. */
export function listFederalIncomeFigures(estimate: TaxEstimate): Figure[] {
  const hasHealthOrRetirement = estimate.facts.healthInsuranceCents + estimate.facts.retirementCents > 0;
  const incomeFigures = [
    ...describeOtherIncome(estimate),
    describeHalfSelfEmploymentTax(estimate),
    ...(hasHealthOrRetirement ? [describeHealthAndRetirement(estimate)] : []),
  ];
  const adjustedGrossIncome: Figure = {
    label: 'Adjusted gross income',
    amountCents: estimate.adjustedGrossIncomeCents,
    role: 'total',
    explanation: 'All your income, minus the deductions that come with working for yourself.',
    steps: [
      { label: 'Net profit', amountCents: estimate.facts.scheduleCNetProfitCents },
      ...incomeFigures.map(toStep),
    ],
    sources: [ADJUSTED_GROSS_INCOME_SOURCE],
  };
  const deductionFigures = [
    describeStandardDeduction(estimate),
    ...describeTips(estimate),
    describeQbi(estimate),
  ];
  const taxableIncome: Figure = {
    label: 'Taxable income',
    amountCents: estimate.taxableIncomeCents,
    role: 'total',
    explanation: 'The amount that the federal brackets apply to. It is never below zero.',
    steps: [adjustedGrossIncome, ...deductionFigures].map(toStep),
    sources: [TAXABLE_INCOME_SOURCE],
  };
  return [...incomeFigures, adjustedGrossIncome, ...deductionFigures, taxableIncome];
}
