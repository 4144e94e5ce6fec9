import type { ParsedReceipt } from './parseReceipt';
import { countDaysBetween, type IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import { createExpensePayload, listPendingDrafts, type NewDraft } from '../../ledger/drafts';
import { DUPLICATE_WINDOW_DAYS } from '../../ledger/limits';
import { indexLatestExpenseByPayee } from '../../ledger/recents';
import type { ExpensePayload } from '../../ledger/records';
import { normalizeName } from '../../text';
import { createCategorizer } from '../categorizer';

/** The purchase may have been scanned before, or imported from a bank file. */
function hasPossibleDuplicate(books: Books, { amountCents, date }: ExpensePayload): boolean {
  const pendingExpenses = listPendingDrafts(books).flatMap((draft) =>
    draft.kind === 'expense' ? draft.payload : [],
  );
  return [...books.expenses.values(), ...pendingExpenses].some(
    (expense) =>
      amountCents !== null &&
      expense.amountCents === amountCents &&
      Math.abs(countDaysBetween(expense.date, date)) <= DUPLICATE_WINDOW_DAYS,
  );
}

/** A receipt without a date is dated `today`. `receiptId` is null when the image could not be stored. */
export function createReceiptDraft(
  books: Books,
  receipt: ParsedReceipt,
  receiptId: string | null,
  today: IsoDate,
): NewDraft {
  const { totalCents, alternativeTotalsCents } = receipt;
  const payee = receipt.merchant ?? '';
  const payload = createExpensePayload(receipt.date ?? today, {
    amountCents: totalCents,
    payee,
    categoryId: createCategorizer(books)(payee),
    businessUsePct:
      indexLatestExpenseByPayee(books.expenses).get(normalizeName(payee))?.businessUsePct ?? 100,
    receiptId,
  });
  // The chosen total is listed too, so that the user can switch back to it.
  const alternativeAmountsCents =
    totalCents !== null && alternativeTotalsCents.length > 0
      ? [totalCents, ...alternativeTotalsCents]
      : alternativeTotalsCents;
  return {
    kind: 'expense',
    source: 'scan',
    payload,
    alternativeAmountsCents,
    isPossibleDuplicate: hasPossibleDuplicate(books, payload),
  };
}
