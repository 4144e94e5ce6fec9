import type { LedgerFilter } from '@/domain/ledger/search';
import type { ScreenTable } from '@/navigation/screenTable';

import { FilteredEntriesScreen } from './FilteredEntriesScreen';

export type LedgerRoutes = {
  /** The selected year's entries behind a total. */
  FilteredEntries: { title: string; filter: LedgerFilter };
};

export const ledgerScreens: ScreenTable<LedgerRoutes> = {
  FilteredEntries: { component: FilteredEntriesScreen },
};
