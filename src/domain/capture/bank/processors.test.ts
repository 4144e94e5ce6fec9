import { parseLines } from '../../../../test/bankLines';

test('a row with only a fee is one expense', () => {
  const file = parseLines(
    'Date,Type,Title,Amount,Fees,Net',
    '03/20/2026,Sale,Mug,18.00,--,18.00',
    '03/20/2026,Fee,Listing,--,-0.20,-0.20',
  );

  expect(file.rows[1]).toMatchObject({ amountCents: -20, feeCents: 0, kind: 'expense' });
});

test('fees in several columns are the difference of the net and gross amounts', () => {
  const file = parseLines(
    'Date,Type,Gross amount,Fixed fee,Variable fee,Net amount',
    '03/20/2026,Order,50.00,-0.40,-6.00,43.60',
  );

  expect(file.rows).toMatchObject([{ amountCents: 5000, feeCents: -640, kind: 'income' }]);
});

test('a payout with placeholders for its gross amount and currency is a transfer of its net amount', () => {
  const file = parseLines(
    'Date,Type,Gross amount,Currency,Net amount',
    '03/20/2026,Order,50.00,USD,43.60',
    '03/21/2026,Payout,--,--,-43.60',
  );

  expect(file.rows[1]).toMatchObject({ amountCents: -4360, kind: 'transfer' });
});

test('a sale without its gross amount is listed, and not read at its net amount', () => {
  const file = parseLines(
    'Date,Type,Gross,Fee,Net',
    '03/20/2026,Sale,50.00,2.00,48.00',
    '03/21/2026,Sale,,3.00,97.00',
  );

  expect(file.skippedRows).toMatchObject([{ lineNumber: 3, reason: 'missingAmount' }]);
});

test('a sale with split fees and an unreadable net amount is listed', () => {
  const file = parseLines(
    'Date,Type,Gross amount,Fixed fee,Variable fee,Net amount',
    '03/20/2026,Order,50.00,-0.40,-6.00,43.60',
    '03/21/2026,Order,50.00,-0.40,-6.00,#REF!',
  );

  expect(file.skippedRows).toMatchObject([{ lineNumber: 3, reason: 'invalidAmount' }]);
});

test('payouts in their own column are money out', () => {
  const file = parseLines(
    'Date,Type,Guest,Listing,Amount,Paid out',
    '03/20/2026,Reservation,Ana,Loft,80,',
    '03/21/2026,Payout,,,,80',
  );

  expect(file.rows).toMatchObject([
    { amountCents: 8000, kind: 'income' },
    { amountCents: -8000, kind: 'transfer' },
  ]);
});

test('a marketplace is the payer of its sales', () => {
  const file = parseLines(
    'Date,Type,Description,Freelancer,Team,Amount',
    '03/20/2026,Hourly,Week 12,Ana,Acme,400.00',
  );

  expect(file.rows).toMatchObject([{ payee: 'Upwork', kind: 'income' }]);
});

describe('a wallet with a debit card and an account number', () => {
  const HEADER = 'Date,Type,Amount,Fee,Net,Notes,Account';

  test('an ACH row is classified by its text', () => {
    const file = parseLines(
      HEADER,
      '03/20/2026,Direct Deposit,-90,0,-90,DISCOVER E-PAYMENT,',
      '03/21/2026,Direct Deposit,-40,0,-40,HISCOX PREMIUM,',
    );

    expect(file.rows.map((row) => row.kind)).toEqual(['transfer', 'expense']);
  });

  test('a credit to the debit card is a refund', () => {
    expect(parseLines(HEADER, '03/20/2026,,9,0,9,KESTREL,Visa Debit 4412').rows).toMatchObject([
      { kind: 'refund' },
    ]);
  });
});

test('a sale with the status Reversed is kept, since its reversal is another row', () => {
  expect(
    parseLines('Date,Name,Status,Gross,Fee,Net', '03/20/2026,Ana,Reversed,9.00,0,9.00').rows,
  ).toHaveLength(1);
});

describe('a wallet with unsigned amounts', () => {
  const HEADER = 'Direction,Created on,Source name,Source amount,Target name';

  test('the direction column gives the sign', () => {
    expect(
      parseLines(HEADER, 'IN,2026-03-20,Acme,90.00,Ana', 'OUT,2026-03-21,Ana,20.00,Kestrel Holdings').rows,
    ).toMatchObject([
      { amountCents: 9000, kind: 'income', payee: 'Acme' },
      { amountCents: -2000, kind: 'expense', payee: 'Kestrel Holdings' },
    ]);
  });

  test('a payment to oneself is a transfer', () => {
    expect(parseLines(HEADER, 'OUT,2026-03-21,Ana,20.00,Ana').rows).toMatchObject([{ kind: 'transfer' }]);
  });
});
