import { buildExpense, buildTrip } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

const EXPENSES = [
  buildExpense({ payee: 'Staples' }),
  buildExpense({ payee: 'Tartine', categoryId: 'meals', date: '2026-03-05' }),
];

async function openLedger(records = { expenses: EXPENSES }) {
  const app = await renderApp({ records });
  await openTab('Ledger');
  return app;
}

test('entries are grouped by day, newest first', async () => {
  await openLedger();
  expect(screen.getAllByRole('heading', { name: /, Mar/ }).map((heading) => heading.props.children)).toEqual([
    'Thu, Mar 5',
    'Mon, Mar 2',
  ]);
});

test('search narrows the list', async () => {
  await openLedger();
  await typeInto('Search', 'tart');
  expect(screen.getByText('Tartine')).toBeOnTheScreen();
  expect(screen.queryByText('Staples')).toBeNull();
});

test('a category filter narrows the list', async () => {
  await openLedger();
  await press('Filter');
  await press('Category filter, any');
  await press('Supplies', 'radio');
  expect(screen.getByText('Staples')).toBeOnTheScreen();
  expect(screen.queryByText('Tartine')).toBeNull();
});

test('the list shows an edit after going back to it', async () => {
  await openLedger();
  await press('Staples');
  await press('Edit');
  await typeInto('Amount', '45.5');
  await press('Save expense');
  await press('Back');
  expect(getRowText('Staples')).toContain('$45.50');
});

test('Undo brings back a deleted entry unchanged', async () => {
  const app = await openLedger({ expenses: [EXPENSES[0]] });
  await press('Staples');
  await press('Delete expense');
  expect(app.listRecords('expenses')).toEqual([]);
  await press('Undo');
  expect(app.listRecords('expenses')).toEqual([EXPENSES[0]]);
});

test('Repeat makes a draft of the same trip for today', async () => {
  const app = await openLedger({ trips: [buildTrip({ fromLabel: 'A', toLabel: 'B' })] });
  await openTab('Trips');
  await press('Repeat A to B');
  expect(app.listRecords('drafts')).toMatchObject([
    { payload: { date: '2027-01-11', fromLabel: 'A', toLabel: 'B' } },
  ]);
});
