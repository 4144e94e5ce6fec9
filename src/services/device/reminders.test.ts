import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  taxYear: 2026,
  dueDate: '2027-01-15',
  fireAt: 1_800_032_400_000,
  title: 'Title',
  body: 'Body',
};

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function getCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder[0];
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceReminders().getPermission()).toBe(expected);
});

test('only Android creates a channel, before its permission prompt', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { status: 'granted' };
  });

  expect(await createDeviceReminders().requestPermission()).toBe('granted');
  expect(calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
});

test('a schedule cancels the previous one and uses a trigger that the library parses as a date', async () => {
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

  await createDeviceReminders().replaceSchedule([REMINDER]);

  const [[{ content, trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(content).toEqual({ title: 'Title', body: 'Body', sound: true, data: { taxYear: 2026 } });
  expect(parseTrigger(trigger)).toEqual({
    type: 'date',
    timestamp: 1_800_032_400_000,
    channelId: 'payment-reminders',
  });
  expect(getCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeLessThan(
    getCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test('a reminder that fires while the app is open is shown', async () => {
  createDeviceReminders();

  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the launching tap and later taps are reported and cleared, and other responses are ignored', () => {
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ taxYear: 2026 }));
  const listener = jest.fn();

  const unsubscribe = createDeviceReminders().subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(buildResponse({ taxYear: 2027 }));
  emitResponse(buildResponse(undefined));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[2026], [2027]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
