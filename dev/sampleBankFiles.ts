// Model-written bank files for tests, screenshots and benchmarks.
import { addDaysToDate, type IsoDate } from '@/domain/dates';
import { formatPlainAmount } from '@/domain/format';
import type { Cents } from '@/domain/money';

import { createRandom, repeat, type Random } from './sampleBooks/random';

interface SampleRow {
  date: IsoDate;
  description: string;
  type: string;
  amountCents: Cents;
}

/** A description in which "%" stands for a reference code, and the largest amount in dollars. */
type Payee = readonly [description: string, maxDollars: number];

const CARD_PAYEES: readonly Payee[] = [
  ['STAPLES       00108423', 120],
  ['SQ *BLUE BOTTLE COFFEE', 18],
  ['AMAZON MKTPL*%', 160],
  ['ADOBE  *800-833-6687', 90],
  ['SOUTHWES 526%', 420],
  ['THE HOME DEPOT #6620', 240],
  ['AT&amp;T*BILL PAYMENT', 110],
  ['UBER   *TRIP %', 45],
  ['SP LUMEN & LOOM', 200],
  ['TRADER JOE S #412', 130],
  ['PAYPAL *KESTRELWORKS', 300],
];

const CHECKING_PAYEES: readonly Payee[] = [
  ['POS DEBIT                CHEVRON 0209417           SACRAMENTO   CA', 70],
  [
    'ORIG CO NAME:HISCOX INC       ORIG ID:9000000112 DESC DATE:260313 CO ENTRY DESCR:INS PREM TRACE#:0210%',
    60,
  ],
  ['Zelle payment to Tomas Brandvold JPM99%', 400],
];

const CLIENT_NAMES = ['BRIGHTWATER DENTAL, LLC', 'FERNHILL WEDDINGS', 'ACME STUDIO'];
const CARD_PAYMENT_DATES = repeat(8, (index) => `2026-0${index + 1}-18`);
const CARD_PAYMENT_CENTS = 125_000;
const LAST_DAY_OFFSET = 242;

function createCode(random: Random): string {
  return `${random.pickInteger(100, 999)}${random.pickInteger(50_000, 1_600_000).toString(36).toUpperCase()}`;
}

function pickDate(random: Random): IsoDate {
  return addDaysToDate('2026-01-01', random.pickInteger(0, LAST_DAY_OFFSET));
}

function createPurchases(random: Random, payees: readonly Payee[], type: string, count: number): SampleRow[] {
  return repeat(count, () => {
    const [description, maxDollars] = random.pickItem(payees);
    return {
      date: pickDate(random),
      description: description.replace('%', createCode(random)),
      type,
      amountCents: -random.pickInteger(400, maxDollars * 100),
    };
  });
}

function formatFile(
  header: string,
  rows: SampleRow[],
  formatRow: (row: SampleRow, date: string, amount: string) => string,
): string {
  const lines = rows
    .sort((left, right) => right.date.localeCompare(left.date))
    .map((row) =>
      formatRow(
        row,
        `${row.date.slice(5, 7)}/${row.date.slice(8)}/${row.date.slice(0, 4)}`,
        `${row.amountCents < 0 ? '-' : ''}${formatPlainAmount(row.amountCents)}`,
      ),
    );
  return `${[header, ...lines].join('\n')}\n`;
}

/** January to August 2026: `purchaseCount` purchases, a refund, and the card payments of the checking file. */
export function createCardFile(purchaseCount = 200, otherPayees: readonly Payee[] = []): string {
  const rows = [
    ...createPurchases(createRandom(11), [...CARD_PAYEES, ...otherPayees], 'Sale', purchaseCount),
    { date: '2026-08-29', description: 'THE HOME DEPOT #6620', type: 'Return', amountCents: 3299 },
    ...CARD_PAYMENT_DATES.map((date) => ({
      date,
      description: 'Payment Thank You-Mobile',
      type: 'Payment',
      amountCents: CARD_PAYMENT_CENTS,
    })),
  ];
  return formatFile(
    'Transaction Date,Post Date,Description,Category,Type,Amount,Memo',
    rows,
    ({ description, type }, date, amount) => `${date},${date},${description},,${type},${amount},`,
  );
}

/** January to August 2026: `purchaseCount` purchases, half as many client payments, and the card payments. */
export function createCheckingFile(purchaseCount = 40, otherPayees: readonly Payee[] = []): string {
  const random = createRandom(23);
  const rows = [
    ...createPurchases(random, [...CHECKING_PAYEES, ...otherPayees], 'MISC_DEBIT', purchaseCount),
    ...repeat(purchaseCount / 2, () => ({
      date: pickDate(random),
      description: `Zelle payment from ${random.pickItem(CLIENT_NAMES)} 27${createCode(random)}`,
      type: 'PARTNERFI_TO_CHASE',
      amountCents: random.pickInteger(300, 4000) * 100,
    })),
    { date: '2026-06-15', description: 'IRS USATAXPYMT 2706566', type: 'ACH_DEBIT', amountCents: -240_000 },
    ...CARD_PAYMENT_DATES.map((date) => ({
      date,
      description: 'Payment to Chase card ending in 4821',
      type: 'LOAN_PMT',
      amountCents: -CARD_PAYMENT_CENTS,
    })),
  ];
  return formatFile(
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
    rows,
    ({ description, type, amountCents }, date, amount) =>
      `${amountCents < 0 ? 'DEBIT' : 'CREDIT'},${date},"${description}",${amount},${type}, ,,`,
  );
}
