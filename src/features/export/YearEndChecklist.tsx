import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { IsoDate } from '@/domain/dates';
import { formatCount, formatDate, formatMoney } from '@/domain/format';
import { JURISDICTION_LABELS } from '@/domain/tax/quarterlies/installments';
import { computeChecklist, type UnpaidInstallment } from '@/domain/yearEnd/checklist';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useToday } from '@/store/hooks';

interface ChecklistItem {
  icon: IconName;
  isDone: boolean;
  doneTitle: string;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function describeDueDate([first]: readonly UnpaidInstallment[], today: IsoDate): string {
  if (!first) return '';
  if (first.dueDate === today) return 'Fourth payment is due today';
  return `Fourth payment ${first.dueDate < today ? 'was' : 'is'} due ${formatDate(first.dueDate)}`;
}

function useChecklistItems(year: number): ChecklistItem[] {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const { pendingDraftCount, missingPurposeCount, missingFormCount, unpaidInstallments } = computeChecklist(
    useBooks(),
    year,
    today,
  );
  const items: ChecklistItem[] = [
    {
      icon: 'file-tray-full-outline',
      isDone: pendingDraftCount === 0,
      doneTitle: `No ${year} drafts waiting`,
      title: `${formatCount(pendingDraftCount, 'draft')} from ${year} to review`,
      subtitle: 'Left out until you confirm',
      onPress: () => navigate('Drafts'),
    },
    {
      icon: 'car-outline',
      isDone: missingPurposeCount === 0,
      doneTitle: 'No trip lacks a purpose',
      title: `${formatCount(missingPurposeCount, 'trip')} without a purpose`,
      subtitle: 'The IRS expects one for each trip',
      onPress: () => navigate('MissingPurposes'),
    },
    {
      icon: 'documents-outline',
      isDone: missingFormCount === 0,
      doneTitle: 'No expected 1099 is missing',
      title: `${formatCount(missingFormCount, 'expected 1099')} missing`,
      subtitle: 'Mark each one when it arrives',
      onPress: () => navigate('Reconciliation'),
    },
  ];
  if (!unpaidInstallments) return items;
  const amounts = unpaidInstallments.map(
    ({ jurisdiction, outstandingRequiredCents }) =>
      `${JURISDICTION_LABELS[jurisdiction]}: at least ${formatMoney(outstandingRequiredCents)}`,
  );
  const paymentItem: ChecklistItem = {
    icon: 'calendar-outline',
    isDone: unpaidInstallments.length === 0,
    doneTitle: 'Required payments are covered',
    title: describeDueDate(unpaidInstallments, today),
    subtitle: amounts.join('\n'),
    onPress: () => navigate('Quarterlies', { year }),
  };
  return [...items, paymentItem];
}

export function YearEndChecklist({ year }: { year: number }): ReactElement {
  const items = useChecklistItems(year);
  const doneCount = items.filter((item) => item.isDone).length;
  return (
    <Section title="Before you send it" detail={`${doneCount} of ${items.length} done`} isProminent>
      <ListCard>
        {items.map(({ isDone, doneTitle, ...rowProps }) =>
          isDone ? (
            <ListRow key={doneTitle} icon="checkmark" tone="positive" title={doneTitle} titleVariant="body" />
          ) : (
            <ListRow key={doneTitle} {...rowProps} tone="accent" hasChevron />
          ),
        )}
      </ListCard>
    </Section>
  );
}
