import { findMerchantName } from './merchantName';
import { findPurchaseDate } from './purchaseDate';
import { buildRows } from './rows';
import type { TextLine } from './textLine';
import { findTotal, type TotalReading } from './total';
import type { IsoDate } from '../../dates';

/** A field is null where the receipt does not say. */
export interface ParsedReceipt extends TotalReading {
  merchant: string | null;
  date: IsoDate | null;
}

export function parseReceipt(lines: readonly TextLine[], today: IsoDate): ParsedReceipt {
  const rows = buildRows(lines);
  return { merchant: findMerchantName(rows), date: findPurchaseDate(rows, today), ...findTotal(rows) };
}
