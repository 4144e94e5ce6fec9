// The text values of the home office form, their validation, and the conversion to and from a record.
import * as yup from 'yup';

import { createWholeNumberSchema, parseWholeNumber } from '../ledger/fieldSchemas';
import type { HomeOffice } from '../ledger/records';
import { parseDecimal } from '../money';
import { SIMPLIFIED_HOME_OFFICE } from './rates/federalConstants';

export const MAX_SQUARE_FEET = SIMPLIFIED_HOME_OFFICE.value.maximumSquareFeet;

export type HomeOfficeFormValues = Record<keyof HomeOffice, string>;

export const homeOfficeFormSchema = yup.object({
  squareFeet: createWholeNumberSchema('Square feet', 1, MAX_SQUARE_FEET),
  monthCount: createWholeNumberSchema('Months used', 1, 12),
});

export function exceedsMaximumArea(squareFeetText: string): boolean {
  return parseDecimal(squareFeetText)?.isGreaterThan(MAX_SQUARE_FEET) ?? false;
}

export function toHomeOfficeFormValues(year: number, office: HomeOffice | undefined): HomeOfficeFormValues {
  return {
    id: String(year),
    squareFeet: String(office?.squareFeet ?? ''),
    monthCount: String(office?.monthCount ?? 12),
  };
}

/** For a preview of invalid text, the area defaults to zero and the months to the whole year. */
export function toHomeOffice({ id, squareFeet, monthCount }: HomeOfficeFormValues): HomeOffice {
  return {
    id,
    squareFeet: parseWholeNumber(squareFeet) || 0,
    monthCount: Math.min(parseWholeNumber(monthCount) || 12, 12),
  };
}
