import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from '@/components/Badge';
import { RowFrame } from '@/components/Card';
import { SelectionMark } from '@/components/ChoiceRow';
import { RowContent } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import type { ReviewRow } from '@/domain/capture/bank/reviewRows';
import { useCollection } from '@/store/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { describeRows } from './describeRows';

interface ReviewListRowProps {
  /** One row, or a payee's group. */
  rows: readonly ReviewRow[];
  onToggle: () => void;
  onOpen: () => void;
}

export function ReviewListRow({ rows, onToggle, onOpen }: ReviewListRowProps): ReactElement {
  const { status, ...content } = describeRows(rows, useCollection('categories'));
  const selectedCount = rows.filter((row) => row.isSelected).length;
  return (
    <RowFrame>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={`Include ${content.title} ${content.value}`}
          aria-checked={selectedCount > 0 && (selectedCount === rows.length || 'mixed')}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <SelectionMark isSelected={selectedCount > 0} />
        </Touchable>
        <Touchable
          accessibilityHint="Shows the details and the category"
          onPress={onOpen}
          style={styles.content}
        >
          <RowContent {...content} isSingleLine valueCaption={status && <StatusLabel {...status} />} />
        </Touchable>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -SPACING.sm },
  checkbox: { width: MIN_TOUCH_SIZE, paddingLeft: SPACING.sm, justifyContent: 'center' },
  content: { flex: 1, paddingVertical: 11 },
});
