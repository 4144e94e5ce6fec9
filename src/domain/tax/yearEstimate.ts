import type { IsoDate } from '../dates';
import type { Books } from '../ledger/books';
import { getProfile } from '../ledger/profile';
import type { TaxProfile } from '../ledger/records';
import { getYearTotals, type YearTotals } from '../ledger/yearTotals';
import { memoizeByIdentity } from '../memoize';
import { projectYear, type Projection } from './projection';
import { hasRates } from './rates';
import { computeTaxReturn, type TaxReturn } from './taxReturn';

export interface YearEstimate {
  year: number;
  profile: TaxProfile;
  totals: YearTotals;
  /** Null once the year has ended; `fullYear` is then `soFar`. */
  projection: Projection | null;
  soFar: TaxReturn;
  fullYear: TaxReturn;
}

const getEstimateCache = memoizeByIdentity((_books: Books) => new Map<string, YearEstimate>());

function computeYearEstimate(books: Books, year: number, today: IsoDate): YearEstimate {
  const profile = getProfile(books.profile, year);
  const totals = getYearTotals(books, year);
  const projection = projectYear(totals, today, profile.expectedProfitCents);
  const soFar = computeTaxReturn(books, totals, totals);
  const fullYear = projection ? computeTaxReturn(books, totals, projection.activity) : soFar;
  return { year, profile, totals, projection, soFar, fullYear };
}

/** Returns null for a year without rate tables. Every screen shares one result per version of `books`. */
export function getYearEstimate(books: Books, year: number, today: IsoDate): YearEstimate | null {
  if (!hasRates(year)) return null;
  const cache = getEstimateCache(books);
  const cacheKey = `${year} ${today}`;
  const estimate = cache.get(cacheKey) ?? computeYearEstimate(books, year, today);
  cache.set(cacheKey, estimate);
  return estimate;
}
