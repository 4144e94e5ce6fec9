import { readFileSync } from 'node:fs';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/domain/ledger/books';

const RECORD = { data: { id: 'x' }, deleted: false, updatedAt: 1, changeIds: ['a'], sequence: 1 };
const SERVER_PATHS = ['signInCodes/hash', 'rateLimits/hash', 'accounts/hash'];

let environment;
let clients;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-milepenny-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  clients = {
    'the owner': environment.authenticatedContext('maya').firestore(),
    'another user': environment.authenticatedContext('sam').firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await firestore.doc('users/maya/sync/head').set({ sequence: 0 });
    await firestore.doc('users/maya/entitlement/current').set({ plan: 'free', expiresAt: null });
    for (const path of SERVER_PATHS) await firestore.doc(path).set({ uid: 'maya' });
  });
});

afterAll(() => environment.cleanup());

const getOwnerDocument = (path) => clients['the owner'].doc(path);

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const path = `users/maya/${name}/x`;

  test('the owner can create and update a record', async () => {
    await assertSucceeds(getOwnerDocument(path).set(RECORD));
    await assertSucceeds(getOwnerDocument(path).set({ ...RECORD, sequence: 2 }));
  });

  test('the owner can read', async () => {
    await assertSucceeds(getOwnerDocument(path).parent.where('sequence', '>', 0).get());
  });

  test.each(['another user', 'a signed-out client'])('%s cannot read', async (clientName) => {
    await assertFails(clients[clientName].doc(path).get());
  });

  test.each(['another user', 'a signed-out client'])('%s cannot write', async (clientName) => {
    await assertFails(clients[clientName].doc(path).set(RECORD));
  });
});

describe.each(['the owner', 'another user', 'a signed-out client'])('%s', (clientName) => {
  test.each([
    ['an entitlement', 'users/maya/entitlement/current', { plan: 'yearly', expiresAt: null }],
    ['an entitlement shaped like a record', 'users/maya/entitlement/current', RECORD],
    ['a role on the user document', 'users/maya', { role: 'admin' }],
    ['a role on a record', 'users/maya/profile/2026', { ...RECORD, role: 'admin' }],
    ['the suggestion count', 'users/maya/usage/suggestions', { requestTimes: [] }],
    ['an unknown collection', 'users/maya/secrets/x', RECORD],
    ['a subcollection', 'users/maya/expenses/x/notes/y', RECORD],
    ...SERVER_PATHS.map((path) => [path, path, { uid: 'sam' }]),
  ])('cannot write %s', async (_name, path, data) => {
    await assertFails(clients[clientName].doc(path).set(data));
  });

  test.each(SERVER_PATHS)('cannot read %s', async (path) => {
    await assertFails(clients[clientName].doc(path).get());
  });
});

test('the owner can read the entitlement', async () => {
  await assertSucceeds(getOwnerDocument('users/maya/entitlement/current').get());
});

test('another user cannot read the entitlement', async () => {
  await assertFails(clients['another user'].doc('users/maya/entitlement/current').get());
});

test.each(['expenses/x', 'entitlement/current', 'sync/head'])('the owner cannot delete %s', async (path) => {
  await assertFails(getOwnerDocument(`users/maya/${path}`).delete());
});

test.each(Object.keys(RECORD))(
  'the owner cannot write a record whose %s has the wrong type',
  async (field) => {
    await assertFails(getOwnerDocument('users/maya/expenses/x').set({ ...RECORD, [field]: 'text' }));
  },
);

test('the owner can update the head', async () => {
  await assertSucceeds(getOwnerDocument('users/maya/sync/head').update({ sequence: 1 }));
});

test('another user cannot update the head', async () => {
  await assertFails(clients['another user'].doc('users/maya/sync/head').update({ sequence: 2 }));
});

test('a user without a head cannot create one', async () => {
  await assertFails(clients['another user'].doc('users/sam/sync/head').set({ sequence: 1 }));
});
