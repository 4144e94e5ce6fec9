// Form 4562 and form FTB 3885A: the same computation under each jurisdiction's limits.
import { computeDollarLimit, isDepreciable, planVintage, type AssetPlan } from './vintage';
import { getYear } from '../../dates';
import { groupByKey } from '../../groupByKey';
import type { Asset } from '../../ledger/records';
import { sumBy, type Cents } from '../../money';
import type { Section179Limits } from '../rates/types';

export interface DepreciationRules {
  getSection179Limits: (year: number) => Section179Limits;
  isFilingSeparately: (year: number) => boolean;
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

/** A schedule that may still have rows to append. */
interface OpenSchedule {
  schedule: AssetSchedule;
  serviceYear: number;
  unusedElectionCents: Cents;
}

/** Bounds a Section 179 carryover that never meets enough income. */
const MAX_CARRYOVER_YEARS = 100;

function compareOldestFirst(left: Asset, right: Asset): number {
  if (left.placedInService === right.placedInService) return left.id < right.id ? -1 : 1;
  return left.placedInService < right.placedInService ? -1 : 1;
}

function getRegularAmount({ schedule, serviceYear }: OpenSchedule, year: number): Cents {
  return schedule.recoveryAmounts[year - serviceYear] ?? 0;
}

function getBonusAmount({ schedule, serviceYear }: OpenSchedule, year: number): Cents {
  return year === serviceYear ? schedule.bonusCents : 0;
}

/** After a retirement the unused election returns to the asset's basis, which only a sale uses. */
function getAvailableElection({ schedule, unusedElectionCents }: OpenSchedule, year: number): Cents {
  const { retiredOn } = schedule.asset;
  return retiredOn && getYear(retiredOn) <= year ? 0 : unusedElectionCents;
}

function computeIncomeLimit(openSchedules: OpenSchedule[], year: number, rules: DepreciationRules): Cents {
  if (openSchedules.every((open) => open.unusedElectionCents === 0)) return 0;
  const otherDepreciationCents = sumBy(
    openSchedules,
    (open) => getRegularAmount(open, year) + getBonusAmount(open, year),
  );
  return Math.max(0, rules.getBusinessIncome(year) - otherDepreciationCents);
}

/** Appends `year` to each schedule. `section179LimitCents` goes to the oldest election first. */
function appendYear(openSchedules: OpenSchedule[], year: number, section179LimitCents: Cents): void {
  let allowanceCents = section179LimitCents;
  for (const open of openSchedules) {
    const availableCents = getAvailableElection(open, year);
    const section179Cents = Math.min(availableCents, allowanceCents);
    const carryoverCents = availableCents - section179Cents;
    allowanceCents -= section179Cents;
    open.unusedElectionCents = carryoverCents;

    const regularCents = getRegularAmount(open, year);
    const bonusCents = getBonusAmount(open, year);
    const totalCents = section179Cents + bonusCents + regularCents;
    if (totalCents > 0 || carryoverCents > 0) {
      open.schedule.years.push({
        year,
        section179Cents,
        bonusCents,
        regularCents,
        totalCents,
        carryoverCents,
      });
    }
  }
}

function continuesAfter({ schedule, serviceYear, unusedElectionCents }: OpenSchedule, year: number): boolean {
  const elapsedYearCount = year - serviceYear + 1;
  return elapsedYearCount < (unusedElectionCents > 0 ? MAX_CARRYOVER_YEARS : schedule.recoveryAmounts.length);
}

/** Returns the whole schedule of every depreciable asset, oldest first. */
export function computeSchedules(assets: Iterable<Asset>, rules: DepreciationRules): AssetSchedule[] {
  const vintages = groupByKey([...assets].filter(isDepreciable).sort(compareOldestFirst), (asset) =>
    getYear(asset.placedInService),
  );
  const lastServiceYear = Math.max(...vintages.keys());
  const schedules: AssetSchedule[] = [];
  let openSchedules: OpenSchedule[] = [];

  for (
    let year = Math.min(...vintages.keys());
    year <= lastServiceYear || openSchedules.length > 0;
    year += 1
  ) {
    const vintage = vintages.get(year) ?? [];
    const limits = rules.getSection179Limits(year);
    const dollarLimitCents = computeDollarLimit(vintage, limits, rules.isFilingSeparately(year));
    for (const plan of planVintage(vintage, dollarLimitCents, rules.usesBonus(year))) {
      const schedule = { ...plan, years: [] };
      schedules.push(schedule);
      openSchedules.push({ schedule, serviceYear: year, unusedElectionCents: plan.electedCents });
    }
    appendYear(
      openSchedules,
      year,
      Math.min(dollarLimitCents, computeIncomeLimit(openSchedules, year, rules)),
    );
    openSchedules = openSchedules.filter((open) => continuesAfter(open, year));
  }
  return schedules;
}

export function findDepreciationYear(schedule: AssetSchedule, year: number): DepreciationYear | undefined {
  return schedule.years.find((row) => row.year === year);
}

export function sumDepreciation(schedules: readonly AssetSchedule[], year: number): Cents {
  return sumBy(schedules, (schedule) => findDepreciationYear(schedule, year)?.totalCents ?? 0);
}
