// Rate tables hold US dollars, as their sources print them. A name that ends in Percent holds 12.4 for 12.4%.
import type { IsoDate } from '../../dates';

export const FILING_STATUSES = [
  'single',
  'married_filing_jointly',
  'married_filing_separately',
  'head_of_household',
  'qualifying_surviving_spouse',
] as const;

export type FilingStatus = (typeof FILING_STATUSES)[number];

export type Jurisdiction = 'federal' | 'california';

export type ByFilingStatus<Value> = Record<FilingStatus, Value>;

export const RECOVERY_YEARS = [3, 5, 7, 10, 15, 20] as const;

export type RecoveryYears = (typeof RECOVERY_YEARS)[number];

export interface Source {
  title: string;
  citation: string;
  url: string;
  /** Present when the value stands in for one that is not verified for the year. */
  provisionalReason?: string;
}

export interface Cited<Value> {
  value: Value;
  source: Source;
}

/** `ratePercent` applies to income above `overDollars`, up to the next bracket. */
export type Bracket = readonly [overDollars: number, ratePercent: number];

export type DueDates = readonly [IsoDate, IsoDate, IsoDate, IsoDate];

export interface Section179Limits {
  dollarLimit: number;
  phaseOutThreshold: number;
}

export type YearDependentLineId = 'otherExpenses' | 'vehicleLoanInterest' | 'otherInterest';

export interface FederalRates {
  brackets: Cited<ByFilingStatus<readonly Bracket[]>>;
  standardDeduction: Cited<ByFilingStatus<number>>;
  socialSecurityWageBase: Cited<number>;
  qbiThreshold: Cited<ByFilingStatus<number>>;
  qbiPhaseInRange: Cited<ByFilingStatus<number>>;
  /** Null before 2026. */
  qbiMinimum: Cited<{ deduction: number; minimumActiveQbi: number }> | null;
  section179: Cited<Section179Limits>;
  childTaxCredit: Cited<number>;
  dueDates: Cited<DueDates>;
  form1099Threshold: Cited<number>;
  scheduleCLines: Cited<Record<YearDependentLineId, string>>;
}

export interface CaliforniaRates {
  brackets: Cited<ByFilingStatus<readonly Bracket[]>>;
  standardDeduction: Cited<ByFilingStatus<number>>;
  /** Per exemption. */
  personalExemptionCredit: Cited<number>;
  dependentExemptionCredit: Cited<number>;
  exemptionPhaseOutThreshold: Cited<ByFilingStatus<number>>;
  dueDates: Cited<DueDates>;
  llcAnnualTax: Cited<{ amount: number; firstYearAmount: number }>;
}

export interface YearRates {
  year: number;
  federal: FederalRates;
  california: CaliforniaRates;
}

export interface MileageRate {
  /** Both ends are inclusive. */
  effectiveFrom: IsoDate;
  effectiveTo: IsoDate;
  centsPerMile: number;
  source: Source;
}
