import { Directory, File, Paths } from 'expo-file-system';

import type { MediaStore } from '../mediaStore';

const EXTENSION = '.jpg';

// The path is resolved on each call, because iOS moves the app's directory on an update.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'receipts');
}

function getFile(id: string): File {
  // Ids also arrive from sync and backups, and must not name a path outside the directory.
  if (!/^[\w-]+$/.test(id)) throw new Error(`Media id "${id}" contains a character other than [A-Za-z0-9_-]`);
  return new File(getDirectory(), `${id}${EXTENSION}`);
}

export function createDeviceMediaStore(): MediaStore {
  return {
    async put(id, bytes) {
      const file = getFile(id);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async get(id) {
      const file = getFile(id);
      return file.exists ? file.bytes() : null;
    },
    async getUri(id) {
      const file = getFile(id);
      return file.exists ? file.uri : null;
    },
    async remove(id) {
      const file = getFile(id);
      if (file.exists) file.delete();
    },
    async listIds() {
      const directory = getDirectory();
      const names = directory.exists ? directory.list().map((item) => item.name) : [];
      return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
    },
  };
}
