import type { Books } from './books';
import type { CollectionName, RecordTypes } from './records';

function findReceiptId(record: RecordTypes[CollectionName]): string | null {
  if ('receiptId' in record) return record.receiptId;
  if (!('payload' in record)) return null;
  if (record.kind === 'conflict') return findReceiptId(record.payload.record);
  return record.kind === 'expense' ? record.payload.receiptId : null;
}

/** Returns the `MediaStore` ids that expenses, assets, templates and drafts of any status refer to. */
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
