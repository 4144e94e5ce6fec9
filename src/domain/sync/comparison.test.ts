import { listFieldDifferences } from './comparison';
import {
  buildExpense,
  buildExpenseDraft,
  buildPayer,
  buildVehicleUse,
} from '../../../dev/sampleBooks/builders';
import { createPhotographerSample } from '../../../dev/sampleBooks/photographer';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';

const BOOKS = createBooks({ clients: [{ id: 'acme', name: 'Acme' }] });

const listRows = (current, other) => listFieldDifferences(BOOKS, current, other).map(Object.values);

test('only the fields that differ are listed, with names in place of ids', () => {
  const expense = buildExpense();

  expect(listRows(expense, { ...expense, amountCents: 5400, categoryId: 'meals', clientId: 'acme' })).toEqual(
    [
      ['Amount', '$45.00', '$54.00'],
      ['Category', 'Supplies', 'Meals'],
      ['Client', 'None', 'Acme'],
    ],
  );
});

test('drafts are compared by their payloads', () => {
  expect(listRows(buildExpenseDraft(), buildExpenseDraft({ payee: 'Canva' }))).toEqual([
    ['Payee', 'Adobe', 'Canva'],
  ]);
});

test('profiles are compared by their vehicle details', () => {
  const [current, other] = [6200, 7000].map((otherMiles) =>
    createProfile(2026, { vehicleUse: buildVehicleUse({ otherMiles }) }),
  );
  expect(listRows(current, other)).toEqual([['Other miles', '6,200', '7,000']]);
});

test('an unknown amount differs from zero', () => {
  expect(listRows(createProfile(2026), createProfile(2026, { priorYearTaxCents: 0 }))).toEqual([
    ['Federal total tax', 'None', '$0.00'],
  ]);
});

test('two receipt photos differ', () => {
  expect(listRows(buildExpense({ receiptId: 'a' }), buildExpense({ receiptId: 'b' }))).toEqual([
    ['Receipt', 'A photo', 'Another photo'],
  ]);
});

test('a payer’s forms are compared year by year', () => {
  const received = buildPayer('Acme', { 2026: { status: 'received', amountCents: 70_000 } });

  expect(listRows(buildPayer('Acme'), received)).toEqual([
    ['Form 1099 for 2026', 'Not expected', 'Received, $700.00'],
  ]);
});

test('every field of every editable record type is shown, apart from bookkeeping fields', () => {
  const { counters, drafts, ...records } = createPhotographerSample().records;
  const otherRecords = [
    { id: 'rule', keyword: 'uber', categoryId: 'travel' },
    { id: 'props', name: 'Props', lineId: 'supplies' },
    { id: 'k1', year: 2026, entityName: 'LLC', ordinaryIncomeCents: 1, isSelfEmploymentIncome: true },
  ];
  const fields = Object.assign({}, ...Object.values(records).flat(), ...otherRecords);
  const sampleValues = { odometer: { start: 1, end: 2 }, retiredOn: '2026-01-01', clientId: 'acme' };

  const hiddenNames = Object.entries(fields)
    .filter(([name, value]) => listRows({}, { [name]: sampleValues[name] ?? (value || 1) }).length === 0)
    .map(([name]) => name)
    .filter((name) => name !== 'forms');

  expect(hiddenNames.sort()).toEqual(['confirmedAt', 'id', 'importHash', 'nextDate', 'source']);
});
