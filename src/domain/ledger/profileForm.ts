// The text values of the tax profile's forms, their validation, and the conversion to and from a profile.
import * as yup from 'yup';

import { parseAmount } from '../money';
import {
  createOptionalAmountSchema,
  createWholeNumberSchema,
  parseWholeNumber,
  toAmountText,
} from './fieldSchemas';
import type { TaxProfile } from './records';

/** Blank is zero. */
const AMOUNT_LABELS = {
  w2WagesCents: 'Your W-2 wages',
  spouseW2WagesCents: 'Spouse’s W-2 wages',
  federalWithholdingCents: 'Federal tax withheld',
  californiaWithholdingCents: 'California tax withheld',
  healthInsuranceCents: 'Health insurance',
  retirementCents: 'Retirement contributions',
} as const;

/** Blank is unknown. */
const NULLABLE_AMOUNT_LABELS = {
  priorYearTaxCents: 'Federal total tax',
  priorYearAgiCents: 'Federal AGI',
  californiaPriorYearTaxCents: 'California total tax',
  californiaPriorYearAgiCents: 'California AGI',
  expectedProfitCents: 'Expected profit',
} as const;

export const PROFILE_AMOUNT_LABELS = { ...AMOUNT_LABELS, ...NULLABLE_AMOUNT_LABELS };

export type ProfileAmountName = keyof typeof PROFILE_AMOUNT_LABELS;

type TextFieldName = ProfileAmountName | 'qualifyingChildCount' | 'vehicleBusinessUsePct';

export type ProfileFormValues = Omit<TaxProfile, TextFieldName> & Record<TextFieldName, string>;

const MAX_CHILD_COUNT = 20;

function mapAmounts<Value>(getValue: (name: ProfileAmountName) => Value): Record<ProfileAmountName, Value> {
  const names = Object.keys(PROFILE_AMOUNT_LABELS) as ProfileAmountName[];
  return Object.fromEntries(names.map((name) => [name, getValue(name)])) as Record<ProfileAmountName, Value>;
}

export const profileFormSchema = yup.object({
  ...mapAmounts((name) => createOptionalAmountSchema(PROFILE_AMOUNT_LABELS[name])),
  qualifyingChildCount: createWholeNumberSchema('Children under 17', 0, MAX_CHILD_COUNT),
  vehicleBusinessUsePct: createWholeNumberSchema('Business share of miles', 0, 100),
});

export function toProfileFormValues(profile: TaxProfile): ProfileFormValues {
  return {
    ...profile,
    ...mapAmounts((name) => toAmountText(name in AMOUNT_LABELS ? profile[name] || null : profile[name])),
    qualifyingChildCount: String(profile.qualifyingChildCount),
    vehicleBusinessUsePct: String(profile.vehicleBusinessUsePct),
  };
}

export function toProfile(values: ProfileFormValues): TaxProfile {
  return {
    ...values,
    ...mapAmounts((name) => parseAmount(values[name]) ?? (name in AMOUNT_LABELS ? 0 : null)),
    qualifyingChildCount: parseWholeNumber(values.qualifyingChildCount),
    vehicleBusinessUsePct: parseWholeNumber(values.vehicleBusinessUsePct),
  } as TaxProfile;
}
