import {
  buildAsset,
  buildExpense,
  buildExpenseDraft,
  buildIncome,
  buildPayer,
  buildPayment,
  buildTrip,
  buildVehicleUse,
  DEFAULT_PAYER,
} from '../../../../dev/sampleBooks/builders';
import { readRows, renderPacket } from '../../../../test/packetText';
import { createBooks } from '../../ledger/books';
import { createProfile } from '../../ledger/profile';

const INCOME = { payers: [DEFAULT_PAYER], income: [buildIncome({ amountCents: 8_000_000 })] };

function readSection(title, records, options = {}) {
  return readRows(renderPacket(createBooks(records), options), title);
}

function readNotes(records) {
  return readSection('Summary', records).flat().join('\n');
}

describe('Schedule C', () => {
  test('marks unanswered vehicle questions, and tells the preparer', () => {
    const records = { trips: [buildTrip()] };
    expect(readSection('Schedule C', records)).toContainEqual(['44b', 'Commuting miles', 'Not recorded']);
    expect(readNotes(records)).toContain('Schedule C, Part IV is incomplete');
  });

  test('has no Part IV without a vehicle claim', () => {
    expect(renderPacket(createBooks(INCOME))).not.toContain('Part IV');
  });

  test('lists the lines in form order, with subtotals, spent and deductible amounts, and Parts IV and V', () => {
    const rows = readSection('Schedule C', {
      ...INCOME,
      expenses: [
        buildExpense({ categoryId: 'software', amountCents: 6999 }),
        buildExpense({ categoryId: 'meals', amountCents: 10_000 }),
        buildExpense({ categoryId: 'costOfGoods', amountCents: 200_000 }),
      ],
      trips: [buildTrip()],
      homeOffice: [{ id: '2026', squareFeet: 100, monthCount: 12 }],
      profile: [createProfile(2026, { vehicleUse: buildVehicleUse() })],
    });
    expect(rows).toEqual([
      ['1', 'Gross receipts', '$80,000.00'],
      ['4', 'Cost of goods sold', '$2,000.00', '$2,000.00'],
      ['7', 'Gross income', '$78,000.00'],
      ['9', 'Car and truck', '$7.25'],
      ['10.0 miles at 72.5¢', '$7.25'],
      ['24b', 'Meals', '$100.00', '$50.00'],
      ['Meals · 50% deductible', '$100.00', '$50.00'],
      ['27b', 'Other expenses', '$69.99', '$69.99'],
      ['28', 'Total expenses', '$127.24'],
      ['29', 'Tentative profit or loss', '$77,872.76'],
      ['30', 'Home office', '$500.00'],
      ['31', 'Net profit or loss', '$77,372.76'],
      ['43', 'Placed in service for business', 'Mar 18, 2024'],
      ['44a', 'Business miles', '10.0'],
      ['44b', 'Commuting miles', '0'],
      ['44c', 'Other miles', '6,200'],
      ['45', 'Available for personal use off duty', 'Yes'],
      ['46', 'Another vehicle for personal use', 'No'],
      ['47', 'Written evidence', 'Mileage log'],
      ['Software', '$69.99', '$69.99'],
      ['48', 'Total other expenses, to line 27b', '$69.99'],
    ]);
  });
});

describe('the summary', () => {
  test('the balance is the tax less withholding and payments', () => {
    const profile = [createProfile(2026, { federalWithholdingCents: 20_000 })];
    const records = {
      ...INCOME,
      income: [buildIncome({ amountCents: 1_000_000 })],
      profile,
      payments: [buildPayment()],
    };
    expect(readSection('Summary', records).slice(0, 4)).toEqual([
      ['Tax for the year', '$1,412.96'],
      ['Withholding', '−$200.00'],
      ['Estimated payments', '−$1,000.00'],
      ['Balance due, or overpaid if negative', '$212.96'],
    ]);
  });

  test('a year in progress says so, and has no balance', () => {
    const html = renderPacket(createBooks(INCOME), { today: '2026-08-01' });
    expect(html).toContain('<h1>2026 tax packet, so far</h1>');
    expect(html).not.toContain('Balance due');
    expect(readRows(html, 'Schedule C')).toContainEqual(['31', 'Net profit or loss', '$80,000.00']);
  });

  test('blank names are left off the cover', () => {
    expect(renderPacket(createBooks(), { names: [' ', 'Maya'] })).toContain('<p class="names">Maya</p>');
  });

  test('the bonus election names each class that has basis left', () => {
    const assets = [buildAsset({ lifeYears: 7 }), buildAsset()];
    expect(readNotes({ ...INCOME, assets })).toContain('election for the 5-year and 7-year property');
  });

  test.each([
    ['bonus depreciation is on', { usesBonusDepreciation: true }, {}],
    ['Section 179 takes the whole basis', {}, { method: 'S179', s179Cents: 1_000_000 }],
    ['the asset is from an earlier year', {}, { placedInService: '2025-03-02' }],
  ])('there is no bonus election when %s', (_case, profile, asset) => {
    const records = { ...INCOME, profile: [createProfile(2026, profile)], assets: [buildAsset(asset)] };
    expect(readNotes(records)).not.toContain('Elect out');
  });

  test('the notes name what the books leave open', () => {
    const notes = readNotes({
      ...INCOME,
      drafts: [buildExpenseDraft()],
      trips: [buildTrip({ purpose: '' })],
      assets: [buildAsset({ retiredOn: '2026-11-01' })],
    });
    expect(notes).toMatch(
      /1 asset was retired.*Laptop.*1 draft is not.*1 trip has no.*1 expected Form 1099/s,
    );
  });
});

