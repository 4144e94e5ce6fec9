import { getMonthIndex, type IsoDate } from '../../dates';
import { listYearsWithEntries, type Books } from '../../ledger/books';
import { getProfile } from '../../ledger/profile';
import type { TaxProfile } from '../../ledger/records';
import type { Cents } from '../../money';
import type { TaxEstimate } from '../estimateTax';
import type { Jurisdiction } from '../rates/types';
import { getYearEstimate } from '../yearEstimate';

export interface AnnualFigures {
  taxCents: Cents;
  agiCents: Cents;
  withholdingCents: Cents;
}

export type PriorYear =
  /** `entered` is the user's own figure; `computed` is the app's figure from the previous year's books. */
  | { origin: 'entered' | 'computed'; taxCents: Cents; agiCents: Cents | null; withholdingCents: Cents }
  /** The previous year's books start after March, and the user has not said whether they are complete. */
  | { origin: 'unconfirmed'; computedTaxCents: Cents; firstEntryDate: IsoDate }
  | { origin: 'unknown' };

const APRIL_MONTH_INDEX = 3;

/** Returns null for California when the filer is not a resident. */
export function getAnnualFigures(
  estimate: TaxEstimate,
  profile: TaxProfile,
  jurisdiction: Jurisdiction,
): AnnualFigures | null {
  if (jurisdiction === 'federal') {
    return {
      taxCents: estimate.federalTaxCents,
      agiCents: estimate.adjustedGrossIncomeCents,
      withholdingCents: profile.federalWithholdingCents,
    };
  }
  const { california } = estimate.worksheets;
  if (!california) return null;
  return {
    taxCents: california.totalCents,
    agiCents: california.adjustedGrossIncomeCents,
    withholdingCents: profile.californiaWithholdingCents,
  };
}

function computeFromBooks(books: Books, year: number, jurisdiction: Jurisdiction, today: IsoDate): PriorYear {
  const priorYear = year - 1;
  const prior = listYearsWithEntries(books).includes(priorYear)
    ? getYearEstimate(books, priorYear, today)
    : null;
  const figures = prior && getAnnualFigures(prior.fullYear.estimate, prior.profile, jurisdiction);
  const firstEntryDate = prior?.totals.firstEntryDate;
  if (!figures || !firstEntryDate) return { origin: 'unknown' };

  const { arePriorYearBooksComplete } = getProfile(books.profile, year);
  const startsByMarch = getMonthIndex(firstEntryDate) < APRIL_MONTH_INDEX;
  if (startsByMarch || arePriorYearBooksComplete) return { origin: 'computed', ...figures };
  if (arePriorYearBooksComplete === false) return { origin: 'unknown' };
  return { origin: 'unconfirmed', computedTaxCents: figures.taxCents, firstEntryDate };
}

/** Returns the previous year's tax that the safe harbor of `year` compares with. */
export function getPriorYear(
  books: Books,
  year: number,
  jurisdiction: Jurisdiction,
  today: IsoDate,
): PriorYear {
  const profile = getProfile(books.profile, year);
  const isFederal = jurisdiction === 'federal';
  const enteredTaxCents = isFederal ? profile.priorYearTaxCents : profile.californiaPriorYearTaxCents;
  const enteredAgiCents = isFederal ? profile.priorYearAgiCents : profile.californiaPriorYearAgiCents;

  const fromBooks = computeFromBooks(books, year, jurisdiction, today);
  const agiCents = enteredAgiCents ?? (fromBooks.origin === 'computed' ? fromBooks.agiCents : null);
  if (enteredTaxCents !== null)
    return { origin: 'entered', taxCents: enteredTaxCents, agiCents, withholdingCents: 0 };
  return fromBooks.origin === 'computed' ? { ...fromBooks, agiCents } : fromBooks;
}
