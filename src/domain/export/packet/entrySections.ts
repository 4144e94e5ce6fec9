import { createNumericColumn, createTextColumn, type PacketSource, type Row, type Section } from './document';
import {
  formatCount,
  formatInteger,
  formatMiles,
  formatMoney,
  formatMonthDay,
  joinDetails,
} from '../../format';
import { listEntriesInYear } from '../../ledger/books';
import { getCategory } from '../../ledger/categories';
import { computeExpenseDeduction } from '../../ledger/deductions';
import { computeTripDeduction, findMileageRate, formatMileageRate, formatRoute } from '../../ledger/mileage';
import { compareNewestFirst } from '../../ledger/recents';
import type { Expense, Trip } from '../../ledger/records';
import type { CategoryTotal, MileageTotal } from '../../ledger/yearTotals';
import { sumBy } from '../../money';
import { EXPENSE_LINE_IDS, getLineNumber } from '../../tax/scheduleCLines';

function sortOldestFirst<Item extends Expense | Trip>(entries: readonly Item[]): Item[] {
  return [...entries].sort((left, right) => compareNewestFirst(right, left));
}

const TRIP_COLUMNS = [
  createTextColumn('Date', 9),
  createTextColumn('Route', 35),
  createTextColumn('Business purpose', 27),
  createNumericColumn('Miles', 9),
  createNumericColumn('Rate', 7),
  createNumericColumn('Deduction', 13),
];

function listRateRows(
  { yearEstimate: { profile } }: PacketSource,
  trips: Trip[],
  total: MileageTotal,
): Row[] {
  const rate = formatMileageRate(total.rate);
  const tripRows = trips.map((trip): Row => {
    const { odometer } = trip;
    const detail = joinDetails(
      trip.isRoundTrip && 'Round trip',
      odometer && `Odometer ${formatMiles(odometer.start)} to ${formatMiles(odometer.end)}`,
    );
    return {
      cells: [
        formatMonthDay(trip.date),
        { text: formatRoute(trip), detail },
        trip.purpose.trim() || 'Not recorded',
        formatMiles(trip.miles),
        rate,
        formatMoney(computeTripDeduction(trip, profile.vehicleMethod)),
      ],
    };
  });
  const subtotalCells = [
    '',
    total.rate.source.title,
    formatCount(total.tripCount, 'trip'),
    formatMiles(total.miles),
    rate,
    formatMoney(total.deductionCents),
  ];
  return [...tripRows, { cells: subtotalCells, style: 'subtotal' }];
}

export function createMileageSection(source: PacketSource): Section {
  const { year, totals, profile } = source.yearEstimate;
  const trips = sortOldestFirst(listEntriesInYear(source.books.trips, year));
  const title = 'Mileage log';
  if (trips.length === 0) return { title, introduction: 'No trips are recorded.', tables: [] };

  const rows: Row[] = [
    ...totals.mileage.flatMap((total) =>
      listRateRows(
        source,
        trips.filter((trip) => findMileageRate(trip.date) === total.rate),
        total,
      ),
    ),
    {
      cells: [
        '',
        `Total for ${year}`,
        formatCount(trips.length, 'trip'),
        formatMiles(totals.miles),
        '',
        formatMoney(totals.mileageDeductionCents),
      ],
      style: 'total',
    },
  ];
  const introduction =
    profile.vehicleMethod === 'standardMileage'
      ? 'Each trip is deducted at the IRS rate for its date and rounded to the cent. The total is part of line 9.'
      : 'Actual vehicle costs are deducted this year, so trips add no deduction. The log supports the business share.';
  return { title, introduction, tables: [{ columns: TRIP_COLUMNS, rows }] };
}

const CATEGORY_COLUMNS = [
  createTextColumn('Line', 7),
  createTextColumn('Category', 36),
  createNumericColumn('Entries', 9),
  createNumericColumn('Spent'),
  createNumericColumn('Business share'),
  createNumericColumn('Deductible'),
];

const EXPENSE_COLUMNS = [
  createTextColumn('Date', 9),
  createTextColumn('Category', 23),
  createTextColumn('Payee', 31),
  createNumericColumn('Spent', 14),
  createNumericColumn('Business', 9),
  createNumericColumn('Deductible', 14),
];

function formatCategoryCells(categories: readonly CategoryTotal[]): string[] {
  return [
    formatInteger(sumBy(categories, (total) => total.expenseCount)),
    formatMoney(sumBy(categories, (total) => total.spentCents)),
    formatMoney(sumBy(categories, (total) => total.businessCents)),
    formatMoney(sumBy(categories, (total) => total.deductibleCents)),
  ];
}

function listExpenseRows({ books, yearEstimate }: PacketSource, categories: CategoryTotal[]): Row[] {
  const rowsByCategoryId = new Map<string, Row[]>(categories.map((total) => [total.category.id, []]));
  for (const expense of sortOldestFirst(listEntriesInYear(books.expenses, yearEstimate.year))) {
    const category = getCategory(books.categories, expense.categoryId);
    const deduction = computeExpenseDeduction(expense, category, yearEstimate.profile);
    rowsByCategoryId.get(category.id)?.push({
      cells: [
        formatMonthDay(expense.date),
        category.name,
        { text: expense.payee, detail: expense.note },
        formatMoney(expense.amountCents),
        `${deduction.businessUsePct}%`,
        formatMoney(deduction.deductibleCents),
      ],
    });
  }
  return categories.flatMap(({ category, expenseCount, spentCents, deductibleCents }): Row[] => [
    ...rowsByCategoryId.get(category.id)!,
    {
      cells: [
        '',
        category.name,
        formatCount(expenseCount, 'expense'),
        formatMoney(spentCents),
        '',
        formatMoney(deductibleCents),
      ],
      style: 'subtotal',
    },
  ]);
}

export function createExpensesSection(source: PacketSource): Section {
  const { year, totals } = source.yearEstimate;
  const title = 'Expenses by category';
  if (totals.categories.length === 0) return { title, introduction: 'No expenses are recorded.', tables: [] };

  const categories = EXPENSE_LINE_IDS.flatMap((lineId) =>
    totals.categories.filter((total) => total.category.lineId === lineId),
  );
  const categoryRows: Row[] = [
    ...categories.map((total) => ({
      cells: [
        getLineNumber(total.category.lineId, year),
        total.category.name,
        ...formatCategoryCells([total]),
      ],
    })),
    { cells: ['', 'Total', ...formatCategoryCells(categories)], style: 'total' },
  ];
  return {
    title,
    introduction:
      'A negative amount is a refund. Mileage, depreciation and the home office have their own sections.',
    tables: [
      { columns: CATEGORY_COLUMNS, rows: categoryRows },
      { title: 'Every expense', columns: EXPENSE_COLUMNS, rows: listExpenseRows(source, categories) },
    ],
  };
}
