import { getLineNumber, type ExpenseLineId } from '../tax/scheduleCLines';
import { sortByName } from '../text';
import type { Category } from './records';

// Stored expenses refer to these ids, so an id is never renamed or removed.
const BUILT_IN_DEFINITIONS = {
  supplies: { name: 'Supplies', lineId: 'supplies' },
  meals: { name: 'Meals', lineId: 'meals' },
  software: { name: 'Software', lineId: 'otherExpenses' },
  office: { name: 'Office expense', lineId: 'officeExpense' },
  phone: { name: 'Phone and internet', lineId: 'utilities' },
  travel: { name: 'Travel', lineId: 'travel' },
  parking: { name: 'Parking and tolls', lineId: 'carAndTruck' },
  fuel: { name: 'Fuel and charging', lineId: 'carAndTruck' },
  carRepairs: { name: 'Car repairs and upkeep', lineId: 'carAndTruck' },
  carInsurance: { name: 'Car insurance and registration', lineId: 'carAndTruck' },
  carLoanInterest: { name: 'Car loan interest', lineId: 'vehicleLoanInterest' },
  tools: { name: 'Tools and small equipment', lineId: 'supplies' },
  advertising: { name: 'Advertising', lineId: 'advertising' },
  fees: { name: 'Commissions and fees', lineId: 'commissions' },
  contractLabor: { name: 'Contract labor', lineId: 'contractLabor' },
  insurance: { name: 'Business insurance', lineId: 'insurance' },
  professional: { name: 'Legal and accounting', lineId: 'legalAndProfessional' },
  shipping: { name: 'Postage and shipping', lineId: 'officeExpense' },
  rent: { name: 'Workspace rent', lineId: 'propertyRent' },
  equipmentRent: { name: 'Equipment rental', lineId: 'equipmentRent' },
  repairs: { name: 'Repairs', lineId: 'repairs' },
  utilities: { name: 'Utilities', lineId: 'utilities' },
  licenses: { name: 'Taxes and licenses', lineId: 'taxesAndLicenses' },
  education: { name: 'Education and dues', lineId: 'otherExpenses' },
  bankFees: { name: 'Bank fees', lineId: 'otherExpenses' },
  interest: { name: 'Business interest', lineId: 'otherInterest' },
  costOfGoods: { name: 'Goods for resale', lineId: 'costOfGoods' },
  entertainment: { name: 'Client entertainment', lineId: 'meals' },
  llcAnnualTax: { name: 'California LLC tax', lineId: 'taxesAndLicenses' },
  llcFee: { name: 'California LLC fee', lineId: 'taxesAndLicenses' },
  other: { name: 'Other', lineId: 'otherExpenses' },
} as const satisfies Record<string, { name: string; lineId: ExpenseLineId }>;

export type BuiltInCategoryId = keyof typeof BUILT_IN_DEFINITIONS;

export const BUILT_IN_CATEGORIES: readonly Category[] = Object.entries(BUILT_IN_DEFINITIONS).map(
  ([id, definition]) => ({ id, ...definition }),
);

const BUILT_IN_BY_ID = new Map(BUILT_IN_CATEGORIES.map((category) => [category.id, category]));

const FALLBACK_CATEGORY: Category = { id: 'other', ...BUILT_IN_DEFINITIONS.other };

type UserCategories = ReadonlyMap<string, Category>;

export function isBuiltInCategoryId(categoryId: string): categoryId is BuiltInCategoryId {
  return BUILT_IN_BY_ID.has(categoryId);
}

/** An unknown id, such as that of a category deleted on another device, resolves to Other. */
export function getCategory(userCategories: UserCategories, categoryId: string): Category {
  return BUILT_IN_BY_ID.get(categoryId) ?? userCategories.get(categoryId) ?? FALLBACK_CATEGORY;
}

/** The user's own categories come first. The LLC charges are offered only to a California LLC. */
export function listCategories(userCategories: UserCategories, isCaliforniaLlc: boolean): Category[] {
  const isOffered = ({ id }: Category): boolean =>
    isCaliforniaLlc || (id !== 'llcAnnualTax' && id !== 'llcFee');
  return [...sortByName(userCategories.values()), ...BUILT_IN_CATEGORIES.filter(isOffered)];
}

/** Returns a category's Schedule C line number in `taxYear`, such as "24b". */
export function getScheduleCLine(
  categoryId: string,
  taxYear: number,
  userCategories: UserCategories = new Map(),
): string {
  return getLineNumber(getCategory(userCategories, categoryId).lineId, taxYear);
}
