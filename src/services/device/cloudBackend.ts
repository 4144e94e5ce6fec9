import type { CloudBackend } from '../cloudBackend';

/** Returns null when the build has no Firebase settings. */
export function createDeviceCloudBackend(): CloudBackend | null {
  return null;
}
