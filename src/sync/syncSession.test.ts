import { putRecord } from '@/domain/ledger/changes';
import { createProfile } from '@/domain/ledger/profile';
import { confirmDrafts } from '@/store/commands/drafts';
import { removeRecord, saveRecord } from '@/store/commands/records';

import { SYNC_STATE_KEY } from './syncState';
import { createFakeCloudServer } from '../../dev/fakeCloudServer';
import { buildExpense } from '../../dev/sampleBooks/builders';
import { createSignedInPhone, EMAIL } from '../../test/cloud/fakeCloud';

const EXPENSE = buildExpense({ id: 'lens', amountCents: 100 });

const wait = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);
const saveExpense = (phone, values) =>
  phone.store.commit(() => [putRecord('expenses', { ...EXPENSE, ...values })]);
const countPushes = (phone) => phone.cloud.requests.filter((name) => name === 'runTransaction').length;
const buildExpenses = (count) =>
  Array.from({ length: count }, (_, index) => buildExpense({ id: `e${index}` }));

let server;
let account;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCloudServer();
  account = server.ensureAccount(EMAIL);
});

afterEach(() => jest.clearAllTimers());

async function createSyncedPair() {
  return [
    await createSignedInPhone(server, { records: { expenses: [EXPENSE] } }),
    await createSignedInPhone(server),
  ];
}

/** Edits the expense on two offline phones, `later` a day after `earlier`. */
async function createConflict() {
  const [earlier, later] = await createSyncedPair();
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

async function reconnectInOrder(phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await wait(2000);
  }
}

describe('push and pull', () => {
  test('an edit and a delete reach the other phone', async () => {
    const [first, second] = await createSyncedPair();

    await saveExpense(second, { amountCents: 250 });
    await wait();
    expect(first.listRecords('expenses')).toEqual([{ ...EXPENSE, amountCents: 250 }]);

    await removeRecord(first.store, 'expenses', 'lens');
    await wait();
    expect(second.listRecords('expenses')).toEqual([]);
  });

  test('an offline phone makes no request and pushes after a restart and a reconnection', async () => {
    const phone = await createSignedInPhone(server);
    phone.setOnline(false);
    phone.cloud.requests.length = 0;

    await saveExpense(phone);
    await phone.restart();
    await wait(60_000);
    expect([phone.getStatus().phase, phone.countUnsynced(), phone.cloud.requests]).toEqual([
      'offline',
      1,
      [],
    ]);

    await reconnectInOrder([phone]);
    expect([phone.getStatus().phase, [...account.records.keys()]]).toEqual(['synced', ['expenses/lens']]);
  });

  test('250 records are pushed to a new account in 3 transactions, and none is downloaded', async () => {
    const phone = await createSignedInPhone(server, { records: { expenses: buildExpenses(250) } });

    expect([countPushes(phone), account.records.size, phone.network.downloadCount]).toEqual([3, 250, 0]);
  });

  test('a relaunch with no changes downloads no record and pushes nothing', async () => {
    const [, phone] = await createSyncedPair();
    phone.network.downloadCount = 0;

    await phone.restart();
    await wait();

    expect([phone.getStatus().phase, phone.network.downloadCount, countPushes(phone)]).toEqual([
      'synced',
      0,
      0,
    ]);
  });

  test.each([
    ['missing', (values) => values.delete(SYNC_STATE_KEY)],
    ['damaged', (values) => values.set(SYNC_STATE_KEY, '{"vers')],
  ])('a %s sync state pulls everything again', async (_name, changeState) => {
    const [, phone] = await createSyncedPair();
    const { values } = phone.storage;

    await phone.restart(() => {
      [...values.keys()].filter((key) => key.includes('/expenses/')).forEach((key) => values.delete(key));
      changeState(values);
    });
    await wait();

    expect(phone.listRecords('expenses')).toEqual([EXPENSE]);
  });

  test('an edit made during a push is pushed afterwards, with no conflict', async () => {
    const phone = await createSignedInPhone(server, { latencyMs: 20 });

    await saveExpense(phone, { amountCents: 200 });
    await wait(10);
    await saveExpense(phone, { amountCents: 300 });
    await wait(200);

    expect(account.records.get('expenses/lens').version.data.amountCents).toBe(300);
    expect(phone.listConflicts()).toEqual([]);
  });
});

describe('conflicts', () => {
  test.each([
    ['earlier', 'later'],
    ['later', 'earlier'],
  ])(
    'the later edit wins and the other becomes one draft when the %s phone pushes first',
    async (...order) => {
      const phones = await createConflict();

      await reconnectInOrder(order.map((name) => phones[name]));

      for (const phone of Object.values(phones)) {
        expect(phone.listRecords('expenses')).toMatchObject([{ amountCents: 300 }]);
        expect(phone.listConflicts()).toMatchObject([{ payload: { record: { amountCents: 200 } } }]);
      }
    },
  );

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
    const [wrong, right] = await createSyncedPair();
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
});

