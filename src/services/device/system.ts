import { Directory, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import { SHARED_DIRECTORY_NAME } from './fileSharing';
import type { System } from '../system';

/** The cache also holds the app's own fonts and images, so only these directories are removed. */
const TEMPORARY_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

export function createDeviceSystem(): System {
  return {
    openSettings,
    async removeTemporaryFiles() {
      TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
        .filter((directory) => directory.exists)
        .forEach((directory) => directory.delete());
    },
  };
}
