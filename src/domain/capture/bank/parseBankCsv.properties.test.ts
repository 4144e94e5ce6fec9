import * as fc from 'fast-check';

import { BankFileError } from './bankFileError';
import { listAmounts, parseLines } from '../../../../test/bankLines';
import { formatPlainAmount } from '../../format';

const HEADER = 'Date,Description,Amount';

test('every purchase amount survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9_999_999_999 }), { minLength: 1 }), (amounts) => {
      const lines = amounts.map((cents) => `03/20/2026,ACME,-${formatPlainAmount(cents)}`);

      expect(listAmounts(parseLines(HEADER, ...lines))).toEqual(amounts.map((cents) => -cents));
    }),
  );
});

test('every unquoted line below the header is a row or a skipped row', () => {
  const cell = fc.constantFrom('03/20/2026', '13/13/2026', '-4.50', '12', 'ACME', 'Total', '');
  const line = fc.array(cell, { maxLength: 5 }).map((cells) => `${cells.join()},x`);
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const { rows, skippedRows } = parseLines(HEADER, ...lines);

      expect(rows.length + skippedRows.length).toBe(lines.length);
    }),
  );
});

test('arbitrary text gives rows or a BankFileError', () => {
  const token = fc.constantFrom(
    HEADER,
    '03/20/2026',
    '-4.50',
    ',',
    ';',
    '"',
    '\n',
    '\r',
    ' ',
    'ACME',
    '#',
    '(',
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
      let result;
      try {
        result = listAmounts(parseLines(tokens.join(''))).every(Number.isInteger);
      } catch (error) {
        result = error instanceof BankFileError;
      }

      expect(result).toBe(true);
    }),
  );
});
