import { setTimeout as wait } from 'node:timers/promises';

import * as fc from 'fast-check';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';

import { putRecord } from '@/domain/ledger/changes';

import { createPhone, waitUntil } from './createPhone';
import { createEmail, setUpEmulators } from './emulators';
import { createScheduleArbitrary, haveEqualBooks, PHONE_COUNT, runSchedule } from './schedules';
import { serializeSubscriptions } from './serializeSubscriptions';
import { buildExpense } from '../../dev/sampleBooks/builders';
import { createPhotographerSample } from '../../dev/sampleBooks/photographer';

const emulators = setUpEmulators();
const EXPENSE = buildExpense({ id: 'lens' });

let openPhones = [];
let grant;

// The SDK logs each transaction that it retries.
beforeAll(() => setLogLevel('silent'));

async function openAccount() {
  grant = await emulators.requestGrant(emulators.createCloud(), createEmail());
}

async function openPhone(records) {
  const phone = createPhone(serializeSubscriptions(emulators.createCloud()), { records });
  openPhones.push(phone);
  await phone.controller.signIn(grant);
  return phone;
}

async function closePhones() {
  await Promise.all(openPhones.map((phone) => phone.controller.suspend()));
  openPhones = [];
}

const saveExpense = (phone, values) =>
  phone.store.commit(() => [putRecord('expenses', { ...EXPENSE, ...values })]);
const waitForSync = () => waitUntil(() => haveEqualBooks(openPhones));

describe('sync through Firestore', () => {
  beforeEach(openAccount);
  afterEach(closePhones);

  test('an expense added offline is saved locally and reaches Firestore after reconnecting', async () => {
    const phone = await openPhone();
    const readAmount = async () =>
      (await getFirestore().doc(`users/${grant.uid}/expenses/lens`).get()).get('data.amountCents');
    phone.setOnline(false);

    await saveExpense(phone);
    expect([phone.countUnsynced(), await readAmount()]).toEqual([1, undefined]);

    phone.setOnline(true);
    await waitForSync();
    expect(await readAmount()).toBe(4500);
  });

  test('a new phone gets identical books, and its relaunch downloads no record', async () => {
    const first = await openPhone(createPhotographerSample().records);
    const second = await openPhone();
    await waitForSync();
    expect(second.store.getState().books).toEqual(first.store.getState().books);

    second.network.downloadCount = 0;
    await second.restart();
    await waitForSync();

    expect(second.network.downloadCount).toBe(0);
  });

  test('three simultaneous edits leave the latest as the record and the other two as drafts', async () => {
    const phones = [await openPhone({ expenses: [EXPENSE] }), await openPhone(), await openPhone()];
    await waitForSync();
    for (const [index, phone] of phones.entries()) {
      phone.setOnline(false);
      phone.clock.setLocalTime(`2027-02-0${index + 1}`);
      await saveExpense(phone, { note: `edit ${index}` });
    }

    phones.forEach((phone) => phone.setOnline(true));
    await waitForSync();

    expect(phones[0].listRecords('expenses')).toMatchObject([{ note: 'edit 2' }]);
    expect(
      phones[0]
        .listConflicts()
        .map(({ payload }) => payload.record.note)
        .sort(),
    ).toEqual(['edit 0', 'edit 1']);
  });

  test('a record that Firestore refuses blocks no other', async () => {
    const oversizedExpense = buildExpense({ id: 'oversized', note: 'x'.repeat(1_100_000) });

    const phone = await openPhone({ expenses: [EXPENSE, oversizedExpense, buildExpense()] });
    await waitUntil(() => phone.getStatus().phase === 'synced');

    expect([phone.countUnsynced(), phone.getStatus().refusedKeys.map(({ id }) => id)]).toEqual([
      1,
      ['oversized'],
    ]);
  });
});

test('3 schedules on three phones converge with no edit lost and no duplicate entry', async () => {
  for (const steps of fc.sample(createScheduleArbitrary(40), 3)) {
    await openAccount();
    for (let index = 0; index < PHONE_COUNT; index += 1) await openPhone();
    await runSchedule(openPhones, steps, { wait, waitForSync }).finally(closePhones);
  }
});

test('a first sync of 5,000 records takes at most 1.5 times plain writeBatch', async () => {
  const expenses = Array.from({ length: 5000 }, () => buildExpense());
  async function measureBatches() {
    const { cloud, uid } = await emulators.createSignedInCloud();
    const { firestore } = cloud.connection;
    const startTime = performance.now();
    for (let index = 0; index < expenses.length; index += 500) {
      const batch = writeBatch(firestore);
      for (const data of expenses.slice(index, index + 500)) {
        const version = { data, deleted: false, updatedAt: 1, changeIds: [data.id], sequence: 1 };
        batch.set(doc(firestore, 'users', uid, 'expenses', data.id), version);
      }
      await batch.commit();
    }
    return performance.now() - startTime;
  }
  async function measureSync() {
    await openAccount();
    const phone = await openPhone({ expenses });
    const startTime = performance.now();
    await waitUntil(phone.isSynced, 180_000);
    return closePhones().then(() => performance.now() - startTime);
  }

  const batchMs = await measureBatches();
  expect((await measureSync()) / batchMs).toBeLessThanOrEqual(1.5);
}, 300_000);
