export const MAX_BANK_FILE_BYTES = 3 * 1024 * 1024;
export const MAX_BANK_ROW_COUNT = 20_000;

export type BankFileErrorCode =
  'tooLarge' | 'tooManyRows' | 'spreadsheet' | 'pdf' | 'image' | 'otherFormat' | 'noTable' | 'noRows';

/** A fault of the whole file. A fault of one row is a `SkippedRow`. */
export class BankFileError extends Error {
  constructor(
    readonly code: BankFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertBankFileSize(byteCount: number): void {
  if (byteCount > MAX_BANK_FILE_BYTES)
    throw new BankFileError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BANK_FILE_BYTES}`);
}
