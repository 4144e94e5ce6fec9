// The required annual payment of Forms 1040-ES and 540-ES.
import type { AnnualFigures, PriorYear } from './priorYear';
import { applyPercent, convertDollarsToCents, type Cents } from '../../money';
import { CALIFORNIA_ESTIMATED_TAX } from '../rates/californiaConstants';
import { FEDERAL_ESTIMATED_TAX } from '../rates/federalConstants';
import type { FilingStatus, Jurisdiction } from '../rates/types';

export const ESTIMATED_TAX_RULES = {
  federal: FEDERAL_ESTIMATED_TAX,
  california: CALIFORNIA_ESTIMATED_TAX,
} as const;

export interface SafeHarbor {
  /** The rule that set `requiredCents`. */
  rule: 'currentYear' | 'priorYear' | 'belowFloor';
  current: AnnualFigures;
  priorYear: PriorYear;
  /** 90% of this year's tax. */
  currentYearCents: Cents;
  /** Null when the prior year is unknown or `isPriorYearBarred`. */
  priorYearOption: { percent: number; amountCents: Cents } | null;
  /** California's rule for an AGI of $1,000,000 or more. */
  isPriorYearBarred: boolean;
  floorCents: Cents;
  /** The year's required estimated payments, net of withholding. */
  requiredCents: Cents;
}

function getFloor(jurisdiction: Jurisdiction, filingStatus: FilingStatus): Cents {
  return convertDollarsToCents(
    jurisdiction === 'federal'
      ? FEDERAL_ESTIMATED_TAX.value.deMinimisAmount
      : CALIFORNIA_ESTIMATED_TAX.value.deMinimisAmount[filingStatus],
  );
}

/** An unknown AGI takes the higher percent, which avoids a penalty whatever the AGI was. */
function getPriorYearPercent(
  jurisdiction: Jurisdiction,
  filingStatus: FilingStatus,
  agiCents: Cents | null,
): number {
  const rule = ESTIMATED_TAX_RULES[jurisdiction].value;
  const thresholdCents = convertDollarsToCents(rule.highIncomePriorYearAgiThreshold[filingStatus]);
  return agiCents === null || agiCents > thresholdCents
    ? rule.highIncomePriorYearPercent
    : rule.priorYearPercent;
}

export function computeSafeHarbor(
  jurisdiction: Jurisdiction,
  filingStatus: FilingStatus,
  current: AnnualFigures,
  priorYear: PriorYear,
): SafeHarbor {
  const isCalifornia = jurisdiction === 'california';
  const agiLimitDollars = CALIFORNIA_ESTIMATED_TAX.value.priorYearSafeHarborCurrentAgiLimit[filingStatus];
  const isPriorYearBarred = isCalifornia && current.agiCents >= convertDollarsToCents(agiLimitDollars);
  const known = 'taxCents' in priorYear ? priorYear : null;

  const percent = getPriorYearPercent(jurisdiction, filingStatus, known?.agiCents ?? null);
  const priorYearOption =
    known && !isPriorYearBarred ? { percent, amountCents: applyPercent(known.taxCents, percent) } : null;
  const currentYearCents = applyPercent(
    current.taxCents,
    ESTIMATED_TAX_RULES[jurisdiction].value.currentYearPercent,
  );
  const floorCents = getFloor(jurisdiction, filingStatus);
  const worksheet = { current, priorYear, currentYearCents, priorYearOption, isPriorYearBarred, floorCents };

  // California also waives the penalty when the previous year was below the floor.
  const floorYears = isCalifornia && known ? [current, known] : [current];
  if (floorYears.some((figures) => figures.taxCents - figures.withholdingCents < floorCents)) {
    return { ...worksheet, rule: 'belowFloor', requiredCents: 0 };
  }
  const annualCents = Math.min(currentYearCents, priorYearOption?.amountCents ?? Infinity);
  return {
    ...worksheet,
    rule: annualCents < currentYearCents ? 'priorYear' : 'currentYear',
    requiredCents: Math.max(0, annualCents - current.withholdingCents),
  };
}
