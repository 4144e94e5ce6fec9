import { useState, type ReactElement } from 'react';

import { useCategoryOptions } from '@/components/CategorySheet';
import { Chip, ChipGroup } from '@/components/Chip';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { MONTH_NAMES } from '@/domain/format';
import type { LedgerFilter } from '@/domain/ledger/search';
import { sortByName } from '@/domain/text';
import { useCollection } from '@/store/hooks';

export type ChipFilter = Pick<LedgerFilter, 'categoryId' | 'clientId' | 'monthIndex'>;

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label} filter, ${selectedLabel ?? 'any'}`}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: `Any ${label.toLowerCase()}` }, ...options]}
          selectedValue={value ?? null}
          onSelect={(selectedValue) => onChange(selectedValue ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterChips({
  year,
  filter,
  onChange,
}: {
  year: number;
  filter: ChipFilter;
  onChange: (filter: ChipFilter) => void;
}): ReactElement {
  const categoryOptions = useCategoryOptions(year);
  const clientOptions = sortByName(useCollection('clients').values()).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const monthOptions = MONTH_NAMES.map((label, value) => ({ value, label }));
  return (
    <ChipGroup>
      <FilterChip
        label="Category"
        options={categoryOptions}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
      <FilterChip
        label="Client"
        options={clientOptions}
        value={filter.clientId}
        onChange={(clientId) => onChange({ ...filter, clientId })}
      />
      <FilterChip
        label="Month"
        options={monthOptions}
        value={filter.monthIndex}
        onChange={(monthIndex) => onChange({ ...filter, monthIndex })}
      />
    </ChipGroup>
  );
}
