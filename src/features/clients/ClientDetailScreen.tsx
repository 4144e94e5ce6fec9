import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { searchLedger } from '@/domain/ledger/search';
import { EntryList } from '@/features/ledger/EntryList';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';

import { ProfitCard } from './ProfitCard';
import { useClientProfits } from './useClientProfits';

export function ClientDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'ClientDetail'>();
  const books = useBooks();
  const year = useSelectedYear();
  const profit = useClientProfits(year).find(({ client }) => client.id === id);
  const entries = useMemo(() => searchLedger(books, year, { clientId: id }), [books, year, id]);

  if (!profit) {
    return (
      <Screen title="Client">
        <EmptyState
          icon="briefcase-outline"
          title="This client was removed"
          message="Its entries are still in your books."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={profit.client.name}
      isScrollable={false}
      hasDisclaimer
      headerAction={
        <Button label="Edit" variant="plain" onPress={() => navigation.navigate('ClientForm', { id })} />
      }
    >
      <EntryList
        entries={entries}
        header={<ProfitCard label={`Profit in ${year}`} totals={profit} />}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title={`No entries in ${year}`}
            message="Choose this client on income, an expense or a trip, and it appears here."
            action={{ label: 'Add income', onPress: () => navigation.navigate('IncomeForm') }}
          />
        }
      />
    </Screen>
  );
}
