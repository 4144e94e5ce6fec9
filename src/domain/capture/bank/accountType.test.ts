import { parseBankCsv } from './parseBankCsv';

function listKinds(...lines) {
  return parseBankCsv(new Uint8Array(Buffer.from(lines.join('\n')))).rows.map((row) => row.kind);
}

test('positive debits beside negative credits are a card’s', () => {
  expect(
    listKinds('Date,Description,Debit,Credit', '03/20/2026,ACME,5.00,', '03/21/2026,KESTREL,,-9.00'),
  ).toEqual(['expense', 'refund']);
});

test('a payment that names no payer is a card’s', () => {
  expect(
    listKinds('Date,Description,Amount', '03/20/2026,STAPLES,-5.00', '03/21/2026,WEB PAYMENT,90.00'),
  ).toEqual(['expense', 'transfer']);
});

test('an interest charge is a card’s, even beside a balance', () => {
  expect(
    listKinds(
      'Date,Description,Amount,Balance',
      '03/20/2026,INTEREST CHARGE,-5.00,-95.00',
      '03/21/2026,KESTREL,9.00,-86.00',
    ),
  ).toEqual(['expense', 'refund']);
});

test('an account’s name gives its type in a file of several accounts', () => {
  expect(
    listKinds(
      'Date,Description,Amount,Account Name',
      '03/20/2026,STAPLES,-5.00,Rewards Visa',
      '03/21/2026,KESTREL,90.00,Rewards Visa',
      '03/22/2026,KESTREL,90.00,Business Checking',
    ),
  ).toEqual(['expense', 'refund', 'income']);
});

test('a card payment gives the type of its own account only', () => {
  expect(
    listKinds(
      'Date,Description,Amount,Account',
      '03/20/2026,PAYMENT THANK YOU,50.00,Blue',
      '03/21/2026,KESTREL,90.00,Operating',
    ),
  ).toEqual(['transfer', 'income']);
});
