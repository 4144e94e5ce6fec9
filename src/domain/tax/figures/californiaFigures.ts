import { formatCount, formatDollars, formatMoney } from '../../format';
import { FILING_STATUS_LABELS } from '../../ledger/profile';
import type { CaliforniaTax } from '../californiaTax';
import { getRates } from '../rates';
import {
  BEHAVIORAL_HEALTH_TAX,
  CALIFORNIA_MEALS,
  CALIFORNIA_NO_BONUS_SOURCE,
  CALIFORNIA_NO_QBI_SOURCE,
  CALIFORNIA_SECTION_179,
  EXEMPTION_PHASE_OUT,
  LLC_TAX_ADD_BACK_SOURCE,
} from '../rates/californiaConstants';
import type { TaxFacts } from '../taxInput';
import type { TaxReturn } from '../taxReturn';
import { listBracketSteps } from './bracketSteps';
import { listDistinctSources, omitZeroAmounts, toStep, type Figure } from './figure';

/** Returns the adjustments that are not zero. A positive amount adds to California income. */
export function listCaliforniaAdjustmentFigures({
  californiaAdjustments,
  depreciationCents,
}: TaxReturn): Figure[] {
  const { entertainmentCents, franchiseTaxCents } = californiaAdjustments;
  const entertainmentPercent = CALIFORNIA_MEALS.value.entertainmentDeductiblePercent;
  const caption = 'State adjustment';
  return omitZeroAmounts([
    {
      label: 'Meals and entertainment',
      caption,
      amountCents: entertainmentCents,
      explanation: `California still allows ${entertainmentPercent}% of client entertainment, which has no federal deduction. Meals are the same in both.`,
      steps: [
        {
          label: 'Client entertainment',
          detail: `${entertainmentPercent}% of the business share`,
          amountCents: entertainmentCents,
        },
      ],
      sources: [CALIFORNIA_MEALS.source],
    },
    {
      label: 'Depreciation',
      caption,
      amountCents: californiaAdjustments.depreciationCents,
      explanation: `California caps Section 179 at ${formatDollars(CALIFORNIA_SECTION_179.value.dollarLimit)} a year and has no bonus depreciation. You get the rest back in later years.`,
      steps: [
        { label: 'Federal depreciation', amountCents: depreciationCents },
        {
          label: 'California depreciation',
          amountCents: californiaAdjustments.depreciationCents - depreciationCents,
        },
      ],
      sources: [CALIFORNIA_SECTION_179.source, CALIFORNIA_NO_BONUS_SOURCE],
    },
    {
      label: 'Franchise tax',
      caption,
      amountCents: franchiseTaxCents,
      explanation: 'The LLC annual tax is a federal deduction, but California adds it back.',
      steps: [{ label: 'LLC annual tax you recorded', amountCents: franchiseTaxCents }],
      sources: [LLC_TAX_ADD_BACK_SOURCE],
    },
  ]);
}

function listIncomeFigures(taxReturn: TaxReturn, california: CaliforniaTax): Figure[] {
  const { facts, adjustedGrossIncomeCents } = taxReturn.estimate;
  const { standardDeduction } = getRates(facts.taxYear).california;
  const filingStatus = FILING_STATUS_LABELS[facts.filingStatus];
  const figures: Figure[] = [
    ...listCaliforniaAdjustmentFigures(taxReturn),
    {
      label: 'California standard deduction',
      caption: filingStatus,
      amountCents: california.standardDeductionCents,
      role: 'deduction',
      explanation: 'California has its own, smaller standard deduction.',
      steps: [{ label: filingStatus, amountCents: california.standardDeductionCents }],
      sources: [standardDeduction.source],
    },
  ];
  const taxableIncome: Figure = {
    label: 'California taxable income',
    amountCents: california.taxableIncomeCents,
    role: 'total',
    explanation:
      'California starts from your federal adjusted gross income. It has no QBI or tips deduction.',
    steps: [
      { label: 'Federal adjusted gross income', amountCents: adjustedGrossIncomeCents },
      ...figures.map(toStep),
    ],
    sources: [standardDeduction.source, CALIFORNIA_NO_QBI_SOURCE],
  };
  return [...figures, taxableIncome];
}

