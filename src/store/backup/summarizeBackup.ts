import type { IsoDate } from '@/domain/dates';
import { COLLECTION_NAMES, ENTRY_COLLECTIONS, type Books } from '@/domain/ledger/books';
import type { CollectionName, Draft } from '@/domain/ledger/records';

import { planRestore } from './planRestore';
import type { Backup } from './readBackup';
import type { StoredData } from '../persistence/loadStoredData';

/** What a restore would do. The counts cover the records that the user sees. */
export interface RestoreEffect {
  addedCount: number;
  updatedCount: number;
  deletedCount: number;
  conflictCount: number;
}

export interface BackupSummary {
  recordCounts: Record<CollectionName, number>;
  /** Null for a backup without entries. */
  dateRange: { first: IsoDate; last: IsoDate } | null;
  effect: RestoreEffect;
}

/** Usage counters, and drafts that were confirmed or discarded, appear on no screen. */
function isVisibleRecord(collection: CollectionName, record: object | undefined): boolean {
  if (!record || collection === 'counters') return false;
  return collection !== 'drafts' || (record as Draft).status === 'pending';
}

function listVisibleRecords(backup: Backup, collection: CollectionName): object[] {
  return [...backup.versions[collection].values()]
    .filter(({ data, deleted }) => !deleted && isVisibleRecord(collection, data))
    .map(({ data }) => data);
}

function findDateRange(backup: Backup): BackupSummary['dateRange'] {
  const entries = Object.values(ENTRY_COLLECTIONS).flatMap((name) => listVisibleRecords(backup, name));
  const dates = [...new Set(entries.map((entry) => (entry as { date: IsoDate }).date))].sort();
  return dates.length > 0 ? { first: dates[0]!, last: dates[dates.length - 1]! } : null;
}

function computeEffect(backup: Backup, { shards, books }: StoredData): RestoreEffect {
  const effect = { addedCount: 0, updatedCount: 0, deletedCount: 0, conflictCount: 0 };
  for (const collection of COLLECTION_NAMES) {
    const { conflictDraftWrites, recordWrites } = planRestore(
      shards,
      collection,
      backup.versions[collection],
    );
    effect.conflictCount += conflictDraftWrites.length;
    for (const { id, envelope } of recordWrites) {
      const existingRecord = books[collection].get(id);
      const { data, deleted } = envelope.pending!;
      if (!isVisibleRecord(collection, existingRecord)) {
        if (!deleted && isVisibleRecord(collection, data)) effect.addedCount += 1;
      } else if (deleted) effect.deletedCount += 1;
      else if (data !== existingRecord) effect.updatedCount += 1;
    }
  }
  return effect;
}

export function summarizeBackup(backup: Backup, data: StoredData): BackupSummary {
  const counts = COLLECTION_NAMES.map((name) => [name, listVisibleRecords(backup, name).length]);
  return {
    recordCounts: Object.fromEntries(counts),
    dateRange: findDateRange(backup),
    effect: computeEffect(backup, data),
  };
}

export function countEntries({ expenses, income, trips }: Books): number {
  return expenses.size + income.size + trips.size;
}
