import type { ImagePicker } from '@/services/imagePicker';

import { SAMPLE_RECEIPT_IMAGE } from './sampleReceipts';
import { applyResult } from './standInDelay';

/** `denied` applies to the camera only, because the photo library needs no permission. */
export const IMAGE_PICKER_RESULTS = ['success', 'cancelled', 'denied', 'failed', 'slow'] as const;

export function createFakeImagePicker(getResult: () => (typeof IMAGE_PICKER_RESULTS)[number]): ImagePicker {
  return {
    async pickImage(source) {
      const result = getResult();
      await applyResult('image picker', result);
      if (result === 'cancelled' || (result === 'denied' && source === 'camera')) return { status: result };
      return { status: 'picked', image: SAMPLE_RECEIPT_IMAGE };
    },
  };
}
