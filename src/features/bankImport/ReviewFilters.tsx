import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { REVIEW_FILTERS, type ReviewFilter } from '@/domain/capture/bank/reviewEdits';
import type { ReviewRow } from '@/domain/capture/bank/reviewRows';
import { formatInteger } from '@/domain/format';
import { SPACING } from '@/theme/metrics';

const FILTER_LABELS: Record<ReviewFilter, string> = {
  all: 'All',
  noCategory: 'No category',
  duplicates: 'Duplicates',
  income: 'Income',
  transfers: 'Transfers',
  unselected: 'Left out',
};

interface ReviewFiltersProps {
  rows: readonly ReviewRow[];
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** A filter without rows is hidden, unless it is the current one. */
export function ReviewFilters({ rows, filter, onChange }: ReviewFiltersProps): ReactElement {
  const chips = (Object.keys(FILTER_LABELS) as ReviewFilter[])
    .map((name) => ({ name, count: rows.filter(REVIEW_FILTERS[name]).length }))
    .filter(({ name, count }) => count > 0 || name === filter);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ name, count }) => (
        <Chip
          key={name}
          label={`${FILTER_LABELS[name]} ${formatInteger(count)}`}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
