import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';

import { applyResult } from './standInDelay';

export const DOCUMENT_PICKER_RESULTS = ['success', 'cancelled', 'failed', 'slow'] as const;

export interface FakeDocumentPicker extends DocumentPicker {
  /** Supplies the picked file. Tests replace it, and the preview opens the browser's file dialog. */
  chooseDocument: () => Promise<PickedDocument | null>;
}

export function createMemoryDocument(name: string, bytes: Uint8Array): PickedDocument {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function createFakeDocumentPicker(
  getResult: () => (typeof DOCUMENT_PICKER_RESULTS)[number],
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    chooseDocument: async () => null,
    async pickDocument() {
      await applyResult('document picker', getResult());
      return getResult() === 'cancelled' ? null : picker.chooseDocument();
    },
  };
  return picker;
}
