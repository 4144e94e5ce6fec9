import type { Reminder } from '@/domain/tax/quarterlies/reminderSchedule';

/** `undetermined` means that the system prompt can still be shown; `denied`, that only its settings can help. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Nothing here requests a push token. */
export interface Reminders {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels every scheduled reminder and schedules `reminders`. Calls must not overlap. */
  replaceSchedule(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (taxYear: number) => void): () => void;
}
