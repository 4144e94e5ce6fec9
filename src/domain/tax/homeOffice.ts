// The simplified method of Publication 587.
import type { HomeOffice } from '../ledger/records';
import { applyRatio, convertDollarsToCents, type Cents } from '../money';
import { SIMPLIFIED_HOME_OFFICE } from './rates/federalConstants';

export interface HomeOfficeDeduction {
  squareFeet: number;
  monthCount: number;
  fullYearCents: Cents;
  proratedCents: Cents;
  /** At most the tentative profit: the deduction cannot create a loss. */
  deductionCents: Cents;
}

export function computeHomeOfficeDeduction(
  office: Omit<HomeOffice, 'id'>,
  tentativeProfitCents: Cents,
): HomeOfficeDeduction {
  const { ratePerSquareFoot, maximumSquareFeet } = SIMPLIFIED_HOME_OFFICE.value;
  const squareFeet = Math.min(office.squareFeet, maximumSquareFeet);
  const fullYearCents = convertDollarsToCents(squareFeet * ratePerSquareFoot);
  const proratedCents = applyRatio(fullYearCents, office.monthCount, 12);
  return {
    squareFeet,
    monthCount: office.monthCount,
    fullYearCents,
    proratedCents,
    deductionCents: Math.min(proratedCents, Math.max(0, tentativeProfitCents)),
  };
}
