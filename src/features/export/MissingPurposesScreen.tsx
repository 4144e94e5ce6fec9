import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { formatMiles, formatWeekdayDate } from '@/domain/format';
import { formatRoute } from '@/domain/ledger/mileage';
import { listTripsWithoutPurpose } from '@/domain/yearEnd/checklist';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';

export function MissingPurposesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const trips = listTripsWithoutPurpose(useBooks(), year);
  return (
    <Screen title="Trip purposes" isScrollable={false}>
      <CardList
        items={trips}
        getKey={(trip) => trip.id}
        renderRow={(trip) => (
          <ListRow
            icon="car-outline"
            title={formatRoute(trip)}
            subtitle={formatWeekdayDate(trip.date)}
            value={`${formatMiles(trip.miles)} mi`}
            isSingleLine
            hasChevron
            onPress={() => navigation.navigate('TripForm', { id: trip.id })}
          />
        )}
        header={
          trips.length > 0 && (
            <Footnote>The IRS expects a business purpose for each trip. Tap a trip to add one.</Footnote>
          )
        }
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="positive"
            title="All trips have a purpose"
            message={`Your ${year} mileage log is ready for your accountant.`}
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
