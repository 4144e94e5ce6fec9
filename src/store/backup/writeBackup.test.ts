import { strFromU8, unzipSync } from 'fflate';

import { writeBackup } from './writeBackup';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { PAID_ENTITLEMENT } from '../../../dev/sampleBooks/sample';
import { BACKUP_TIME, createBackupBytes, ignoreProgress, readBackupBytes } from '../../../test/backupFiles';
import { createTestStore } from '../../../test/createTestStore';
import { dismissDamage } from '../persistence/damagedValues';

const createData = (records, preferences) => createTestStore({ records, preferences }).store.getState();
const listPartNames = (bytes) => Object.keys(unzipSync(bytes));

function createSource(imageCount, image = new Uint8Array(1000)) {
  const ids = Array.from({ length: imageCount }, (_, index) => `receipt-${index}`);
  return {
    data: createData({ expenses: ids.map((receiptId) => buildExpense({ receiptId })) }),
    mediaStore: createFakeMediaStore(undefined, new Map(ids.map((id) => [id, image]))),
    createdAt: BACKUP_TIME,
  };
}

test('the file is a standard ZIP with the manifest first and 500 records a part', async () => {
  const bytes = await createBackupBytes(
    createData({ expenses: Array.from({ length: 501 }, () => buildExpense()) }),
  );
  expect(listPartNames(bytes)).toEqual([
    'milepenny-backup.json',
    'records/expenses/0.json',
    'records/expenses/1.json',
  ]);
});

test('it holds only the images that a record refers to and the phone has', async () => {
  const data = createData({
    expenses: [buildExpense({ receiptId: 'a' }), buildExpense({ receiptId: 'absent' })],
  });
  const images = new Map(['a', 'orphan'].map((id) => [id, new Uint8Array(3)]));
  expect(listPartNames(await createBackupBytes(data, images)).slice(2)).toEqual(['receipts/a.jpg']);
});

test('it holds no entitlement', async () => {
  const bytes = await createBackupBytes(
    createData({ expenses: [buildExpense()] }, { entitlement: PAID_ENTITLEMENT }),
  );
  expect(strFromU8(bytes, true)).not.toMatch(/entitlement|yearly/);
});

test('it holds a synced record without its sync state', async () => {
  const { store } = createTestStore();
  const version = { data: { id: 'a', name: 'Acme' }, deleted: false, updatedAt: 5, changeIds: ['c'] };
  await store.writeEnvelopes(() => [
    { collection: 'clients', id: 'a', envelope: { remote: { ...version, sequence: 9 } } },
  ]);
  const parts = unzipSync(await createBackupBytes(store.getState()));
  expect(JSON.parse(strFromU8(parts['records/clients/0.json']))).toEqual([{ id: 'a', ...version }]);
});

test('each image is written out before the next is read', async () => {
  const source = createSource(3, new Uint8Array(50_000));
  const events = [];
  const { get } = source.mediaStore;
  source.mediaStore.get = (id) => {
    events.push('read');
    return get(id);
  };
  await writeBackup(source, (chunk) => chunk.length === 50_000 && events.push('write'), ignoreProgress);
  expect(events).toEqual(['read', 'write', 'read', 'write', 'read', 'write']);
});

test('progress is reported after each part', async () => {
  const onProgress = jest.fn();
  await writeBackup(createSource(3), () => undefined, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])('full storage at chunk %i rejects', async (failingIndex) => {
  let chunkIndex = 0;
  function writeChunk() {
    if (chunkIndex++ === failingIndex) throw new Error('No space left on device');
  }
  await expect(writeBackup(createSource(1), writeChunk, ignoreProgress)).rejects.toThrow('No space left');
});

test('an image that restore would refuse fails the backup', async () => {
  const source = createSource(1, new Uint8Array(20_000_001));
  await expect(writeBackup(source, () => undefined, ignoreProgress)).rejects.toMatchObject({
    code: 'oversized',
  });
});

test('an invalid record is kept as a damaged value and the others stay restorable', async () => {
  const data = createData({
    expenses: [buildExpense({ id: 'a' }), buildExpense({ payee: 'Invalid', amountCents: null })],
  });
  const backup = await readBackupBytes(await createBackupBytes(data));
  expect([...backup.versions.expenses.keys()]).toEqual(['a']);
  expect([...backup.damagedValues.values()]).toEqual([expect.stringContaining('"payee":"Invalid"')]);
});

test('a quarantined value is included until it is dismissed', async () => {
  const { store } = createTestStore();
  await store.addDamagedValue('a', '{"vers');
  expect(listPartNames(await createBackupBytes(store.getState()))).toContain('damaged/a.txt');
  await dismissDamage(store);
  expect(listPartNames(await createBackupBytes(store.getState()))).toEqual(['milepenny-backup.json']);
});

test('with a quarantined value, images that no readable record refers to are included', async () => {
  const { store } = createTestStore();
  await store.addDamagedValue('a', '{"vers');
  const bytes = await createBackupBytes(store.getState(), new Map([['orphan', new Uint8Array(3)]]));
  expect(listPartNames(bytes)).toContain('receipts/orphan.jpg');
});
