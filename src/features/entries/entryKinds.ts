import type { IconStyle } from '@/components/Icon';
import type { EntryKind } from '@/domain/ledger/records';

export const ENTRY_KINDS = {
  expense: { label: 'Expense', formRoute: 'ExpenseForm', icon: 'receipt-outline', tone: 'accent' },
  income: { label: 'Income', formRoute: 'IncomeForm', icon: 'wallet-outline', tone: 'positive' },
  trip: { label: 'Trip', formRoute: 'TripForm', icon: 'car-outline', tone: 'primary' },
} as const satisfies Record<EntryKind, IconStyle & { label: string; formRoute: string }>;
