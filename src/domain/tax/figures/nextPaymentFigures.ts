import { listDistinctSources, toStep, type Figure } from './figure';
import {
  describeBalance,
  describeShareOfTarget,
  listInstallmentSources,
  listPaymentSteps,
} from './installmentFigures';
import { getYear, type IsoDate } from '../../dates';
import { formatDate, formatShortMoney, formatWeekdayDate, joinDetails } from '../../format';
import { sumBy } from '../../money';
import { AGENCIES } from '../quarterlies/agencies';
import type { PaymentPlan } from '../quarterlies/installments';
import type { NextPayment, PaymentShare } from '../quarterlies/nextPayment';

const LATE_EXPLANATION =
  'Penalties and interest are not included. If most of your income came late in the year, the annualized method on Form 2210 can reduce them.';

function describeDeadline(payment: NextPayment, today: IsoDate): string {
  const { year, quarter, dueDate, shares, hasLateInstallment } = payment;
  if (dueDate < today) return `Balance that was due ${formatDate(dueDate)}`;
  const dateText = getYear(dueDate) === getYear(today) ? formatWeekdayDate(dueDate) : formatDate(dueDate);
  if (quarter === null) return `Pay with your return by ${dateText}`;
  const settlesYear = quarter === 4 && shares.every(({ plan }) => plan.target === 'fullEstimate');
  if (!settlesYear) return `Pay by ${dateText}`;
  return `Pay by ${dateText} to ${hasLateInstallment ? `cover your ${year} tax` : 'owe nothing in April'}`;
}

/** Says that a payment avoids a penalty only while every earlier installment was on time. */
function describeMinimum(payment: NextPayment, today: IsoDate): string {
  const { amountCents, minimumCents, overdueCents, hasLateInstallment } = payment;
  const minimum = formatShortMoney(minimumCents);
  if (payment.dueDate < today) return 'Anything you paid with your return isn’t counted here';
  if (overdueCents > 0) {
    const overdueText = `${formatShortMoney(overdueCents)} is overdue, so pay that now to limit a penalty.`;
    return minimumCents > overdueCents ? `${overdueText} The minimum in all is ${minimum}.` : overdueText;
  }
  if (payment.quarter === null) return 'No more quarterly payments are required';
  if (minimumCents === 0) return 'No more is required now, so this can wait';
  const outcome = hasLateInstallment ? 'avoids adding to a penalty for paying late' : 'avoids a penalty';
  return minimumCents < amountCents ? `At least ${minimum} ${outcome}` : `Paying this on time ${outcome}`;
}

function describeShareMinimum({ amountCents, minimumCents, overdueCents }: PaymentShare): string | undefined {
  const isPartlyRequired = minimumCents > overdueCents && minimumCents < amountCents;
  return (
    joinDetails(
      isPartlyRequired && `At least ${formatShortMoney(minimumCents)}`,
      overdueCents > 0 && `${formatShortMoney(overdueCents)} overdue`,
    ) || undefined
  );
}

/** The part of `payment` that goes to one agency. */
export function describePaymentShare({ quarter, year }: NextPayment, share: PaymentShare): Figure {
  const { plan, amountCents } = share;
  const agency = AGENCIES[plan.jurisdiction];
  const summary = { label: `Pay ${agency.name}`, caption: describeShareMinimum(share), amountCents };
  if (quarter === null) {
    const balance = describeBalance(plan);
    const instruction = `On ${agency.paymentSiteName}, apply it to ${year}.`;
    return { ...balance, ...summary, explanation: `${balance.explanation} ${instruction}` };
  }

  const installments = plan.installments.slice(0, quarter);
  const required = formatShortMoney(sumBy(installments, (installment) => installment.requiredCents));
  const installmentSteps = installments.map((installment) => ({
    label: `Q${installment.quarter}`,
    detail: describeShareOfTarget(plan, installment),
    amountCents: installment.amountCents,
  }));
  return {
    ...summary,
    explanation: `Everything through Q${quarter}, less what you have paid. The minimum is the ${required} required by then, less the same payments. On ${agency.paymentSiteName}, choose estimated tax for ${year}. Then add the payment here.`,
    steps: [...installmentSteps, ...listPaymentSteps(plan)],
    sources: listInstallmentSources(plan),
  };
}

export function describeNextPayment(payment: NextPayment, today: IsoDate): Figure {
  const { year, quarter } = payment;
  const shareFigures = payment.shares.map((share) => describePaymentShare(payment, share));
  const basis =
    quarter === null
      ? `Your estimated ${year} tax, less withholding and the payments you recorded.`
      : `Your ${year} installments through Q${quarter}, less the payments you recorded. Each agency is paid separately.`;
  return {
    label: describeDeadline(payment, today),
    caption: describeMinimum(payment, today),
    amountCents: payment.amountCents,
    explanation: payment.hasLateInstallment ? `${basis} ${LATE_EXPLANATION}` : basis,
    steps: shareFigures.map(toStep),
    sources: listDistinctSources(shareFigures),
  };
}

/** The headline of a year that has no next payment. */
export function describeSettledYear(year: number, plans: readonly PaymentPlan[]): Figure {
  const balanceFigures = plans.map(describeBalance);
  const hasTax = plans.some((plan) => plan.safeHarbor.current.taxCents > 0);
  return {
    label: `Left to pay for ${year}`,
    caption: hasTax
      ? 'Your payments and withholding cover your estimated tax'
      : 'No tax is estimated. Amounts appear as you add income.',
    amountCents: 0,
    explanation: `Your estimated ${year} tax, less withholding and the payments you recorded.`,
    steps: balanceFigures.map(toStep),
    sources: listDistinctSources(balanceFigures),
  };
}
