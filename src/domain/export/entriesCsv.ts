import Papa from 'papaparse';

import type { Books } from '../ledger/books';
import { getCategory } from '../ledger/categories';
import { computeExpenseDeduction } from '../ledger/deductions';
import type { Entry } from '../ledger/entries';
import { computeTripDeduction, findMileageRate, formatRoute } from '../ledger/mileage';
import { getPayerName } from '../ledger/payers';
import { getProfile } from '../ledger/profile';
import type { Expense, Income, TaxProfile, Trip } from '../ledger/records';
import { searchLedger } from '../ledger/search';
import { getLineNumber } from '../tax/scheduleCLines';

const COLUMNS = [
  'Entry ID',
  'Date',
  'Type',
  'Name',
  'Category',
  'Client',
  'Schedule C line',
  'Income',
  'Tips',
  'Spent',
  'Business use %',
  'Deductible',
  'Miles',
  'Cents per mile',
  'Note',
] as const;

/** Amounts are numbers, because Papa Parse escapes a negative amount that is a string. */
type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Without it Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function toIncomeRow(books: Books, payment: Income): CsvRow {
  return {
    Type: 'Income',
    Name: getPayerName(books.payers, payment.payerId),
    'Schedule C line': '1',
    Income: payment.amountCents / 100,
    Tips: payment.tipsCents / 100,
    Note: payment.note,
  };
}

function toExpenseRow(books: Books, expense: Expense, profile: TaxProfile): CsvRow {
  const category = getCategory(books.categories, expense.categoryId);
  const deduction = computeExpenseDeduction(expense, category, profile);
  return {
    Type: 'Expense',
    Name: expense.payee,
    Category: category.name,
    'Schedule C line': getLineNumber(category.lineId, Number(profile.id)),
    Spent: expense.amountCents / 100,
    'Business use %': deduction.businessUsePct,
    Deductible: deduction.deductibleCents / 100,
    Note: expense.note,
  };
}

function toTripRow(trip: Trip, profile: TaxProfile): CsvRow {
  const rate = profile.vehicleMethod === 'standardMileage' ? findMileageRate(trip.date) : undefined;
  return {
    Type: 'Trip',
    Name: formatRoute(trip),
    Category: 'Mileage',
    'Schedule C line': getLineNumber('carAndTruck', Number(profile.id)),
    Deductible: computeTripDeduction(trip, profile.vehicleMethod) / 100,
    Miles: trip.miles,
    'Cents per mile': rate?.centsPerMile,
    Note: trip.purpose,
  };
}

function toKindRow(books: Books, { kind, record }: Entry, profile: TaxProfile): CsvRow {
  if (kind === 'income') return toIncomeRow(books, record);
  return kind === 'expense' ? toExpenseRow(books, record, profile) : toTripRow(record, profile);
}

/** Returns one row for each confirmed entry of `year`, oldest first. */
export function createEntriesCsv(books: Books, year: number): string {
  const profile = getProfile(books.profile, year);
  const rows = searchLedger(books, year, {})
    .reverse()
    .map((entry) => {
      const { id, date, clientId } = entry.record;
      const client = books.clients.get(clientId ?? '');
      const row = { ...toKindRow(books, entry, profile), 'Entry ID': id, Date: date, Client: client?.name };
      return COLUMNS.map((column) => row[column]);
    });
  return BYTE_ORDER_MARK + Papa.unparse([[...COLUMNS], ...rows], { escapeFormulae: FORMULA_PATTERN });
}
