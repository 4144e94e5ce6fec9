import { memoizeLatest } from '@/domain/memoize';
import type { Billing } from '@/services/billing';
import type { CloudBackend } from '@/services/cloudBackend';
import { createFirebaseBackend } from '@/services/device/firebase/backend';
import { SECURE_STORAGE } from '@/services/device/firebase/secureStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createEmulatorBilling } from './emulatorBilling';
import { createEmulatorConnection } from './emulatorConnection';
import { LOOPBACK_HOST } from './emulatorProject';

/** The address at which an Android virtual device reaches its host's loopback interface. */
const ANDROID_HOST_ALIAS = '10.0.2.2';

/** Memoized because a Firebase app is initialized once, and the developer menu relaunches without a reload. */
const getEmulatorBackend = memoizeLatest((host: string): CloudBackend => {
  const isPreview = Platform.OS === 'web';
  const persistence = isPreview ? browserLocalPersistence : getReactNativePersistence(SECURE_STORAGE);
  return createFirebaseBackend(
    () => createEmulatorConnection(host, persistence),
    isPreview ? AsyncStorage : SECURE_STORAGE,
  );
});

/** Returns null unless the launcher started the emulators. `billing` also sets each purchase in the emulator. */
export function connectToEmulators(fakeBilling: Billing): { cloud: CloudBackend; billing: Billing } | null {
  const launcherHost = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (!launcherHost) return null;
  const host =
    Platform.OS === 'android' && launcherHost === LOOPBACK_HOST ? ANDROID_HOST_ALIAS : launcherHost;
  const cloud = getEmulatorBackend(host);
  return { cloud, billing: createEmulatorBilling(host, cloud, fakeBilling) };
}
