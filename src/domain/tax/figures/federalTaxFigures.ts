import { formatCount, formatDollars, formatMoney, formatShortMoney } from '../../format';
import { applyPercent } from '../../money';
import type { TaxEstimate } from '../estimateTax';
import { getRates } from '../rates';
import {
  ADDITIONAL_MEDICARE_TAX,
  CHILD_CREDIT_PHASE_OUT,
  SELF_EMPLOYMENT_TAX,
} from '../rates/federalConstants';
import { getWages } from '../taxInput';
import { listBracketSteps } from './bracketSteps';
import { listDistinctSources, negateCents, omitZeroAmounts, toStep, type Figure, type Step } from './figure';

function listSelfEmploymentSteps({ facts, worksheets: { selfEmployment } }: TaxEstimate): Step[] {
  const rule = SELF_EMPLOYMENT_TAX.value;
  const netEarnings = {
    label: 'Net earnings',
    detail: `${formatMoney(selfEmployment.profitCents)} profit × ${rule.netEarningsPercent}%`,
    amountCents: applyPercent(selfEmployment.profitCents, rule.netEarningsPercent),
  };
  if (selfEmployment.netEarningsCents === 0) {
    const detail = `Net earnings under ${formatDollars(rule.minimumNetEarnings)} owe none`;
    return [netEarnings, { label: 'Social Security and Medicare', detail, amountCents: 0 }];
  }
  const wageBase = formatDollars(getRates(facts.taxYear).federal.socialSecurityWageBase.value);
  const wagesNote =
    facts.w2WagesCents > 0 ? `, less your ${formatShortMoney(facts.w2WagesCents)} of wages` : '';
  return [
    netEarnings,
    {
      label: 'Social Security',
      detail: `${rule.socialSecurityRatePercent}% of ${formatMoney(selfEmployment.socialSecurityEarningsCents)}, up to the ${wageBase} wage base${wagesNote}`,
      amountCents: selfEmployment.socialSecurityCents,
    },
    {
      label: 'Medicare',
      detail: `${rule.medicareRatePercent}%, no limit`,
      amountCents: selfEmployment.medicareCents,
    },
  ];
}

function describeSelfEmploymentTax(estimate: TaxEstimate): Figure {
  return {
    label: 'Self-employment tax',
    caption: 'Schedule SE',
    amountCents: estimate.selfEmploymentTaxCents,
    explanation: 'Social Security and Medicare for people who work for themselves.',
    steps: listSelfEmploymentSteps(estimate),
    sources: [
      SELF_EMPLOYMENT_TAX.source,
      getRates(estimate.facts.taxYear).federal.socialSecurityWageBase.source,
    ],
  };
}

function describeAdditionalMedicareTax({ facts, worksheets }: TaxEstimate): Figure {
  const { ratePercent, threshold } = ADDITIONAL_MEDICARE_TAX.value;
  const { excessCents, totalCents } = worksheets.additionalMedicare;
  const earningsCents = getWages(facts) + worksheets.selfEmployment.netEarningsCents;
  return {
    label: 'Additional Medicare Tax',
    caption: 'Form 8959',
    amountCents: totalCents,
    explanation: `An extra ${ratePercent}% on high earnings from wages and self-employment.`,
    steps: [
      {
        label: 'Earnings above the threshold',
        detail: `${formatMoney(earningsCents)} − ${formatDollars(threshold[facts.filingStatus])}`,
        amountCents: excessCents,
      },
      { label: 'Tax', detail: `${formatMoney(excessCents)} × ${ratePercent}%`, amountCents: totalCents },
    ],
    sources: [ADDITIONAL_MEDICARE_TAX.source],
  };
}

function describeIncomeTax({
  facts,
  worksheets,
  federalIncomeTaxCents,
  taxableIncomeCents,
}: TaxEstimate): Figure {
  return {
    label: 'Federal income tax',
    amountCents: federalIncomeTaxCents,
    explanation: `Your ${formatMoney(taxableIncomeCents)} of taxable income fills the brackets from the lowest up. A filed return uses tables below $100,000 and can differ by a few dollars.`,
    steps: listBracketSteps(worksheets.bracketSlices),
    sources: [getRates(facts.taxYear).federal.brackets.source],
  };
}

function describeChildCredit({ facts, worksheets: { childCredit } }: TaxEstimate): Figure {
  const perChild = getRates(facts.taxYear).federal.childTaxCredit;
  const threshold = formatDollars(CHILD_CREDIT_PHASE_OUT.value.threshold[facts.filingStatus]);
  const children = formatCount(facts.qualifyingChildCount, 'child', 'children');
  return {
    label: 'Child tax credit',
    caption: children,
    amountCents: childCredit.creditCents,
    role: 'deduction',
    explanation: 'It lowers income tax, but not below zero. Any refundable part is not included.',
    steps: omitZeroAmounts([
      {
        label: 'Full credit',
        detail: `${children} × ${formatDollars(perChild.value)}`,
        amountCents: childCredit.maximumCents,
      },
      {
        label: 'Phase-out',
        detail: `For income above ${threshold}`,
        amountCents: negateCents(childCredit.phaseOutCents),
      },
      {
        label: 'More than your income tax',
        amountCents: childCredit.creditCents + childCredit.phaseOutCents - childCredit.maximumCents,
      },
    ]),
    sources: [perChild.source, CHILD_CREDIT_PHASE_OUT.source],
  };
}

/** Returns each federal tax and credit. The last figure is their total. */
export function listFederalTaxFigures(estimate: TaxEstimate): Figure[] {
  const figures = [
    describeIncomeTax(estimate),
    ...(estimate.facts.qualifyingChildCount > 0 ? [describeChildCredit(estimate)] : []),
    describeSelfEmploymentTax(estimate),
    ...omitZeroAmounts([describeAdditionalMedicareTax(estimate)]),
  ];
  const total: Figure = {
    label: 'Total federal tax',
    amountCents: estimate.federalTaxCents,
    role: 'total',
    explanation: 'What you owe the IRS for the year, before withholding and estimated payments.',
    steps: figures.map(toStep),
    sources: listDistinctSources(figures),
  };
  return [...figures, total];
}
