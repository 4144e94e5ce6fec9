import { saveRecord } from '@/store/commands/records';
import { SYNC_KEY } from '@/store/persistence/layout';

import { createFakeCloudServer } from '../../dev/fakeCloudServer';
import { createFakePhone, createGrant, createSignedInPhone, EMAIL, wait } from '../../test/cloud/fakeCloud';

const ACME = { id: 'acme', name: 'Acme' };
const BIRCH = { id: 'birch', name: 'Birch' };
const OTHER_EMAIL = 'sam@example.com';

const listCloudPaths = (email) => [...server.ensureAccount(email).records.keys()].sort();

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeCloudServer();
});

afterEach(() => jest.clearAllTimers());

/** A phone that synced Acme with the first account and then signed out. */
async function createSignedOutPhone() {
  const phone = await createSignedInPhone(server, { records: { clients: [ACME] } });
  await phone.controller.signOut();
  return phone;
}

test('a phone that never signed in makes no request', async () => {
  const phone = createFakePhone(server);

  await phone.controller.resume();
  await saveRecord(phone.store, 'clients', ACME);
  await phone.controller.signOut();
  await wait();

  expect([phone.cloud.requests, phone.storage.values.has(SYNC_KEY)]).toEqual([[], false]);
});

test('the first sign-in merges the phone’s books with the account’s', async () => {
  const first = await createSignedInPhone(server, { records: { clients: [ACME] } });

  const second = await createSignedInPhone(server, { records: { clients: [BIRCH] } });

  expect(first.listRecords('clients')).toEqual([ACME, BIRCH]);
  expect(second.listRecords('clients')).toEqual([BIRCH, ACME]);
});

test('after sign-out nothing is sent, and the same account syncs the edits without a question', async () => {
  const phone = await createSignedOutPhone();
  phone.cloud.requests.length = 0;
  await saveRecord(phone.store, 'clients', BIRCH);
  await phone.restart();
  await wait();
  expect(phone.cloud.requests).toEqual([]);

  expect(await phone.controller.signIn(createGrant(server))).toBe(true);
  await wait();

  expect(listCloudPaths(EMAIL)).toEqual(['clients/acme', 'clients/birch']);
});

test('a push that completes after sign-out writes nothing to erased storage', async () => {
  const phone = await createSignedInPhone(server, { latencyMs: 20 });
  await saveRecord(phone.store, 'clients', ACME);
  await jest.advanceTimersByTimeAsync(30);

  await phone.controller.signOut();
  await phone.store.erase();
  await wait();

  expect([listCloudPaths(EMAIL), phone.storage.values.size]).toEqual([['clients/acme'], 0]);
});

describe('signing in to another account', () => {
  test.each([
    ['with its sync state', () => undefined],
    ['without its sync state', (values) => values.delete(SYNC_KEY)],
  ])('needs a choice on a phone %s, and uploads nothing meanwhile', async (_name, changeStorage) => {
    const phone = await createSignedOutPhone();
    await saveRecord(phone.store, 'clients', BIRCH);
    changeStorage(phone.storage.values);

    expect(await phone.controller.signIn(createGrant(server, OTHER_EMAIL))).toBe(false);
    await phone.restart();
    await wait();

    expect([phone.controller.getState().account, listCloudPaths(OTHER_EMAIL)]).toEqual([null, []]);
  });

  test('merge uploads every record, including those that were already synced', async () => {
    const phone = await createSignedOutPhone();

    await phone.controller.signIn(createGrant(server, OTHER_EMAIL), 'merge');
    await wait();

    expect([listCloudPaths(OTHER_EMAIL), phone.isSynced()]).toEqual([['clients/acme'], true]);
  });

  test('replace removes the books and receipts, and pulls the account’s from the start', async () => {
    const owner = createFakePhone(server, { records: { clients: [BIRCH] } });
    await owner.controller.signIn(createGrant(server, OTHER_EMAIL));
    const phone = await createSignedOutPhone();
    await phone.mediaStore.put('receipt', new Uint8Array(1));

    await phone.controller.signIn(createGrant(server, OTHER_EMAIL), 'replace');
    await wait();

    expect([phone.listRecords('clients'), await phone.mediaStore.listIds()]).toEqual([[BIRCH], []]);
    expect(listCloudPaths(OTHER_EMAIL)).toEqual(['clients/birch']);
  });

  test('replace removes nothing when the sign-in fails', async () => {
    const phone = await createSignedOutPhone();
    phone.cloudResult = 'unreachable';

    await expect(phone.controller.signIn(createGrant(server, OTHER_EMAIL), 'replace')).rejects.toThrow(
      'unreachable',
    );

    expect(phone.listRecords('clients')).toEqual([ACME]);
  });

  test('a sign-in that storage interrupts leaves the phone signed out', async () => {
    const phone = await createSignedOutPhone();
    phone.storage.values.delete(SYNC_KEY);
    phone.storage.remainingWriteCount = 1;

    await expect(phone.controller.signIn(createGrant(server, OTHER_EMAIL), 'replace')).rejects.toThrow(
      'storage',
    );
    await phone.restart();
    await wait();

    expect([phone.cloud.account, listCloudPaths(OTHER_EMAIL)]).toEqual([null, []]);
  });
});

describe('deleting the cloud data', () => {
  test('removes the account, signs out and keeps the phone’s books', async () => {
    const phone = await createSignedInPhone(server, { records: { clients: [ACME] } });

    await phone.controller.deleteCloudData();

    expect([listCloudPaths(EMAIL), phone.cloud.account, phone.listRecords('clients')]).toEqual([
      [],
      null,
      [ACME],
    ]);
  });

  test('signs another phone out at its next push, which keeps its edit', async () => {
    const [first, second] = [await createSignedInPhone(server), await createSignedInPhone(server)];
    await first.controller.deleteCloudData();

    await saveRecord(second.store, 'clients', ACME);
    await wait();

    expect(second.controller.getState()).toMatchObject({ account: null, wasSessionEnded: true });
    expect(second.listRecords('clients')).toEqual([ACME]);
  });

  test('resumes sync when the request fails', async () => {
    const phone = await createSignedInPhone(server);
    phone.cloudResult = 'unreachable';
    await expect(phone.controller.deleteCloudData()).rejects.toThrow('unreachable');
    phone.cloudResult = 'success';

    await saveRecord(phone.store, 'clients', ACME);
    await wait();

    expect(listCloudPaths(EMAIL)).toEqual(['clients/acme']);
  });
});
