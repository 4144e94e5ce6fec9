import {
  createNumericColumn,
  createTextColumn,
  type PacketSource,
  type Row,
  type Section,
  type Table,
} from './document';
import { createFigureTable } from './figureTable';
import { getYear } from '../../dates';
import { formatDate, formatMoney, joinDetails } from '../../format';
import { sumBy, type Cents } from '../../money';
import { METHOD_LABELS } from '../../tax/depreciation/assetForm';
import {
  findDepreciationYear,
  type AssetSchedule,
  type DepreciationYear,
} from '../../tax/depreciation/schedules';
import { describeHomeOffice } from '../../tax/figures/scheduleCFigures';
import { JURISDICTION_LABELS } from '../../tax/quarterlies/installments';
import type { Jurisdiction } from '../../tax/rates/types';

const ASSET_COLUMNS = [
  createTextColumn('Asset', 44),
  createTextColumn('In service', 13),
  createNumericColumn('Cost', 15),
  createNumericColumn('Business use', 13),
  createNumericColumn('Basis', 15),
];

const DEDUCTION_COLUMNS = [
  createTextColumn('Asset', 30),
  ...['Earlier years', 'Section 179', 'Bonus', 'Regular', 'This year'].map((label) =>
    createNumericColumn(label, 14),
  ),
];

function toAssetRow({ asset, convention, businessBasisCents }: AssetSchedule): Row {
  const detail = joinDetails(
    METHOD_LABELS[asset.method],
    asset.method === 'S179' && METHOD_LABELS.MACRS,
    `${asset.lifeYears}-year`,
    convention === 'halfYear' ? 'Half-year' : 'Mid-quarter',
    asset.retiredOn && `Retired ${formatDate(asset.retiredOn)}`,
  );
  return {
    cells: [
      { text: asset.name, detail },
      formatDate(asset.placedInService),
      formatMoney(asset.costCents),
      `${asset.businessUsePct}%`,
      formatMoney(businessBasisCents),
    ],
  };
}

function formatDeductionCells(schedules: readonly AssetSchedule[], year: number): string[] {
  const rows = schedules.flatMap((schedule) => schedule.years);
  const sumYear = (field: keyof DepreciationYear): Cents =>
    sumBy(rows, (row) => (row.year === year ? row[field] : 0));
  return [
    sumBy(rows, (row) => (row.year < year ? row.totalCents : 0)),
    sumYear('section179Cents'),
    sumYear('bonusCents'),
    sumYear('regularCents'),
    sumYear('totalCents'),
  ].map(formatMoney);
}

function createDeductionTable(jurisdiction: Jurisdiction, schedules: AssetSchedule[], year: number): Table {
  const assetRows = schedules.map((schedule): Row => {
    const carryoverCents = findDepreciationYear(schedule, year)?.carryoverCents;
    const detail = carryoverCents ? `Section 179 carryover: ${formatMoney(carryoverCents)}` : undefined;
    return { cells: [{ text: schedule.asset.name, detail }, ...formatDeductionCells([schedule], year)] };
  });
  return {
    title: `${JURISDICTION_LABELS[jurisdiction]} deduction for ${year}`,
    columns: DEDUCTION_COLUMNS,
    rows: [...assetRows, { cells: ['Total', ...formatDeductionCells(schedules, year)], style: 'total' }],
  };
}

/** `schedules` holds one asset's schedule in each jurisdiction. */
function listScheduleRows(schedules: AssetSchedule[]): Row[] {
  const years = [...new Set(schedules.flatMap((schedule) => schedule.years.map((row) => row.year)))];
  const totals = schedules.map((schedule) => formatMoney(sumBy(schedule.years, (row) => row.totalCents)));
  return [
    { cells: [schedules[0]!.asset.name, ...totals] },
    ...years
      .sort((left, right) => left - right)
      .map((year): Row => {
        const amounts = schedules.map((schedule) => findDepreciationYear(schedule, year)?.totalCents ?? 0);
        return { cells: [String(year), ...amounts.map(formatMoney)], style: 'step' };
      }),
  ];
}

export function createDepreciationSection({ yearEstimate: { year, soFar, profile } }: PacketSource): Section {
  const jurisdictions: Jurisdiction[] = profile.isCaliforniaResident
    ? ['federal', 'california']
    : ['federal'];
  const isOpen = (schedule: AssetSchedule): boolean =>
    getYear(schedule.asset.placedInService) <= year && schedule.years.some((row) => row.year >= year);
  // Both jurisdictions list the same assets in the same order.
  const assetSchedules = soFar.depreciation.federal
    .map((_schedule, index) => jurisdictions.map((jurisdiction) => soFar.depreciation[jurisdiction][index]!))
    .filter((schedules) => schedules.some(isOpen));

  const title = 'Depreciation';
  if (assetSchedules.length === 0)
    return { title, introduction: 'No asset is being depreciated.', tables: [] };
  const listSchedules = (index: number): AssetSchedule[] =>
    assetSchedules.map((schedules) => schedules[index]!);
  return {
    title,
    introduction: 'For Form 4562 and Schedule C, line 13. The basis is the business share of the cost.',
    tables: [
      { columns: ASSET_COLUMNS, rows: listSchedules(0).map(toAssetRow) },
      ...jurisdictions.map((jurisdiction, index) =>
        createDeductionTable(jurisdiction, listSchedules(index), year),
      ),
      {
        title: 'Depreciation by year',
        columns: [
          createTextColumn('Asset and year', 100 - 16 * jurisdictions.length),
          ...jurisdictions.map((jurisdiction) => createNumericColumn(JURISDICTION_LABELS[jurisdiction], 16)),
        ],
        rows: assetSchedules.flatMap(listScheduleRows),
      },
    ],
  };
}

export function createHomeOfficeSection({ yearEstimate: { soFar } }: PacketSource): Section {
  const title = 'Home office';
  if (!soFar.homeOffice) return { title, introduction: 'None recorded.', tables: [] };
  // Without its role the deduction prints as a positive amount, as on the form.
  const figure = { ...describeHomeOffice(soFar.homeOffice), role: undefined };
  return {
    title,
    introduction: `Simplified method: ${figure.explanation}`,
    tables: [createFigureTable(undefined, [figure])],
  };
}
