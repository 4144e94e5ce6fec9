import { fireEvent } from '@testing-library/react-native';

import {
  buildExpense,
  buildExpenseDraft,
  buildIncome,
  buildTrip,
  DEFAULT_PAYER,
} from '../../../dev/sampleBooks/builders';
import {
  advanceTime,
  getRowText,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  typeInto,
} from '../../../test/renderApp';

async function fillExpense(amount) {
  await press('Expense');
  await typeInto('Amount', amount);
  await press('Supplies');
}

describe('the expense form', () => {
  test('a saved expense is still there after a restart', async () => {
    const app = await renderApp({ today: '2026-05-04' });
    await fillExpense('1,200');
    await press('Save expense');
    await app.restart();
    expect(getRowText(/Estimated tax/)).toContain('Expenses $1,200');
  });

  test('an invalid amount is named and the form keeps its values', async () => {
    const app = await renderApp();
    await fillExpense('100,000,000');
    await press('Save expense');
    expect(screen.getByText('Amount can be at most $99,999,999.99.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100,000,000');
    expect(app.listRecords('expenses')).toEqual([]);
  });

  test('a failed write keeps the form, and the retry writes one entry', async () => {
    const app = await renderApp({ results: { storage: 'failed' } });
    await fillExpense('45');
    await press('Save expense');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

    app.results.storage = 'success';
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ amountCents: 4500 }]);
  });

  test('a double tap on Save writes one entry', async () => {
    const app = await renderApp();
    await fillExpense('45');
    const button = screen.getByRole('button', { name: 'Save expense' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(app.listRecords('expenses')).toHaveLength(1);
  });

  test('an entry saved at 11:30 pm on December 31 stays in that year', async () => {
    const app = await renderApp({ today: '2026-12-31T23:30' });
    await fillExpense('45');
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ date: '2026-12-31' }]);
  });

  test('after midnight with the app open, a new entry gets the new date', async () => {
    const app = await renderApp({ today: '2026-12-31T23:59' });
    app.services.clock.setLocalTime('2027-01-01T00:01');
    await advanceTime(30_000);
    await fillExpense('45');
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ date: '2027-01-01' }]);
  });

  test('saving outside the selected year offers to switch', async () => {
    await renderApp();
    await fillExpense('45');
    await press('Save expense');
    await press('Show 2027');
    expect(getRowText(/Estimated tax so far in 2027/)).toContain('Expenses $45');
  });

  test('closing a changed form asks first', async () => {
    await renderApp();
    await fillExpense('45');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
  });

  test('a refund is stored as a negative amount', async () => {
    const app = await renderApp();
    await fillExpense('32.99');
    await press('This is a refund', 'switch');
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ amountCents: -3299 }]);
  });

  test('it shows the tax that the expense saves', async () => {
    await renderApp({
      records: { payers: [DEFAULT_PAYER], income: [buildIncome({ amountCents: 6_000_000 })] },
    });
    await fillExpense('100');
    await pickDate('2026-12-01');
    expect(screen.getByText('Lowers your tax by about $23')).toBeOnTheScreen();
  });

  test('it says why fuel is not deducted under standard mileage', async () => {
    await renderApp();
    await press('Expense');
    await press('All categories');
    await press(/Fuel and charging/, 'radio');
    expect(screen.getByText(/^Recorded, but not deducted/)).toBeOnTheScreen();
  });

  test('a recent payee fills in its last category and business use', async () => {
    const expenses = [buildExpense({ payee: 'Zumwalt Wireless', categoryId: 'phone', businessUsePct: 60 })];
    await renderApp({ records: { expenses } });
    await press('Expense');
    fireEvent(screen.getByLabelText('Payee'), 'focus');
    await press('Zumwalt Wireless');
    expect(screen.getByRole('button', { name: 'Phone and internet' })).toBeSelected();
    expect(screen.getByLabelText('Business use')).toHaveDisplayValue('60');
  });

  test('correcting a draft’s category offers to make it a rule', async () => {
    const app = await renderApp({ records: { drafts: [buildExpenseDraft({ payee: 'Adobe' })] } });
    await press(/Drafts to review/);
    await press(/^Edit Adobe/);
    await press('Supplies');
    await press('Always use Supplies for Adobe', 'switch');
    await press('Confirm expense');
    expect(app.listRecords('keywordRules')).toMatchObject([{ keyword: 'Adobe', categoryId: 'supplies' }]);
  });
});

describe('the income form', () => {
  async function fillIncome() {
    await press('Income');
    await typeInto('Amount', '$700');
    await typeInto('Payer', 'Harbor Books');
  }

  test('a new payer becomes a client with one tap', async () => {
    const app = await renderApp();
    await fillIncome();
    await press('Use Harbor Books as the client');
    await press('Save income');
    const [client] = app.listRecords('clients');
    expect(client.name).toBe('Harbor Books');
    expect(app.listRecords('income')).toMatchObject([{ clientId: client.id }]);
  });

  test('the 1099 status is stored on the payer for the entry’s year', async () => {
    const app = await renderApp();
    await fillIncome();
    await press('Expected', 'tab');
    await press('Save income');
    expect(app.listRecords('payers')).toMatchObject([{ forms: { 2027: { status: 'expected' } } }]);
  });
});

describe('the trip form', () => {
  test('moving a trip from June 30 to July 1 changes its rate', async () => {
    await renderApp({ records: { trips: [buildTrip({ date: '2026-06-30', miles: 10 })] } });
    await openTab('Ledger');
    await press(/Home to Acme Studio/);
    await press('Edit');
    await pickDate('2026-07-01');
    await press('Save trip');
    expect(getRowText(/Deduction/)).toMatch(/76¢ a mile from Jul 1, 2026.*\$7\.60/);
  });

  test('a trip dated 2027-01-11 saves at the provisional rate', async () => {
    const app = await renderApp();
    await press('Trip');
    await typeInto('Miles', '10');
    expect(getRowText(/Deduction/)).toMatch(/76¢ a mile, provisional.*\$7\.60/);
    await press('Save trip');
    expect(app.listRecords('trips')).toMatchObject([{ date: '2027-01-11', miles: 10 }]);
  });

  test('a trip in 2021 shows "No IRS rate for this date" and is not saved', async () => {
    const app = await renderApp();
    await press('Trip');
    await typeInto('Miles', '10');
    await pickDate('2021-05-01');
    await press('Save trip');
    expect(screen.getByText('No IRS rate for this date')).toBeOnTheScreen();
    expect(app.listRecords('trips')).toEqual([]);
  });
});
