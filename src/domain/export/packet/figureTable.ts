import { createNumericColumn, createTextColumn, type Row, type Table } from './document';
import { formatMoney, joinDetails } from '../../format';
import { getDisplayedAmount, isProvisional, type Figure } from '../../tax/figures/figure';

const COLUMNS = [createTextColumn('Item', 68), createNumericColumn('Detail'), createNumericColumn('Amount')];

/** A total's steps repeat the rows above it, and a lone step without detail repeats its figure. */
function hasInformativeSteps({ role, steps }: Figure): boolean {
  return role !== 'total' && (steps.length > 1 || steps.some((step) => step.detail));
}

function toRows(figure: Figure): Row[] {
  const label = joinDetails(figure.label, figure.caption, isProvisional(figure) && 'Provisional');
  const steps = hasInformativeSteps(figure) ? figure.steps : [];
  return [
    {
      cells: [label, '', formatMoney(getDisplayedAmount(figure))],
      style: figure.role === 'total' ? 'total' : undefined,
    },
    ...steps.map((step): Row => ({
      cells: [step.detail ? `${step.label}: ${step.detail}` : step.label, formatMoney(step.amountCents)],
      style: 'step',
    })),
  ];
}

/** Lists `figures` as the Taxes screen does, each with its arithmetic, after any `leadingRows`. */
export function createFigureTable(
  title: string | undefined,
  figures: readonly Figure[],
  leadingRows: readonly Row[] = [],
): Table {
  return { title, columns: COLUMNS, rows: [...leadingRows, ...figures.flatMap(toRows)] };
}
