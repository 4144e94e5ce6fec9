import type { IconStyle } from '@/components/Icon';
import type { Books } from '@/domain/ledger/books';
import { toProposal, type Entry } from '@/domain/ledger/entries';
import type { CollectionName, RecordTypes } from '@/domain/ledger/records';
import { JURISDICTION_LABELS } from '@/domain/tax/quarterlies/installments';
import { summarizeProposal } from '@/features/entries/describeProposal';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';

export const COLLECTION_STYLES: Record<CollectionName, IconStyle & { label: string }> = {
  expenses: ENTRY_KINDS.expense,
  income: ENTRY_KINDS.income,
  trips: ENTRY_KINDS.trip,
  drafts: { label: 'Draft', icon: 'create-outline' },
  categories: { label: 'Category', icon: 'pricetag-outline', tone: 'violet' },
  keywordRules: { label: 'Category rule', icon: 'funnel-outline', tone: 'violet' },
  clients: { label: 'Client', icon: 'people-outline' },
  payers: { label: 'Payer', icon: 'document-text-outline', tone: 'positive' },
  templates: { label: 'Recurring entry', icon: 'calendar-outline', tone: 'violet' },
  assets: { label: 'Asset', icon: 'laptop-outline' },
  homeOffice: { label: 'Home office', icon: 'home-outline' },
  k1: { label: 'K-1', icon: 'business-outline' },
  payments: { label: 'Estimated payment', icon: 'card-outline', tone: 'positive' },
  profile: { label: 'Tax profile', icon: 'person-outline' },
  counters: { label: 'Free plan usage', icon: 'speedometer-outline', tone: 'neutral' },
};

function summarizeEntry(books: Books, entry: Entry): string {
  return summarizeProposal(books, toProposal(books.payers, entry));
}

const TITLE_GETTERS: { [Name in CollectionName]: (record: RecordTypes[Name], books: Books) => string } = {
  expenses: (record, books) => summarizeEntry(books, { kind: 'expense', record }),
  income: (record, books) => summarizeEntry(books, { kind: 'income', record }),
  trips: (record, books) => summarizeEntry(books, { kind: 'trip', record }),
  drafts: (draft, books) => (draft.kind === 'conflict' ? 'Other version' : summarizeProposal(books, draft)),
  categories: ({ name }) => name,
  keywordRules: ({ keyword }) => keyword,
  clients: ({ name }) => name,
  payers: ({ name }) => name,
  templates: ({ name }) => name,
  assets: ({ name }) => name,
  homeOffice: ({ id }) => `Your ${id} home office`,
  k1: ({ entityName }) => entityName,
  payments: ({ jurisdiction, quarter, taxYear }) =>
    `${JURISDICTION_LABELS[jurisdiction]} Q${quarter} ${taxYear}`,
  profile: ({ id }) => `Your ${id} taxes`,
  counters: ({ id }) => id,
};

export function getRecordTitle<Name extends CollectionName>(
  books: Books,
  collection: Name,
  record: RecordTypes[Name],
): string {
  return TITLE_GETTERS[collection](record, books);
}
