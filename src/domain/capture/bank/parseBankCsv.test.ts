import { readFileSync } from 'node:fs';
import path from 'node:path';

import expectedRows from './fixtures/expectedRows.json';
import { parseBankCsv } from './parseBankCsv';
import { encodeLines, listAmounts, parseLines } from '../../../../test/bankLines';

const HEADER = 'Date,Description,Amount';

const readFixture = (name) => new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', name)));
const listSkips = (file) => file.skippedRows.map(({ lineNumber, reason }) => [lineNumber, reason]);

describe('layouts', () => {
  test.each(Object.entries(expectedRows))('%s gives its model-labelled rows', (name, rows) => {
    const actualRows = parseBankCsv(readFixture(name)).rows.map((row) => [
      row.date,
      row.amountCents,
      row.kind,
      row.description.toLowerCase(),
    ]);

    expect(actualRows).toEqual(
      rows.map(([date, amountCents, kind, text]) => [
        date,
        amountCents,
        kind,
        expect.stringContaining(text.toLowerCase()),
      ]),
    );
  });

  test.each([
    ['tabs', ['Date\tDescription\tAmount', '03/20/2026\tACME, INC\t-1,045.00']],
    ['semicolons and decimal commas', ['sep=;', 'Date;Description;Amount', '20.03.2026;ACME, INC;-1.045,00']],
    ['spaces before quotes', ['Date, Description, Amount', '03/20/2026, "ACME, INC", "-1,045.00"']],
    ['unknown column names', ['Fecha,Concepto,Importe', '03/20/2026,"ACME, INC",-1045.00']],
    ['an unquoted comma in the description', [HEADER, '03/20/2026,ACME, INC,-1045.00']],
    ['an unterminated quote in the last row', [HEADER, '03/20/2026,"ACME, INC,-1045.00']],
    ['a non-breaking space', [HEADER, '03/20/2026,"ACME,\u00a0INC",-1045.00']],
    ['a comment beyond the last column', [HEADER, '03/20/2026,"ACME, INC",-1045.00,ask Ana']],
    ['column names in angle brackets', ['<Date>,<Payee>,<Amount>', '03/20/2026,"ACME, INC",-1045.00']],
    ['OFX timestamps', [HEADER, '20260320120000.000[-5:EST],"ACME, INC",-1045.00']],
    ['carriage returns only', [`${HEADER}\r03/20/2026,"ACME, INC",-1045.00\r`]],
  ])('a file with %s is read', (_name, lines) => {
    expect(parseLines(...lines).rows).toMatchObject([
      { date: '2026-03-20', description: 'ACME, INC', amountCents: -104500 },
    ]);
  });

  test('an additional information column is part of the description', () => {
    const file = parseLines(`${HEADER},Additional Info`, '03/20/2026,ACH DEBIT,-5.00,ACME');

    expect(file.rows).toMatchObject([{ description: 'ACH DEBIT · ACME' }]);
  });

  test('rows with the same description keep their own memos', () => {
    const file = parseLines(
      `${HEADER},Memo`,
      '03/20/2026,Withdrawal,-5.00,ACME',
      '03/20/2026,Withdrawal,-5.00,KESTREL',
    );

    expect(file.rows.map((row) => row.description)).toEqual(['Withdrawal · ACME', 'Withdrawal · KESTREL']);
  });

  test('UTF-16 is decoded', () => {
    const bytes = new Uint8Array(Buffer.from(`\ufeff${HEADER}\r\n03/20/2026,CAFÉ OLÉ,−4.50`, 'utf16le'));

    expect(parseBankCsv(bytes).rows).toMatchObject([{ description: 'CAFÉ OLÉ', amountCents: -450 }]);
  });

  test('a stray opening quote does not consume the following rows', () => {
    const file = parseLines(
      HEADER,
      '03/20/2026,"NAILS,-3.00',
      '03/21/2026,SCREWS,-4.00',
      '03/22/2026,"GLUE",-5.00',
    );

    expect(listAmounts(file)).toEqual([-300, -400, -500]);
  });

  test('a multi-line cell before the date and the amount stays one row', () => {
    const file = parseLines('Description,Date,Amount', '"DELTA\nLAX TO SEA",03/20/2026,-438.20');

    expect(file.rows).toMatchObject([{ description: 'DELTA LAX TO SEA', amountCents: -43820 }]);
  });

  test('without a header, a running balance is not the amount', () => {
    const file = parseLines(
      '03/20/2026,ACME,990.00,-10.00',
      '03/21/2026,ACME,970.00,-20.00',
      '03/22/2026,ACME,940.00,-30.00',
    );

    expect(listAmounts(file)).toEqual([-1000, -2000, -3000]);
  });

  test('without a header, the bank’s category is found by its content', () => {
    const file = parseLines(
      '03/20/2026,KESTREL WORKS OF OAKLAND,Travel,-10.00',
      '03/21/2026,LAKESIDE WEB,Loans,-20.00',
    );

    expect(file.rows.map((row) => row.kind)).toEqual(['expense', 'transfer']);
  });

  test('an unreadable amount column is not replaced by an account number', () => {
    const file = parseLines('Date,Description,Account #,Amount', '03/20/2026,ACME,-41007,4.382e2');

    expect(listSkips(file)).toEqual([[2, 'invalidAmount']]);
  });

  test('a negative value among positive debits is money in', () => {
    const file = parseLines(
      'Date,Description,Debit,Credit',
      '03/20/2026,A,5.00,',
      '03/21/2026,B,7.00,',
      '03/22/2026,B,-7.00,',
    );

    expect(listAmounts(file)).toEqual([-500, -700, 700]);
  });

  test('a fee is negative whatever its sign in the file, unless the net amount shows that it was returned', () => {
    const listFees = (name) => parseBankCsv(readFixture(name)).rows.map((row) => row.feeCents);

    expect(listFees('stripe.csv')).toEqual([-3510, -277, 0, 0, -1335, 0]);
    expect(listFees('square.csv')).toEqual([-262, 218, -195]);
  });
});

