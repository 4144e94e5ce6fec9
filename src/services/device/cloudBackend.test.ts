import { getItemAsync } from 'expo-secure-store';
import { initializeApp } from 'firebase/app';

import { createDeviceBilling } from './billing';
import { createDeviceCloudBackend } from './cloudBackend';

// The real SDK runs in test/cloud. Here it only has to stay untouched.
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null) }));

function createCloud(apiKey = 'key', projectId = 'project') {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  });
  return createDeviceCloudBackend();
}

test('without both Firebase settings the build is device-only', () => {
  expect([createCloud('', 'project'), createCloud('key', '')]).toEqual([null, null]);
});

test('signed out, a launch reads the free plan and never initializes Firebase', async () => {
  const cloud = createCloud();

  expect(await cloud.getAccount()).toBeNull();
  expect(await createDeviceBilling(cloud).getEntitlement()).toEqual({ plan: 'free', expiresAt: null });
  await cloud.signOut();

  expect(initializeApp).not.toHaveBeenCalled();
});

test.each(['purchase', 'restore'])('signed out, %s is unavailable', async (method) => {
  await expect(createDeviceBilling(createCloud())[method]('yearly')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('unreadable secure storage is a failure and not the free plan, so the last known plan stays', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('The device is locked'));

  await expect(createDeviceBilling(createCloud()).getEntitlement()).rejects.toMatchObject({ code: 'failed' });
});
