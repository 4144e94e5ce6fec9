import { getMonthIndex, type IsoDate } from '../dates';
import { groupByKey } from '../groupByKey';
import { memoizeLatest } from '../memoize';
import { sumBy, type Cents } from '../money';
import { listEntriesInYear, type Books } from './books';
import { getCategory } from './categories';
import { computeExpenseDeduction, type Treatment } from './deductions';
import { computeTripDeduction, findMileageRate, toTenths } from './mileage';
import { getProfile } from './profile';
import type { Category, Expense, Income, TaxProfile, Trip } from './records';
import type { MileageRate } from '../tax/rates/types';

export interface CategoryTotal {
  category: Category;
  treatment: Treatment;
  expenseCount: number;
  spentCents: Cents;
  businessCents: Cents;
  deductibleCents: Cents;
  californiaDeductibleCents: Cents;
}

export interface MileageTotal {
  rate: MileageRate;
  tripCount: number;
  miles: number;
  deductionCents: Cents;
}

export interface MonthTotal {
  incomeCents: Cents;
  expenseCents: Cents;
}

export interface YearTotals {
  year: number;
  /** Null for a year with no entries. */
  firstEntryDate: IsoDate | null;
  incomeCents: Cents;
  tipsCents: Cents;
  /** The business share of all expenses, deductible or not. */
  expenseCents: Cents;
  miles: number;
  mileageDeductionCents: Cents;
  /** Profit before depreciation and the home office. */
  operatingProfitCents: Cents;
  /** Largest first. */
  categories: CategoryTotal[];
  /** One total per rate, in date order. */
  mileage: MileageTotal[];
  months: MonthTotal[];
}

function totalExpenses(
  expenses: readonly Expense[],
  userCategories: Books['categories'],
  profile: TaxProfile,
): { categories: CategoryTotal[]; centsByMonth: Cents[] } {
  const totalsById = new Map<string, CategoryTotal>();
  const centsByMonth = new Array<Cents>(12).fill(0);
  for (const expense of expenses) {
    const category = getCategory(userCategories, expense.categoryId);
    const deduction = computeExpenseDeduction(expense, category, profile);
    const total = totalsById.get(category.id) ?? {
      category,
      treatment: deduction.treatment,
      expenseCount: 0,
      spentCents: 0,
      businessCents: 0,
      deductibleCents: 0,
      californiaDeductibleCents: 0,
    };
    total.expenseCount += 1;
    total.spentCents += expense.amountCents;
    total.businessCents += deduction.businessCents;
    total.deductibleCents += deduction.deductibleCents;
    total.californiaDeductibleCents += deduction.californiaDeductibleCents;
    totalsById.set(category.id, total);
    centsByMonth[getMonthIndex(expense.date)]! += deduction.businessCents;
  }
  const categories = [...totalsById.values()].sort((left, right) => right.spentCents - left.spentCents);
  return { categories, centsByMonth };
}

function totalTrips(trips: readonly Trip[], profile: TaxProfile): MileageTotal[] {
  return [...groupByKey(trips, (trip) => findMileageRate(trip.date))]
    .flatMap(([rate, rateTrips]) =>
      rate
        ? {
            rate,
            tripCount: rateTrips.length,
            miles: sumMiles(rateTrips),
            deductionCents: sumBy(rateTrips, (trip) => computeTripDeduction(trip, profile.vehicleMethod)),
          }
        : [],
    )
    .sort((left, right) => (left.rate.effectiveFrom < right.rate.effectiveFrom ? -1 : 1));
}

function sumMiles(items: readonly { miles: number }[]): number {
  return sumBy(items, (item) => toTenths(item.miles)) / 10;
}

function findFirstDate(entryLists: (readonly { date: IsoDate }[])[]): IsoDate | null {
  let firstDate: IsoDate | null = null;
  for (const entries of entryLists) {
    for (const { date } of entries) {
      if (firstDate === null || date < firstDate) firstDate = date;
    }
  }
  return firstDate;
}

function totalYear(
  year: number,
  expenses: readonly Expense[],
  income: readonly Income[],
  trips: readonly Trip[],
  userCategories: Books['categories'],
  profiles: Books['profile'],
): YearTotals {
  const profile = getProfile(profiles, year);
  const { categories, centsByMonth } = totalExpenses(expenses, userCategories, profile);
  const months = centsByMonth.map((expenseCents) => ({ incomeCents: 0, expenseCents }));
  for (const payment of income) months[getMonthIndex(payment.date)]!.incomeCents += payment.amountCents;

  const mileage = totalTrips(trips, profile);
  const incomeCents = sumBy(months, (month) => month.incomeCents);
  const mileageDeductionCents = sumBy(mileage, (total) => total.deductionCents);
  return {
    year,
    firstEntryDate: findFirstDate([expenses, income, trips]),
    incomeCents,
    tipsCents: sumBy(income, (payment) => payment.tipsCents),
    expenseCents: sumBy(months, (month) => month.expenseCents),
    miles: sumMiles(mileage),
    mileageDeductionCents,
    operatingProfitCents:
      incomeCents - sumBy(categories, (total) => total.deductibleCents) - mileageDeductionCents,
    categories,
    mileage,
    months,
  };
}

const totalersByYear = new Map<number, typeof totalYear>();

/** Each year is totaled again only when one of its own entries, a category or a profile changes. */
export function getYearTotals(books: Books, year: number): YearTotals {
  const totaler = totalersByYear.get(year) ?? memoizeLatest(totalYear);
  totalersByYear.set(year, totaler);
  return totaler(
    year,
    listEntriesInYear(books.expenses, year),
    listEntriesInYear(books.income, year),
    listEntriesInYear(books.trips, year),
    books.categories,
    books.profile,
  );
}
