import { getReactNativePersistence } from 'firebase/auth';

import type { CloudBackend } from '../cloudBackend';
import { createFirebaseBackend } from './firebase/backend';
import { connectToFirebase } from './firebase/connection';
import { SECURE_STORAGE } from './firebase/secureStorage';

/** Returns null when the build has no Firebase settings. */
export function createDeviceCloudBackend(): CloudBackend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;
  return createFirebaseBackend(
    () => connectToFirebase({ apiKey, projectId }, getReactNativePersistence(SECURE_STORAGE)),
    SECURE_STORAGE,
  );
}
