import type { Printer } from '@/services/printer';

import { applyResult } from './standInDelay';

export const PRINTER_RESULTS = ['success', 'failed', 'slow'] as const;

export interface FakePrinter extends Printer {
  printedPages: string[];
}

const NOTICE_STREAM =
  'BT /F1 12 Tf 72 720 Td (Stand-in printer. A phone prints the real packet; so does tsx e2e/printPackets.ts.) Tj ET';

const PDF_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
  `<< /Length ${NOTICE_STREAM.length} >>\nstream\n${NOTICE_STREAM}\nendstream`,
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
];

/** A valid one-page PDF that says where the real packet comes from. */
function createNoticePdf(): Uint8Array {
  let body = '%PDF-1.4\n';
  let crossReferences = '0000000000 65535 f \n';
  PDF_OBJECTS.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = PDF_OBJECTS.length + 1;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(`${body}xref\n0 ${size}\n${crossReferences}${trailer}`);
}

export function createFakePrinter(getResult: () => (typeof PRINTER_RESULTS)[number]): FakePrinter {
  const printedPages: string[] = [];
  return {
    printedPages,
    async printToPdf(html) {
      await applyResult('printer', getResult());
      printedPages.push(html);
      return createNoticePdf();
    },
  };
}
