import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { assertBankFileSize, BankFileError, type BankFileErrorCode } from './bankFileError';

const SIGNATURE_LENGTH = 64;

/** The other files that users get from a bank, by their first bytes. */
const SIGNATURES: [BankFileErrorCode, RegExp][] = [
  ['spreadsheet', /^(PK\x03\x04|\xD0\xCF\x11\xE0)/],
  ['pdf', /^\s*%PDF/],
  ['image', /^(\x89PNG|\xFF\xD8\xFF|[^]{4}ftyp)/],
  // A header such as "<Date>,<Amount>" is not markup.
  ['otherFormat', /^(\xEF\xBB\xBF)?\s*(OFXHEADER|!Type:|!Account|<(?![^>]*>[,;\t]))/i],
];

/** Throws a `BankFileError` for a file that is too large or has the signature of another format. */
export function decodeBankFile(bytes: Uint8Array): string {
  assertBankFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const [code] = SIGNATURES.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (code) throw new BankFileError(code, `Expected CSV, but the file's signature is "${code}"`);
  return legacyHookDecode(bytes, detect(bytes) ?? 'utf-8');
}
