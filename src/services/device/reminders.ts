import * as Notifications from 'expo-notifications';

import type { Reminders } from '../reminders';

export function createDeviceReminders(): Reminders {
  return { requestPermission: async () => (await Notifications.requestPermissionsAsync()).status };
}
