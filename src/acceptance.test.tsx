import { fireEvent, within } from '@testing-library/react-native';

import { createMemoryDocument } from '../dev/fakeDocumentPicker';
import {
  buildExpense,
  buildExpenseDraft,
  buildIncome,
  buildTrip,
  DEFAULT_PAYER,
} from '../dev/sampleBooks/builders';
import { buildTemplate } from '../test/buildTemplate';
import { buildPaymentRecords } from '../test/paymentBooks';
import {
  advanceTime,
  getRowText,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  typeInto,
} from '../test/renderApp';

test('acceptance check 1: an empty app shows the empty state and totals of $0', async () => {
  await renderApp();

  expect(screen.getByText('No entries yet. Add your first expense.')).toBeOnTheScreen();
  expect(getRowText(/Estimated tax/)).toMatch(/\$0 Federal \$0 .* Income \$0 Expenses \$0 Miles 0/);
});

test('acceptance check 2: 10 miles deduct $7.25 on June 30 and $7.60 on July 1', async () => {
  await renderApp();

  for (const [date, destination] of [
    ['2026-06-30', 'June job'],
    ['2026-07-01', 'July job'],
  ]) {
    await press('Trip');
    await typeInto('Miles', '10');
    await typeInto('To', destination);
    await pickDate(date);
    await press('Save trip');
  }
  await openTab('Ledger');

  expect(getRowText(/To June job/)).toContain('$7.25');
  expect(getRowText(/To July job/)).toContain('$7.60');
});

test('acceptance check 3: a spoken expense is a pending draft, and counts only once confirmed', async () => {
  const app = await renderApp({ today: '2026-09-16' });
  app.services.speechRecognizer.phrase = 'Starbucks 6.45 client coffee';

  await press('Voice');
  await advanceTime(4000);

  expect(screen.getByText('Starbucks')).toBeOnTheScreen();
  expect(screen.getByText('$6.45')).toBeOnTheScreen();
  expect(screen.getByText(/^Meals/)).toBeOnTheScreen();
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'pending' }]);
  await press('Back');
  expect(getRowText(/Estimated tax/)).toContain('Expenses $0');

  await press(/^Drafts to review/);
  await press(/^Confirm Starbucks/);
  await press('Back');

  expect(getRowText(/Estimated tax/)).toContain('Expenses $6');
  expect(app.listRecords('expenses')).toMatchObject([{ amountCents: 645, categoryId: 'meals' }]);
});

test('acceptance check 4: the 11th expense of the month opens the Paywall and stays a draft', async () => {
  const drafts = Array.from({ length: 10 }, () => buildExpenseDraft());
  const app = await renderApp({ records: { drafts } });
  await press(/Drafts to review/);
  await press('Select');
  await press('Select all 10');
  await press('Confirm 10');
  await press('Done');

  await press('Expense');
  await typeInto('Amount', '12.34');
  await press('Supplies');
  await press('Save expense');

  expect(screen.getByRole('heading', { name: 'Log every expense with Milepenny Plus' })).toBeOnTheScreen();
  expect(app.listRecords('expenses')).toHaveLength(10);
  expect(app.listRecords('drafts').filter((draft) => draft.status === 'pending')).toMatchObject([
    { payload: { amountCents: 1234 } },
  ]);
});

test('acceptance check 5: a row equal to an existing expense is flagged as a duplicate and unchecked', async () => {
  const expense = buildExpense({ date: '2026-03-02', amountCents: 4500, payee: 'Staples' });
  const app = await renderApp({ records: { expenses: [expense] } });
  const content = 'Date,Description,Amount\n03/02/2026,Staples,-45.00\n03/16/2026,Adobe,-69.99';
  app.services.documentPicker.chooseDocument = async () =>
    createMemoryDocument('march.csv', Uint8Array.from(Buffer.from(content)));

  await openTab('Ledger');
  await press('Add an entry');
  await press(/Import a bank file/);
  await press('Choose a file');
  await press('Continue');

  expect(getRowText(/Matches your entry of Mar 2/)).toMatch(/Staples .*\$45\.00 .*Duplicate/);
  expect(screen.getByRole('checkbox', { name: 'Include Staples $45.00' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Include Adobe $69.99' })).toBeChecked();
  expect(app.listRecords('drafts')).toEqual([]);
});

test('acceptance check 6: a monthly template due today gives one pending draft and no expense', async () => {
  const template = buildTemplate({ frequency: 'monthly', anchorDate: '2027-01-11' });
  const app = await renderApp({ today: '2027-01-11', records: { templates: [template] } });

  await press(/Drafts to review/);

  expect(screen.getAllByRole('button', { name: 'Confirm Adobe $69.99' })).toHaveLength(1);
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'pending', payload: { date: '2027-01-11' } }]);
  expect(app.listRecords('expenses')).toEqual([]);
});

