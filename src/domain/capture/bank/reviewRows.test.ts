import { parseBankCsv } from './parseBankCsv';
import { groupByPayee, setCategory, setEntryKind, setPayeeRule, toggleRows } from './reviewEdits';
import { createReview } from './reviewRows';
import {
  buildAsset,
  buildExpense,
  buildExpenseDraft,
  buildIncome,
  DEFAULT_PAYER,
} from '../../../../dev/sampleBooks/builders';
import { createBooks } from '../../ledger/books';
import { createKeywordRule } from '../../ledger/keywordRules';

const HEADER = 'Date,Description,Amount';
const STAPLES_LINE = '2026-03-02,STAPLES 00108423,-45.00';

function reviewLines(lines, records = {}, header = HEADER) {
  const bytes = new Uint8Array(Buffer.from([header, ...lines].join('\n')));
  return createReview(parseBankCsv(bytes), createBooks(records));
}

const listBases = ({ rows }) => rows.map((row) => row.match?.basis ?? null);
const listSelections = ({ rows }) => rows.map((row) => row.isSelected);

describe('duplicates', () => {
  test('a typed expense with the same date, amount and payee is a duplicate', () => {
    expect(reviewLines([STAPLES_LINE], { expenses: [buildExpense()] }).rows).toMatchObject([
      { isSelected: false, match: { basis: 'hash', record: { location: 'books', name: 'Staples' } } },
    ]);
  });

  test.each([
    ['2026-02-27', null],
    ['2026-02-28', 'amount'],
    ['2026-03-04', 'amount'],
    ['2026-03-05', null],
  ])('the same amount on %s has the match basis %s', (date, expected) => {
    expect(
      listBases(reviewLines([STAPLES_LINE], { expenses: [buildExpense({ date, payee: 'Paper' })] })),
    ).toEqual([expected]);
  });

  test('an entry matches only the nearest of two rows', () => {
    const review = reviewLines(['2026-03-01,LYFT,-45.00', '2026-03-02,UBER,-45.00'], {
      expenses: [buildExpense()],
    });

    expect(listBases(review)).toEqual([null, 'amount']);
  });

  test('a row with the entry’s payee matches before a nearer row', () => {
    const review = reviewLines(['2026-03-02,UBER,-45.00', '2026-03-04,STAPLES,-45.00'], {
      expenses: [buildExpense()],
    });

    expect(listBases(review)).toEqual([null, 'amount']);
  });

  test('a refund does not match its purchase', () => {
    expect(
      listBases(reviewLines(['2026-03-02,STAPLES REFUND,45.00'], { expenses: [buildExpense()] })),
    ).toEqual([null]);
  });

  test('income, pending drafts and assets are compared', () => {
    const { rows } = reviewLines(
      ['2026-03-02,DEPOSIT,1000.00', '2026-03-03,ADOBE,-69.99', '2026-03-02,APPLE,-10000.00'],
      {
        income: [buildIncome()],
        payers: [DEFAULT_PAYER],
        drafts: [buildExpenseDraft()],
        assets: [buildAsset()],
      },
    );

    expect(rows.map((row) => row.match.record.location)).toEqual(['books', 'drafts', 'assets']);
  });

  test('a discarded voice draft is not a duplicate', () => {
    const drafts = [buildExpenseDraft({}, { status: 'discarded' })];

    expect(listBases(reviewLines(['2026-03-02,ADOBE,-69.99'], { drafts }))).toEqual([null]);
  });

  test('the second of two identical purchases is offered unchecked', () => {
    expect(reviewLines([STAPLES_LINE, STAPLES_LINE]).rows).toMatchObject([
      { isSelected: true, match: null },
      { isSelected: false, match: { basis: 'hash', record: { location: 'file' } } },
    ]);
  });

  test('two equal sales with different transaction ids are not duplicates', () => {
    const lines = ['2026-03-02,Ana,40.00,0,40.00,A1', '2026-03-02,Ana,40.00,0,40.00,A2'];

    expect(listSelections(reviewLines(lines, {}, 'Date,Name,Gross,Fee,Net,Transaction ID'))).toEqual([
      true,
      true,
    ]);
  });
});