describe('skipped rows', () => {
  test('each has its line number and reason', () => {
    const file = parseLines(
      'Checking 4412',
      'Date,Description,Amount,Status,Currency',
      '03/20/2026,"TWO\nLINES",-1.00,,',
      '02/30/2026,ACME,-1.00,,',
      '03/21/2026,ACME,,,',
      '03/21/2026,ACME,about 5,,',
      '03/21/2026,ACME,-100000000.00,,',
      '03/21/2026,ACME,-1.00,,EUR',
      '03/21/2026,ACME,-1.00,Declined,',
      '03/21/2026,ACME,0.00,,',
      '03/21/2026,ACME,-1,234.56,,',
      '03/31/2026,Ending balance,99.00,,',
    );

    expect(listAmounts(file)).toEqual([-100]);
    expect(listSkips(file)).toEqual([
      [1, 'summary'],
      [5, 'invalidDate'],
      [6, 'missingAmount'],
      [7, 'invalidAmount'],
      [8, 'amountOverLimit'],
      [9, 'foreignCurrency'],
      [10, 'failed'],
      [11, 'noMoneyMoved'],
      [12, 'extraCells'],
      [13, 'summary'],
    ]);
  });

  test('rows below a different header are not read with the first header’s columns', () => {
    const file = parseLines(
      HEADER,
      '03/20/2026,A,-1.00',
      'Date,Amount,Balance',
      '03/21/2026,-2.00,900.00',
      HEADER,
      '03/22/2026,B,-3.00',
    );

    expect(listAmounts(file)).toEqual([-100, -300]);
    expect(listSkips(file)).toContainEqual([4, 'otherTable']);
  });

  test.each(['Insufficient Funds', 'Reversed'])('a bank’s row with the status %s is failed', (status) => {
    expect(listSkips(parseLines(`${HEADER},Status`, `03/20/2026,ACME,-1.00,${status}`))).toEqual([
      [2, 'failed'],
    ]);
  });

  test('an unreadable fee skips its row', () => {
    expect(listSkips(parseLines('Date,Name,Gross,Fee,Net', '03/20/2026,Ana,100.00,#REF!,97.00'))).toEqual([
      [2, 'invalidAmount'],
    ]);
  });

  test('a row with very long cells is skipped with a shortened text', () => {
    const cell = `${' '.repeat(100_000)}1:x`;
    const { skippedRows } = parseLines(HEADER, '03/20/2026,ACME,-1.00', `a${cell},${cell},${cell}`);

    expect(skippedRows).toMatchObject([{ lineNumber: 3, text: 'a' }]);
  });

  test('merchants named like totals are transactions', () => {
    expect(
      listAmounts(parseLines(HEADER, '03/20/2026,TOTAL WINE,-1.00', '03/21/2026,NEW BALANCE,-2.00')),
    ).toEqual([-100, -200]);
  });
});

