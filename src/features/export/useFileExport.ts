import { useEffect, useRef, useState } from 'react';

import { createEntriesCsv } from '@/domain/export/entriesCsv';
import { createPacket } from '@/domain/export/packet/createPacket';
import { renderHtml } from '@/domain/export/packet/renderHtml';
import type { Printer } from '@/services/printer';
import { useServices } from '@/services/services';
import type { AppState } from '@/store/appStore';
import { useAppStore } from '@/store/hooks';

type ExportFormat = 'pdf' | 'csv';

export interface ExportState {
  format: ExportFormat;
  year: number;
  /** `closed` means that the share sheet has closed, whether or not the user sent the file. */
  status: 'preparing' | 'sharing' | 'closed' | 'cancelled' | 'prepareFailed' | 'shareFailed';
}

interface FileExport {
  state: ExportState | null;
  /** Ignored while another export is running. */
  startExport: (format: ExportFormat, year: number) => Promise<void>;
  cancelExport: () => void;
}

const FILE_TYPES: Record<ExportFormat, { suffix: string; mimeType: string }> = {
  pdf: { suffix: 'tax-packet.pdf', mimeType: 'application/pdf' },
  csv: { suffix: 'entries.csv', mimeType: 'text/csv' },
};

function getFileName(format: ExportFormat, year: number): string {
  return `Milepenny-${year}-${FILE_TYPES[format].suffix}`;
}

async function createFileBytes(
  format: ExportFormat,
  year: number,
  { books, today, preferences }: AppState,
  printer: Printer,
): Promise<Uint8Array> {
  // Building a file blocks the thread, so the progress state gets a frame to render first.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  if (format === 'csv') return new TextEncoder().encode(createEntriesCsv(books, year));
  const packet = createPacket(books, year, today, [preferences.businessName, preferences.ownerName]);
  return printer.printToPdf(renderHtml(packet));
}

/** Builds a file and opens the share sheet. Cancelling or unmounting before that discards the file. */
export function useFileExport(): FileExport {
  const store = useAppStore();
  const { printer, fileSharing } = useServices();
  const [state, setState] = useState<ExportState | null>(null);
  const activeRunRef = useRef<symbol | null>(null);
  useEffect(
    () => () => {
      activeRunRef.current = null;
    },
    [],
  );

  async function startExport(format: ExportFormat, year: number): Promise<void> {
    if (activeRunRef.current) return;
    const run = Symbol(format);
    activeRunRef.current = run;
    setState({ format, year, status: 'preparing' });
    const bytes = await createFileBytes(format, year, store.getState(), printer).catch(() => null);
    if (activeRunRef.current !== run) return;

    let status: ExportState['status'] = 'prepareFailed';
    if (bytes) {
      setState({ format, year, status: 'sharing' });
      const name = getFileName(format, year);
      status = await fileSharing
        .shareFile({
          name,
          mimeType: FILE_TYPES[format].mimeType,
          writeContent: (writeChunk) => writeChunk(bytes),
        })
        .then(
          () => 'closed',
          () => 'shareFailed',
        );
    }
    activeRunRef.current = null;
    setState({ format, year, status });
  }

  function cancelExport(): void {
    activeRunRef.current = null;
    setState((current) => current && { ...current, status: 'cancelled' });
  }

  return { state, startExport, cancelExport };
}
