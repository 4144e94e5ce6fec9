import { omitZeroAmounts, type Figure, type Step } from './figure';
import { describeDepreciation } from './scheduleCFigures';
import { getYear } from '../../dates';
import { formatDollars, formatMoney, joinDetails } from '../../format';
import { sumBy } from '../../money';
import { METHOD_LABELS } from '../depreciation/assetForm';
import { getRecoveryPercent } from '../depreciation/recovery';
import {
  findDepreciationYear,
  sumDepreciation,
  type AssetSchedule,
  type DepreciationYear,
} from '../depreciation/schedules';
import { getBonusPercent } from '../depreciation/vintage';
import { JURISDICTION_LABELS } from '../quarterlies/installments';
import { getNearestRates } from '../rates';
import { CALIFORNIA_NO_BONUS_SOURCE, CALIFORNIA_SECTION_179 } from '../rates/californiaConstants';
import { BONUS_DEPRECIATION, MACRS_PERCENTS } from '../rates/depreciationTables';
import { DEPRECIATION_TESTS } from '../rates/federalConstants';
import type { Jurisdiction, Source } from '../rates/types';
import type { TaxReturn } from '../taxReturn';

function listSources({ asset, bonusCents }: AssetSchedule, jurisdiction: Jurisdiction): Source[] {
  const isFederal = jurisdiction === 'federal';
  const section179 = isFederal
    ? getNearestRates(getYear(asset.placedInService)).federal.section179
    : CALIFORNIA_SECTION_179;
  return [
    MACRS_PERCENTS.source,
    DEPRECIATION_TESTS.source,
    ...(asset.method === 'S179' ? [section179.source] : []),
    ...(bonusCents > 0 ? [BONUS_DEPRECIATION.source] : []),
    ...(isFederal ? [] : [CALIFORNIA_NO_BONUS_SOURCE]),
  ];
}

function explainSchedule({ asset, businessBasisCents, convention }: AssetSchedule): string {
  const basis = `The business share is ${formatMoney(businessBasisCents)}: ${asset.businessUsePct}% of ${formatMoney(asset.costCents)}.`;
  const { midQuarterFourthQuarterPercentMustExceed } = DEPRECIATION_TESTS.value;
  return convention === 'halfYear'
    ? `${basis} The first year counts as half a year.`
    : `${basis} Over ${midQuarterFourthQuarterPercentMustExceed}% of that year’s purchases came after September, so each counts from the middle of its quarter.`;
}

function listYearSteps(schedule: AssetSchedule, row: DepreciationYear): Step[] {
  const { asset, convention, electedCents, bonusCents } = schedule;
  const bonusBasisCents = schedule.businessBasisCents - electedCents;
  const percent = getRecoveryPercent(asset, convention, row.year - getYear(asset.placedInService));
  const section179Step = {
    label: 'Section 179',
    detail: joinDetails(
      `${formatMoney(electedCents)} elected`,
      electedCents < asset.s179Cents && 'reduced by the yearly limit',
      row.carryoverCents > 0 && `${formatMoney(row.carryoverCents)} waits for a year with more income`,
    ),
    amountCents: row.section179Cents,
  };
  return [
    ...(row.section179Cents + row.carryoverCents > 0 ? [section179Step] : []),
    ...omitZeroAmounts([
      {
        label: 'Bonus depreciation',
        detail: `${formatMoney(bonusBasisCents)} × ${getBonusPercent(asset)}%`,
        amountCents: row.bonusCents,
      },
      {
        label: METHOD_LABELS[asset.method === 'SL' ? 'SL' : 'MACRS'],
        detail: joinDetails(
          `${formatMoney(bonusBasisCents - bonusCents)} × ${percent}%`,
          asset.retiredOn !== null && getYear(asset.retiredOn) === row.year && 'prorated in the year retired',
        ),
        amountCents: row.regularCents,
      },
    ]),
  ];
}

export function describeAssetYear(schedule: AssetSchedule, jurisdiction: Jurisdiction, year: number): Figure {
  const row = findDepreciationYear(schedule, year);
  return {
    label: `${JURISDICTION_LABELS[jurisdiction]} deduction for ${year}`,
    caption: row?.carryoverCents
      ? `${formatMoney(row.carryoverCents)} waits for a year with more income`
      : undefined,
    amountCents: row?.totalCents ?? 0,
    explanation: explainSchedule(schedule),
    steps: row ? listYearSteps(schedule, row) : [],
    sources: listSources(schedule, jurisdiction),
  };
}

export function describeAssetLifetime(schedule: AssetSchedule, jurisdiction: Jurisdiction): Figure {
  return {
    label: `${JURISDICTION_LABELS[jurisdiction]} total`,
    amountCents: sumBy(schedule.years, (row) => row.totalCents),
    explanation: explainSchedule(schedule),
    steps: schedule.years.map((row) => ({ label: String(row.year), amountCents: row.totalCents })),
    sources: listSources(schedule, jurisdiction),
  };
}

export function describeFederalDepreciation(year: number, taxReturn: TaxReturn): Figure {
  return {
    ...describeDepreciation(year, taxReturn),
    label: `Federal depreciation for ${year}`,
    caption: 'Schedule C, line 13',
  };
}

export function describeCaliforniaDepreciation(year: number, taxReturn: TaxReturn): Figure {
  const schedules = taxReturn.depreciation.california;
  const adjustmentCents = taxReturn.californiaAdjustments.depreciationCents;
  const difference = `${formatMoney(Math.abs(adjustmentCents))} ${adjustmentCents > 0 ? 'less' : 'more'} than federal`;
  const steps = schedules.map((schedule) => ({
    label: schedule.asset.name,
    amountCents: findDepreciationYear(schedule, year)?.totalCents ?? 0,
  }));
  return {
    label: 'California depreciation',
    caption: adjustmentCents === 0 ? 'Same as federal' : difference,
    amountCents: sumDepreciation(schedules, year),
    explanation: `California has no bonus depreciation and allows at most ${formatDollars(CALIFORNIA_SECTION_179.value.dollarLimit)} of Section 179 a year. Any difference is already in your California tax.`,
    steps: omitZeroAmounts(steps),
    sources: [MACRS_PERCENTS.source, CALIFORNIA_SECTION_179.source, CALIFORNIA_NO_BONUS_SOURCE],
  };
}
