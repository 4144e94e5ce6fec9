// Turns an expense into an asset with the same id. The two writes are not atomic, so the expense keeps its
// deduction until it is deleted, and only then is the asset depreciated.
import { updateRecords, type Books } from '../../ledger/books';
import { deleteRecord, putRecord, type Change } from '../../ledger/changes';
import type { Asset } from '../../ledger/records';

export function isConversionPending(books: Pick<Books, 'expenses'>, assetId: string): boolean {
  return books.expenses.has(assetId);
}

/** Writes the asset first, so an interruption leaves the expense. Undo runs in the reverse order. */
export function planAssetSave(books: Pick<Books, 'expenses'>, asset: Asset): Change[] {
  const expenseChanges = isConversionPending(books, asset.id) ? [deleteRecord('expenses', asset.id)] : [];
  return [putRecord('assets', asset), ...expenseChanges];
}

/** Returns the books as they would be after `planAssetSave`. */
export function previewAssetSave(books: Books, asset: Asset): Books {
  return planAssetSave(books, asset).reduce(
    (preview, { collection, id, record }) => ({
      ...preview,
      [collection]: updateRecords(preview[collection], new Map([[id, record]])),
    }),
    books,
  );
}