test('a non-resident has no state tax figure', () => {
  const html = renderPacket(createBooks(INCOME));
  expect(html).toContain('State tax not included');
  expect(html).not.toContain('California tax');
});

test('payments are listed by tax year, not by date', () => {
  const payments = [
    buildPayment({ quarter: 4, date: '2027-01-10' }),
    buildPayment({ taxYear: 2025, quarter: 4, date: '2026-01-10' }),
  ];
  expect(readSection('Estimated payments', { payments }).slice(0, 2)).toEqual([
    ['Federal', 'Q4', 'Jan 15, 2027', 'Jan 10, 2027', '$1,000.00'],
    ['Federal total', '$1,000.00'],
  ]);
});

test('each payer is set against its form', () => {
  const payers = [buildPayer('Acme Studio', { 2026: { status: 'received', amountCents: 8_025_000 } })];
  expect(readSection('Income by payer', { ...INCOME, payers })).toEqual([
    ['Acme Studio', 'Received', '1', '$80,000.00', '$80,250.00', '+$250.00'],
    ['Total, to line 1', '1', '$80,000.00'],
  ]);
});

test('the mileage log has a subtotal for each rate', () => {
  const trips = [
    buildTrip({ date: '2026-07-01', purpose: '' }),
    buildTrip({ date: '2026-06-30', isRoundTrip: true }),
  ];
  expect(readSection('Mileage log', { trips })).toEqual([
    ['Jun 30', 'Home to Acme Studio | Round trip', 'Client visit', '10.0', '72.5¢', '$7.25'],
    ['Mileage rate, January to June 2026', '1 trip', '10.0', '72.5¢', '$7.25'],
    ['Jul 1', 'Home to Acme Studio', 'Not recorded', '10.0', '76¢', '$7.60'],
    ['Mileage rate, July to December 2026', '1 trip', '10.0', '76¢', '$7.60'],
    ['Total for 2026', '2 trips', '20.0', '$14.85'],
  ]);
});

test('depreciation shows both jurisdictions, without finished or future assets', () => {
  const rows = readSection('Depreciation', {
    ...INCOME,
    profile: [createProfile(2026, { isCaliforniaResident: true })],
    assets: [
      buildAsset({ name: 'Press', costCents: 4_000_000, method: 'S179', s179Cents: 4_000_000 }),
      buildAsset({ name: 'Finished', placedInService: '2015-03-02' }),
      buildAsset({ name: 'Future', placedInService: '2027-01-02' }),
    ],
  });
  expect(rows.filter(([name]) => name === 'Press')).toEqual([
    ['Press', '$0.00', '$40,000.00', '$0.00', '$0.00', '$40,000.00'],
    ['Press', '$0.00', '$25,000.00', '$0.00', '$3,000.00', '$28,000.00'],
    ['Press', '$40,000.00', '$40,000.00'],
  ]);
  expect(rows.flat().join()).not.toMatch(/Finished|Future/);
});

test('a provisional rate is marked among the sources', () => {
  const rows = readSection('Sources', { trips: [buildTrip({ date: '2027-01-05' })] }, { year: 2027 });
  expect(rows.flat()).toContainEqual(
    expect.stringMatching(/^Mileage rate, 2027 · Provisional \| The IRS rate/),
  );
});

test('markup in any text of the user is printed as text', () => {
  const text = '</td><img src=x>&amp;';
  const payer = buildPayer(text);
  const books = createBooks({
    payers: [payer],
    categories: [{ id: 'custom', name: text, lineId: 'otherExpenses' }],
    income: [buildIncome({ payerId: payer.id })],
    expenses: [buildExpense({ payee: text, note: text, categoryId: 'custom' })],
    trips: [buildTrip({ fromLabel: text, toLabel: text, purpose: text })],
    assets: [buildAsset({ name: text }), buildAsset({ name: text, retiredOn: '2026-12-01' })],
    k1: [{ id: 'k1', year: 2026, entityName: text, ordinaryIncomeCents: 1, isSelfEmploymentIncome: false }],
  });
  const html = renderPacket(books, { names: [text] });
  expect(html).not.toContain('<img');
  expect(readRows(html, 'Schedules K-1')).toEqual([[text, 'No', '$0.01']]);
});

test('a year without rates is rejected', () => {
  expect(() => renderPacket(createBooks(), { year: 2023 })).toThrow('year 2023');
});
