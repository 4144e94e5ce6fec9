// The fixtures are what release 1.0.0 wrote. They are never regenerated: a later format adds its own directory.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getYearTotals } from '@/domain/ledger/yearTotals';

import { getEnvelope, getShardKey } from './persistence/layout';
import { createFakeMediaStore } from '../../dev/fakeMediaStore';
import { createFakeStorage } from '../../dev/fakeStorage';
import { createBackupBytes, readBackupBytes, restoreBackupBytes } from '../../test/backupFiles';
import { createTestStore, readStoredData } from '../../test/createTestStore';

const readFixture = (name) => readFileSync(`test/fixtures/formatVersion1/${name}`);
const EXPECTED_BOOKS = JSON.parse(readFixture('books.json'));
const STORED_VALUES = new Map(Object.entries(JSON.parse(readFixture('storage.json'))));

const openStoredFixture = () => readStoredData(createFakeStorage(STORED_VALUES));

async function restoreBackupFixture(mediaStore) {
  const { store, storage } = createTestStore();
  await restoreBackupBytes(store, readFixture('backup.zip'), mediaStore);
  return readStoredData(storage);
}

test.each([
  ['storage.json', 'c73dfeec2544e319'],
  ['backup.zip', '76bde99bf2b667ec'],
  ['books.json', '2785248f8dbb5d29'],
  ['receipt-1.jpg', 'cc41a99f02e1d475'],
])('the fixture %s is unchanged', (name, expectedDigest) => {
  expect(createHash('sha256').update(readFixture(name)).digest('hex').slice(0, 16)).toBe(expectedDigest);
});

describe.each([
  ['stored data', openStoredFixture],
  ['a backup', restoreBackupFixture],
])('%s of format version 1', (_name, openFixture) => {
  test.each(Object.keys(EXPECTED_BOOKS))('keeps every field of every record in %s', async (collection) => {
    const records = (await openFixture()).books[collection];
    expect(records.size).toBe(EXPECTED_BOOKS[collection].length);
    expect(records.size).toBeGreaterThan(0);
    for (const record of EXPECTED_BOOKS[collection]) expect(records.get(record.id)).toMatchObject(record);
  });

  test('gives the same totals', async () => {
    expect(getYearTotals((await openFixture()).books, 2026)).toMatchObject({
      incomeCents: 4_000_000,
      expenseCents: 4900,
      miles: 18.4,
      mileageDeductionCents: 1398,
    });
  });

  test('keeps its tombstone and change ids', async () => {
    const { pending } = getEnvelope((await openFixture()).shards, 'expenses', 'expense-4');
    expect(pending.deleted).toBe(true);
    expect(pending.changeIds).toHaveLength(2);
  });

  test('can be backed up again in whole', async () => {
    const backup = await readBackupBytes(await createBackupBytes(await openFixture()));
    expect(backup.damagedValues.size).toBe(0);
    expect(backup.versions.expenses.size).toBe(4);
  });
});

test('each record of format version 1 is under the key that its id hashes to', () => {
  for (const [collection, records] of Object.entries(EXPECTED_BOOKS)) {
    for (const { id } of records)
      expect(STORED_VALUES.get(getShardKey(collection, id))).toContain(`"${id}":`);
  }
});

test('stored data of format version 1 keeps its sync state', () => {
  expect(getEnvelope(openStoredFixture().shards, 'expenses', 'expense-2')).toMatchObject({
    remote: { sequence: 2, data: { amountCents: 1250 } },
    pending: { data: { amountCents: 1500 } },
  });
});

test('stored data of format version 1 keeps its preferences', () => {
  expect(openStoredFixture().preferences).toMatchObject({
    selectedYear: 2026,
    appearance: 'dark',
    areRemindersEnabled: true,
    reminderLeadDays: 10,
    ownerName: 'Dana Reyes',
    dismissedPromptIds: ['otherIncome-2026'],
    entitlement: { plan: 'yearly', expiresAt: Date.UTC(2027, 10, 20) },
    lastBackupAt: Date.UTC(2026, 11, 30, 20),
  });
});

test('a backup of format version 1 keeps its image', async () => {
  const mediaStore = createFakeMediaStore();
  await restoreBackupFixture(mediaStore);
  expect([...mediaStore.images.get('receipt-1')]).toEqual([...readFixture('receipt-1.jpg')]);
});
