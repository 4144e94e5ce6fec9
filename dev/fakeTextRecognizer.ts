import type { TextLine } from '@/domain/capture/receipt/textLine';
import type { TextRecognizer } from '@/services/textRecognizer';

import { SAMPLE_RECEIPT_LINES } from './sampleReceipts';
import { applyResult } from './standInDelay';

export const TEXT_RECOGNIZER_RESULTS = ['success', 'empty', 'failed', 'slow'] as const;

export interface FakeTextRecognizer extends TextRecognizer {
  /** What every image reads as. Tests replace it. */
  lines: readonly TextLine[];
}

export function createFakeTextRecognizer(
  getResult: () => (typeof TEXT_RECOGNIZER_RESULTS)[number],
): FakeTextRecognizer {
  const recognizer: FakeTextRecognizer = {
    lines: SAMPLE_RECEIPT_LINES,
    async recognizeLines() {
      await applyResult('text recognizer', getResult());
      return getResult() === 'empty' ? [] : recognizer.lines;
    },
  };
  return recognizer;
}
