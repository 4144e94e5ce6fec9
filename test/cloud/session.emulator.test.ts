import { getReactNativePersistence } from 'firebase/auth';
import { getAuth } from 'firebase-admin/auth';

import { SECURE_STORAGE } from '@/services/device/firebase/secureStorage';

import { setUpEmulators } from './emulators';

// Node resolves firebase/auth to a build without React Native persistence, so this selects the one that a phone runs.
jest.mock('firebase/auth', () => {
  const path = jest.requireActual('node:path');
  const manifestPath = require.resolve('@firebase/auth/package.json');
  return jest.requireActual(
    path.join(path.dirname(manifestPath), jest.requireActual(manifestPath)['react-native']),
  );
});

const mockSecureValues = new Map();

// SecureStore's documented rule for keys.
jest.mock('expo-secure-store', () => {
  function checkKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key "${key}"`);
    return key;
  }
  return {
    getItemAsync: async (key) => mockSecureValues.get(checkKey(key)) ?? null,
    setItemAsync: async (key, value) => void mockSecureValues.set(checkKey(key), value),
    deleteItemAsync: async (key) => void mockSecureValues.delete(checkKey(key)),
  };
});

const emulators = setUpEmulators();

const createOptions = () => ({
  storage: SECURE_STORAGE,
  persistence: getReactNativePersistence(SECURE_STORAGE),
  appName: 'milepenny',
});

async function relaunch() {
  await emulators.closeClients();
  return emulators.createCloud(createOptions());
}

beforeEach(() => mockSecureValues.clear());

test('the signed-in user survives a restart and can refresh its ID token', async () => {
  const { uid, email } = await emulators.createSignedInCloud(createOptions());

  const cloud = await relaunch();

  expect(await cloud.getAccount()).toEqual({ uid, email });
  expect(await cloud.getEntitlement(uid)).toEqual({ plan: 'free', expiresAt: null });
  expect((await cloud.connection.auth.currentUser.getIdTokenResult(true)).claims.user_id).toBe(uid);
});

test('sign-out empties secure storage, and the next launch does not initialize Firebase', async () => {
  await (await emulators.createSignedInCloud(createOptions())).cloud.signOut();

  const cloud = await relaunch();

  expect([await cloud.getAccount(), mockSecureValues.size, cloud.connection]).toEqual([null, 0, undefined]);
});

test('a subscription of a user who was deleted meanwhile ends as signed out', async () => {
  const { uid } = await emulators.createSignedInCloud(createOptions());
  await getAuth().deleteUser(uid);
  const cloud = await relaunch();

  const error = await new Promise((onError) =>
    cloud.subscribe(uid, 'expenses', 0, { onDocuments() {}, onError }),
  );

  expect(error.code).toBe('signedOut');
});
