import { getYear } from '@/domain/dates';
import { COLLECTION_NAMES, listYearsWithEntries } from '@/domain/ledger/books';
import type { CollectionName } from '@/domain/ledger/records';
import type { MediaStore } from '@/services/mediaStore';

import type { AppStore } from '../appStore';
import type { ProgressListener } from './format';
import { planRestore } from './planRestore';
import type { Backup, BackupImage } from './readBackup';
import { dismissDamage } from '../persistence/damagedValues';

/** Entries refer to these, so they are written first. */
const REFERENCED_COLLECTIONS: readonly CollectionName[] = ['categories', 'clients', 'payers'];

/** `COLLECTION_NAMES` lists entries before drafts, and drafts before the templates that generate them. */
const COLLECTIONS_BEFORE_PROFILE = [...new Set([...REFERENCED_COLLECTIONS, ...COLLECTION_NAMES])].filter(
  (name) => name !== 'profile',
);

async function restoreImage(mediaStore: MediaStore, image: BackupImage): Promise<void> {
  // `put` is not atomic, so a shorter stored image is an interrupted write.
  const storedByteCount = (await mediaStore.get(image.id))?.length ?? 0;
  if (storedByteCount < image.byteCount) await mediaStore.put(image.id, await image.readBytes());
}

async function restoreCollection(store: AppStore, backup: Backup, collection: CollectionName): Promise<void> {
  let hasConflictDrafts = true;
  // A winner is written only once its loser is stored. Sync can add a conflict between two writes, hence the loop.
  while (hasConflictDrafts) {
    await store.writeEnvelopes(({ shards }) => {
      const { conflictDraftWrites, recordWrites } = planRestore(
        shards,
        collection,
        backup.versions[collection],
      );
      hasConflictDrafts = conflictDraftWrites.length > 0;
      return hasConflictDrafts ? conflictDraftWrites : recordWrites;
    });
  }
}

/** Books restored from a backup with damaged values are as incomplete as the books that it was made from. */
async function restoreDamagedValues(store: AppStore, backup: Backup): Promise<void> {
  for (const [name, text] of backup.damagedValues) await store.addDamagedValue(name, text);
}

/** Onboarding selects a year. Without it, a restore in January would open on an empty year. */
async function selectLatestYear(store: AppStore): Promise<void> {
  const { books, preferences, today } = store.getState();
  const latestYear = listYearsWithEntries(books).pop();
  if (
    books.profile.size === 0 &&
    preferences.selectedYear === null &&
    latestYear &&
    latestYear < getYear(today)
  )
    await store.updatePreferences({ selectedYear: latestYear });
}

/** Merges `backup` into the books. It is idempotent, so running it again completes an interrupted restore. */
export async function restoreBackup(
  store: AppStore,
  mediaStore: MediaStore,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const steps = [
    ...backup.images.map((image) => () => restoreImage(mediaStore, image)),
    () => restoreDamagedValues(store, backup),
    ...COLLECTIONS_BEFORE_PROFILE.map((collection) => () => restoreCollection(store, backup, collection)),
    () => selectLatestYear(store),
    // A profile ends onboarding, so it follows every other record.
    () => restoreCollection(store, backup, 'profile'),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await onProgress((index + 1) / steps.length);
  }
  if (backup.damagedValues.size === 0) await dismissDamage(store);
}
