import { act } from '@testing-library/react-native';

import { buildPaymentRecords } from '../../../test/paymentBooks';
import { advanceTime, getRowText, openTab, press, renderApp, screen } from '../../../test/renderApp';

const ENABLED = { areRemindersEnabled: true };

function listFireDays(app) {
  return app.services.reminders.scheduled.map(({ fireAt }) => new Date(fireAt).getDate());
}

test('reminders are opt-in and follow the settings', async () => {
  const app = await renderApp({ records: buildPaymentRecords(), today: '2027-01-02' });
  expect(listFireDays(app)).toEqual([]);
  await openTab('Settings');
  await press('Payment reminders');

  await press('Remind me', 'switch');
  expect(listFireDays(app)).toEqual([8]);

  await press('When');
  await press('3 days before', 'radio');
  expect(listFireDays(app)).toEqual([12]);

  await press('Remind me', 'switch');
  expect(listFireDays(app)).toEqual([]);
});

test('paying the installment cancels its reminder', async () => {
  const records = buildPaymentRecords({ isCaliforniaResident: false });
  const app = await renderApp({ records, preferences: ENABLED });
  expect(listFireDays(app)).toEqual([15]);

  await press(/due in 4 days/);
  await press('Add a payment');
  await press(/^Minimum \$/);
  await press('Save payment');

  expect(listFireDays(app)).toEqual([]);
});

test('a denied permission shows in Settings until it is granted in the phone’s settings', async () => {
  const app = await renderApp({
    records: buildPaymentRecords(),
    preferences: ENABLED,
    results: { reminders: 'denied' },
  });
  await openTab('Settings');
  expect(getRowText('Payment reminders')).toContain('Notifications are off for Milepenny');
  await press('Payment reminders');
  await press('Open phone settings');
  expect(app.services.system.openSettingsCount).toBe(1);

  app.results.reminders = 'granted';
  await app.setAppState('active');

  expect(screen.getByText('Reminder on Fri, Jan 15 at 9 am')).toBeOnTheScreen();
  expect(listFireDays(app)).toEqual([15]);
});

test('a failure to schedule is shown, and retried on the next return to the app', async () => {
  const app = await renderApp({
    records: buildPaymentRecords(),
    preferences: ENABLED,
    results: { reminders: 'failed' },
  });
  await openTab('Settings');
  expect(getRowText('Payment reminders')).toContain('Couldn’t be scheduled');

  app.results.reminders = 'granted';
  await app.setAppState('active');

  expect(getRowText('Payment reminders')).toContain('7 days before each due date');
  expect(listFireDays(app)).toEqual([15]);
});

test('a tap opens Quarterlies for its year, from a cold start and while the app runs', async () => {
  const app = await renderApp({
    records: buildPaymentRecords(),
    preferences: { selectedYear: 2027 },
    prepare: (services) => services.reminders.tapReminder(2026),
  });
  expect(screen.getByText('Pay by Fri, Jan 15 to cover your 2026 tax')).toBeOnTheScreen();

  act(() => app.services.reminders.tapReminder(2027));
  await advanceTime();

  expect(screen.getByText('Left to pay for 2027')).toBeOnTheScreen();
});
