import type { CollectionName } from '@/domain/ledger/records';

export const COLLECTION_LABELS: Record<CollectionName, string> = {
  expenses: 'Expenses',
  income: 'Income entries',
  trips: 'Trips',
  drafts: 'Drafts',
  categories: 'Your categories',
  keywordRules: 'Category rules',
  clients: 'Clients',
  payers: 'Payers',
  templates: 'Recurring entries',
  assets: 'Assets',
  homeOffice: 'Home office years',
  k1: 'K-1s',
  payments: 'Tax payments',
  profile: 'Tax profiles',
  counters: 'Free plan usage',
};
