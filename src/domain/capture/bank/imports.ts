// Writes an approved review as drafts, and summarizes or undoes an import afterwards.
import { computeImportHash } from './importHash';
import type { Review, ReviewRow } from './reviewRows';
import { getDateRange, type DateRange, type Timestamp } from '../../dates';
import { ENTRY_COLLECTIONS, type Books } from '../../ledger/books';
import { deleteRecord, putRecord, type Change } from '../../ledger/changes';
import {
  createDraft,
  createExpensePayload,
  createIncomePayload,
  isPendingDraft,
  listMissingFields,
} from '../../ledger/drafts';
import { createKeywordRule } from '../../ledger/keywordRules';
import { MAX_NOTE_LENGTH } from '../../ledger/limits';
import type { EntryDraft, EntryProposal } from '../../ledger/records';

export interface ImportSummary {
  importId: string;
  importedAt: Timestamp;
  rowCount: number;
  dateRange: DateRange;
  /** The pending drafts that are complete, oldest first. */
  readyIds: string[];
  incompleteCount: number;
  /** The drafts whose entry is in the books. */
  confirmedCount: number;
}

function toEntryProposal(row: ReviewRow): EntryProposal {
  const { date, amountCents, payee, categoryId } = row;
  const fields = { importHash: computeImportHash(row), note: row.description.slice(0, MAX_NOTE_LENGTH) };
  return row.entryKind === 'income'
    ? { kind: 'income', payload: createIncomePayload(date, { ...fields, amountCents, payerName: payee }) }
    : {
        kind: 'expense',
        payload: createExpensePayload(date, { ...fields, amountCents: -amountCents, payee, categoryId }),
      };
}

function listImportDrafts(books: Pick<Books, 'drafts'>, importId: string): EntryDraft[] {
  return [...books.drafts.values()].filter(
    (draft): draft is EntryDraft => draft.kind !== 'conflict' && draft.importId === importId,
  );
}

function planRules({ rows, rulePayees }: Review): Change[] {
  return rulePayees.flatMap((payee) => {
    const categoryId = rows.find((row) => row.payee === payee && row.entryKind === 'expense')?.categoryId;
    return categoryId ? putRecord('keywordRules', createKeywordRule(payee, categoryId)) : [];
  });
}

/** Plans one draft for each selected row. A second call with `importId` replaces a partly written first one. */
export function planImport(books: Books, review: Review, importId: string, now: Timestamp): Change[] {
  const drafts = review.rows
    .filter((row) => row.isSelected)
    .map((row) =>
      createDraft(
        `${importId}-${row.index}`,
        {
          ...toEntryProposal(row),
          source: 'csv',
          sourceText: row.description,
          importId,
          isPossibleDuplicate: row.match !== null,
        },
        now,
      ),
    );
  const draftIds = new Set(drafts.map(({ id }) => id));
  const staleDrafts = listImportDrafts(books, importId).filter(({ id }) => !draftIds.has(id));
  return [
    ...staleDrafts.map(({ id }) => deleteRecord('drafts', id)),
    ...drafts.map((draft) => putRecord('drafts', draft)),
    ...planRules(review),
  ];
}

function hasEntry(books: Books, { kind, id }: EntryDraft): boolean {
  return books[ENTRY_COLLECTIONS[kind]].has(id);
}

/** Entries are deleted first: after a failed write, the remaining drafts still identify the import. */
export function planImportRemoval(books: Books, importId: string): Change[] {
  const drafts = listImportDrafts(books, importId);
  return [
    ...drafts
      .filter((draft) => hasEntry(books, draft))
      .map(({ kind, id }) => deleteRecord(ENTRY_COLLECTIONS[kind], id)),
    ...drafts.map(({ id }) => deleteRecord('drafts', id)),
  ];
}

/** Returns null when no draft of the import remains. */
export function summarizeImport(books: Books, importId: string): ImportSummary | null {
  const drafts = listImportDrafts(books, importId);
  if (!drafts[0]) return null;
  const pendingDrafts = drafts.filter((draft) => isPendingDraft(books, draft));
  const readyDrafts = pendingDrafts.filter((draft) => listMissingFields(draft).length === 0);
  readyDrafts.sort((left, right) => (left.payload.date < right.payload.date ? -1 : 1));
  return {
    importId,
    importedAt: drafts[0].createdAt,
    rowCount: drafts.length,
    dateRange: getDateRange(drafts.map((draft) => draft.payload)),
    readyIds: readyDrafts.map(({ id }) => id),
    incompleteCount: pendingDrafts.length - readyDrafts.length,
    confirmedCount: drafts.filter((draft) => hasEntry(books, draft)).length,
  };
}

/** Returns at most `count` imports, newest first. */
export function listRecentImports(books: Books, count: number): ImportSummary[] {
  const importTimes = new Map<string, Timestamp>();
  books.drafts.forEach((draft) => {
    if (draft.kind !== 'conflict' && draft.importId) importTimes.set(draft.importId, draft.createdAt);
  });
  return [...importTimes]
    .sort(([, left], [, right]) => right - left)
    .slice(0, count)
    .flatMap(([importId]) => summarizeImport(books, importId) ?? []);
}
