import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { formatShortMoney, joinDetails } from '@/domain/format';
import type { NextPayment } from '@/domain/tax/quarterlies/nextPayment';
import { useToday } from '@/store/hooks';

import { DateTile } from './DateTile';
import { useOpenQuarterlies } from './useOpenQuarterlies';

const QUARTER_LABELS = { 1: 'First payment', 2: 'Second payment', 3: 'Third payment', 4: 'Last payment' };

function describeTimeLeft(today: IsoDate, dueDate: IsoDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** Rows for a `ListCard`. */
export function NextPaymentRows({ payments }: { payments: readonly NextPayment[] }): ReactElement[] {
  const today = useToday();
  const openQuarterlies = useOpenQuarterlies();
  return payments.map(({ year, quarter, dueDate, amountCents, minimumCents, overdueCents }) => (
    <ListRow
      key={year}
      leading={<DateTile date={dueDate} tone={overdueCents > 0 ? 'negative' : 'accent'} />}
      title={`${formatShortMoney(amountCents)} due ${describeTimeLeft(today, dueDate)}`}
      subtitle={joinDetails(
        `${quarter ? QUARTER_LABELS[quarter] : 'Balance'} for ${year}`,
        overdueCents > 0 && `includes ${formatShortMoney(overdueCents)} overdue`,
        quarter !== null && minimumCents === 0 && 'optional',
      )}
      hasChevron
      onPress={() => openQuarterlies(year)}
    />
  ));
}
