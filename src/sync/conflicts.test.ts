import { putRecord } from '@/domain/ledger/changes';
import { createProfile } from '@/domain/ledger/profile';
import { confirmDrafts } from '@/store/commands/drafts';

import { createFakeCloudServer } from '../../dev/fakeCloudServer';
import {
  createSignedInPhone,
  createSyncedPair,
  EXPENSE,
  reconnectInOrder,
  saveExpense,
  wait,
} from '../../test/cloud/fakeCloud';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCloudServer();
});

afterEach(() => jest.clearAllTimers());

/** Edits the expense on two offline phones, `later` a day after `earlier`. */
async function createConflict() {
  const [earlier, later] = await createSyncedPair(server);
  later.clock.setLocalTime('2027-01-12');
  for (const [phone, amountCents] of [
    [earlier, 200],
    [later, 300],
  ]) {
    phone.setOnline(false);
    await saveExpense(phone, { amountCents });
  }
  return { earlier, later };
}

test.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
])('the later edit wins and the other becomes one draft when the %s phone pushes first', async (...order) => {
  const phones = await createConflict();

  await reconnectInOrder(order.map((name) => phones[name]));

  for (const phone of Object.values(phones)) {
    expect(phone.listRecords('expenses')).toMatchObject([{ amountCents: 300 }]);
    expect(phone.listConflicts()).toMatchObject([{ payload: { record: { amountCents: 200 } } }]);
  }
});

test('a lost acknowledgement does not create a second draft', async () => {
  const { earlier, later } = await createConflict();
  earlier.network.losesNextAcknowledgement = true;

  await reconnectInOrder([later, earlier]);

  expect([earlier.listRecords('drafts').length, earlier.isSynced()]).toEqual([1, true]);
});

test('confirming the draft replaces the record on both phones and uses no quota', async () => {
  const { earlier, later } = await createConflict();
  await reconnectInOrder([earlier, later]);

  await confirmDrafts(earlier.store, [earlier.listConflicts()[0].id]);
  await wait();

  expect(later.listRecords('expenses')).toEqual([{ ...EXPENSE, amountCents: 200 }]);
  expect([later.listConflicts(), later.listRecords('counters')]).toEqual([[], []]);
});

test('a record dated 2099 can still be edited from a phone with the right clock', async () => {
  const [wrong, right] = await createSyncedPair(server);
  wrong.clock.setLocalTime('2099-01-01');
  await saveExpense(wrong, { amountCents: 200 });
  await wait();

  await saveExpense(right, { amountCents: 300 });
  await wait();

  expect([wrong.listRecords('expenses')[0].amountCents, wrong.listConflicts()]).toEqual([300, []]);
});

test('onboarding’s profile loses to the account’s, with no draft', async () => {
  const profile = createProfile(2026, { filingStatus: 'head_of_household' });
  const phone = await createSignedInPhone(server);
  phone.setOnline(false);
  await createSignedInPhone(server, { records: { profile: [profile] } });
  await phone.store.commit(() => [{ ...putRecord('profile', createProfile(2026)), isDefault: true }]);

  await reconnectInOrder([phone]);

  expect([phone.listRecords('profile'), phone.listConflicts()]).toEqual([[profile], []]);
});
