import type { Printer } from '@/services/printer';

import { applyResult } from './standInDelay';

export const PRINTER_RESULTS = ['success', 'failed', 'slow'] as const;

export interface FakePrinter extends Printer {
  printedPages: string[];
}

/** Records the markup and returns only a PDF signature. */
export function createFakePrinter(getResult: () => (typeof PRINTER_RESULTS)[number]): FakePrinter {
  const printedPages: string[] = [];
  return {
    printedPages,
    async printToPdf(html) {
      await applyResult('printer', getResult());
      printedPages.push(html);
      return new TextEncoder().encode('%PDF-1.4');
    },
  };
}
