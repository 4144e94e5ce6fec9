import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { DetailRow, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { toIsoDate } from '@/domain/dates';
import { formatDate, formatInteger } from '@/domain/format';
import { COLLECTION_NAMES, ENTRY_COLLECTIONS } from '@/domain/ledger/books';
import { useServices } from '@/services/services';
import type { Backup } from '@/store/backup/readBackup';
import type { BackupSummary } from '@/store/backup/summarizeBackup';

import { COLLECTION_LABELS } from './collectionLabels';

export interface CheckedBackup {
  fileName: string;
  backup: Backup;
  summary: BackupSummary;
}

const ENTRY_COLLECTION_NAMES: readonly string[] = Object.values(ENTRY_COLLECTIONS);
const OTHER_COLLECTIONS = COLLECTION_NAMES.filter((name) => !ENTRY_COLLECTION_NAMES.includes(name));

function CountRow({ label, count }: { label: string; count: number }): ReactElement {
  return <DetailRow label={label} value={count > 0 ? formatInteger(count) : null} />;
}

function EffectRows({ effect }: Pick<BackupSummary, 'effect'>): ReactElement {
  if (Object.values(effect).every((count) => count === 0)) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        tone="positive"
        title="Your books are up to date"
        subtitle="Only missing receipt photos will be added"
      />
    );
  }
  return (
    <>
      <CountRow label="Items to add" count={effect.addedCount} />
      <CountRow label="Updated from the backup" count={effect.updatedCount} />
      <CountRow label="Removed, as in the backup" count={effect.deletedCount} />
      <CountRow label="To review in Drafts" count={effect.conflictCount} />
    </>
  );
}

/** What a checked file holds, and what restoring it would change. */
export function BackupContents({ fileName, backup, summary }: CheckedBackup): ReactElement {
  const { cloud } = useServices();
  const { recordCounts, dateRange, effect } = summary;
  const effectNotes = [
    effect.conflictCount > 0 &&
      'Where both copies were edited, the later edit is kept and the other becomes a draft.',
    cloud && 'If you’re signed in, these records sync to that account.',
  ];
  return (
    <>
      <ListCard>
        <ListRow
          icon="archive-outline"
          tone="violet"
          title={`Backup of ${formatDate(toIsoDate(backup.createdAt))}`}
          subtitle={fileName}
          isSingleLine
        />
      </ListCard>
      <SummaryCard
        label={
          dateRange
            ? `Entries from ${formatDate(dateRange.first)} to ${formatDate(dateRange.last)}`
            : 'No entries'
        }
        amountCents={null}
        statistics={[
          { label: 'Expenses', value: formatInteger(recordCounts.expenses) },
          { label: 'Income', value: formatInteger(recordCounts.income) },
          { label: 'Trips', value: formatInteger(recordCounts.trips) },
        ]}
      />
      {backup.damagedValues.size > 0 && (
        <Notice
          tone="accent"
          icon="warning-outline"
          title="Some entries may be missing"
          message="Part of the books was damaged when this backup was made. Everything else can be restored."
        />
      )}
      <Section title="Changes on this phone" footnote={effectNotes.filter(Boolean).join(' ')}>
        <ListCard>
          <EffectRows effect={effect} />
        </ListCard>
      </Section>
      <Section title="Also in this backup">
        <ListCard>
          <DetailRow label="Receipt photos" value={formatInteger(backup.images.length)} />
          {OTHER_COLLECTIONS.map((name) => (
            <CountRow key={name} label={COLLECTION_LABELS[name]} count={recordCounts[name]} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
