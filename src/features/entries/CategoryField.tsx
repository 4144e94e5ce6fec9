import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getCategoryIcon } from '@/components/categoryIcons';
import { CategorySheet } from '@/components/CategorySheet';
import { Chip, ChipGroup } from '@/components/Chip';
import { FieldError } from '@/components/form/FieldRow';
import { SectionHeader } from '@/components/Section';
import { getCategory, getScheduleCLine } from '@/domain/ledger/categories';
import { listRecentCategoryIds } from '@/domain/ledger/recents';
import { useCollection } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

const DEFAULT_CATEGORY_IDS = ['supplies', 'meals', 'software'];
const CHIP_COUNT = 3;

/** Edits the form's `categoryId`: the most recent categories as chips, and all of them in a sheet. */
export function CategoryField({ year }: { year: number }): ReactElement {
  const [{ value: categoryId }, , { setValue }] = useField<string | null>('categoryId');
  const userCategories = useCollection('categories');
  const recentIds = listRecentCategoryIds(useCollection('expenses'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const frequentIds = [...new Set([...recentIds, ...DEFAULT_CATEGORY_IDS])].slice(0, CHIP_COUNT);
  const chipIds =
    categoryId === null || frequentIds.includes(categoryId)
      ? frequentIds
      : [categoryId, ...frequentIds.slice(0, -1)];
  return (
    <View style={{ gap: SPACING.xs }}>
      <SectionHeader
        title="Category"
        detail={
          categoryId ? `Schedule C, line ${getScheduleCLine(categoryId, year, userCategories)}` : undefined
        }
      />
      <ChipGroup>
        {chipIds.map((id) => (
          <Chip
            key={id}
            label={getCategory(userCategories, id).name}
            icon={getCategoryIcon(id).icon}
            isSelected={id === categoryId}
            onPress={() => setValue(id)}
          />
        ))}
        <Chip
          label="All"
          accessibilityLabel="All categories"
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <FieldError name="categoryId" />
      {isSheetOpen && (
        <CategorySheet
          year={year}
          categoryId={categoryId}
          onSelect={setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
