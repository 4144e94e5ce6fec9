import { formatCount, formatDollars, formatMoney, joinDetails, MONTH_NAMES } from '../../format';
import { findDepreciationYear } from '../depreciation/schedules';
import type { HomeOfficeDeduction } from '../homeOffice';
import type { Projection } from '../projection';
import { getRates } from '../rates';
import { BONUS_DEPRECIATION, MACRS_PERCENTS } from '../rates/depreciationTables';
import { FEDERAL_ESTIMATED_TAX, SIMPLIFIED_HOME_OFFICE } from '../rates/federalConstants';
import type { TaxReturn } from '../taxReturn';
import type { YearEstimate } from '../yearEstimate';
import { listExpenseLineFigures, type ScheduleCLineFigure } from './expenseLineFigures';
import { negateCents, omitZeroAmounts, toStep, type Figure, type Step } from './figure';

function describeGrossReceipts({ year, totals }: YearEstimate): ScheduleCLineFigure {
  const monthSteps = totals.months.map((month, index) => ({
    label: MONTH_NAMES[index]!,
    amountCents: month.incomeCents,
  }));
  return {
    lineNumber: '1',
    label: 'Gross receipts',
    caption: 'Line 1',
    amountCents: totals.incomeCents,
    explanation: `Everything your business received in ${year}, tips included, whether or not a 1099 reports it.`,
    steps: omitZeroAmounts(monthSteps),
    sources: [getRates(year).federal.scheduleCLines.source],
    entries: 'income',
  };
}

export function describeDepreciation(year: number, taxReturn: TaxReturn): ScheduleCLineFigure {
  const rows = taxReturn.depreciation.federal.flatMap((schedule) => {
    const row = findDepreciationYear(schedule, year);
    return row ? [{ name: schedule.asset.name, ...row }] : [];
  });
  return {
    lineNumber: '13',
    label: 'Depreciation',
    caption: 'Line 13',
    amountCents: taxReturn.depreciationCents,
    role: 'deduction',
    explanation: 'This year’s part of the cost of equipment that lasts for years.',
    steps: rows.map((row) => ({
      label: row.name,
      detail: joinDetails(
        row.section179Cents > 0 && `Section 179 ${formatMoney(row.section179Cents)}`,
        row.bonusCents > 0 && `Bonus ${formatMoney(row.bonusCents)}`,
        row.regularCents > 0 && `Regular ${formatMoney(row.regularCents)}`,
        row.carryoverCents > 0 && `${formatMoney(row.carryoverCents)} waits for a year with more income`,
      ),
      amountCents: row.totalCents,
    })),
    sources: [
      MACRS_PERCENTS.source,
      getRates(year).federal.section179.source,
      ...(rows.some((row) => row.bonusCents > 0) ? [BONUS_DEPRECIATION.source] : []),
    ],
  };
}

export function describeHomeOffice(office: HomeOfficeDeduction): ScheduleCLineFigure {
  const { ratePerSquareFoot, maximumSquareFeet } = SIMPLIFIED_HOME_OFFICE.value;
  const rate = formatDollars(ratePerSquareFoot);
  const reductions: Step[] = [
    {
      label: 'Months not used',
      detail: `Used ${office.monthCount} of 12 months`,
      amountCents: office.proratedCents - office.fullYearCents,
    },
    {
      label: 'Limited to your profit',
      detail: 'It cannot create a loss',
      amountCents: office.deductionCents - office.proratedCents,
    },
  ];
  return {
    lineNumber: '30',
    label: 'Home office',
    caption: 'Line 30',
    amountCents: office.deductionCents,
    role: 'deduction',
    explanation: `${rate} a square foot, for up to ${maximumSquareFeet} square feet used regularly and only for work.`,
    steps: [
      {
        label: 'Full year',
        detail: `${office.squareFeet} sq ft × ${rate}`,
        amountCents: office.fullYearCents,
      },
      ...omitZeroAmounts(reductions),
    ],
    sources: [SIMPLIFIED_HOME_OFFICE.source],
  };
}

function describeProjection({ totals }: YearEstimate, projection: Projection): Figure {
  const soFarCents = totals.operatingProfitCents;
  const remainingCents = projection.activity.operatingProfitCents - soFarCents;
  const paceStep = {
    label: 'At your pace so far',
    detail: `${formatMoney(soFarCents)} ÷ ${projection.elapsedDayCount} days × ${projection.remainingDayCount} days left`,
    amountCents: remainingCents,
  };
  const expectedSteps = [
    { label: 'Profit you expect', amountCents: projection.activity.operatingProfitCents },
    { label: 'Profit so far', amountCents: negateCents(soFarCents) },
  ];
  return {
    label: 'Rest of the year',
    caption: projection.isUserProvided
      ? 'From the profit you expect'
      : `Projected for ${formatCount(projection.remainingDayCount, 'day')}`,
    amountCents: remainingCents,
    explanation:
      'Quarterly payments are sized from the full year, so this adds the profit still to come. Depreciation and your home office count once.',
    steps: projection.isUserProvided ? expectedSteps : [paceStep],
    sources: [FEDERAL_ESTIMATED_TAX.source],
  };
}

function compareLineNumbers(left: ScheduleCLineFigure, right: ScheduleCLineFigure): number {
  return parseInt(left.lineNumber, 10) - parseInt(right.lineNumber, 10);
}

/** Returns the Schedule C lines that have an amount or an entry, in form order, without line 31. */
export function listScheduleCLineFigures(
  yearEstimate: YearEstimate,
  taxReturn: TaxReturn,
): ScheduleCLineFigure[] {
  const depreciation = describeDepreciation(yearEstimate.year, taxReturn);
  return [
    describeGrossReceipts(yearEstimate),
    ...listExpenseLineFigures(yearEstimate.totals, yearEstimate.profile),
    ...(depreciation.steps.length > 0 ? [depreciation] : []),
    ...(taxReturn.homeOffice ? [describeHomeOffice(taxReturn.homeOffice)] : []),
  ].sort(compareLineNumbers);
}

export function listScheduleCFigures(yearEstimate: YearEstimate, taxReturn: TaxReturn): Figure[] {
  const { projection, soFar, year } = yearEstimate;
  const figures = [
    ...listScheduleCLineFigures(yearEstimate, taxReturn),
    ...(projection && taxReturn !== soFar ? [describeProjection(yearEstimate, projection)] : []),
  ];
  const netProfit: Figure = {
    label: taxReturn.netProfitCents < 0 ? 'Net loss' : 'Net profit',
    caption: 'Line 31',
    amountCents: taxReturn.netProfitCents,
    role: 'total',
    explanation:
      'What your business received minus its deductions. Your tax is figured on this, not on your receipts.',
    steps: figures.map(toStep),
    sources: [getRates(year).federal.scheduleCLines.source],
  };
  return [...figures, netProfit];
}
