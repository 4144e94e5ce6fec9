// Moves every reference to a client or a category, so that it can be deleted or merged.
import type { Books } from './books';
import { deleteRecord, putRecord, type Change } from './changes';
import type { Draft, Template } from './records';

type ReferenceField = 'clientId' | 'categoryId';

function hasReference(fields: object, field: ReferenceField, id: string): boolean {
  return (fields as Partial<Record<ReferenceField, string | null>>)[field] === id;
}

function planReassignment(
  books: Books,
  field: ReferenceField,
  fromId: string,
  toId: string | null,
): Change[] {
  const recordChanges = (['expenses', 'income', 'trips', 'keywordRules'] as const).flatMap((collection) =>
    [...books[collection].values()]
      .filter((record) => hasReference(record, field, fromId))
      .map((record) => putRecord(collection, { ...record, [field]: toId })),
  );
  const payloadChanges = (['drafts', 'templates'] as const).flatMap((collection) =>
    [...books[collection].values()]
      .filter((record) => hasReference(record.payload, field, fromId))
      .filter((record) => !('status' in record) || record.status === 'pending')
      .map((record) =>
        putRecord(collection, { ...record, payload: { ...record.payload, [field]: toId } } as
          Draft | Template),
      ),
  );
  return [...recordChanges, ...payloadChanges];
}

export function countReferences(books: Books, field: ReferenceField, id: string): number {
  return planReassignment(books, field, id, null).length;
}

/** A null `replacementId` leaves the client's entries untagged. */
export function planClientRemoval(books: Books, clientId: string, replacementId: string | null): Change[] {
  return [...planReassignment(books, 'clientId', clientId, replacementId), deleteRecord('clients', clientId)];
}

export function planCategoryRemoval(books: Books, categoryId: string, replacementId: string): Change[] {
  return [
    ...planReassignment(books, 'categoryId', categoryId, replacementId),
    deleteRecord('categories', categoryId),
  ];
}
