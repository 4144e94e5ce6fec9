import type { TextLine } from '@/domain/capture/receipt/textLine';

export interface TextRecognizer {
  /** Runs on the device. The lines are in no particular order. */
  recognizeLines(imageUri: string): Promise<readonly TextLine[]>;
}
