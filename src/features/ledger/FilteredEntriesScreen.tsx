import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { searchLedger } from '@/domain/ledger/search';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';

import { EntryList } from './EntryList';

export function FilteredEntriesScreen(): ReactElement {
  const { title, filter } = useRouteParams<'FilteredEntries'>();
  const navigation = useAppNavigation();
  const books = useBooks();
  const year = useSelectedYear();
  const entries = useMemo(() => searchLedger(books, year, filter), [books, year, filter]);
  return (
    <Screen title={`${title}, ${year}`} isScrollable={false}>
      <EntryList
        entries={entries}
        emptyState={
          <EmptyState
            icon="list-outline"
            title="No entries here"
            message={`Nothing in your ${year} books belongs here.`}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
