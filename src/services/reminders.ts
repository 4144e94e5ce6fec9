export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  requestPermission(): Promise<PermissionStatus>;
}
