import type { ReactElement } from 'react';

import { joinDetails } from '@/domain/format';
import { listCategories } from '@/domain/ledger/categories';
import { getTreatment, getTreatmentLabel } from '@/domain/ledger/deductions';
import { getLineNumber } from '@/domain/tax/scheduleCLines';
import { useCollection, useProfile } from '@/store/hooks';

import { getCategoryIcon } from './categoryIcons';
import { OptionSheet, type Option } from './OptionSheet';

/** The categories offered in `year`, each with its Schedule C line. */
export function useCategoryOptions(year: number): Option<string>[] {
  const profile = useProfile(year);
  return listCategories(useCollection('categories'), profile.isCaliforniaLlc).map((category) => ({
    value: category.id,
    label: category.name,
    description: joinDetails(
      `Line ${getLineNumber(category.lineId, year)}`,
      getTreatmentLabel(getTreatment(category, profile)),
    ),
    ...getCategoryIcon(category.id),
  }));
}

interface CategorySheetProps {
  year: number;
  categoryId: string | null;
  onSelect: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ year, categoryId, ...handlers }: CategorySheetProps): ReactElement {
  return (
    <OptionSheet
      title="Category"
      options={useCategoryOptions(year)}
      selectedValue={categoryId ?? ''}
      {...handlers}
    />
  );
}
