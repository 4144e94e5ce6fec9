import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowContent } from '@/components/ListRow';
import { Caption, Text } from '@/components/Text';
import type { ConflictDraft } from '@/domain/ledger/records';
import { listFieldDifferences, type FieldDifference } from '@/domain/sync/comparison';
import { useBooks } from '@/store/hooks';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { COLLECTION_STYLES, getRecordTitle } from './describeRecord';

const CURRENT_LABEL = 'Current';
const OTHER_LABEL = 'Other version';

/** Below this width, a column cannot hold the largest amount on one line. */
const MIN_COLUMNS_WIDTH = 360;

function useIsStacked(): boolean {
  const isNarrow = useWindowDimensions().width < MIN_COLUMNS_WIDTH;
  return useIsLargeText() || isNarrow;
}

function DifferenceRow({ label, currentText, otherText }: FieldDifference): ReactElement {
  const styles = useStyles();
  const [labelledCurrent, labelledOther] = [
    `${CURRENT_LABEL}: ${currentText}`,
    `${OTHER_LABEL}: ${otherText}`,
  ];
  const isStacked = useIsStacked();
  return (
    <View accessible aria-label={`${label}. ${labelledCurrent}. ${labelledOther}`}>
      <Caption>{label}</Caption>
      <View style={!isStacked && styles.columns}>
        <Text variant="bodyMedium" style={!isStacked && styles.column}>
          {isStacked ? labelledCurrent : currentText}
        </Text>
        <Text variant="bodyMedium" color="primary" style={!isStacked && styles.column}>
          {isStacked ? labelledOther : otherText}
        </Text>
      </View>
    </View>
  );
}

function DifferenceTable({ differences }: { differences: readonly FieldDifference[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStacked();
  if (differences.length === 0) return <Caption>The two versions are now the same.</Caption>;
  return (
    <>
      {!isStacked && (
        <View aria-hidden style={[styles.columns, styles.header]}>
          <Text variant="captionStrong" style={styles.column}>
            {CURRENT_LABEL}
          </Text>
          <Text variant="captionStrong" color="primary" style={styles.column}>
            {OTHER_LABEL}
          </Text>
        </View>
      )}
      {differences.map((difference, index) => (
        <DifferenceRow key={index} {...difference} />
      ))}
    </>
  );
}

function DeletedRecordTable({ differences }: { differences: readonly FieldDifference[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="captionStrong" style={styles.header}>
        Now deleted. The other version restores:
      </Text>
      {differences.map(({ label, otherText }, index) => (
        <Caption key={index}>
          {label}:{' '}
          <Text variant="captionStrong" color="primary">
            {otherText}
          </Text>
        </Caption>
      ))}
    </>
  );
}

/** The two versions of a conflict. `DraftCard` adds the card and its buttons. */
export function ConflictComparison({ draft }: { draft: ConflictDraft }): ReactElement {
  const styles = useStyles();
  const books = useBooks();
  const { collection, record: otherRecord } = draft.payload;
  const currentRecord = books[collection].get(otherRecord.id);
  const { label, icon, tone } = COLLECTION_STYLES[collection];
  const title = getRecordTitle(books, collection, currentRecord ?? otherRecord);
  const Table = currentRecord ? DifferenceTable : DeletedRecordTable;
  return (
    <>
      <View style={styles.origin}>
        <Icon name="git-compare-outline" size={15} />
        <Caption style={styles.column}>
          {currentRecord ? 'Changed in two places' : 'Deleted in one place, changed in another'}
        </Caption>
      </View>
      <RowContent icon={icon} tone={tone} title={title} subtitle={label} isSingleLine />
      <View style={styles.table}>
        <Table differences={listFieldDifferences(books, currentRecord, otherRecord)} />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  origin: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  table: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  header: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, minWidth: 0 },
}));
