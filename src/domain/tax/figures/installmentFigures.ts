import { negateCents, omitZeroAmounts, type Figure, type Step } from './figure';
import { describeWinningRule, listNetTaxSteps, listPlanSources } from './safeHarborFigure';
import { formatDate, formatMoney } from '../../format';
import { JURISDICTION_LABELS, type Installment, type PaymentPlan } from '../quarterlies/installments';
import { getReturnDueDate, RETURN_DUE_DATE_SOURCES } from '../quarterlies/returnDueDate';
import { getRates } from '../rates';
import type { Source } from '../rates/types';

export function listInstallmentSources(plan: PaymentPlan): Source[] {
  return [...listPlanSources(plan), getRates(plan.year)[plan.jurisdiction].dueDates.source];
}

export function listPaymentSteps({ paidCents }: PaymentPlan): Step[] {
  return omitZeroAmounts([{ label: 'Payments you recorded', amountCents: negateCents(paidCents) }]);
}

export function describeShareOfTarget(plan: PaymentPlan, { sharePercent }: Installment): string {
  const targetName = plan.target === 'safeHarbor' ? 'safe harbor' : 'full estimate';
  return `${sharePercent}% of your ${formatMoney(plan.targetCents)} ${targetName}`;
}

function explainStatus(installment: Installment): string {
  const shortfall = formatMoney(installment.outstandingRequiredCents);
  switch (installment.status) {
    case 'paid':
      return installment.isLate
        ? 'Your payments cover the required amount, but not all were on time, so a penalty may apply.'
        : 'Your payments cover the required amount.';
    case 'overdue':
      return `Your payments are ${shortfall} short of what was required by then. A penalty can grow until that is paid.`;
    case 'upcoming':
      return `Counting earlier quarters and your payments, ${shortfall} more is required by then.`;
    case 'notRequired':
      return installment.outstandingRequiredCents > 0
        ? `Nothing new is required, but ${shortfall} is still required for earlier quarters.`
        : 'No payment is required for this quarter.';
  }
}

export function describeInstallment(plan: PaymentPlan, installment: Installment): Figure {
  const { quarter, dueDate, sharePercent, amountCents } = installment;
  return {
    label: `${JURISDICTION_LABELS[plan.jurisdiction]} Q${quarter} ${plan.year}`,
    amountCents,
    explanation: `Due ${formatDate(dueDate)}. ${explainStatus(installment)}`,
    steps: [
      ...(plan.target === 'fullEstimate' ? listNetTaxSteps(plan) : []),
      { label: 'This quarter', detail: describeShareOfTarget(plan, installment), amountCents },
      {
        label: 'Required',
        detail: `${sharePercent}% of ${formatMoney(plan.safeHarbor.requiredCents)} · ${describeWinningRule(plan)}`,
        amountCents: installment.requiredCents,
      },
      {
        label: `Paid for Q${quarter}`,
        detail: 'Payments fill the earliest quarter first',
        amountCents: installment.paidCents,
      },
    ],
    sources: listInstallmentSources(plan),
  };
}

/** The amount is never negative: the label says whether it is a balance or a refund. */
export function describeBalance(plan: PaymentPlan): Figure {
  const { year, jurisdiction, balanceCents } = plan;
  const isRefund = balanceCents < 0;
  return {
    label: `${JURISDICTION_LABELS[jurisdiction]} ${isRefund ? 'refund' : 'balance'}`,
    caption: isRefund ? 'Paid beyond your estimate' : 'If you pay nothing more',
    amountCents: Math.abs(balanceCents),
    explanation: isRefund
      ? `Your payments and withholding are more than your estimated ${year} tax. You claim the difference on your return.`
      : `Your estimated ${year} tax, less what you have paid. The deadline for what is left is ${formatDate(getReturnDueDate(year))}, even with an extension to file.`,
    steps: [...listNetTaxSteps(plan), ...listPaymentSteps(plan)],
    sources: [RETURN_DUE_DATE_SOURCES[jurisdiction], ...listPlanSources(plan)],
  };
}
