import type { ColumnMapping } from '@/domain/capture/bank/columnMapping';
import type { Timestamp } from '@/domain/dates';
import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/ledger/plans';
import type { Appearance } from '@/theme/theme';

/** Settings of this phone. They are neither synced nor included in a backup. */
export interface Preferences {
  /** Null follows the calendar. */
  selectedYear: number | null;
  appearance: Appearance;
  areRemindersEnabled: boolean;
  reminderLeadDays: number;
  areSuggestionsEnabled: boolean;
  dismissedPromptIds: string[];
  /** The last answer from `Billing`. */
  entitlement: Entitlement;
  lastBackupAt: Timestamp | null;
  /** The two names are printed on the accountant's packet. */
  ownerName: string;
  businessName: string;
  /** Keyed by a bank file's header. */
  bankMappings: Partial<Record<string, ColumnMapping>>;
}

export const DEFAULT_PREFERENCES: Preferences = {
  selectedYear: null,
  appearance: 'system',
  areRemindersEnabled: false,
  reminderLeadDays: 7,
  areSuggestionsEnabled: false,
  dismissedPromptIds: [],
  entitlement: FREE_ENTITLEMENT,
  lastBackupAt: null,
  ownerName: '',
  businessName: '',
  bankMappings: {},
};
