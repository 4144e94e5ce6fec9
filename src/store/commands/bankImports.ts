import { planImport, planImportRemoval } from '@/domain/capture/bank/imports';
import type { BankFile } from '@/domain/capture/bank/parseBankCsv';
import type { Review } from '@/domain/capture/bank/reviewRows';

import type { AppStore, Undo } from '../appStore';

/** Remembers the file's mapping, then writes the selected rows as drafts. It can be retried with the same `importId`. */
export async function approveImport(
  store: AppStore,
  { table, mapping }: BankFile,
  review: Review,
  importId: string,
): Promise<void> {
  const { bankMappings } = store.getState().preferences;
  await store.updatePreferences({ bankMappings: { ...bankMappings, [table.layoutKey]: mapping } });
  await store.commit(({ books }) => planImport(books, review, importId, store.services.clock.getTime()));
}

/** Deletes the import's drafts and the entries that were confirmed from them. */
export function removeImport(store: AppStore, importId: string): Promise<Undo> {
  return store.commit(({ books }) => planImportRemoval(books, importId));
}