describe('proposals', () => {
  test('transfers, tax payments, interest and pending rows start unchecked', () => {
    const lines = [
      '2026-03-02,CHASE CREDIT CRD AUTOPAY,-900.00,',
      '2026-03-02,IRS USATAXPYMT,-800.00,',
      '2026-03-02,INTEREST PAID,0.04,',
      '2026-03-02,STAPLES,-5.00,Pending',
    ];

    expect(reviewLines(lines, {}, `${HEADER},Status`).rows).toMatchObject([
      { isSelected: false, entryKind: null },
      { isSelected: false, entryKind: null },
      { isSelected: false, exclusionReason: 'interest' },
      { isSelected: false, exclusionReason: 'pending' },
    ]);
  });

  test('an unknown payee gets no category', () => {
    expect(reviewLines(['2026-03-02,KESTREL,-5.00']).rows[0].categoryId).toBeNull();
  });

  test('a keyword rule with a number matches the unmasked description', () => {
    const keywordRules = [createKeywordRule('Unit 540', 'rent')];

    expect(reviewLines(['2026-03-02,KESTREL UNIT 540,-5.00'], { keywordRules }).rows[0].categoryId).toBe(
      'rent',
    );
  });

  test('a processor’s fee is its own expense', () => {
    expect(
      reviewLines(['2026-03-02,Ana,100.00,-3.20,96.80'], {}, 'Date,Name,Gross,Fee,Net').rows,
    ).toMatchObject([
      { entryKind: 'income', amountCents: 10000, payee: 'Ana' },
      { entryKind: 'expense', amountCents: -320, categoryId: 'fees', isSelected: true },
    ]);
  });

  test('a total that is net of its fee becomes gross income, so the fee is deducted once', () => {
    const header = 'Datetime,Type,From,To,Amount (total),Amount (fee)';
    const { rows } = reviewLines(['2026-03-02,Payment,Ana,Me,+ $48.95,$1.05'], {}, header);

    expect(rows.map((row) => row.amountCents)).toEqual([5000, -105]);
  });

  test('a refunded part of a sale is negative income', () => {
    const { rows } = reviewLines(
      ['ch_1,2026-03-02,100.00,40.00,0'],
      {},
      'id,Created,Amount,Amount Refunded,Fee',
    );

    expect(rows).toMatchObject([{ amountCents: 10000 }, { amountCents: -4000, entryKind: 'income' }]);
  });
});

describe('edits', () => {
  const LINES = [
    '2026-03-01,UBER,-9.00',
    STAPLES_LINE,
    STAPLES_LINE,
    '2026-03-09,STAPLES REFUND,5.00',
    '2026-03-09,UBER PAYOUT,80.00',
  ];

  test('a group has a payee’s purchases and refunds but not its income, and the largest is first', () => {
    const groups = groupByPayee(reviewLines(LINES).rows);

    expect(groups.map((rows) => rows.map((row) => row.index))).toEqual([[1, 2, 3], [0], [4]]);
  });

  test('selecting a group leaves its duplicates unchecked', () => {
    const review = reviewLines(LINES);
    const cleared = toggleRows(review, review.rows);

    expect(listSelections(cleared)).toEqual([false, false, false, false, false]);
    expect(listSelections(toggleRows(cleared, cleared.rows))).toEqual([true, true, false, true, true]);
  });

  test('a transfer is selected only by changing its kind', () => {
    const review = reviewLines(['2026-03-02,VENMO CASHOUT,90.00']);

    expect(listSelections(toggleRows(review, review.rows))).toEqual([false]);
    expect(listSelections(setEntryKind(review, review.rows, 'income'))).toEqual([true]);
  });

  test('with a rule, one row’s category applies to the payee’s other rows', () => {
    const review = reviewLines(LINES);
    const { rows } = setCategory(setPayeeRule(review, review.rows[1], true), [review.rows[1]], 'advertising');

    expect(rows.map((row) => row.categoryId === 'advertising')).toEqual([false, true, true, true, false]);
  });
});

test('a paycheck starts unchecked, so that wages are not taxed again as business income', () => {
  const lines = [
    '2026-03-13,COSTCO WHOLESALE PAYROLL PPD ID: 9111,1204.55',
    '2026-03-16,DOORDASH INC,412.10',
    STAPLES_LINE,
  ];
  expect(reviewLines(lines).rows.map((row) => row.exclusionReason)).toEqual(['paycheck', null, null]);
});

test('a government benefit starts unchecked', () => {
  expect(reviewLines(['2026-03-13,SSA TREAS 310 SOC SEC,900.00', STAPLES_LINE]).rows).toMatchObject([
    { exclusionReason: 'benefit', isSelected: false },
    { exclusionReason: null },
  ]);
});

test('a marketplace’s sale overlaps its imported deposit', () => {
  const payer = { ...DEFAULT_PAYER, name: 'Upwork' };
  const deposit = buildIncome({ date: '2026-03-05', importHash: 'bank/36000/2026-03-05/0' });
  const review = reviewLines(
    ['2026-03-02,Hourly,Ana,Acme,400.00'],
    { payers: [payer], income: [deposit] },
    'Date,Type,Freelancer,Team,Amount',
  );

  expect(listBases(review)).toEqual(['payout']);
});
