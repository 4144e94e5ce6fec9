import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/tax/quarterlies/reminderSchedule';

import type { PermissionStatus, Reminders } from '../reminders';

const CHANNEL_ID = 'payment-reminders';

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function toPermissionStatus({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Payment reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceSchedule(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { title, body, taxYear, fireAt } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { taxYear } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (taxYear: number) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const taxYear = response?.notification.request.content.data?.taxYear;
    if (typeof taxYear !== 'number') return;
    // The library keeps the last response, and would report it again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(taxYear);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  // Without a handler, a reminder that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    replaceSchedule,
    subscribeToTaps,
  };
}
