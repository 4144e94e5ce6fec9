import { parseAmountCell } from './amountCells';
import { parseDateCell, parseDateColumnCell } from './dateCells';

test.each([
  ['-18.5', -1850],
  ['1.15', 115],
  ['($1,080.00)', -108000],
  ['+ $1,150.00', 115000],
  ['−12.99', -1299],
  ['$-5', -500],
  ['12.50-', -1250],
  ['12.50 DR', -1250],
  ['12.50 CR', 1250],
  ['--900.00', 90000],
  ['.99', 99],
  ['-18.25000', -1825],
  ['1.234,56', 123456],
  ['1,234', 123400],
  ['="45.00"', 4500],
  ['-0.00', 0],
])('the amount %s is %d cents', (cell, expected) => {
  expect(parseAmountCell(cell)).toBe(expected);
});

test.each(['', '1.234', '12,34,56', '(5.00', '€5.00', '1e3', '5 apples', '03/20/2026'])(
  '"%s" is not an amount',
  (cell) => {
    expect(parseAmountCell(cell)).toBeNull();
  },
);

test.each([
  '03/02/2026',
  '3/2/26',
  '03-02-2026',
  '2026-03-02',
  '2026/3/2',
  '20260302',
  '2026-03-02T23:30:00Z',
  '3/2/2026 11:30 PM',
  'Mar 2, 2026',
  'Monday, March 2nd, 2026',
  '02-Mar-26',
  'PENDING - 03/02/2026',
])('the date %s is March 2, 2026', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toBe('2026-03-02');
});

test.each(['02/29/2026', '04/31/2026', '13/01/2026', '03/02', 'Foo 2, 2026', '01/01/0001', '46083'])(
  '"%s" is not a month-first date',
  (cell) => {
    expect(parseDateCell(cell, 'monthFirst')).toBeNull();
  },
);

test('February 29 exists in a leap year', () => {
  expect(parseDateCell('02/29/2024', 'monthFirst')).toBe('2024-02-29');
});

test('a spreadsheet day number is a date in the date column', () => {
  expect(parseDateColumnCell('46083', 'monthFirst')).toBe('2026-03-02');
});
