import { buildExpense, buildIncome, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function editBirch() {
  const app = await renderApp({
    records: {
      clients: [
        { id: 'alder', name: 'Alder' },
        { id: 'birch', name: 'Birch' },
      ],
      payers: [DEFAULT_PAYER],
      income: [buildIncome({ clientId: 'alder' })],
      expenses: [buildExpense({ clientId: 'birch' })],
    },
  });
  await openTab('Taxes');
  await press('Clients');
  await press(/Birch/);
  await press('Edit');
  return app;
}

test('a rename rejects a name in use, and shows on the client’s screen with its entries', async () => {
  await editBirch();
  await typeInto('Name', ' alder');
  await press('Save client');
  expect(screen.getByText('You already have a client with this name.')).toBeOnTheScreen();

  await typeInto('Name', 'Cedar');
  await press('Save client');
  expect(screen.getByRole('heading', { name: 'Cedar' })).toBeOnTheScreen();
  expect(getRowText(/Staples/)).toContain('$45.00');
});

test('a merge combines the profits, and Undo separates them', async () => {
  await editBirch();
  await press('Merge with another client');
  await press('Alder');
  expect(getRowText(/Alder/)).toMatch(/\$955\.00.*\$1,000 income · \$45 expenses · \$0 mileage/);

  await press('Undo');
  expect(getRowText(/Birch/)).toContain('−$45.00');
});

test('deleting a client in use asks where its entries go, and keeps them', async () => {
  const app = await editBirch();
  await press('Delete client');
  await press(/No client/);
  expect(app.listRecords('clients')).toEqual([{ id: 'alder', name: 'Alder' }]);
  expect(app.listRecords('expenses')).toMatchObject([{ clientId: null }]);
});
