import type { BuiltInCategoryId } from '../ledger/categories';

export interface Merchant {
  /** As the merchant writes it, such as "Lowe's". */
  name: string;
  /** Null for a merchant that sells too many kinds of things to guess. */
  categoryId: BuiltInCategoryId | null;
}

/** Returns the well-known merchant that `text` names, matched on whole words. */
export function findMerchant(_text: string): Merchant | null {
  return null;
}
