// Supplies each jurisdiction's depreciation rules from the books.
import type { Books } from '../../ledger/books';
import { getProfile } from '../../ledger/profile';
import { getYearTotals, type YearTotals } from '../../ledger/yearTotals';
import { sumBy, type Cents } from '../../money';
import { findFirstBooksYear } from '../booksCoverage';
import { getPersonalFacts } from '../personalFacts';
import { getNearestRates } from '../rates';
import { CALIFORNIA_SECTION_179 } from '../rates/californiaConstants';
import type { Jurisdiction } from '../rates/types';
import { getWages } from '../taxInput';
import { isConversionPending } from './conversion';
import { computeSchedules, type AssetSchedule } from './schedules';

export type DepreciationSchedules = Record<Jurisdiction, AssetSchedule[]>;

/**
 * Computes the schedules as seen from the year of `totals`, whose profit is `operatingProfitCents`.
 * Years before the books begin, and later years, are assumed to have enough income for any election.
 */
export function computeBooksDepreciation(
  books: Books,
  totals: YearTotals,
  operatingProfitCents: Cents,
): DepreciationSchedules {
  const assets = [...books.assets.values()].filter((asset) => !isConversionPending(books, asset.id));
  const firstBooksYear = findFirstBooksYear(books) ?? totals.year;
  const isFilingSeparately = (year: number): boolean =>
    getProfile(books.profile, year).filingStatus === 'married_filing_separately';

  function getBusinessIncome(year: number, jurisdiction: Jurisdiction): Cents {
    if (year < firstBooksYear || year > totals.year) return Infinity;
    const yearTotals =
      year === totals.year ? { ...totals, operatingProfitCents } : getYearTotals(books, year);
    const facts = getPersonalFacts(books, year);
    const adjustmentCents =
      jurisdiction === 'california'
        ? sumBy(yearTotals.categories, (total) => total.deductibleCents - total.californiaDeductibleCents)
        : 0;
    return (
      yearTotals.operatingProfitCents + adjustmentCents + facts.k1SelfEmploymentIncomeCents + getWages(facts)
    );
  }

  return {
    federal: computeSchedules(assets, {
      isFilingSeparately,
      getSection179Limits: (year) => getNearestRates(year).federal.section179.value,
      usesBonus: (year) => getProfile(books.profile, year).usesBonusDepreciation,
      getBusinessIncome: (year) => getBusinessIncome(year, 'federal'),
    }),
    california: computeSchedules(assets, {
      isFilingSeparately,
      getSection179Limits: () => CALIFORNIA_SECTION_179.value,
      usesBonus: () => false,
      getBusinessIncome: (year) => getBusinessIncome(year, 'california'),
    }),
  };
}
