import { applyPercent, type Cents } from '../money';
import type { Category, Expense, TaxProfile } from './records';
import { CALIFORNIA_MEALS } from '../tax/rates/californiaConstants';
import { FEDERAL_MEALS } from '../tax/rates/federalConstants';

const { mealsDeductiblePercent, entertainmentDeductiblePercent } = FEDERAL_MEALS.value;

/** How much of the business share is deductible, and why. */
const TREATMENTS = {
  ordinary: { federalPercent: 100, californiaPercent: 100, label: null },
  actualVehicleCost: { federalPercent: 100, californiaPercent: 100, label: null },
  meals: {
    federalPercent: mealsDeductiblePercent,
    californiaPercent: mealsDeductiblePercent,
    label: `${mealsDeductiblePercent}% deductible`,
  },
  entertainment: {
    federalPercent: entertainmentDeductiblePercent,
    californiaPercent: CALIFORNIA_MEALS.value.entertainmentDeductiblePercent,
    label: 'No federal deduction',
  },
  coveredByMileage: { federalPercent: 0, californiaPercent: 0, label: 'In your mileage rate' },
  llcAnnualTax: { federalPercent: 100, californiaPercent: 0, label: null },
} as const;

export type Treatment = keyof typeof TREATMENTS;

export type VehicleSettings = Pick<TaxProfile, 'vehicleMethod' | 'vehicleBusinessUsePct'>;

export interface ExpenseDeduction {
  treatment: Treatment;
  businessUsePct: number;
  /** The business share of the amount spent. */
  businessCents: Cents;
  deductibleCents: Cents;
  californiaDeductibleCents: Cents;
}

export function getTreatment(category: Category, { vehicleMethod }: VehicleSettings): Treatment {
  if (category.id === 'entertainment') return 'entertainment';
  if (category.id === 'llcAnnualTax') return 'llcAnnualTax';
  if (category.lineId === 'meals') return 'meals';
  if (category.lineId === 'carAndTruck' && category.id !== 'parking') {
    return vehicleMethod === 'standardMileage' ? 'coveredByMileage' : 'actualVehicleCost';
  }
  return 'ordinary';
}

/** A short caption for a treatment that limits the federal deduction; otherwise null. */
export function getTreatmentLabel(treatment: Treatment): string | null {
  return TREATMENTS[treatment].label;
}

/** Each step is rounded per expense, so the rows of an export sum to the Schedule C lines. */
export function computeExpenseDeduction(
  expense: Pick<Expense, 'amountCents' | 'businessUsePct'>,
  category: Category,
  vehicleSettings: VehicleSettings,
): ExpenseDeduction {
  const treatment = getTreatment(category, vehicleSettings);
  const usesVehicleShare = treatment === 'actualVehicleCost' && expense.businessUsePct === 100;
  const businessUsePct = usesVehicleShare ? vehicleSettings.vehicleBusinessUsePct : expense.businessUsePct;
  const businessCents = applyPercent(expense.amountCents, businessUsePct);
  return {
    treatment,
    businessUsePct,
    businessCents,
    deductibleCents: applyPercent(businessCents, TREATMENTS[treatment].federalPercent),
    californiaDeductibleCents: applyPercent(businessCents, TREATMENTS[treatment].californiaPercent),
  };
}
