import { negateCents, omitZeroAmounts, type Figure, type Step } from './figure';
import { formatMoney, formatShortMoney, joinDetails } from '../../format';
import { JURISDICTION_LABELS, type PaymentPlan } from '../quarterlies/installments';
import { ESTIMATED_TAX_RULES } from '../quarterlies/safeHarbor';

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

function listPriorYearSteps({ year, safeHarbor: { priorYear, priorYearOption } }: PaymentPlan): Step[] {
  if (!priorYearOption || !('taxCents' in priorYear)) return [];
  const step = {
    label: `${priorYearOption.percent}% of your ${year - 1} tax`,
    detail: joinDetails(
      `${formatMoney(priorYear.taxCents)}, ${priorYear.origin === 'entered' ? 'as you entered it' : `from your ${year - 1} books`}`,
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

export function describeSafeHarbor(plan: PaymentPlan): Figure {
  const { year, jurisdiction, safeHarbor } = plan;
  const rule = ESTIMATED_TAX_RULES[jurisdiction];
  const percent = rule.value.currentYearPercent;
  return {
    label: `${JURISDICTION_LABELS[jurisdiction]} safe harbor`,
    caption: describeWinningRule(plan),
    amountCents: safeHarbor.requiredCents,
    explanation: explainRule(plan),
    steps: [
      {
        label: `${percent}% of your ${year} tax`,
        detail: `${formatMoney(safeHarbor.current.taxCents)} for the full year × ${percent}%`,
        amountCents: safeHarbor.currentYearCents,
      },
      ...listPriorYearSteps(plan),
      ...omitZeroAmounts([
        { label: 'Withholding', amountCents: negateCents(safeHarbor.current.withholdingCents) },
      ]),
    ],
    sources: [rule.source],
  };
}
