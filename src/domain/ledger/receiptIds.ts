import type { Books } from './books';
import type { CollectionName, RecordTypes } from './records';

function findReceiptId(record: RecordTypes[CollectionName]): string | null {
  if ('receiptId' in record) return record.receiptId;
  if (!('payload' in record)) return null;
  // Undo is gone by the next launch, so a confirmed draft's image belongs to its entry alone.
  if ('status' in record && record.status === 'confirmed') return null;
  if (record.kind === 'conflict') return findReceiptId(record.payload.record);
  return record.kind === 'expense' ? record.payload.receiptId : null;
}

/** Returns the `MediaStore` ids that expenses, assets, templates and unconfirmed drafts refer to. */
export function listReceiptIds(books: Books): Set<string> {
  const receiptIds = new Set<string>();
  for (const records of [books.expenses, books.assets, books.templates, books.drafts]) {
    records.forEach((record) => {
      const receiptId = findReceiptId(record);
      if (receiptId) receiptIds.add(receiptId);
    });
  }
  return receiptIds;
}
