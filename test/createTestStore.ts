import { createAppStore } from '@/store/appStore';
import { parseStoredData } from '@/store/persistence/loadStoredData';

import { createFakeClock } from '../dev/fakeClock';
import { createIdGenerator } from '../dev/fakeIds';
import { createFakeStorage } from '../dev/fakeStorage';
import { serializeSample } from '../dev/sampleBooks/sample';

export const TODAY = '2027-01-11';

const createId = createIdGenerator('test');

/** Parses what `storage` holds, as the next launch would. */
export function readStoredData(storage) {
  const result = parseStoredData([...storage.values]);
  if (result.status !== 'loaded') throw new Error(`Stored data has status "${result.status}"`);
  return result.data;
}

/** A real store on in-memory storage. `restart` opens a new store on the same storage. */
export function createTestStore({ records = {}, preferences = undefined, today = TODAY } = {}) {
  const storage = createFakeStorage(serializeSample({ records, preferences }));
  const clock = createFakeClock(today);
  function openStore() {
    storage.remainingWriteCount = Infinity;
    return createAppStore({ clock, storage, createId }, readStoredData(storage));
  }
  return { store: openStore(), storage, clock, restart: openStore };
}
