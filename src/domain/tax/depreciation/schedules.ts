// Form 4562 and form FTB 3885A: the same computation under each jurisdiction's limits.
import { computeDollarLimit, isDepreciable, planVintage, type AssetPlan } from './vintage';
import { getYear } from '../../dates';
import type { Asset } from '../../ledger/records';
import { sumBy, type Cents } from '../../money';
import type { Section179Limits } from '../rates/types';

export interface DepreciationRules {
  getSection179Limits: (year: number) => Section179Limits;
  usesBonus: (year: number) => boolean;
  /** Active business income and wages before any depreciation. `Infinity` lifts the income limit. */
  getBusinessIncome: (year: number) => Cents;
}

export interface DepreciationYear {
  year: number;
  section179Cents: Cents;
  bonusCents: Cents;
  regularCents: Cents;
  totalCents: Cents;
  /** Elected under Section 179 but still held back by the income limit at the end of the year. */
  carryoverCents: Cents;
}

export interface AssetSchedule extends AssetPlan {
  /** Only years with a deduction or a carryover. */
  years: DepreciationYear[];
}

const MAX_RECOVERY_SPAN_YEARS = 21;

function compareOldestFirst(left: Asset, right: Asset): number {
  return `${left.placedInService}${left.id}` < `${right.placedInService}${right.id}` ? -1 : 1;
}

function getRegularAndBonus(plan: AssetPlan, year: number): { regularCents: Cents; bonusCents: Cents } {
  const yearIndex = year - getYear(plan.asset.placedInService);
  return {
    regularCents: plan.recoveryAmounts[yearIndex] ?? 0,
    bonusCents: yearIndex === 0 ? plan.bonusCents : 0,
  };
}

function getUnusedElection(schedule: AssetSchedule, year: number): Cents {
  const { retiredOn } = schedule.asset;
  // After a retirement the unused election returns to the asset's basis, which only a sale uses.
  if (retiredOn && getYear(retiredOn) <= year) return 0;
  return schedule.electedCents - sumBy(schedule.years, (row) => row.section179Cents);
}

/** Appends `year` to each schedule. Section 179 goes to the oldest election first. */
function appendYear(
  schedules: AssetSchedule[],
  year: number,
  dollarLimitCents: Cents,
  rules: DepreciationRules,
): void {
  const otherDepreciationCents = sumBy(schedules, (schedule) => {
    const { regularCents, bonusCents } = getRegularAndBonus(schedule, year);
    return regularCents + bonusCents;
  });
  const hasElection = schedules.some((schedule) => getUnusedElection(schedule, year) > 0);
  const incomeLimitCents = hasElection
    ? Math.max(0, rules.getBusinessIncome(year) - otherDepreciationCents)
    : 0;

  let allowanceCents = Math.min(dollarLimitCents, incomeLimitCents);
  for (const schedule of schedules) {
    const unusedCents = getUnusedElection(schedule, year);
    const section179Cents = Math.min(unusedCents, allowanceCents);
    allowanceCents -= section179Cents;
    const { regularCents, bonusCents } = getRegularAndBonus(schedule, year);
    const totalCents = section179Cents + bonusCents + regularCents;
    const carryoverCents = unusedCents - section179Cents;
    if (totalCents > 0 || carryoverCents > 0) {
      schedule.years.push({ year, section179Cents, bonusCents, regularCents, totalCents, carryoverCents });
    }
  }
}

/** Returns the whole schedule of every depreciable asset, oldest first. */
export function computeSchedules(assets: Iterable<Asset>, rules: DepreciationRules): AssetSchedule[] {
  const sortedAssets = [...assets].filter(isDepreciable).sort(compareOldestFirst);
  const serviceYears = sortedAssets.map((asset) => getYear(asset.placedInService));
  const lastYear = Math.max(...serviceYears) + MAX_RECOVERY_SPAN_YEARS;

  const schedules: AssetSchedule[] = [];
  for (let year = Math.min(...serviceYears); year <= lastYear; year += 1) {
    const vintage = sortedAssets.filter((asset) => getYear(asset.placedInService) === year);
    const dollarLimitCents = computeDollarLimit(vintage, rules.getSection179Limits(year));
    const plans = planVintage(vintage, dollarLimitCents, rules.usesBonus(year));
    schedules.push(...plans.map((plan) => ({ ...plan, years: [] })));
    appendYear(schedules, year, dollarLimitCents, rules);
  }
  return schedules;
}

export function findDepreciationYear(schedule: AssetSchedule, year: number): DepreciationYear | undefined {
  return schedule.years.find((row) => row.year === year);
}

export function sumDepreciation(schedules: readonly AssetSchedule[], year: number): Cents {
  return sumBy(schedules, (schedule) => findDepreciationYear(schedule, year)?.totalCents ?? 0);
}
