import { negateCents, omitZeroAmounts, type Figure, type Step } from './figure';
import { formatMoney, formatShortMoney, joinDetails } from '../../format';
import type { Cents } from '../../money';
import { JURISDICTION_LABELS, type PaymentPlan } from '../quarterlies/installments';
import { ESTIMATED_TAX_RULES } from '../quarterlies/safeHarbor';
import { getRates } from '../rates';
import type { Source } from '../rates/types';

/** Names the rule that set the required amount, such as "110% of your 2025 tax". */
export function describeWinningRule({ year, jurisdiction, safeHarbor }: PaymentPlan): string {
  switch (safeHarbor.rule) {
    case 'belowFloor':
      return `No payments required under ${formatShortMoney(safeHarbor.floorCents)}`;
    case 'priorYear':
      return `${safeHarbor.priorYearOption?.percent}% of your ${year - 1} tax`;
    case 'currentYear':
      return `${ESTIMATED_TAX_RULES[jurisdiction].value.currentYearPercent}% of your ${year} tax`;
  }
}

function describeOrigin({ safeHarbor }: PaymentPlan): string {
  return safeHarbor.priorYear.origin === 'entered' ? 'as you entered it' : 'from your books';
}

function listPriorYearSteps(plan: PaymentPlan): Step[] {
  const { priorYear, priorYearOption } = plan.safeHarbor;
  if (!priorYearOption || !('taxCents' in priorYear)) return [];
  const step = {
    label: `${priorYearOption.percent}% of your ${plan.year - 1} tax`,
    detail: joinDetails(
      `${formatMoney(priorYear.taxCents)}, ${describeOrigin(plan)}`,
      priorYear.agiCents === null
        ? 'Add that year’s AGI to see if 100% is enough'
        : `AGI ${formatMoney(priorYear.agiCents)}`,
    ),
    amountCents: priorYearOption.amountCents,
  };
  return [step];
}

function explainRule({ year, jurisdiction, safeHarbor }: PaymentPlan): string {
  const purpose = 'The least you can pay on time during the year without a penalty.';
  if (safeHarbor.rule === 'belowFloor') {
    const years = jurisdiction === 'california' ? 'this year’s or last year’s' : 'the year’s';
    return `There is no penalty when ${years} tax after withholding is under ${formatShortMoney(safeHarbor.floorCents)}. Any tax is still due with your return.`;
  }
  if (safeHarbor.isPriorYearBarred)
    return `${purpose} At your income, California does not allow last year’s tax as the measure.`;
  if (!safeHarbor.priorYearOption)
    return `${purpose} Add your ${year - 1} tax to your tax profile: it may lower this.`;
  return `${purpose} It is the smaller of these two amounts, minus withholding.`;
}

/** The tax for the full year, less withholding. */
export function listNetTaxSteps({ year, jurisdiction, safeHarbor: { current } }: PaymentPlan): Step[] {
  return [
    { label: `${JURISDICTION_LABELS[jurisdiction]} tax for ${year}`, amountCents: current.taxCents },
    ...listWithholdingSteps(current.withholdingCents),
  ];
}

function listWithholdingSteps(withholdingCents: Cents): Step[] {
  return omitZeroAmounts([{ label: 'Withholding', amountCents: negateCents(withholdingCents) }]);
}

function listFloorSteps(plan: PaymentPlan): Step[] {
  const { current, priorYear, floorCents } = plan.safeHarbor;
  const isCurrentYearBelowFloor = current.taxCents - current.withholdingCents < floorCents;
  if (isCurrentYearBelowFloor || !('taxCents' in priorYear)) return listNetTaxSteps(plan);
  return [
    { label: `Your ${plan.year - 1} tax`, detail: describeOrigin(plan), amountCents: priorYear.taxCents },
    ...listWithholdingSteps(priorYear.withholdingCents),
  ];
}

function listComparisonSteps(plan: PaymentPlan): Step[] {
  const { year, jurisdiction, safeHarbor } = plan;
  const percent = ESTIMATED_TAX_RULES[jurisdiction].value.currentYearPercent;
  return [
    {
      label: `${percent}% of your ${year} tax`,
      detail: `${formatMoney(safeHarbor.current.taxCents)} for the full year × ${percent}%`,
      amountCents: safeHarbor.currentYearCents,
    },
    ...listPriorYearSteps(plan),
    ...listWithholdingSteps(safeHarbor.current.withholdingCents),
  ];
}

/** Includes the tax brackets when they are provisional, which makes every amount of the plan provisional. */
export function listPlanSources({ year, jurisdiction }: PaymentPlan): Source[] {
  const bracketSource = getRates(year)[jurisdiction].brackets.source;
  return [
    ESTIMATED_TAX_RULES[jurisdiction].source,
    ...(bracketSource.provisionalReason ? [bracketSource] : []),
  ];
}

export function describeSafeHarbor(plan: PaymentPlan): Figure {
  const { rule, requiredCents } = plan.safeHarbor;
  return {
    label: `${JURISDICTION_LABELS[plan.jurisdiction]} safe harbor`,
    caption: describeWinningRule(plan) + (rule === 'priorYear' ? `, ${describeOrigin(plan)}` : ''),
    amountCents: requiredCents,
    explanation: explainRule(plan),
    steps: rule === 'belowFloor' ? listFloorSteps(plan) : listComparisonSteps(plan),
    sources: listPlanSources(plan),
  };
}
