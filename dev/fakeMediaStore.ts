import type { MediaStore } from '@/services/mediaStore';
import { toBase64 } from '@exodus/bytes/base64.js';

import { applyResult } from './standInDelay';

/** `failed` and `slow` apply to `put`. */
export const MEDIA_STORE_RESULTS = ['success', 'failed', 'slow'] as const;

export interface FakeMediaStore extends MediaStore {
  images: Map<string, Uint8Array>;
}

export function createFakeMediaStore(
  getResult: () => (typeof MEDIA_STORE_RESULTS)[number] = () => 'success',
  images: Map<string, Uint8Array> = new Map(),
): FakeMediaStore {
  return {
    images,
    async put(id, bytes) {
      await applyResult('media store', getResult());
      images.set(id, bytes);
    },
    get: async (id) => images.get(id) ?? null,
    async getUri(id) {
      const bytes = images.get(id);
      return bytes ? `data:image/jpeg;base64,${toBase64(new Uint8Array(bytes))}` : null;
    },
    async remove(id) {
      images.delete(id);
    },
    listIds: async () => [...images.keys()],
  };
}
