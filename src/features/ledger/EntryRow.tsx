import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/domain/format';
import { ENTRY_COLLECTIONS } from '@/domain/ledger/books';
import { toProposal, type Entry } from '@/domain/ledger/entries';
import { describeProposal } from '@/features/entries/describeProposal';
import { TripCopyButtons } from '@/features/entries/TripCopyButtons';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks } from '@/store/hooks';
import { useIsUnsynced } from '@/sync/useIsUnsynced';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

function getExtraDetail({ kind, record }: Entry, clientName: string | undefined): string | undefined {
  if (kind === 'income') return record.note;
  return kind === 'expense' && record.businessUsePct < 100
    ? `${record.businessUsePct}% business`
    : clientName;
}

export const EntryRow = memo(function EntryRow({
  entry,
  showsTripButtons,
}: {
  entry: Entry;
  showsTripButtons?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const books = useBooks();
  const isLargeText = useIsLargeText();
  const { kind, record } = entry;
  const isUnsynced = useIsUnsynced(ENTRY_COLLECTIONS[kind], record.id);
  const { detail, deductionLabel, ...description } = describeProposal(books, toProposal(books.payers, entry));
  const tripDeduction = kind === 'trip' ? deductionLabel : undefined;
  const receiptLabel = kind === 'expense' && record.receiptId && (
    <StatusLabel icon="attach" label="Receipt" />
  );
  return (
    <>
      <ListRow
        {...description}
        isSingleLine
        subtitle={joinDetails(detail, getExtraDetail(entry, books.clients.get(record.clientId ?? '')?.name))}
        valueCaption={
          isUnsynced ? (
            <StatusLabel icon="cloud-offline-outline" label="Not synced" />
          ) : (
            (tripDeduction ?? receiptLabel)
          )
        }
        onPress={() => navigation.navigate('EntryDetail', { kind, id: record.id })}
      />
      {showsTripButtons && kind === 'trip' && (
        <View style={[styles.tripButtons, !isLargeText && styles.indented]}>
          <TripCopyButtons trip={record} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tripButtons: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm, paddingLeft: SPACING.lg },
  indented: { paddingLeft: 68 },
});
