import type { TaxProfile, VehicleMethod } from './records';
import type { FilingStatus } from '../tax/rates/types';

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  married_filing_jointly: 'Married filing jointly',
  married_filing_separately: 'Married filing separately',
  head_of_household: 'Head of household',
  qualifying_surviving_spouse: 'Qualifying surviving spouse',
};

export const VEHICLE_METHOD_LABELS: Record<VehicleMethod, string> = {
  standardMileage: 'Standard mileage',
  actualCosts: 'Actual costs',
};

export function createProfile(year: number, values: Partial<Omit<TaxProfile, 'id'>> = {}): TaxProfile {
  return {
    id: String(year),
    filingStatus: 'single',
    isCaliforniaResident: false,
    vehicleMethod: 'standardMileage',
    vehicleBusinessUsePct: 100,
    qualifyingChildCount: 0,
    isSpecifiedServiceBusiness: false,
    isTippedOccupation: false,
    isCaliforniaLlc: false,
    isFirstLlcYear: false,
    usesBonusDepreciation: false,
    w2WagesCents: 0,
    spouseW2WagesCents: 0,
    federalWithholdingCents: 0,
    californiaWithholdingCents: 0,
    healthInsuranceCents: 0,
    retirementCents: 0,
    priorYearTaxCents: null,
    priorYearAgiCents: null,
    californiaPriorYearTaxCents: null,
    californiaPriorYearAgiCents: null,
    arePriorYearBooksComplete: null,
    expectedProfitCents: null,
    paymentTarget: 'fullEstimate',
    ...values,
  };
}

/**
 * Returns the stored profile for `year`. A year without one inherits the status, residency, vehicle method,
 * children and business flags of the latest earlier profile (or else the earliest later one), and no amounts.
 */
export function getProfile(profiles: ReadonlyMap<string, TaxProfile>, year: number): TaxProfile {
  const storedProfile = profiles.get(String(year));
  if (storedProfile) return storedProfile;

  const newestFirst = [...profiles.values()].sort((left, right) => Number(right.id) - Number(left.id));
  const nearest = newestFirst.find((profile) => Number(profile.id) < year) ?? newestFirst.pop();
  if (!nearest) return createProfile(year);
  return createProfile(year, {
    filingStatus: nearest.filingStatus,
    isCaliforniaResident: nearest.isCaliforniaResident,
    vehicleMethod: nearest.vehicleMethod,
    vehicleBusinessUsePct: nearest.vehicleBusinessUsePct,
    qualifyingChildCount: nearest.qualifyingChildCount,
    isSpecifiedServiceBusiness: nearest.isSpecifiedServiceBusiness,
    isTippedOccupation: nearest.isTippedOccupation,
    isCaliforniaLlc: nearest.isCaliforniaLlc,
  });
}
