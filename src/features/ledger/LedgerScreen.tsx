import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { InsetInput } from '@/components/TextInput';
import type { EntryKind } from '@/domain/ledger/records';
import { searchLedger } from '@/domain/ledger/search';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { AddEntryButton } from './AddEntryButton';
import { EntryList } from './EntryList';
import { FilterChips, type ChipFilter } from './FilterChips';
import { MileageSummary } from './MileageSummary';

const SEGMENTS: { value: EntryKind | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
  { value: 'trip', label: 'Trips' },
];

const EMPTY_STATES = {
  all: {
    noun: 'entries',
    message: 'Everything you confirm shows up here, day by day.',
    actionLabel: 'Add an expense',
  },
  expense: {
    noun: 'expenses',
    message: 'Each business expense you confirm lowers your tax.',
    actionLabel: 'Add an expense',
  },
  income: {
    noun: 'income',
    message: 'Add what you were paid to see the tax on it.',
    actionLabel: 'Add income',
  },
  trip: {
    noun: 'trips',
    message: 'Each business mile is deducted at the IRS rate for its date.',
    actionLabel: 'Add a trip',
  },
};

function NoEntriesState({ kind, year }: { kind: EntryKind | undefined; year: number }): ReactElement {
  const navigation = useAppNavigation();
  const { noun, message, actionLabel } = EMPTY_STATES[kind ?? 'all'];
  const { icon, formRoute } = ENTRY_KINDS[kind ?? 'expense'];
  return (
    <EmptyState
      icon={icon}
      title={`No ${noun} in ${year}`}
      message={message}
      action={{ label: actionLabel, onPress: () => navigation.navigate(formRoute) }}
    />
  );
}

export function LedgerScreen(): ReactElement {
  const books = useBooks();
  const year = useSelectedYear();
  const [kind, setKind] = useState<EntryKind>();
  const [query, setQuery] = useState('');
  // Null hides the filter chips.
  const [chipFilter, setChipFilter] = useState<ChipFilter | null>(null);
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(
    () => searchLedger(books, year, { ...chipFilter, kind, query: deferredQuery }),
    [books, year, chipFilter, kind, deferredQuery],
  );
  const isFiltered =
    query.trim() !== '' || Object.values(chipFilter ?? {}).some((value) => value !== undefined);

  function clearFilters(): void {
    setQuery('');
    setChipFilter(null);
  }

  const searchButtons = (
    <View style={styles.searchButtons}>
      {query !== '' && <IconButton icon="close-circle" label="Clear search" onPress={() => setQuery('')} />}
      <IconButton
        icon={chipFilter ? 'options' : 'options-outline'}
        label={chipFilter ? 'Remove filters' : 'Filter'}
        onPress={() => setChipFilter(chipFilter ? null : {})}
      />
    </View>
  );
  const noMatchesState = (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message={`Nothing in ${year} matches your search and filters.`}
      action={{ label: 'Clear search and filters', onPress: clearFilters }}
    />
  );
  return (
    <TabScreen title="Ledger" hasYearSelector headerAction={<AddEntryButton />} isScrollable={false}>
      <View style={styles.controls}>
        <SegmentedControl options={SEGMENTS} value={kind} onChange={setKind} />
        <InsetInput
          aria-label="Search"
          icon="search-outline"
          placeholder="Name, note or amount"
          returnKeyType="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          trailing={searchButtons}
        />
        {chipFilter && <FilterChips year={year} filter={chipFilter} onChange={setChipFilter} />}
      </View>
      <EntryList
        // A different list starts at its top.
        key={`${year} ${kind}`}
        entries={entries}
        showsTripButtons={kind === 'trip'}
        header={kind === 'trip' && !isFiltered ? <MileageSummary year={year} /> : undefined}
        emptyState={isFiltered ? noMatchesState : <NoEntriesState kind={kind} year={year} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: 10 },
  searchButtons: { flexDirection: 'row' },
});
