import * as fc from 'fast-check';

import { createTextColumn } from './document';
import { splitTable } from './pagination';

const COLUMNS = [createTextColumn('Payee', 30)];

function countPartRows(text, rowCount, followsHeading = false) {
  const rows = Array.from({ length: rowCount }, () => ({ cells: [text] }));
  return splitTable({ columns: COLUMNS, rows }, followsHeading).map((part) => part.length);
}

test('a page holds 40 one-line rows, and fewer under a section heading', () => {
  expect(countPartRows('Staples', 100)).toEqual([40, 40, 20]);
  expect(countPartRows('Staples', 100, true)).toEqual([36, 40, 24]);
});

test('capitals take more room than lowercase letters', () => {
  expect(countPartRows('amazon marketplace payments', 40)).toEqual([40]);
  expect(countPartRows('AMAZON MARKETPLACE PAYMENTS', 40)).toEqual([24, 16]);
});

test('the parts hold every row in order, and none starts with a step or a total', () => {
  const row = fc.record({
    cells: fc.tuple(fc.string({ maxLength: 300, size: 'max' })),
    style: fc.constantFrom(undefined, undefined, 'step', 'subtotal', 'total'),
  });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 60, size: 'max' }), (rows) => {
      const parts = splitTable({ columns: COLUMNS, rows }, false);
      expect(parts.flat()).toEqual(rows);
      expect(parts.slice(1).filter(([firstRow]) => firstRow.style)).toEqual([]);
    }),
  );
});
