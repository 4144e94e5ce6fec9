import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** SecureStore rejects the colons and brackets in Firebase Auth's keys. */
function toSecureKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const SECURE_STORAGE: ReactNativeAsyncStorage = {
  getItem: (key) => getItemAsync(toSecureKey(key)),
  setItem: (key, value) => setItemAsync(toSecureKey(key), value),
  removeItem: (key) => deleteItemAsync(toSecureKey(key)),
};
