import { getNearestRates } from './rates';
import type { YearDependentLineId } from './rates/types';

/** The lines that an expense can go on, in form order. A null number depends on the year. */
const EXPENSE_LINES = {
  costOfGoods: { number: '4', label: 'Cost of goods sold' },
  advertising: { number: '8', label: 'Advertising' },
  carAndTruck: { number: '9', label: 'Car and truck' },
  commissions: { number: '10', label: 'Commissions and fees' },
  contractLabor: { number: '11', label: 'Contract labor' },
  employeeBenefits: { number: '14', label: 'Employee benefits' },
  insurance: { number: '15', label: 'Insurance' },
  vehicleLoanInterest: { number: null, label: 'Vehicle loan interest' },
  otherInterest: { number: null, label: 'Other interest' },
  legalAndProfessional: { number: '17', label: 'Legal and professional' },
  officeExpense: { number: '18', label: 'Office expense' },
  equipmentRent: { number: '20a', label: 'Rent: equipment' },
  propertyRent: { number: '20b', label: 'Rent: property' },
  repairs: { number: '21', label: 'Repairs and maintenance' },
  supplies: { number: '22', label: 'Supplies' },
  taxesAndLicenses: { number: '23', label: 'Taxes and licenses' },
  travel: { number: '24a', label: 'Travel' },
  meals: { number: '24b', label: 'Meals' },
  utilities: { number: '25', label: 'Utilities' },
  wages: { number: '26', label: 'Wages' },
  otherExpenses: { number: null, label: 'Other expenses' },
} as const;

export type ExpenseLineId = keyof typeof EXPENSE_LINES;

export const EXPENSE_LINE_IDS = Object.keys(EXPENSE_LINES) as ExpenseLineId[];

export function getLineNumber(lineId: ExpenseLineId, year: number): string {
  return (
    EXPENSE_LINES[lineId].number ??
    getNearestRates(year).federal.scheduleCLines.value[lineId as YearDependentLineId]
  );
}

export function getLineLabel(lineId: ExpenseLineId): string {
  return EXPENSE_LINES[lineId].label;
}
