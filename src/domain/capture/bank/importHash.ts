// The format is `source/amountCents/date/descriptionDigest`. Entries store it, so it must never change.
import type { IsoDate } from '../../dates';
import { computeHash32 } from '../../hash';
import type { Cents } from '../../money';

export interface HashedFields {
  date: IsoDate;
  /** Negative for money out. */
  amountCents: Cents;
  /** Trimmed, with single spaces. */
  description: string;
  isFromProcessor: boolean;
}

export function computeImportHash({ date, amountCents, description, isFromProcessor }: HashedFields): string {
  const digest = computeHash32(description.toLowerCase());
  return `${isFromProcessor ? 'processor' : 'bank'}/${amountCents}/${date}/${digest}`;
}

/** Returns the row's amount at import. Hashing is slow, so only rows with such an amount are hashed. */
export function getHashedAmount(importHash: string | null): Cents {
  return Number(importHash?.split('/')[1]);
}

export function isProcessorHash(importHash: string | null): boolean {
  return importHash?.startsWith('processor/') ?? false;
}
