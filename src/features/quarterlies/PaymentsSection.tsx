import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatDate, formatMoney } from '@/domain/format';
import { JURISDICTION_LABELS, listPayments } from '@/domain/tax/quarterlies/installments';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useToday } from '@/store/hooks';

/** Includes California payments of a non-resident, so that they can still be edited or deleted. */
export function PaymentsSection({ year }: { year: number }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const payments = listPayments(useBooks(), year);
  if (payments.length === 0) return null;
  return (
    <Section title="Your payments">
      <ListCard>
        {payments.reverse().map((payment) => (
          <ListRow
            key={payment.id}
            title={`${JURISDICTION_LABELS[payment.jurisdiction]} Q${payment.quarter}`}
            subtitle={`${payment.date > today ? 'Scheduled for' : 'Paid'} ${formatDate(payment.date)}`}
            value={formatMoney(payment.amountCents)}
            hasChevron
            onPress={() => navigation.navigate('PaymentForm', { payment })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