test('acceptance check 7: 350 square feet is capped at 300 and the deduction shows $1,500', async () => {
  const app = await renderApp();
  await openTab('Taxes');
  await press('Home office');

  await typeInto('Square feet', '350');

  expect(screen.getByLabelText('Square feet')).toHaveDisplayValue('300');
  expect(getRowText(/Deduction for a full year/)).toContain('$1,500');
  expect(getRowText(/Counted in your 2026 tax/)).toContain('Limited to your profit $0.00');

  await press('Save for 2026');
  expect(app.listRecords('homeOffice')).toEqual([{ id: '2026', squareFeet: 300, monthCount: 12 }]);
});

test('acceptance check 8: a payer of $700 is listed until its form is marked received', async () => {
  await renderApp({ records: { payers: [DEFAULT_PAYER], income: [buildIncome({ amountCents: 70_000 })] } });

  await openTab('Taxes');
  await press('1099s');
  expect(screen.getByText('Acme Studio')).toBeOnTheScreen();
  expect(screen.getByText('$700.00')).toBeOnTheScreen();

  await press('Mark received from Acme Studio');
  expect(screen.queryByText('Acme Studio')).toBeNull();
  expect(screen.getByText('No forms missing')).toBeOnTheScreen();
});

test('acceptance check 9: a $10,000 California estimate shows $3,000, $4,000, $0 and $3,000', async () => {
  await renderApp({ records: buildPaymentRecords() });

  await openTab('Taxes');
  await press('Quarterlies');

  const amounts = within(screen.getByLabelText('California installments')).getAllByText(/^\$/);
  expect(amounts.map((amount) => amount.props.children)).toEqual(['$3,000', '$4,000', '$0', '$3,000']);
});

test('acceptance check 10: Reverse makes a draft from B to A with today’s date and rate', async () => {
  const trip = buildTrip({ date: '2026-03-02', fromLabel: 'A', toLabel: 'B', miles: 10 });
  const app = await renderApp({ today: '2026-08-03', records: { trips: [trip] } });

  await openTab('Ledger');
  await openTab('Trips');
  await press('Reverse A to B');

  expect(screen.getByText('B to A')).toBeOnTheScreen();
  expect(screen.getByText('$7.60')).toBeOnTheScreen();
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'pending', payload: { date: '2026-08-03' } }]);
  expect(app.listRecords('trips')).toEqual([trip]);
});

test('acceptance check 11: an expense added offline is saved locally and shows as synced after reconnecting', async () => {
  const app = await renderApp({ preferences: { selectedYear: 2027 } });
  await openTab('Settings');
  await press(/Cloud sync/);
  await press('Sign in with email');
  await typeInto('Email', 'maya@example.com');
  await press('Email me a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await advanceTime();
  await press('Back');
  const cloudRecords = app.services.cloud.server.ensureAccount('maya@example.com').records;
  app.results.connectivity = 'offline';

  await openTab('Dashboard');
  await press('Expense');
  await typeInto('Amount', '12.50');
  await typeInto('Payee', 'Staples');
  await press('Supplies');
  await press('Save expense');
  await openTab('Ledger');

  const [expense] = app.listRecords('expenses');
  expect(expense).toMatchObject({ payee: 'Staples', amountCents: 1250 });
  expect(getRowText(/Staples/)).toContain('Not synced');
  expect(cloudRecords.has(`expenses/${expense.id}`)).toBe(false);

  app.results.connectivity = 'online';
  await advanceTime();

  expect(getRowText(/Staples/)).not.toContain('Not synced');
  expect(cloudRecords.get(`expenses/${expense.id}`).version.data).toEqual(expense);
  await openTab('Settings');
  expect(getRowText(/Cloud sync/)).toContain('Up to date');
});

test('acceptance check 12: Export opens the Paywall on the free plan, and produces both files on a paid one', async () => {
  const { services } = await renderApp({ records: { expenses: [buildExpense({ payee: 'Café Olé' })] } });

  await openTab('Taxes');
  await press('Export');
  expect(screen.getByRole('heading', { name: 'Hand over your year with Milepenny Plus' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();

  await press('Continue with Yearly');
  await press('Share PDF');
  await press('Share CSV');

  const [pdf, csv] = services.fileSharing.sharedFiles;
  expect(pdf).toMatchObject({ name: 'Milepenny-2026-tax-packet.pdf', mimeType: 'application/pdf' });
  expect(Buffer.from(pdf.bytes).toString()).toMatch(/^%PDF-/);
  expect(services.printer.printedPages).toEqual([expect.stringContaining('Café Olé')]);
  expect(csv).toMatchObject({ name: 'Milepenny-2026-entries.csv', mimeType: 'text/csv' });
  expect(Buffer.from(csv.bytes).toString()).toMatch(
    /^\uFEFFEntry ID,.*2026-03-02,Expense,Café Olé,Supplies/s,
  );
});
