import type { TextLine } from '@/domain/capture/receipt/textLine';
import { createBooks } from '@/domain/ledger/books';
import { listReceiptIds } from '@/domain/ledger/receiptIds';
import type { PickedImage } from '@/services/imagePicker';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Sample } from './sampleBooks/sample';
// A drawn receipt, as Base64 in JSON, which Jest, Metro and tsx all load without an asset loader.
import sampleReceipt from './sampleReceipt.json';

export const SAMPLE_RECEIPT_IMAGE: PickedImage = {
  uri: `data:image/jpeg;base64,${sampleReceipt.jpegBase64}`,
  bytes: fromBase64(sampleReceipt.jpegBase64),
};

export const SAMPLE_RECEIPT_LINES: readonly TextLine[] = sampleReceipt.lines;

const SAMPLE_RECEIPT_ID = 'sample-receipt';

/** Returns the images that a phone holding `sample` has. Any other `receiptId` is on another phone. */
export function createSampleImages(sample: Sample): Map<string, Uint8Array> {
  const isReferenced = listReceiptIds(createBooks(sample.records)).has(SAMPLE_RECEIPT_ID);
  return new Map(isReferenced ? [[SAMPLE_RECEIPT_ID, SAMPLE_RECEIPT_IMAGE.bytes]] : []);
}
