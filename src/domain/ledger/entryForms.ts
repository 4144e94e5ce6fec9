// Each entry form's text values, their validation, and the conversion to and from a payload.
import * as yup from 'yup';

import type { IsoDate } from '../dates';
import { formatInteger } from '../format';
import { parseAmount, parseDecimal } from '../money';
import {
  createAmountSchema,
  createNameSchema,
  createNoteSchema,
  createTextSchema,
  createWholeNumberSchema,
  getOptionalAmountError,
  parseWholeNumber,
  toAmountText,
} from './fieldSchemas';
import { MAX_TRIP_MILES } from './limits';
import { findMileageRate, NO_MILEAGE_RATE_MESSAGE, roundMiles } from './mileage';
import type { ExpensePayload, IncomePayload, TripPayload } from './records';

export interface ExpenseFormValues extends Omit<ExpensePayload, 'amountCents' | 'businessUsePct'> {
  amount: string;
  isRefund: boolean;
  businessUse: string;
}

export const expenseFormSchema = yup.object({
  amount: createAmountSchema('Amount'),
  payee: createNameSchema('Payee'),
  categoryId: yup.string().required('Choose a category.'),
  businessUse: createWholeNumberSchema('Business use', 0, 100),
  note: createNoteSchema(),
});

export function toExpenseFormValues({
  amountCents,
  businessUsePct,
  ...fields
}: ExpensePayload): ExpenseFormValues {
  return {
    ...fields,
    amount: toAmountText(amountCents),
    isRefund: (amountCents ?? 0) < 0,
    businessUse: String(businessUsePct),
  };
}

export function toExpensePayload({
  amount,
  isRefund,
  businessUse,
  ...fields
}: ExpenseFormValues): ExpensePayload {
  const magnitudeCents = parseAmount(amount);
  return {
    ...fields,
    amountCents: magnitudeCents && isRefund ? -magnitudeCents : magnitudeCents,
    payee: fields.payee.trim(),
    businessUsePct: parseWholeNumber(businessUse),
    note: fields.note.trim(),
  };
}

export interface IncomeFormValues extends Omit<IncomePayload, 'amountCents' | 'tipsCents'> {
  amount: string;
  tips: string;
  /** Money returned to a payer, which reduces income. */
  isRefund: boolean;
}

function getTipsError(text: string, values: IncomeFormValues): string | null {
  const exceedsAmount = (parseAmount(text) ?? 0) > (parseAmount(values.amount ?? '') ?? Infinity);
  return exceedsAmount ? 'Tips can’t be more than the amount.' : getOptionalAmountError('Tips', text);
}

export const incomeFormSchema = yup.object({
  amount: createAmountSchema('Amount'),
  payerName: createNameSchema('Payer', 'Enter who paid you.'),
  tips: createTextSchema(getTipsError),
  note: createNoteSchema(),
});

export function toIncomeFormValues({ amountCents, tipsCents, ...fields }: IncomePayload): IncomeFormValues {
  return {
    ...fields,
    amount: toAmountText(amountCents),
    tips: toAmountText(tipsCents || null),
    isRefund: (amountCents ?? 0) < 0,
  };
}

export function toIncomePayload({ amount, tips, isRefund, ...fields }: IncomeFormValues): IncomePayload {
  const magnitudeCents = parseAmount(amount);
  return {
    ...fields,
    amountCents: magnitudeCents && isRefund ? -magnitudeCents : magnitudeCents,
    tipsCents: isRefund ? 0 : (parseAmount(tips) ?? 0),
    payerName: fields.payerName.trim(),
    note: fields.note.trim(),
  };
}

export type DistanceMode = 'oneWay' | 'roundTrip' | 'odometer';

export interface TripFormValues extends Omit<TripPayload, 'miles' | 'isRoundTrip' | 'odometer'> {
  mode: DistanceMode;
  /** One way, also in `roundTrip` mode. */
  distance: string;
  odometerStart: string;
  odometerEnd: string;
}

/** Returns the whole distance, or null while the values do not give a positive one. */
export function computeTripMiles({
  mode,
  distance = '',
  odometerStart = '',
  odometerEnd = '',
}: TripFormValues): number | null {
  const start = parseDecimal(odometerStart);
  const miles =
    mode === 'odometer'
      ? start && parseDecimal(odometerEnd)?.minus(start)
      : parseDecimal(distance)?.times(mode === 'roundTrip' ? 2 : 1);
  const roundedMiles = miles ? roundMiles(miles) : 0;
  return roundedMiles > 0 ? roundedMiles : null;
}

function getMilesError(values: TripFormValues, missingMessage: string): string | null {
  const miles = computeTripMiles(values);
  if (miles === null) return missingMessage;
  return miles > MAX_TRIP_MILES ? `One trip can be at most ${formatInteger(MAX_TRIP_MILES)} miles.` : null;
}

export const tripFormSchema = yup.object({
  distance: createTextSchema<TripFormValues>((_text, values) =>
    values.mode === 'odometer'
      ? null
      : getMilesError(values, 'Miles must be a number of at least 0.1, like 18.4.'),
  ),
  odometerStart: createTextSchema<TripFormValues>((text, values) =>
    values.mode === 'odometer' && !parseDecimal(text) ? 'Start reading must be a number, like 48,210.' : null,
  ),
  odometerEnd: createTextSchema<TripFormValues>((_text, values) =>
    values.mode === 'odometer'
      ? getMilesError(values, 'End reading must be a number above the start reading.')
      : null,
  ),
  date: createTextSchema((date: IsoDate) => (findMileageRate(date) ? null : NO_MILEAGE_RATE_MESSAGE)),
  fromLabel: createNameSchema('From'),
  toLabel: createNameSchema('To'),
  purpose: createNameSchema('Purpose'),
});

export function toTripFormValues({ miles, isRoundTrip, odometer, ...fields }: TripPayload): TripFormValues {
  const distanceMode = isRoundTrip ? 'roundTrip' : 'oneWay';
  return {
    ...fields,
    mode: odometer ? 'odometer' : distanceMode,
    distance: miles === null ? '' : String(isRoundTrip ? miles / 2 : miles),
    odometerStart: String(odometer?.start ?? ''),
    odometerEnd: String(odometer?.end ?? ''),
  };
}

export function toTripPayload(values: TripFormValues): TripPayload {
  const start = parseDecimal(values.odometerStart)?.toNumber();
  const end = parseDecimal(values.odometerEnd)?.toNumber();
  return {
    date: values.date,
    fromLabel: values.fromLabel.trim(),
    toLabel: values.toLabel.trim(),
    miles: computeTripMiles(values),
    isRoundTrip: values.mode === 'roundTrip',
    odometer: values.mode === 'odometer' && start !== undefined && end !== undefined ? { start, end } : null,
    purpose: values.purpose.trim(),
    clientId: values.clientId,
  };
}
