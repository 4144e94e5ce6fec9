import type { FileSharing } from '@/services/fileSharing';

import { applyResult } from './standInDelay';

export const FILE_SHARING_RESULTS = ['success', 'failed', 'slow'] as const;

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
  /** The preview sets this to download the file. */
  onShare?: (file: SharedFile) => void;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSharing(
  getResult: () => (typeof FILE_SHARING_RESULTS)[number],
): FakeFileSharing {
  const sharing: FakeFileSharing = {
    sharedFiles: [],
    async shareFile({ name, mimeType, writeContent }) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => chunks.push(chunk.slice()));
      await applyResult('file sharing', getResult());
      const file = { name, mimeType, bytes: concatenateChunks(chunks) };
      sharing.sharedFiles.push(file);
      sharing.onShare?.(file);
    },
  };
  return sharing;
}
