import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { CONTENT_PADDING } from '@/components/Screen';
import { SectionHeader } from '@/components/Section';
import { formatWeekdayDate } from '@/domain/format';
import type { Entry } from '@/domain/ledger/entries';
import { SPACING } from '@/theme/metrics';

import { EntryRow } from './EntryRow';

interface EntryListProps {
  /** Newest first. */
  entries: readonly Entry[];
  emptyState: ReactElement;
  header?: ReactElement;
  showsTripButtons?: boolean;
}

/** A virtualized list with one card per day. */
export function EntryList({ entries, emptyState, header, showsTripButtons }: EntryListProps): ReactElement {
  function renderEntry({ item, index }: { item: Entry; index: number }): ReactElement {
    const { date } = item.record;
    const isFirst = entries[index - 1]?.record.date !== date;
    return (
      <View>
        {isFirst && (
          <View style={styles.dayHeader}>
            <SectionHeader title={formatWeekdayDate(date)} />
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={entries[index + 1]?.record.date !== date}>
          <EntryRow entry={item} showsTripButtons={showsTripButtons} />
        </CardSegment>
      </View>
    );
  }
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ kind, record }) => `${kind}/${record.id}`}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      contentContainerStyle={CONTENT_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: 14, paddingBottom: SPACING.sm },
  emptyState: { paddingTop: SPACING.md },
});
