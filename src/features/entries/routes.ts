import type { EntryKind } from '@/domain/ledger/records';
import type { ScreenTable } from '@/navigation/screenTable';

import { EntryDetailScreen } from './EntryDetailScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { IncomeFormScreen } from './IncomeFormScreen';
import { TripFormScreen } from './TripFormScreen';

/** `id` names an entry or a pending draft to edit. Without it the form starts empty. */
type EntryFormParams = { id?: string } | undefined;

export type EntriesRoutes = {
  ExpenseForm: EntryFormParams;
  IncomeForm: EntryFormParams;
  TripForm: EntryFormParams;
  EntryDetail: { kind: EntryKind; id: string };
};

export const entriesScreens: ScreenTable<EntriesRoutes> = {
  ExpenseForm: { component: ExpenseFormScreen, isModal: true },
  IncomeForm: { component: IncomeFormScreen, isModal: true },
  TripForm: { component: TripFormScreen, isModal: true },
  EntryDetail: { component: EntryDetailScreen },
};
