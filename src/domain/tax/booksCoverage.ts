// Decides whether a year's entries can stand for that whole year.
import { getMonthIndex } from '../dates';
import { listYearsWithEntries, type Books } from '../ledger/books';
import { getProfile } from '../ledger/profile';
import { getYearTotals, type YearTotals } from '../ledger/yearTotals';

const APRIL_MONTH_INDEX = 3;

export function startsAfterMarch({ firstEntryDate }: Pick<YearTotals, 'firstEntryDate'>): boolean {
  return firstEntryDate !== null && getMonthIndex(firstEntryDate) >= APRIL_MONTH_INDEX;
}

/**
 * Returns the year in which the books begin. A year that the user called incomplete is skipped, and so is a
 * late-starting year that has no stored profile, such as the December rows of a bank file.
 */
export function findFirstBooksYear(books: Books): number | undefined {
  return listYearsWithEntries(books).find(
    (year) =>
      getProfile(books.profile, year + 1).arePriorYearBooksComplete ??
      (books.profile.has(String(year)) || !startsAfterMarch(getYearTotals(books, year))),
  );
}
