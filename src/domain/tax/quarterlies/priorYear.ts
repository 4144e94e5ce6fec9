import type { IsoDate } from '../../dates';
import { listYearsWithEntries, type Books } from '../../ledger/books';
import { getProfile } from '../../ledger/profile';
import type { TaxProfile } from '../../ledger/records';
import type { Cents } from '../../money';
import { startsAfterMarch } from '../booksCoverage';
import type { TaxEstimate } from '../estimateTax';
import type { Jurisdiction } from '../rates/types';
import { getWages } from '../taxInput';
import { getYearEstimate, type YearEstimate } from '../yearEstimate';

export interface AnnualFigures {
  taxCents: Cents;
  agiCents: Cents;
  withholdingCents: Cents;
}

export type PriorYear =
  /** `entered` is the user's own figure; `computed` is the app's figure from the previous year's books. */
  | { origin: 'entered' | 'computed'; taxCents: Cents; agiCents: Cents | null; withholdingCents: Cents }
  /** The previous year's books may be partial, and the user has not said whether they are complete. */
  | { origin: 'unconfirmed'; computedTaxCents: Cents; firstEntryDate: IsoDate }
  | { origin: 'unknown' };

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

/** Partial books understate the prior-year tax, and a safe harbor based on it would not prevent a penalty. */
function mayBePartial(prior: YearEstimate, currentProfile: TaxProfile): boolean {
  const lacksWages = getWages(currentProfile) > 0 && getWages(prior.profile) === 0;
  return startsAfterMarch(prior.totals) || prior.totals.incomeCents === 0 || lacksWages;
}

function computeFromBooks(books: Books, year: number, jurisdiction: Jurisdiction, today: IsoDate): PriorYear {
  const priorYear = year - 1;
  const prior = listYearsWithEntries(books).includes(priorYear)
    ? getYearEstimate(books, priorYear, today)
    : null;
  const figures = prior && getAnnualFigures(prior.fullYear.estimate, prior.profile, jurisdiction);
  const firstEntryDate = prior?.totals.firstEntryDate;
  if (!figures || !firstEntryDate) return { origin: 'unknown' };

  const profile = getProfile(books.profile, year);
  const { arePriorYearBooksComplete } = profile;
  if (arePriorYearBooksComplete || !mayBePartial(prior, profile)) return { origin: 'computed', ...figures };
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
