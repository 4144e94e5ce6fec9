// Decides the elections and the convention for a vintage: the assets placed in service in one year.
import { getMidQuarterConvention, listRecoveryAmounts } from './recovery';
import { getYear } from '../../dates';
import type { Asset } from '../../ledger/records';
import { applyPercent, convertDollarsToCents, sumBy, type Cents } from '../../money';
import { BONUS_DEPRECIATION, type Convention } from '../rates/depreciationTables';
import { DEPRECIATION_TESTS } from '../rates/federalConstants';
import type { Section179Limits } from '../rates/types';

const SEPARATE_FILER_LIMIT_PERCENT = 50;

export interface AssetPlan {
  asset: Asset;
  businessBasisCents: Cents;
  convention: Convention;
  /** After the dollar limit and before the income limit. */
  electedCents: Cents;
  bonusCents: Cents;
  /** Index 0 is the year placed in service. */
  recoveryAmounts: Cents[];
}

export function getBusinessBasis(asset: Pick<Asset, 'costCents' | 'businessUsePct'>): Cents {
  return applyPercent(asset.costCents, asset.businessUsePct);
}

export function isSection179Eligible(asset: Pick<Asset, 'businessUsePct'>): boolean {
  return asset.businessUsePct > DEPRECIATION_TESTS.value.section179BusinessUsePercentMustExceed;
}

/** An asset placed in service and retired in one year gets no depreciation. */
export function isDepreciable(asset: Asset): boolean {
  return !asset.retiredOn || getYear(asset.retiredOn) > getYear(asset.placedInService);
}

/** Spouses who file separately share one limit, by default half each. */
export function computeDollarLimit(
  vintage: readonly Asset[],
  limits: Section179Limits,
  isFilingSeparately: boolean,
): Cents {
  const eligibleCostCents = sumBy(vintage.filter(isSection179Eligible), getBusinessBasis);
  const reductionCents = Math.max(0, eligibleCostCents - convertDollarsToCents(limits.phaseOutThreshold));
  const limitCents = Math.max(0, convertDollarsToCents(limits.dollarLimit) - reductionCents);
  return isFilingSeparately ? applyPercent(limitCents, SEPARATE_FILER_LIMIT_PERCENT) : limitCents;
}

function getRequestedElection(asset: Asset): Cents {
  if (asset.method !== 'S179' || !isSection179Eligible(asset)) return 0;
  return Math.min(asset.s179Cents, getBusinessBasis(asset));
}

export function getBonusPercent(asset: Pick<Asset, 'placedInService'>): number {
  return (
    BONUS_DEPRECIATION.value.find((row) => row.placedInServiceFrom <= asset.placedInService)?.percent ?? 0
  );
}

function requiresMidQuarter(elections: readonly { asset: Asset; remainingBasisCents: Cents }[]): boolean {
  const fourthQuarter = elections.filter(
    ({ asset }) => getMidQuarterConvention(asset.placedInService) === 'midQuarterQ4',
  );
  const fourthQuarterCents = sumBy(fourthQuarter, (election) => election.remainingBasisCents);
  const totalCents = sumBy(elections, (election) => election.remainingBasisCents);
  return (
    fourthQuarterCents * 100 > totalCents * DEPRECIATION_TESTS.value.midQuarterFourthQuarterPercentMustExceed
  );
}

/** The dollar limit goes to the assets in the order of `vintage`. */
export function planVintage(
  vintage: readonly Asset[],
  dollarLimitCents: Cents,
  usesBonus: boolean,
): AssetPlan[] {
  let remainingLimitCents = dollarLimitCents;
  const elections = vintage.map((asset) => {
    const electedCents = Math.min(getRequestedElection(asset), remainingLimitCents);
    remainingLimitCents -= electedCents;
    return { asset, electedCents, remainingBasisCents: getBusinessBasis(asset) - electedCents };
  });

  const isMidQuarter = requiresMidQuarter(elections);
  return elections.map(({ asset, electedCents, remainingBasisCents }) => {
    const convention = isMidQuarter ? getMidQuarterConvention(asset.placedInService) : 'halfYear';
    const bonusCents = usesBonus ? applyPercent(remainingBasisCents, getBonusPercent(asset)) : 0;
    return {
      asset,
      businessBasisCents: getBusinessBasis(asset),
      convention,
      electedCents,
      bonusCents,
      recoveryAmounts: listRecoveryAmounts(asset, remainingBasisCents - bonusCents, convention),
    };
  });
}
