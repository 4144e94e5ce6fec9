import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { IsoDate } from '@/domain/dates';
import { formatCount, formatDate, formatMoney } from '@/domain/format';
import { computeChecklist, type FourthPayment } from '@/domain/yearEnd/checklist';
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

function describeFourthPayment(
  { dueDate, amountCents, minimumCents }: FourthPayment,
  today: IsoDate,
): string {
  const amount = formatMoney(amountCents);
  if (today > dueDate) return `${amount} was due by ${formatDate(dueDate)}`;
  const deadline = `${amount} by ${formatDate(dueDate)}`;
  if (minimumCents === amountCents) return deadline;
  return `${deadline}\n${minimumCents === 0 ? 'It can wait for your return' : `At least ${formatMoney(minimumCents)} is required`}`;
}

function useChecklistItems(year: number): ChecklistItem[] {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const { pendingDraftCount, missingPurposeCount, missingFormCount, vehicleStatus, fourthPayment } =
    computeChecklist(useBooks(), year, today);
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
      doneTitle: 'Every trip has a purpose',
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
  if (vehicleStatus !== 'notNeeded') {
    items.push({
      icon: 'speedometer-outline',
      isDone: vehicleStatus === 'answered',
      doneTitle: 'Vehicle details added',
      title: 'Add your vehicle details',
      subtitle: 'Schedule C asks for them',
      onPress: () => navigate('VehicleUse'),
    });
  }
  if (fourthPayment) {
    items.push({
      icon: 'calendar-outline',
      isDone: fourthPayment.amountCents === 0,
      doneTitle: 'No fourth payment left to make',
      title: 'Fourth estimated payment',
      subtitle: describeFourthPayment(fourthPayment, today),
      onPress: () => navigate('Quarterlies', { year }),
    });
  }
  return items;
}

export function YearEndChecklist({ year }: { year: number }): ReactElement {
  const items = useChecklistItems(year);
  const doneCount = items.filter((item) => item.isDone).length;
  return (
    <Section title="Before you send it" detail={`${doneCount} of ${items.length} done`} isProminent>
      <ListCard>
        {items.map(({ isDone, doneTitle, ...rowProps }) =>
          isDone ? (
            <ListRow
              key={doneTitle}
              icon="checkmark"
              tone="positive"
              title={doneTitle}
              titleVariant="body"
              hasChevron
              onPress={rowProps.onPress}
            />
          ) : (
            <ListRow key={doneTitle} {...rowProps} tone="accent" hasChevron />
          ),
        )}
      </ListCard>
    </Section>
  );
}
