import { useState, type ReactElement } from 'react';

import { getYear } from '@/domain/dates';
import { listYearsWithEntries } from '@/domain/ledger/books';
import { hasRates, TAX_YEARS } from '@/domain/tax/rates';
import { useAppStore, useSelectedYear } from '@/store/hooks';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';
import { useWriteAction } from './useWriteAction';

export function YearSelector(): ReactElement {
  const store = useAppStore();
  const selectedYear = useSelectedYear();
  const runWrite = useWriteAction();
  const [isOpen, setIsOpen] = useState(false);

  function listOptions(): Option<number>[] {
    const { books, today } = store.getState();
    const years = new Set([...TAX_YEARS, ...listYearsWithEntries(books), getYear(today), selectedYear]);
    return [...years]
      .sort((left, right) => right - left)
      .map((year) => ({
        value: year,
        label: String(year),
        description: hasRates(year) ? undefined : 'Entries only, no tax estimate',
      }));
  }

  return (
    <>
      <Chip
        label={String(selectedYear)}
        accessibilityLabel={`Tax year ${selectedYear}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Tax year"
          options={listOptions()}
          selectedValue={selectedYear}
          onSelect={(year) => runWrite(() => store.updatePreferences({ selectedYear: year }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
