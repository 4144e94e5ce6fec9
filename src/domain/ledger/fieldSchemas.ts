// Validation of typed text. Each message names the field and its limit, in the user's words.
import * as yup from 'yup';

import { formatInteger, formatMoney, formatPlainAmount } from '../format';
import { MAX_AMOUNT_CENTS, parseAmount, parseDecimal, type Cents } from '../money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

type TextSchema = yup.StringSchema<string | undefined>;

/** `getError` returns a message for invalid text, otherwise null. `values` holds the form's other fields. */
export function createTextSchema<Values>(
  getError: (text: string, values: Values) => string | null,
): TextSchema {
  return yup.string().test((text, context) => {
    const message = getError(text?.trim() ?? '', context.parent as Values);
    return message === null || context.createError({ message: () => message });
  });
}

function getLengthError(label: string, text: string, maxLength: number): string | null {
  return text.length > maxLength ? `${label} can be at most ${formatInteger(maxLength)} characters.` : null;
}

export function createNameSchema(label: string, requiredMessage?: string): TextSchema {
  return createTextSchema((text) =>
    text ? getLengthError(label, text, MAX_NAME_LENGTH) : (requiredMessage ?? null),
  );
}

export function createNoteSchema(): TextSchema {
  return createTextSchema((text) => getLengthError('Note', text, MAX_NOTE_LENGTH));
}

/** Accepts blank text and zero. */
export function getOptionalAmountError(label: string, text: string): string | null {
  if (!text) return null;
  if (/^\$?[-−]/.test(text)) return `${label} can’t be negative.`;
  const amountCents = parseAmount(text);
  if (amountCents === null) return `${label} must be dollars and cents, like 1,200 or 45.50.`;
  return amountCents > MAX_AMOUNT_CENTS ? `${label} can be at most ${formatMoney(MAX_AMOUNT_CENTS)}.` : null;
}

export function createOptionalAmountSchema(label: string): TextSchema {
  return createTextSchema((text) => getOptionalAmountError(label, text));
}

export function createAmountSchema(label: string): TextSchema {
  return createTextSchema((text) =>
    !text || parseAmount(text) === 0 ? `${label} must be more than $0.` : getOptionalAmountError(label, text),
  );
}

/** Returns NaN unless `text` is a whole number, with optional thousands separators and percent sign. */
export function parseWholeNumber(text: string): number {
  const value = parseDecimal(text.trim().replace(/%$/, ''));
  return value?.isInteger() ? value.toNumber() : NaN;
}

export function createWholeNumberSchema(label: string, minimum: number, maximum: number): TextSchema {
  return createTextSchema((text) => {
    const value = parseWholeNumber(text);
    return value >= minimum && value <= maximum
      ? null
      : `${label} must be a whole number from ${minimum} to ${formatInteger(maximum)}.`;
  });
}

/** Returns the text that a form shows for a stored amount. Null is blank. */
export function toAmountText(amountCents: Cents | null): string {
  return amountCents === null ? '' : formatPlainAmount(amountCents).replace(/\.00$/, '');
}
