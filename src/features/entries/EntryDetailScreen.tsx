import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHeadlineFontSize } from '@/components/Amount';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { DetailRow, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { formatDate } from '@/domain/format';
import { ENTRY_COLLECTIONS } from '@/domain/ledger/books';
import { findEntry, toProposal, type Entry } from '@/domain/ledger/entries';
import { ReceiptPreview } from '@/features/receipts/ReceiptPreview';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { removeRecord } from '@/store/commands/records';
import { useAppStore, useBooks } from '@/store/hooks';
import { useIsUnsynced } from '@/sync/useIsUnsynced';
import { SPACING } from '@/theme/metrics';

import { describeProposal, summarizeProposal } from './describeProposal';
import { EntryDetailRows } from './EntryDetailRows';
import { ENTRY_KINDS } from './entryKinds';
import { ENTRY_SOURCES } from './entrySources';
import { TripCopyButtons } from './TripCopyButtons';
import { TripDeductionCard } from './TripDeductionCard';

function EntryHeadline({ entry }: { entry: Entry }): ReactElement {
  const books = useBooks();
  const {
    icon,
    tone,
    title,
    value = '',
    valueColor,
  } = describeProposal(books, toProposal(books.payers, entry));
  const fontSize = useHeadlineFontSize(value.length);
  const isUnsynced = useIsUnsynced(ENTRY_COLLECTIONS[entry.kind], entry.record.id);
  return (
    <View style={styles.headline}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="amount" color={valueColor} style={{ fontSize }}>
        {value}
      </Text>
      <Text variant="heading" align="center" selectable>
        {title}
      </Text>
      {isUnsynced && <Badge icon="cloud-offline-outline" label="Not synced" />}
      {entry.kind === 'trip' && <TripCopyButtons trip={entry.record} />}
    </View>
  );
}

export function EntryDetailScreen(): ReactElement {
  const { kind, id } = useRouteParams<'EntryDetail'>();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const books = useBooks();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const guard = useDoubleTapGuard();
  // Keeps the entry on screen while the screen slides away after Delete.
  const [deletedEntry, setDeletedEntry] = useState<Entry>();
  const entry = findEntry(books, kind, id) ?? deletedEntry;
  const { label, formRoute } = ENTRY_KINDS[kind];

  if (!entry) {
    return (
      <Screen title={label}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={`This ${kind} is no longer in your books`}
          message="It was deleted or turned into an asset."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const deleteEntry = async (): Promise<void> => {
    setDeletedEntry(entry);
    const undo = await runWrite(() => removeRecord(store, ENTRY_COLLECTIONS[kind], id));
    if (!undo) return;
    navigation.goBack();
    showUndoToast(`${summarizeProposal(books, toProposal(books.payers, entry))} deleted`, undo);
  };

  return (
    <Screen
      title={label}
      headerAction={
        <Button label="Edit" variant="plain" onPress={() => navigation.navigate(formRoute, { id })} />
      }
    >
      <EntryHeadline entry={entry} />
      {entry.kind === 'trip' && <TripDeductionCard trip={entry.record} />}
      <ListCard>
        <DetailRow label="Date" value={formatDate(entry.record.date)} />
        <DetailRow label="Client" value={books.clients.get(entry.record.clientId ?? '')?.name} />
        <EntryDetailRows entry={entry} />
        <DetailRow label="Added by" value={ENTRY_SOURCES[entry.record.source].label} />
      </ListCard>
      {entry.kind === 'expense' && entry.record.receiptId && (
        <ReceiptPreview receiptId={entry.record.receiptId} />
      )}
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="Make recurring"
          subtitle="Get a draft each time it’s due"
          hasChevron
          onPress={() => navigation.navigate('TemplateForm', { entry: { kind, id } })}
        />
        {entry.kind === 'expense' && entry.record.amountCents > 0 && (
          <ListRow
            icon="cube-outline"
            tone="violet"
            title="Turn into an asset"
            subtitle="For equipment that lasts for years"
            hasChevron
            onPress={() => navigation.navigate('AssetForm', { expenseId: id })}
          />
        )}
      </ListCard>
      <Button label={`Delete ${kind}`} variant="destructive" onPress={() => guard(deleteEntry)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
