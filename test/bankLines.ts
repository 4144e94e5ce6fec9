import { parseBankCsv, type BankFile } from '@/domain/capture/bank/parseBankCsv';

export function encodeLines(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.join('\n'));
}

export function parseLines(...lines: string[]): BankFile {
  return parseBankCsv(encodeLines(...lines));
}

export function listAmounts(file: BankFile): number[] {
  return file.rows.map((row) => row.amountCents);
}
