import { putRecord } from '@/domain/ledger/changes';
import { removeRecord, saveRecord } from '@/store/commands/records';
import { SYNC_KEY } from '@/store/persistence/layout';

import { createFakeCloudServer } from '../../dev/fakeCloudServer';
import { buildExpense } from '../../dev/sampleBooks/builders';
import {
  createSignedInPhone,
  createSyncedPair,
  EMAIL,
  EXPENSE,
  reconnectInOrder,
  saveExpense,
  wait,
} from '../../test/cloud/fakeCloud';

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

describe('push and pull', () => {
  test('an edit and a delete reach the other phone', async () => {
    const [first, second] = await createSyncedPair(server);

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
    const [, phone] = await createSyncedPair(server);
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
    ['missing', (values) => values.delete(SYNC_KEY)],
    ['damaged', (values) => values.set(SYNC_KEY, '{"vers')],
  ])('a %s sync state pulls everything again', async (_name, changeState) => {
    const [, phone] = await createSyncedPair(server);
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
    const [first, second] = await createSyncedPair(server);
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
      const [, phone] = await createSyncedPair(server);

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
    const [first, second] = await createSyncedPair(server);
    second.storage.remainingWriteCount = 0;
    await saveRecord(first.store, 'clients', { id: 'acme', name: 'Acme' });
    await wait();
    expect(second.getStatus().phase).toBe('storage');

    second.storage.remainingWriteCount = Infinity;
    await wait(1000);

    expect(second.listRecords('clients')).toEqual([{ id: 'acme', name: 'Acme' }]);
  });
});
