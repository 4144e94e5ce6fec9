import type { ConflictDraft } from '@/domain/ledger/records';

/** The two versions of a conflict. `DraftCard` adds the card and its buttons. */
export function ConflictComparison(_props: { draft: ConflictDraft }): null {
  return null;
}
