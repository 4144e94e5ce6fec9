// The text values of the K-1 form, their validation, and the conversion to and from a record.
import * as yup from 'yup';

import { createAmountSchema, createNameSchema, toAmountText } from '../ledger/fieldSchemas';
import type { K1 } from '../ledger/records';
import { parseAmount } from '../money';

export interface K1FormValues extends Omit<K1, 'ordinaryIncomeCents'> {
  amount: string;
  /** Holds the sign, because the decimal keypad has no minus key. */
  isLoss: boolean;
}

export const k1FormSchema = yup.object({
  amount: createAmountSchema('Amount'),
  entityName: createNameSchema('Business', 'Enter the business that sent the K-1.'),
});

export function toK1FormValues({ ordinaryIncomeCents, ...fields }: K1): K1FormValues {
  return { ...fields, amount: toAmountText(ordinaryIncomeCents || null), isLoss: ordinaryIncomeCents < 0 };
}

export function toK1({ amount, isLoss, ...fields }: K1FormValues): K1 {
  const magnitudeCents = parseAmount(amount) ?? 0;
  return {
    ...fields,
    entityName: fields.entityName.trim(),
    ordinaryIncomeCents: isLoss ? -magnitudeCents : magnitudeCents,
  };
}
