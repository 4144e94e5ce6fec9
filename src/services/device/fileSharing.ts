import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';

export const SHARED_DIRECTORY_NAME = 'shared';

export function createDeviceFileSharing(): FileSharing {
  return {
    async shareFile({ name, mimeType, writeContent }) {
      // The receiving app may read the file after the sheet closes, so it is kept until the next share or launch.
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      if (directory.exists) directory.delete();

      const file = new File(directory, name);
      file.create({ intermediates: true });
      const handle = file.open();
      try {
        await writeContent((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
