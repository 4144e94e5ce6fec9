import type { ComponentProps, ReactElement } from 'react';

import { StatusLabel } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { SourceRow } from '@/components/SourceControls';
import { getYear } from '@/domain/dates';
import { formatDate, formatMonthDay, formatShortMoney, joinDetails } from '@/domain/format';
import { isProvisional } from '@/domain/tax/figures/figure';
import { describeInstallment } from '@/domain/tax/figures/installmentFigures';
import { describeSafeHarbor } from '@/domain/tax/figures/safeHarborFigure';
import {
  JURISDICTION_LABELS,
  type Installment,
  type PaymentPlan,
} from '@/domain/tax/quarterlies/installments';
import { useAppNavigation } from '@/navigation/hooks';

function getStatusLabel(installment: Installment): ComponentProps<typeof StatusLabel> {
  const { status, isLate, amountCents, outstandingCents } = installment;
  switch (status) {
    case 'paid':
      if (isLate) return { label: 'Paid late', icon: 'checkmark-circle', tone: 'accent' };
      return {
        label: outstandingCents > 0 ? 'Min. paid' : 'Paid',
        icon: 'checkmark-circle',
        tone: 'positive',
      };
    case 'overdue':
      return { label: 'Overdue', icon: 'alert-circle', tone: 'negative' };
    case 'upcoming':
      return { label: 'Upcoming', icon: 'time', tone: 'accent' };
    case 'notRequired':
      return { label: amountCents > 0 ? 'Optional' : 'Nothing due', icon: 'remove-circle' };
  }
}

function InstallmentRow({
  plan,
  installment,
}: {
  plan: PaymentPlan;
  installment: Installment;
}): ReactElement {
  const navigation = useAppNavigation();
  const { year: taxYear, jurisdiction } = plan;
  const { quarter, dueDate, amountCents, requiredCents, paidCents } = installment;
  const dateText = getYear(dueDate) === taxYear ? formatMonthDay(dueDate) : formatDate(dueDate);
  const isCoveredByOtherQuarters = installment.status === 'paid' && paidCents === 0;
  const paidText = isCoveredByOtherQuarters ? 'covered' : `paid\u00A0${formatShortMoney(paidCents)}`;
  const details = joinDetails(`Required ${formatShortMoney(requiredCents)}`, paidText);
  return (
    <SourceRow
      figure={describeInstallment(plan, installment)}
      action={{
        label: `Add a payment for Q${quarter}`,
        onPress: () => navigation.navigate('PaymentForm', { period: { taxYear, jurisdiction, quarter } }),
      }}
      title={`Q${quarter} · ${dateText}`}
      subtitle={amountCents > 0 || paidCents > 0 ? details : undefined}
      value={formatShortMoney(amountCents)}
      valueCaption={<StatusLabel {...getStatusLabel(installment)} />}
    />
  );
}

export function InstallmentSection({ plan }: { plan: PaymentPlan }): ReactElement {
  const percents = plan.installments.map(({ sharePercent }) => sharePercent);
  const split = new Set(percents).size === 1 ? `${percents[0]}% each` : percents.join(' / ');
  const title = JURISDICTION_LABELS[plan.jurisdiction];
  return (
    <Section
      title={title}
      detail={joinDetails(isProvisional(describeSafeHarbor(plan)) && 'Provisional', split)}
    >
      <ListCard aria-label={`${title} installments`}>
        {plan.installments.map((installment) => (
          <InstallmentRow key={installment.quarter} plan={plan} installment={installment} />
        ))}
      </ListCard>
    </Section>
  );
}
