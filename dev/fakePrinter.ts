import type { Printer } from '@/services/printer';

export const PRINTER_RESULTS = ['success'] as const;

export function createFakePrinter(_getResult: () => (typeof PRINTER_RESULTS)[number]): Printer {
  return {};
}
