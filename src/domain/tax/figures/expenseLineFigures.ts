import { formatCount, formatMiles, formatMoney, joinDetails } from '../../format';
import { getTreatmentLabel } from '../../ledger/deductions';
import { formatMileageRate } from '../../ledger/mileage';
import type { TaxProfile } from '../../ledger/records';
import type { CategoryTotal, MileageTotal, YearTotals } from '../../ledger/yearTotals';
import { sumBy } from '../../money';
import { getNearestRates } from '../rates';
import { FEDERAL_MEALS, VEHICLE_METHOD_SOURCE } from '../rates/federalConstants';
import { EXPENSE_LINE_IDS, getLineLabel, getLineNumber, type ExpenseLineId } from '../scheduleCLines';
import type { Figure, Step } from './figure';

export interface ScheduleCLineFigure extends Figure {
  /** As printed on the form, such as "24b". */
  lineNumber: string;
}

const VEHICLE_EXPLANATIONS: Record<TaxProfile['vehicleMethod'], string> = {
  standardMileage:
    'Each trip’s miles at the IRS rate for its date, rounded per trip, plus parking and tolls. The rate already covers fuel, repairs and insurance.',
  actualCosts:
    'The business share of what your vehicle cost to run, plus parking and tolls. With actual costs, trips add no deduction.',
};

function toCategoryStep(total: CategoryTotal): Step {
  return {
    label: total.category.name,
    detail: joinDetails(
      `${formatCount(total.expenseCount, 'expense')}, ${formatMoney(total.spentCents)} spent`,
      total.businessCents !== total.spentCents && `${formatMoney(total.businessCents)} for business`,
      getTreatmentLabel(total.treatment),
    ),
    amountCents: total.deductibleCents,
  };
}

function toMileageStep(total: MileageTotal): Step {
  return {
    label: total.rate.source.title,
    detail: `${formatMiles(total.miles)} miles × ${formatMileageRate(total.rate)} · ${formatCount(total.tripCount, 'trip')}`,
    amountCents: total.deductionCents,
  };
}

function describeLine(lineId: ExpenseLineId, totals: YearTotals, profile: TaxProfile): ScheduleCLineFigure {
  const lineNumber = getLineNumber(lineId, totals.year);
  const mileage =
    lineId === 'carAndTruck' && profile.vehicleMethod === 'standardMileage' ? totals.mileage : [];
  const categories = totals.categories.filter((total) => total.category.lineId === lineId);
  const steps = [...mileage.map(toMileageStep), ...categories.map(toCategoryStep)];
  const formSource = getNearestRates(totals.year).federal.scheduleCLines.source;
  const figure: ScheduleCLineFigure = {
    lineNumber,
    label: getLineLabel(lineId),
    caption: joinDetails(`Line ${lineNumber}`, mileage.length > 0 && `${formatMiles(totals.miles)} miles`),
    amountCents: sumBy(steps, (step) => step.amountCents),
    role: 'deduction',
    explanation: `The business share of your confirmed expenses that go on Schedule C, line ${lineNumber}.`,
    steps,
    sources: [formSource],
    entries: lineId,
  };
  if (lineId === 'carAndTruck') {
    const sources = [...mileage.map((total) => total.rate.source), VEHICLE_METHOD_SOURCE, formSource];
    return { ...figure, explanation: VEHICLE_EXPLANATIONS[profile.vehicleMethod], sources };
  }
  if (lineId === 'meals') {
    const explanation = `${FEDERAL_MEALS.value.mealsDeductiblePercent}% of each business meal is deductible. Entertainment has no federal deduction.`;
    return { ...figure, explanation, sources: [FEDERAL_MEALS.source, formSource] };
  }
  return figure;
}

/** Returns one figure per expense line that has an entry. */
export function listExpenseLineFigures(totals: YearTotals, profile: TaxProfile): ScheduleCLineFigure[] {
  return EXPENSE_LINE_IDS.map((lineId) => describeLine(lineId, totals, profile)).filter(
    (figure) => figure.steps.length > 0,
  );
}
