import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FigureCard, SourceRow } from '@/components/SourceControls';
import { useOpenUrl } from '@/components/SourceSheet';
import { formatShortMoney } from '@/domain/format';
import {
  describeNextPayment,
  describePaymentShare,
  describeSettledYear,
} from '@/domain/tax/figures/nextPaymentFigures';
import { AGENCIES } from '@/domain/tax/quarterlies/agencies';
import type { PaymentPlan } from '@/domain/tax/quarterlies/installments';
import { findNextPayment, type NextPayment } from '@/domain/tax/quarterlies/nextPayment';
import { useToday } from '@/store/hooks';

function AgencyRows({ payment }: { payment: NextPayment }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {payment.shares.map((share) => {
        const figure = describePaymentShare(payment, share);
        const { paymentSiteName, paymentUrl } = AGENCIES[share.plan.jurisdiction];
        return (
          <SourceRow
            key={paymentUrl}
            figure={figure}
            action={{ label: `Open ${paymentSiteName}`, onPress: () => openUrl(paymentUrl) }}
            title={figure.label}
            titleColor="primary"
            subtitle={figure.caption}
            value={formatShortMoney(figure.amountCents)}
          />
        );
      })}
    </ListCard>
  );
}

/** The amount to pay next, and who gets each part of it. */
export function NextPaymentSummary({ year, plans }: { year: number; plans: PaymentPlan[] }): ReactElement {
  const today = useToday();
  const payment = findNextPayment(plans, today);
  if (!payment) return <FigureCard figure={describeSettledYear(year, plans)} />;
  return (
    <>
      <FigureCard figure={describeNextPayment(payment, today)} />
      {payment.dueDate >= today && <AgencyRows payment={payment} />}
    </>
  );
}
