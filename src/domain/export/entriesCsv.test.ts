import * as fc from 'fast-check';
import Papa from 'papaparse';

import { createEntriesCsv } from './entriesCsv';
import { buildExpense, buildIncome, buildTrip, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';

function readRows(records, year = 2026) {
  return Papa.parse(createEntriesCsv(createBooks(records), year), { header: true }).data;
}

test('the file has a byte order mark, CRLF line ends and one row per entry of the year, oldest first', () => {
  const books = createBooks({
    clients: [{ id: 'acme', name: 'Acme, Inc.' }],
    payers: [DEFAULT_PAYER],
    income: [buildIncome({ id: 'a', date: '2026-01-05', tipsCents: 2050, clientId: 'acme' })],
    expenses: [
      buildExpense({
        id: 'c',
        date: '2026-12-31',
        payee: 'Café "Olé"',
        categoryId: 'meals',
        amountCents: 645,
      }),
      buildExpense({ id: 'd', date: '2027-01-01' }),
    ],
    trips: [buildTrip({ id: 'b', date: '2026-06-30' })],
  });
  expect(createEntriesCsv(books, 2026).split('\r\n')).toEqual([
    '\uFEFFEntry ID,Date,Type,Name,Category,Client,Schedule C line,Income,Tips,Spent,Business use %,Deductible,Miles,Cents per mile,Note',
    'a,2026-01-05,Income,Acme Studio,,"Acme, Inc.",1,1000,20.5,,,,,,',
    'b,2026-06-30,Trip,Home to Acme Studio,Mileage,,9,,,,,7.25,10,72.5,Client visit',
    'c,2026-12-31,Expense,"Café ""Olé""",Meals,,24b,,,6.45,100,3.23,,,',
  ]);
});

test('a refund stays a negative number', () => {
  expect(readRows({ expenses: [buildExpense({ amountCents: -3299 })] })).toMatchObject([
    { Spent: '-32.99', Deductible: '-32.99' },
  ]);
});

test.each(['=1+1', '+1', '-5.00', '@SUM(A1)', '=1\n+1', ' =1', '\tx'])(
  'the text %j is prefixed with an apostrophe in every text column',
  (text) => {
    const [row] = readRows({
      clients: [{ id: 'client', name: text }],
      categories: [{ id: 'category', name: text, lineId: 'supplies' }],
      expenses: [
        buildExpense({ id: text, payee: text, note: text, clientId: 'client', categoryId: 'category' }),
      ],
    });
    expect([row['Entry ID'], row.Name, row.Category, row.Client, row.Note]).toEqual(
      Array(5).fill(`'${text}`),
    );
  },
);

test('any note survives a round trip', () => {
  const characters = fc.constantFrom(...'ab ,;"\'\r\n=é日😀');
  fc.assert(
    fc.property(fc.string({ unit: characters }), (text) => {
      expect(readRows({ expenses: [buildExpense({ note: `n${text}` })] })).toMatchObject([
        { Note: `n${text}` },
      ]);
    }),
  );
});

test('under actual costs, fuel is deducted at the vehicle’s share and a trip has no rate', () => {
  const rows = readRows({
    profile: [createProfile(2026, { vehicleMethod: 'actualCosts', vehicleBusinessUsePct: 80 })],
    expenses: [buildExpense({ date: '2026-01-01', categoryId: 'fuel', amountCents: 5000 })],
    trips: [buildTrip()],
  });
  expect(rows).toMatchObject([
    { 'Business use %': '80', Deductible: '40' },
    { Miles: '10', 'Cents per mile': '', Deductible: '0' },
  ]);
});

test('a year without rate tables is exported', () => {
  expect(readRows({ expenses: [buildExpense({ date: '2021-05-01' })] }, 2021)).toMatchObject([
    { 'Schedule C line': '22' },
  ]);
});