describe('questions', () => {
  test('dates that are valid in both orders are asked about', () => {
    expect(parseLines(HEADER, '03/04/2026,STAPLES,-5.00').questions).toEqual(['dateOrder']);
  });

  test('two days above 12 in the first position prove day-first order', () => {
    const file = parseLines(
      HEADER,
      '03/04/2026,STAPLES,-5.00',
      '14/04/2026,STAPLES,-5.00',
      '15/04/2026,STAPLES,-5.00',
    );

    expect(file).toMatchObject({ questions: [], rows: [{ date: '2026-04-03' }, {}, {}] });
  });

  test('positive amounts without directional wording are asked about', () => {
    expect(parseLines(HEADER, '03/20/2026,KESTREL WORKS,88.00').questions).toEqual(['isSignReversed']);
  });

  test('unsigned amounts with wording for both directions are asked about', () => {
    const purchases = Array(5).fill('03/20/2026,CARD PURCHASE ACME,5.00');

    expect(parseLines(HEADER, ...purchases, '03/21/2026,DEPOSIT,90.00').questions).toEqual([
      'isSignReversed',
    ]);
  });

  test('a type label on a few rows decides the sign', () => {
    const file = parseLines(
      `${HEADER},Type`,
      '03/20/2026,STAPLES,5.00,regular',
      '03/21/2026,KESTREL,-90.00,income',
    );

    expect(file).toMatchObject({ questions: [], rows: [{ amountCents: -500 }, { amountCents: 9000 }] });
  });

  test('a given mapping answers an ambiguous question', () => {
    const bytes = encodeLines(HEADER, '03/04/2026,KESTREL WORKS,88.00');
    const mapping = { ...parseBankCsv(bytes).mapping, dateOrder: 'dayFirst', isSignReversed: true };

    expect(parseBankCsv(bytes, mapping)).toMatchObject({
      questions: [],
      rows: [{ date: '2026-04-03', amountCents: -8800 }],
    });
  });

  test('a card’s saved sign is questioned for a checking file with the same header', () => {
    const card = parseBankCsv(readFixture('amex-short.csv'));
    const checking = parseBankCsv(
      encodeLines(HEADER, '03/20/2026,POS DEBIT ACME,-5.00', '03/21/2026,DEPOSIT,90.00'),
      card.mapping,
    );

    expect(checking.table.layoutKey).toBe(card.table.layoutKey);
    expect(checking.questions).toEqual(['isSignReversed']);
  });
});

describe('refused files', () => {
  test.each([
    ['spreadsheet', encodeLines('PK\x03\x04rest')],
    ['pdf', encodeLines('%PDF-1.7')],
    ['image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['otherFormat', encodeLines('OFXHEADER:100')],
    ['otherFormat', encodeLines('<?xml version="1.0"?>')],
    ['noRows', encodeLines('')],
    ['noRows', encodeLines(HEADER)],
    ['noTable', encodeLines('Dear Ana', 'Thanks')],
    ['tooLarge', new Uint8Array(3 * 1024 * 1024 + 1)],
    ['tooManyRows', encodeLines(HEADER, '3/20/26,A,-1\n'.repeat(20_001))],
  ])('the error code is %s', (code, bytes) => {
    expect(() => parseBankCsv(bytes)).toThrow(expect.objectContaining({ code }));
  });

  test('20,000 rows are accepted', () => {
    expect(parseLines(HEADER, '3/20/26,A,-1\n'.repeat(20_000)).rows).toHaveLength(20_000);
  });
});
