import { format } from 'date-fns/format';

import { listReminders } from './reminderSchedule';
import { buildExpense, buildPayment } from '../../../../dev/sampleBooks/builders';
import { buildPaymentBooks, buildTimelyPayments, PROFIT_CENTS } from '../../../../test/paymentBooks';

function listRemindersAt(localTime, { profile, records, leadDays = 7 } = {}) {
  const books = buildPaymentBooks({ expectedProfitCents: PROFIT_CENTS, ...profile }, records);
  return listReminders(books, leadDays, new Date(localTime).getTime());
}

function listFireTimes(localTime, options) {
  return listRemindersAt(localTime, options).map(({ fireAt }) => format(fireAt, "yyyy-MM-dd'T'HH:mm"));
}

test('each due date has one reminder, at 9 am local time in and out of daylight saving time', () => {
  expect(listFireTimes('2026-03-02T12:00')).toEqual([
    '2026-04-08T09:00',
    '2026-06-08T09:00',
    '2026-09-08T09:00',
    '2027-01-08T09:00',
  ]);
});

test.each([
  [1, '2027-01-14T09:00'],
  [30, '2026-12-16T09:00'],
])('a lead of %i days fires at %s', (leadDays, fireTime) => {
  expect(listFireTimes('2026-10-01T12:00', { leadDays })).toEqual([fireTime]);
});

test.each([
  ['2027-01-08T08:59', ['2027-01-08T09:00']],
  ['2027-01-08T09:00', ['2027-01-15T09:00']],
  ['2027-01-15T08:59', ['2027-01-15T09:00']],
  ['2027-01-15T09:00', []],
])('at %s the remaining reminders are %j', (localTime, fireTimes) => {
  expect(listFireTimes(localTime)).toEqual(fireTimes);
});

test('a paid installment has no reminder', () => {
  expect(listFireTimes('2027-01-11T12:00', { records: { payments: buildTimelyPayments(4) } })).toEqual([]);
});

test('with the IRS paid, California’s $0 September installment has no reminder', () => {
  const records = { payments: [buildPayment({ amountCents: 4_273_678 })] };

  expect(listFireTimes('2026-07-01T12:00', { records })).toEqual(['2027-01-08T09:00']);
});

test('the text names the year and the date, and no amount', () => {
  expect([...listRemindersAt('2027-01-01T12:00'), ...listRemindersAt('2027-01-11T12:00')]).toMatchObject([
    {
      taxYear: 2026,
      title: 'Tax payment due Fri, Jan 15',
      body: 'Your 2026 estimated tax payment is due. Open Milepenny to see how much.',
    },
    { title: 'Tax payment due today' },
  ]);
});

test('the LLC tax has a reminder until it is recorded', () => {
  const profile = { isCaliforniaLlc: true, expectedProfitCents: 0 };
  const records = { expenses: [buildExpense({ categoryId: 'llcAnnualTax', amountCents: 80_000 })] };

  expect(listFireTimes('2026-03-02T12:00', { profile })).toEqual(['2026-04-08T09:00', '2027-04-08T09:00']);
  expect(listFireTimes('2026-03-02T12:00', { profile, records })).toEqual(['2027-04-08T09:00']);
});
