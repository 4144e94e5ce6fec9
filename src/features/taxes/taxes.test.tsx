import { Linking } from 'react-native';

import { createProfile } from '@/domain/ledger/profile';

import { buildExpense, buildIncome, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

const INCOME = {
  payers: [DEFAULT_PAYER],
  income: [buildIncome({ date: '2026-01-01', amountCents: 5_441_500 })],
};

async function openTaxes(records = INCOME, options = {}) {
  const app = await renderApp({ records, ...options });
  await openTab('Taxes');
  return app;
}

test('tapping a figure shows its arithmetic in the user’s numbers', async () => {
  await openTaxes();
  await press('Schedule SE');
  expect(screen.getByText('$54,415.00 profit × 92.35%')).toBeOnTheScreen();
});

test('a citation opens its source', async () => {
  await openTaxes();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await press('Schedule SE');
  await press('2026 Social Security wage base', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.ssa.gov/oact/cola/cbb.html');
});

test('a Schedule C line opens its own entries', async () => {
  await openTaxes({
    expenses: [buildExpense({ payee: 'Lowe’s' }), buildExpense({ payee: 'Tartine', categoryId: 'meals' })],
  });
  await press('Line 22');
  await press('See the entries');
  expect(screen.getByText('Lowe’s')).toBeOnTheScreen();
  expect(screen.queryByText('Tartine')).toBeNull();
});

test('a non-Californian sees that state tax is not included, and no California figure', async () => {
  await openTaxes();
  expect(screen.getByText('State tax not included')).toBeOnTheScreen();
  expect(screen.queryByText('California tax')).toBeNull();
});

test('California’s 2027 figures are labelled provisional', async () => {
  await openTaxes(
    { profile: [createProfile(2027, { isCaliforniaResident: true })] },
    { preferences: { selectedYear: 2027 } },
  );
  expect(getRowText('California standard deduction')).toContain('Provisional');
});

test('the footer says that it is not tax advice', async () => {
  await openTaxes();
  expect(screen.getByText('A bookkeeping aid, not tax advice.')).toBeOnTheScreen();
});

test('a year without rates still totals its entries', async () => {
  await renderApp({
    records: { expenses: [buildExpense({ date: '2023-03-02' })] },
    preferences: { selectedYear: 2023 },
  });
  expect(screen.getByText('$45')).toBeOnTheScreen();
  await openTab('Taxes');
  expect(screen.getByText('Rates for 2023 are not in this version')).toBeOnTheScreen();
});

test('wages from Other income and deductions enter the estimate', async () => {
  await openTaxes({});
  await press('Other income and deductions');
  await typeInto('Your W-2 wages', '50,000');
  await press('Save for 2026');
  expect(getRowText('Total federal tax')).toContain('$3,820.00');
});

test('Full year uses the expected profit', async () => {
  await openTaxes(INCOME, { today: '2026-07-01' });
  await press('Expected profit');
  await typeInto('Expected profit', '80,000');
  await press('Save for 2026');
  await openTab('Full year');
  expect(getRowText('Net profit')).toContain('$80,000.00');
});
