import type { PickedDocument } from '@/services/documentPicker';

import { createMemoryDocument } from '../fakeDocumentPicker';
import type { SharedFile } from '../fakeFileSharing';

export async function chooseBrowserFile(): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? createMemoryDocument(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}

export function downloadBrowserFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
