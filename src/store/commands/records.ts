import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { getProfile } from '@/domain/ledger/profile';
import type { Client, CollectionName, RecordTypes, TaxProfile } from '@/domain/ledger/records';
import { findByName } from '@/domain/text';

import type { AppStore, Undo } from '../appStore';

/** Entries are excluded: they are created only by confirming a draft. */
type DirectlyEditedCollection = Exclude<CollectionName, 'expenses' | 'income' | 'trips'>;

export function saveRecord<Name extends DirectlyEditedCollection>(
  store: AppStore,
  collection: Name,
  record: RecordTypes[Name],
): Promise<Undo> {
  return store.commit(() => [putRecord(collection, record)]);
}

export function removeRecord(store: AppStore, collection: CollectionName, id: string): Promise<Undo> {
  return store.commit(({ books }) => (books[collection].has(id) ? [deleteRecord(collection, id)] : []));
}

export function updateProfile(
  store: AppStore,
  year: number,
  values: Partial<Omit<TaxProfile, 'id'>>,
): Promise<Undo> {
  return store.commit(({ books }) => [
    putRecord('profile', { ...getProfile(books.profile, year), ...values }),
  ]);
}

/** Returns the client called `name`, and creates it if there is none. */
export async function ensureClient(store: AppStore, name: string): Promise<Client> {
  let client: Client = { id: store.services.createId(), name: name.trim() };
  await store.commit(({ books }) => {
    const existingClient = findByName(books.clients.values(), name);
    client = existingClient ?? client;
    return existingClient ? [] : [putRecord('clients', client)];
  });
  return client;
}
