import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Providers label CSV and ZIP files inconsistently, so any type is accepted and the content is checked.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: () => file.bytes(),
        async readRange(offset, length) {
          const handle = file.open();
          try {
            handle.offset = offset;
            return handle.readBytes(Math.min(length, file.size - offset));
          } finally {
            handle.close();
          }
        },
      };
    },
  };
}
