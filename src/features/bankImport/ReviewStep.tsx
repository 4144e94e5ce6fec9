import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { CONTENT_PADDING, Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import {
  groupByPayee,
  needsCategory,
  REVIEW_FILTERS,
  toggleRows,
  type ReviewFilter,
} from '@/domain/capture/bank/reviewEdits';
import type { Review, ReviewRow } from '@/domain/capture/bank/reviewRows';
import { isUnreadable, type SkippedRow } from '@/domain/capture/bank/transactions';
import { formatInteger } from '@/domain/format';
import { SPACING } from '@/theme/metrics';

import { getRowTitle } from './describeRows';
import { FileCard, SkippedRowsNotice } from './FileCard';
import { ReviewFilters } from './ReviewFilters';
import { ReviewListRow } from './ReviewListRow';
import { ReviewRowsSheet } from './ReviewRowsSheet';

/** A shorter file opens as a plain list. */
const MIN_GROUPED_ROW_COUNT = 20;

function ReadyProgress({ rows }: { rows: readonly ReviewRow[] }): ReactElement | null {
  if (rows.length === 0) return null;
  const readyCount = rows.filter((row) => !needsCategory(row)).length;
  const isComplete = readyCount === rows.length;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Rows ready"
        fraction={readyCount / rows.length}
        color={isComplete ? 'positive' : undefined}
      />
      <Caption>
        {isComplete
          ? 'Every checked row is ready'
          : `${formatInteger(readyCount)} of ${formatInteger(rows.length)} checked rows are ready`}
      </Caption>
    </View>
  );
}

interface ReviewStepProps {
  fileName: string;
  skippedRows: readonly SkippedRow[];
  review: Review;
  onChange: (review: Review) => void;
  onEditColumns: () => void;
  footer: ReactElement;
  onBack: () => void;
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { fileName, skippedRows, review, onChange, onEditColumns, footer, onBack } = props;
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [isGrouped, setIsGrouped] = useState(review.rows.length >= MIN_GROUPED_ROW_COUNT);
  // Both hold indexes, which stay valid when an edit moves the rows to another group.
  const [expandedIndexes, setExpandedIndexes] = useState<number[] | null>(null);
  const [editedIndexes, setEditedIndexes] = useState<number[] | null>(null);

  usePreventRemove(true, () => (expandedIndexes ? setExpandedIndexes(null) : onBack()));

  const visibleRows = useMemo(
    () => expandedIndexes?.map((index) => review.rows[index]!) ?? review.rows.filter(REVIEW_FILTERS[filter]),
    [expandedIndexes, filter, review.rows],
  );
  const items = useMemo(
    () => (isGrouped && !expandedIndexes ? groupByPayee(visibleRows) : visibleRows.map((row) => [row])),
    [expandedIndexes, isGrouped, visibleRows],
  );
  const selectedRows = review.rows.filter((row) => row.isSelected);
  const hasUnreadableRows = skippedRows.some(isUnreadable);

  function renderItem({ item: rows, index }: { item: ReviewRow[]; index: number }): ReactElement {
    const openSheet = (): void => setEditedIndexes(rows.map((row) => row.index));
    // A transfer can be included only after the user says what it is.
    const toggle = rows[0]!.entryKind === null ? openSheet : () => onChange(toggleRows(review, rows));
    return (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        <ReviewListRow rows={rows} onToggle={toggle} onOpen={openSheet} />
      </CardSegment>
    );
  }

  const header = (
    <View style={styles.header}>
      <FileCard name={fileName} rows={review.rows}>
        <ReadyProgress rows={selectedRows} />
      </FileCard>
      {hasUnreadableRows && <SkippedRowsNotice rows={skippedRows} />}
      <View>
        {!expandedIndexes && <ReviewFilters rows={review.rows} filter={filter} onChange={setFilter} />}
        <View style={styles.toolbar}>
          {expandedIndexes ? (
            <Chip
              label={getRowTitle(visibleRows[0]!)}
              accessibilityLabel="Show all payees"
              trailingIcon="close"
              isSelected
              onPress={() => setExpandedIndexes(null)}
            />
          ) : (
            <Button
              label={isGrouped ? 'Show each row' : 'Group by payee'}
              icon={isGrouped ? 'list-outline' : 'albums-outline'}
              variant="plain"
              style={styles.toolbarButton}
              onPress={() => setIsGrouped(!isGrouped)}
            />
          )}
          {visibleRows.some((row) => row.entryKind !== null) && (
            <Button
              label={visibleRows.some((row) => row.isSelected) ? 'Uncheck all' : 'Check all'}
              variant="plain"
              style={styles.toolbarButton}
              onPress={() => onChange(toggleRows(review, visibleRows))}
            />
          )}
        </View>
      </View>
    </View>
  );
  return (
    <Screen
      title="Review import"
      isScrollable={false}
      headerAction={<Button label="Columns" variant="plain" onPress={onEditColumns} />}
      footer={footer}
    >
      <FlashList
        // Showing one payee's rows starts a new list, scrolled to the top.
        key={expandedIndexes?.[0] ?? 'all'}
        data={items}
        renderItem={renderItem}
        keyExtractor={(rows) => String(rows[0]!.index)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            tone="positive"
            title="None left"
            message="No rows match this filter any more."
            secondaryAction={{ label: 'Show all rows', onPress: () => setFilter('all') }}
          />
        }
        ListFooterComponent={hasUnreadableRows ? null : <SkippedRowsNotice rows={skippedRows} />}
        contentContainerStyle={CONTENT_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {editedIndexes && (
        <ReviewRowsSheet
          review={review}
          rows={editedIndexes.map((index) => review.rows[index]!)}
          onChange={onChange}
          onShowRows={() => {
            setExpandedIndexes(editedIndexes);
            setEditedIndexes(null);
          }}
          onClose={() => setEditedIndexes(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  progress: { gap: 6 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  toolbarButton: { paddingHorizontal: SPACING.xs },
});
