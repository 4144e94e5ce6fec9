import type { YearRates } from './types';
import { RATES_2024 } from './year2024';
import { RATES_2025 } from './year2025';
import { RATES_2026 } from './year2026';
import { RATES_2027 } from './year2027';

/** Consecutive years, in ascending order. */
export const YEAR_RATES: readonly YearRates[] = [RATES_2024, RATES_2025, RATES_2026, RATES_2027];

export const TAX_YEARS: readonly number[] = YEAR_RATES.map((rates) => rates.year);

export function hasRates(year: number): boolean {
  return TAX_YEARS.includes(year);
}

export function getRates(year: number): YearRates {
  const rates = YEAR_RATES.find((candidate) => candidate.year === year);
  if (!rates)
    throw new RangeError(`No rate table for year ${year}; supported years: ${TAX_YEARS.join(', ')}`);
  return rates;
}

export function getNearestTaxYear(year: number): number {
  return Math.min(Math.max(year, Math.min(...TAX_YEARS)), Math.max(...TAX_YEARS));
}

/** For values that remain usable outside the supported years, such as line numbers. */
export function getNearestRates(year: number): YearRates {
  return getRates(getNearestTaxYear(year));
}