describe('failures', () => {
  test('an unreachable cloud is retried after 1, 2 and 4 seconds, and an edit does not cut the wait short', async () => {
    const phone = await createSignedInPhone(server);
    phone.cloudResult = 'unreachable';
    const pushCounts = [];

    for (let second = 0; second < 8; second += 1) {
      await saveExpense(phone, { amountCents: second + 1 });
      await wait(second === 0 ? 500 : 1000);
      pushCounts.push(countPushes(phone));
    }

    expect(pushCounts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
    expect(phone.getStatus().phase).toBe('unreachable');
  });

  test('a failed subscription recovers without the user', async () => {
    const [first, second] = await createSyncedPair();
    second.cloudResult = 'unreachable';
    await second.restart();
    await saveExpense(first, { amountCents: 200 });
    await wait();

    second.cloudResult = 'success';
    await wait(1000);

    expect([second.getStatus().phase, second.listRecords('expenses')[0].amountCents]).toEqual([
      'synced',
      200,
    ]);
  });

  test('a subscription that hangs is reported, and its connection is reset after 1 second', async () => {
    const phone = await createSignedInPhone(server);
    const { subscribe } = phone.cloud;
    phone.cloud.subscribe = (_uid, _collection, _cursor, listener) => {
      setTimeout(() => listener.onDocuments([], false));
      return () => undefined;
    };
    await phone.restart();
    await wait();
    expect(phone.getStatus().phase).toBe('unreachable');

    phone.cloud.subscribe = subscribe;
    await wait(1000);

    expect(phone.getStatus().phase).toBe('synced');
    expect(phone.cloud.requests.filter((name) => name === 'resetConnection')).toHaveLength(1);
  });

  test('one refused record blocks no other and stays on the phone', async () => {
    const phone = await createSignedInPhone(server);
    phone.cloud.refusedIds.add('e7');

    await phone.store.commit(() => buildExpenses(150).map((expense) => putRecord('expenses', expense)));
    await wait();

    expect([account.records.size, phone.listRecords('expenses').length]).toEqual([149, 150]);
    expect(phone.getStatus()).toMatchObject({ phase: 'synced', refusedKeys: [{ id: 'e7' }] });
  });

  test('editing a refused record pushes it again', async () => {
    const phone = await createSignedInPhone(server);
    phone.cloud.refusedIds.add('lens');
    await saveExpense(phone);
    await wait();
    phone.cloud.refusedIds.clear();

    await saveExpense(phone, { amountCents: 200 });
    await wait();

    expect([phone.isSynced(), phone.getStatus().refusedKeys]).toEqual([true, []]);
  });

  test('a server that refuses every write costs two transactions, not one per record', async () => {
    const phone = await createSignedInPhone(server);
    phone.cloudResult = 'refused';

    await phone.store.commit(() => buildExpenses(150).map((expense) => putRecord('expenses', expense)));
    await wait();

    expect([phone.getStatus().phase, countPushes(phone)]).toEqual(['refused', 2]);
  });

  test('a malformed local record is not uploaded and blocks no other', async () => {
    const expenses = [EXPENSE, buildExpense({ id: 'bad', amountCents: 1.5 })];

    const phone = await createSignedInPhone(server, { records: { expenses } });

    expect([...account.records.keys()]).toEqual(['expenses/lens']);
    expect(phone.getStatus().refusedKeys).toMatchObject([{ id: 'bad' }]);
  });

  describe('with a malformed document in the cloud', () => {
    const version = { data: { id: 'future' }, deleted: false, updatedAt: 1, changeIds: ['a'], sequence: 1 };
    beforeEach(() => account.write([{ collection: 'expenses', id: 'future', version }]));

    test('the others are pulled, and it is reported again after a relaunch', async () => {
      const [, phone] = await createSyncedPair();

      await phone.restart();
      await wait();

      expect([phone.listRecords('expenses'), phone.getStatus().malformedCount]).toEqual([[EXPENSE], 1]);
    });

    test('a local record with its id does not overwrite it', async () => {
      await createSignedInPhone(server, { records: { expenses: [buildExpense({ id: 'future' })] } });

      expect(account.records.get('expenses/future').version).toEqual(version);
    });
  });

  test('a pulled record that storage refused is pulled again', async () => {
    const [first, second] = await createSyncedPair();
    second.storage.remainingWriteCount = 0;
    await saveRecord(first.store, 'clients', { id: 'acme', name: 'Acme' });
    await wait();
    expect(second.getStatus().phase).toBe('storage');

    second.storage.remainingWriteCount = Infinity;
    await wait(1000);

    expect(second.listRecords('clients')).toEqual([{ id: 'acme', name: 'Acme' }]);
  });
});
