// Joins the books to `estimateTax`: Schedule C lines 29 to 31 and the California adjustments.
import type { Books } from '../ledger/books';
import type { Treatment } from '../ledger/deductions';
import { getProfile } from '../ledger/profile';
import type { YearTotals } from '../ledger/yearTotals';
import { sumBy, type Cents } from '../money';
import { computeBooksDepreciation, type DepreciationSchedules } from './depreciation/booksDepreciation';
import { sumDepreciation } from './depreciation/schedules';
import { estimateTax, type TaxEstimate } from './estimateTax';
import { computeHomeOfficeDeduction, type HomeOfficeDeduction } from './homeOffice';
import { getPersonalFacts } from './personalFacts';
import type { BusinessActivity } from './projection';

/** Each amount is California income minus federal income. */
export interface CaliforniaAdjustments {
  entertainmentCents: Cents;
  depreciationCents: Cents;
  franchiseTaxCents: Cents;
}

export interface TaxReturn {
  activity: BusinessActivity;
  depreciation: DepreciationSchedules;
  /** Line 13. */
  depreciationCents: Cents;
  /** Line 29. */
  tentativeProfitCents: Cents;
  /** Line 30. */
  homeOffice: HomeOfficeDeduction | null;
  /** Line 31. */
  netProfitCents: Cents;
  californiaAdjustments: CaliforniaAdjustments;
  estimate: TaxEstimate;
}

function sumCaliforniaDifference(totals: YearTotals, treatment: Treatment): Cents {
  const categories = totals.categories.filter((total) => total.treatment === treatment);
  return sumBy(categories, (total) => total.deductibleCents - total.californiaDeductibleCents);
}

/** `activity` is `totals` itself for the year so far, or a projection for the full year. */
export function computeTaxReturn(books: Books, totals: YearTotals, activity: BusinessActivity): TaxReturn {
  const { year } = totals;
  const depreciation = computeBooksDepreciation(books, totals, activity.operatingProfitCents);
  const depreciationCents = sumDepreciation(depreciation.federal, year);
  const tentativeProfitCents = activity.operatingProfitCents - depreciationCents;

  const office = books.homeOffice.get(String(year));
  const homeOffice = office ? computeHomeOfficeDeduction(office, tentativeProfitCents) : null;
  const netProfitCents = tentativeProfitCents - (homeOffice?.deductionCents ?? 0);

  const californiaAdjustments = {
    entertainmentCents: sumCaliforniaDifference(totals, 'entertainment'),
    depreciationCents: depreciationCents - sumDepreciation(depreciation.california, year),
    franchiseTaxCents: sumCaliforniaDifference(totals, 'llcAnnualTax'),
  };
  const estimate = estimateTax({
    ...getPersonalFacts(books, year),
    scheduleCNetProfitCents: netProfitCents,
    qualifiedTipsCents: getProfile(books.profile, year).isTippedOccupation ? activity.tipsCents : 0,
    californiaAdjustmentCents: sumBy(Object.values(californiaAdjustments), (amountCents) => amountCents),
  });
  return {
    activity,
    depreciation,
    depreciationCents,
    tentativeProfitCents,
    homeOffice,
    netProfitCents,
    californiaAdjustments,
    estimate,
  };
}
