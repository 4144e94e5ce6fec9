import {
  createNumericColumn,
  createTextColumn,
  type PacketSource,
  type Row,
  type Section,
  type Table,
} from './document';
import { createVehicleTable } from './vehicleTable';
import { formatMiles, formatMoney, joinDetails } from '../../format';
import { getTreatmentLabel } from '../../ledger/deductions';
import { formatMileageRate } from '../../ledger/mileage';
import type { CategoryTotal } from '../../ledger/yearTotals';
import { sumBy, type Cents } from '../../money';
import type { ScheduleCLineFigure } from '../../tax/figures/expenseLineFigures';
import { listScheduleCLineFigures } from '../../tax/figures/scheduleCFigures';
import { getLineNumber } from '../../tax/scheduleCLines';
import type { YearEstimate } from '../../tax/yearEstimate';

const GROSS_INCOME_LINE = 7;
const TOTAL_EXPENSES_LINE = 28;

function createColumns(amountLabel: string): Table['columns'] {
  return [
    createTextColumn('Line', 7),
    createTextColumn('Description', 61),
    createNumericColumn('Spent'),
    createNumericColumn(amountLabel),
  ];
}

function createTotalRow(lineNumber: string, label: string, amountCents: Cents): Row {
  return { cells: [lineNumber, label, '', formatMoney(amountCents)], style: 'total' };
}

function toCategoryRow(total: CategoryTotal): Row {
  const label = joinDetails(
    total.category.name,
    total.businessCents !== total.spentCents && `${formatMoney(total.businessCents)} for business`,
    getTreatmentLabel(total.treatment),
  );
  return { cells: ['', label, formatMoney(total.spentCents), formatMoney(total.deductibleCents)] };
}

function listMileageRows({ totals, profile }: YearEstimate): Row[] {
  if (profile.vehicleMethod !== 'standardMileage') return [];
  return totals.mileage.map(({ miles, rate, deductionCents }) => ({
    cells: ['', `${formatMiles(miles)} miles at ${formatMileageRate(rate)}`, '', formatMoney(deductionCents)],
  }));
}

/** A line is followed by its parts when they explain why the deduction differs from the amount spent. */
function listLineRows(figure: ScheduleCLineFigure, yearEstimate: YearEstimate): Row[] {
  const categories = yearEstimate.totals.categories.filter(
    (total) => total.category.lineId === figure.entries,
  );
  const spentCents = sumBy(categories, (total) => total.spentCents);
  const parts = [
    ...(figure.entries === 'carAndTruck' ? listMileageRows(yearEstimate) : []),
    ...categories.map(toCategoryRow),
  ];
  const spent = categories.length > 0 ? formatMoney(spentCents) : '';
  return [
    { cells: [figure.lineNumber, figure.label, spent, formatMoney(figure.amountCents)] },
    ...(spentCents === figure.amountCents ? [] : parts).map((row): Row => ({ ...row, style: 'step' })),
  ];
}

function createOtherExpensesTable({ totals, year }: YearEstimate): Table {
  const categories = totals.categories.filter((total) => total.category.lineId === 'otherExpenses');
  const totalRow = createTotalRow(
    '48',
    `Total other expenses, to line ${getLineNumber('otherExpenses', year)}`,
    sumBy(categories, (total) => total.deductibleCents),
  );
  return {
    title: 'Part V: Other expenses',
    columns: createColumns('Deductible'),
    rows: categories.length > 0 ? [...categories.map(toCategoryRow), totalRow] : [],
  };
}

export function createScheduleCSection(source: PacketSource): Section {
  const { yearEstimate } = source;
  const { soFar } = yearEstimate;
  const figures = listScheduleCLineFigures(yearEstimate, soFar);
  const listFigures = (afterLine: number, beforeLine: number): ScheduleCLineFigure[] =>
    figures.filter(({ lineNumber }) => {
      const line = parseInt(lineNumber, 10);
      return line > afterLine && line < beforeLine;
    });
  const listRows = (lineFigures: ScheduleCLineFigure[]): Row[] =>
    lineFigures.flatMap((figure) => listLineRows(figure, yearEstimate));

  const expenseFigures = listFigures(GROSS_INCOME_LINE, TOTAL_EXPENSES_LINE);
  const expenseCents = sumBy(expenseFigures, (figure) => figure.amountCents);
  return {
    title: 'Schedule C',
    startsPage: true,
    introduction: 'Lines that are not listed have no entries. Refunds are netted against their own lines.',
    tables: [
      {
        title: 'Part I: Income',
        columns: createColumns('Amount'),
        rows: [
          ...listRows(listFigures(0, GROSS_INCOME_LINE)),
          createTotalRow('7', 'Gross income', soFar.tentativeProfitCents + expenseCents),
        ],
      },
      {
        title: 'Part II: Expenses',
        columns: createColumns('Deductible'),
        rows: [
          ...listRows(expenseFigures),
          createTotalRow('28', 'Total expenses', expenseCents),
          { cells: ['29', 'Tentative profit or loss', '', formatMoney(soFar.tentativeProfitCents)] },
          ...listRows(listFigures(TOTAL_EXPENSES_LINE, Infinity)),
          createTotalRow('31', 'Net profit or loss', soFar.netProfitCents),
        ],
      },
      createVehicleTable(source),
      createOtherExpensesTable(yearEstimate),
    ],
  };
}
