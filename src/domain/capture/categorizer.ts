import type { Books } from '../ledger/books';
import { indexLatestExpenseByPayee } from '../ledger/recents';
import { normalizeName } from '../text';

/** Returns a category id, or null when nothing matches. `details` is any other text about the expense. */
export type Categorizer = (payee: string, details?: string) => string | null;

export function createCategorizer(books: Pick<Books, 'keywordRules' | 'expenses'>): Categorizer {
  const latestByPayee = indexLatestExpenseByPayee(books.expenses);
  return (payee) => latestByPayee.get(normalizeName(payee))?.categoryId ?? null;
}
