import type { IconName } from '@/components/Icon';
import type { EntrySource } from '@/domain/ledger/records';

export const ENTRY_SOURCES: Record<EntrySource, { label: string; icon: IconName }> = {
  manual: { label: 'Typed in', icon: 'create-outline' },
  voice: { label: 'Voice', icon: 'mic' },
  scan: { label: 'Scanned receipt', icon: 'scan-outline' },
  csv: { label: 'Bank file', icon: 'document-text-outline' },
  template: { label: 'Recurring', icon: 'calendar-outline' },
  repeat: { label: 'Repeated trip', icon: 'repeat' },
  reverse: { label: 'Reversed trip', icon: 'swap-horizontal' },
};
