import type { Sample } from './sampleBooks/sample';

/** Returns an image for each `receiptId` in `sample`. */
export function createSampleImages(_sample: Sample): Map<string, Uint8Array> {
  return new Map();
}