function describeExemptionCredits(facts: TaxFacts, california: CaliforniaTax): Figure {
  const rates = getRates(facts.taxYear).california;
  const { personalCreditCents, dependentCreditCents, reductionPerExemptionCents } = california;
  const isPhasedOut = reductionPerExemptionCents > 0;
  const describeCredit = (exemptionCount: number, creditDollars: number): string =>
    `${formatCount(exemptionCount, 'exemption')} × ${formatDollars(creditDollars)}` +
    (isPhasedOut ? `, each less a ${formatMoney(reductionPerExemptionCents)} phase-out` : '');
  const personalCount = EXEMPTION_PHASE_OUT.value.personalExemptionCount[facts.filingStatus];
  return {
    label: 'Exemption credits',
    amountCents: california.exemptionCreditCents,
    role: 'deduction',
    explanation: 'A fixed credit for each person on your return. It cannot take the tax below zero.',
    steps: [
      {
        label: 'Personal',
        detail: describeCredit(personalCount, rates.personalExemptionCredit.value),
        amountCents: personalCreditCents,
      },
      ...omitZeroAmounts([
        {
          label: 'Dependents',
          detail: describeCredit(facts.qualifyingChildCount, rates.dependentExemptionCredit.value),
          amountCents: dependentCreditCents,
        },
        {
          label: 'More than your tax',
          amountCents: california.exemptionCreditCents - personalCreditCents - dependentCreditCents,
        },
      ]),
    ],
    sources: [
      rates.personalExemptionCredit.source,
      ...(facts.qualifyingChildCount > 0 ? [rates.dependentExemptionCredit.source] : []),
      ...(isPhasedOut ? [rates.exemptionPhaseOutThreshold.source, EXEMPTION_PHASE_OUT.source] : []),
    ],
  };
}

function describeBehavioralHealthTax(california: CaliforniaTax): Figure {
  const { ratePercent, taxableIncomeThreshold } = BEHAVIORAL_HEALTH_TAX.value;
  const amountCents = california.behavioralHealthTaxCents;
  const detail = `${formatMoney(california.behavioralHealthIncomeCents)} × ${ratePercent}%`;
  return {
    label: 'Behavioral Health Services Tax',
    amountCents,
    explanation: `An extra ${ratePercent}% on taxable income above ${formatDollars(taxableIncomeThreshold)}.`,
    steps: [{ label: 'Income above the threshold', detail, amountCents }],
    sources: [BEHAVIORAL_HEALTH_TAX.source],
  };
}

/** Returns no figures for a non-resident. Otherwise the last figure is the total. */
export function listCaliforniaFigures(taxReturn: TaxReturn): Figure[] {
  const { facts, worksheets } = taxReturn.estimate;
  const { california } = worksheets;
  if (!california) return [];

  const taxFigures: Figure[] = [
    {
      label: 'Tax before credits',
      amountCents: california.bracketTaxCents,
      explanation: `Your ${formatMoney(california.taxableIncomeCents)} of California taxable income fills the brackets from the lowest up.`,
      steps: listBracketSteps(california.bracketSlices),
      sources: [getRates(facts.taxYear).california.brackets.source],
    },
    describeExemptionCredits(facts, california),
    ...omitZeroAmounts([describeBehavioralHealthTax(california)]),
  ];
  const total: Figure = {
    label: 'California tax',
    amountCents: california.totalCents,
    role: 'total',
    explanation:
      'What you owe the Franchise Tax Board for the year, before withholding and estimated payments.',
    steps: taxFigures.map(toStep),
    sources: listDistinctSources(taxFigures),
  };
  return [...listIncomeFigures(taxReturn, california), ...taxFigures, total];
}
