import { Linking } from 'react-native';

import { buildIncome, buildPayment } from '../../../dev/sampleBooks/builders';
import { buildPaymentRecords, buildTimelyPayments, PROFIT_CENTS } from '../../../test/paymentBooks';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openQuarterlies(options) {
  const app = await renderApp(options);
  await openTab('Taxes');
  await press('Quarterlies');
  return app;
}

test('with 2027 selected, the Dashboard leads to the January payment for 2026 and to the IRS', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const records = buildPaymentRecords({}, { payments: buildTimelyPayments(3) });
  const app = await renderApp({ records, preferences: { selectedYear: 2027 } });

  await press('$13,684.19 due in 4 days');
  expect(screen.getByText('At least $8,410.51 avoids a penalty')).toBeOnTheScreen();
  await press('Pay the IRS');
  await press('Open IRS Direct Pay');

  expect(openUrl).toHaveBeenCalledWith('https://www.irs.gov/payments/direct-pay');
  expect(app.readPreferences().selectedYear).toBe(2027);
});

test('a new payment defaults to the fourth quarter of 2026 and survives a failed save', async () => {
  const app = await openQuarterlies({ records: buildPaymentRecords(), preferences: { selectedYear: 2027 } });
  await press('Add a payment');
  await press('Use $42,736.78');

  app.results.storage = 'failed';
  await press('Save payment');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  app.results.storage = 'success';
  await press('Save payment');

  expect(app.listRecords('payments')).toMatchObject([
    { taxYear: 2026, quarter: 4, jurisdiction: 'federal', date: '2027-01-11', amountCents: 4_273_678 },
  ]);
});

test('a payment can be edited, deleted and restored', async () => {
  const payment = buildPayment();
  const app = await openQuarterlies({ records: buildPaymentRecords({}, { payments: [payment] }) });

  await press('Federal Q1');
  await typeInto('Amount', '2500');
  await press('Save payment');
  expect(getRowText('Federal Q1')).toContain('$2,500.00');

  await press('Federal Q1');
  await press('Delete payment');
  expect(app.listRecords('payments')).toEqual([]);
  await press('Undo');
  expect(app.listRecords('payments')).toEqual([{ ...payment, amountCents: 250_000 }]);
});

test('someone who starts in September is asked for earlier payments and gets one catch-up figure', async () => {
  const records = buildPaymentRecords({ expectedProfitCents: PROFIT_CENTS });
  await openQuarterlies({ records, today: '2026-09-01' });

  await press('Add earlier payments');
  await typeInto('Federal Q1', '10,000');
  await typeInto('California Q1', '3000');
  await press('Save payments');

  expect(getRowText('Pay by Tue, Sep 15')).toMatch(/\$26,052 ?\. ?59/);
  expect(screen.getByText('Based on a projection')).toBeOnTheScreen();
  expect(screen.queryByText('Add earlier payments')).toBeNull();
});

test('confirmed prior-year books set the safe harbor, which can become the target', async () => {
  const income = [
    buildIncome({ amountCents: PROFIT_CENTS }),
    buildIncome({ date: '2025-09-01', amountCents: 500_000 }),
  ];
  await openQuarterlies({ records: buildPaymentRecords({ isCaliforniaResident: false }, { income }) });
  expect(getRowText('Federal safe harbor')).toContain('90% of your 2026 tax');

  await press('Yes, all of it');
  await openTab('Safe harbor');

  expect(getRowText('Federal safe harbor')).toContain('100% of your 2025 tax, from your books $706.48');
  expect(getRowText('Q1 · Apr 15')).toContain('paid $0 $176.62');
  expect(screen.getByText('State tax not included')).toBeOnTheScreen();
});

test('the LLC tax is recorded through one draft, however often it is opened', async () => {
  const app = await openQuarterlies({ records: buildPaymentRecords({ isCaliforniaLlc: true }) });
  await press('LLC annual tax');
  await press('Record as an expense');
  await press('Close');

  await press('LLC annual tax');
  await press('Record as an expense');
  await press('Confirm expense');

  expect(getRowText('LLC annual tax')).toMatch(/\$800 .*Recorded/);
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'confirmed' }]);
});
