// Spreads one asset's depreciable basis over its recovery period (Publication 946, chapter 4).
import { getMonthIndex, getYear, type IsoDate } from '../../dates';
import type { Asset } from '../../ledger/records';
import { memoizeByIdentity } from '../../memoize';
import { allocateCents, applyRatio, sumBy, type Cents } from '../../money';
import { MACRS_PERCENTS, type Convention } from '../rates/depreciationTables';

const HALF_MONTHS_PER_YEAR = 24;

/** The part of the first year that each convention counts as in service. */
const FIRST_YEAR_HALF_MONTHS: Record<Convention, number> = {
  halfYear: 12,
  midQuarterQ1: 21,
  midQuarterQ2: 15,
  midQuarterQ3: 9,
  midQuarterQ4: 3,
};

export function getMidQuarterConvention(date: IsoDate): Convention {
  return `midQuarterQ${Math.floor(getMonthIndex(date) / 3) + 1}` as Convention;
}

function listYearWeights(asset: Asset, convention: Convention): readonly number[] {
  if (asset.method !== 'SL') {
    // The tables have three decimals; integer weights keep the cumulative sum exact.
    return MACRS_PERCENTS.value[convention][asset.lifeYears].map((percent) => Math.round(percent * 1000));
  }
  const firstYearWeight = FIRST_YEAR_HALF_MONTHS[convention];
  const fullYearWeights = new Array<number>(asset.lifeYears - 1).fill(HALF_MONTHS_PER_YEAR);
  return [firstYearWeight, ...fullYearWeights, HALF_MONTHS_PER_YEAR - firstYearWeight];
}

/** Returns the percent of the depreciable basis for one tax year, before any retirement. */
export function getRecoveryPercent(asset: Asset, convention: Convention, yearIndex: number): number {
  const weights = listYearWeights(asset, convention);
  return Math.round((100_000 * (weights[yearIndex] ?? 0)) / sumBy(weights, (weight) => weight)) / 1000;
}

function computeRecoveryAmounts(asset: Asset, basisCents: Cents, convention: Convention): Cents[] {
  const amounts = allocateCents(basisCents, listYearWeights(asset, convention));
  if (!asset.retiredOn) return amounts;

  const retirementIndex = getYear(asset.retiredOn) - getYear(asset.placedInService);
  const retirementYearCents = amounts[retirementIndex];
  if (retirementYearCents === undefined) return amounts;

  const retirementConvention =
    convention === 'halfYear' ? convention : getMidQuarterConvention(asset.retiredOn);
  const heldHalfMonths = HALF_MONTHS_PER_YEAR - FIRST_YEAR_HALF_MONTHS[retirementConvention];
  // The last year's amount already covers only part of a year.
  const isLastYear = retirementIndex === amounts.length - 1;
  const coveredHalfMonths = HALF_MONTHS_PER_YEAR - (isLastYear ? FIRST_YEAR_HALF_MONTHS[convention] : 0);
  return [
    ...amounts.slice(0, retirementIndex),
    applyRatio(retirementYearCents, Math.min(heldHalfMonths, coveredHalfMonths), coveredHalfMonths),
  ];
}

const getAmountsCache = memoizeByIdentity((_asset: Asset) => new Map<string, Cents[]>());

/**
 * Returns the deduction for each tax year, starting with the year placed in service. The result is cached,
 * because every change to the books recomputes each schedule for several years.
 */
export function listRecoveryAmounts(asset: Asset, basisCents: Cents, convention: Convention): Cents[] {
  const cache = getAmountsCache(asset);
  const cacheKey = `${basisCents} ${convention}`;
  const amounts = cache.get(cacheKey) ?? computeRecoveryAmounts(asset, basisCents, convention);
  cache.set(cacheKey, amounts);
  return amounts;
}
