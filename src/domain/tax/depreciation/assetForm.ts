// The text values of the asset forms, their validation, and the conversion to and from an asset.
import * as yup from 'yup';

import { getBusinessBasis, isSection179Eligible } from './vintage';
import type { IsoDate } from '../../dates';
import { formatDate, formatMoney } from '../../format';
import {
  createAmountSchema,
  createNameSchema,
  createTextSchema,
  createWholeNumberSchema,
  getOptionalAmountError,
  parseWholeNumber,
  toAmountText,
} from '../../ledger/fieldSchemas';
import type { Asset, DepreciationMethod, Expense } from '../../ledger/records';
import { parseAmount } from '../../money';
import { DEPRECIATION_TESTS } from '../rates/federalConstants';
import type { RecoveryYears } from '../rates/types';

export const METHOD_LABELS: Record<DepreciationMethod, string> = {
  MACRS: 'MACRS',
  SL: 'Straight line',
  S179: 'Section 179',
};

/** Land improvements and farm buildings, which are not Section 179 property. */
const REAL_PROPERTY_YEARS: readonly RecoveryYears[] = [15, 20];

export interface AssetFormValues extends Omit<Asset, 'costCents' | 'businessUsePct' | 's179Cents'> {
  cost: string;
  businessUse: string;
  /** Blank elects the whole business basis. */
  section179Amount: string;
}

export function createAsset(id: string, placedInService: IsoDate): Asset {
  return {
    id,
    name: '',
    costCents: 0,
    placedInService,
    method: 'MACRS',
    lifeYears: 5,
    businessUsePct: 100,
    s179Cents: 0,
    retiredOn: null,
    receiptId: null,
  };
}

export function createAssetFromExpense(expense: Expense): Asset {
  return {
    ...createAsset(expense.id, expense.date),
    name: expense.note || expense.payee,
    costCents: expense.amountCents,
    businessUsePct: expense.businessUsePct,
    receiptId: expense.receiptId,
  };
}

export function toAssetFormValues(asset: Asset): AssetFormValues {
  const { costCents, businessUsePct, s179Cents, ...fields } = asset;
  const isPartialElection = s179Cents > 0 && s179Cents < getBusinessBasis(asset);
  return {
    ...fields,
    cost: toAmountText(costCents || null),
    businessUse: String(businessUsePct),
    section179Amount: toAmountText(isPartialElection ? s179Cents : null),
  };
}

/** Text that does not parse becomes zero. */
export function toAsset({
  name = '',
  cost = '',
  businessUse = '',
  section179Amount = '',
  ...fields
}: AssetFormValues): Asset {
  const basis = { costCents: parseAmount(cost) ?? 0, businessUsePct: parseWholeNumber(businessUse) || 0 };
  const electedCents = parseAmount(section179Amount) ?? getBusinessBasis(basis);
  return { ...fields, ...basis, name: name.trim(), s179Cents: fields.method === 'S179' ? electedCents : 0 };
}

function getMethodError(method: string, values: AssetFormValues): string | null {
  if (method !== 'S179') return null;
  const asset = toAsset(values);
  if (!isSection179Eligible(asset)) {
    const { section179BusinessUsePercentMustExceed } = DEPRECIATION_TESTS.value;
    return `Section 179 needs more than ${section179BusinessUsePercentMustExceed}% business use. Choose another method.`;
  }
  return REAL_PROPERTY_YEARS.includes(asset.lifeYears)
    ? 'Section 179 doesn’t cover buildings or improvements to land. Choose another method.'
    : null;
}

function getElectionError(text: string, values: AssetFormValues): string | null {
  if (values.method !== 'S179') return null;
  if (parseAmount(text) === 0) return 'Section 179 amount must be more than $0, or blank for all of it.';
  const asset = toAsset(values);
  const basisCents = getBusinessBasis(asset);
  const limitError = `Section 179 can’t be more than the business share of the cost, ${formatMoney(basisCents)}.`;
  return (
    getOptionalAmountError('Section 179 amount', text) ?? (asset.s179Cents > basisCents ? limitError : null)
  );
}

export const assetFormSchema = yup.object({
  cost: createAmountSchema('Cost'),
  name: createNameSchema('Name', 'Enter what you bought.'),
  businessUse: createWholeNumberSchema('Business use', 0, 100),
  method: createTextSchema(getMethodError),
  section179Amount: createTextSchema(getElectionError),
  placedInService: createTextSchema<AssetFormValues>((date, { retiredOn }) =>
    retiredOn && date > retiredOn ? `This can’t be after you retired it, ${formatDate(retiredOn)}.` : null,
  ),
});

export const retirementFormSchema = yup.object({
  retiredOn: createTextSchema<Asset>((date, { placedInService }) =>
    date < placedInService ? `This can’t be before you first used it, ${formatDate(placedInService)}.` : null,
  ),
});
