import { buildAsset, buildExpense } from '../../../dev/sampleBooks/builders';
import { buildPaymentRecords } from '../../../test/paymentBooks';
import { getRowText, openTab, pickDate, press, renderApp, screen, typeInto } from '../../../test/renderApp';

const EXPENSE = buildExpense({ payee: 'Apple', amountCents: 250_000, businessUsePct: 80 });

async function openAssets(records) {
  const app = await renderApp({ records: buildPaymentRecords({}, records) });
  await openTab('Taxes');
  await press('Assets');
  return app;
}

test('a Section 179 asset is validated, saved and scheduled for both systems', async () => {
  const app = await openAssets();
  await press('Add an asset');
  await typeInto('Cost', '40,000');
  await typeInto('Name', 'Lighting rig');
  await pickDate('2026-03-02', 'First used');
  await press('Section 179', 'radio');

  await typeInto('Business use', '50');
  await press('Save asset');
  expect(screen.getByText(/^Section 179 needs more than 50% business use/)).toBeOnTheScreen();
  await typeInto('Business use', '100');
  await typeInto('Section 179 amount', '40000.01');
  await press('Save asset');
  expect(
    screen.getByText(/can’t be more than the business share of the cost, \$40,000.00/),
  ).toBeOnTheScreen();
  expect(app.listRecords('assets')).toEqual([]);

  await typeInto('Section 179 amount', '');
  await press('Save asset');
  await press('Lighting rig');
  expect(screen.getByLabelText('Federal deduction for 2026, $40,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('California deduction for 2026, $28,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('California deduction for 2027, $4,800.00')).toBeOnTheScreen();
});

test('the bonus switch changes the federal deduction and not California’s', async () => {
  await openAssets({ assets: [buildAsset()] });

  await press('Bonus depreciation for 2026', 'switch');

  expect(getRowText('Laptop')).toContain('$10,000.00');
  expect(getRowText('California depreciation')).toContain('$8,000.00 less than federal $2,000.00');
});

test('retiring an asset ends its schedule, and deleting it can be undone', async () => {
  const app = await openAssets({ assets: [buildAsset()] });
  await press('Laptop');

  await press('Retire this asset');
  await press('Retire it');
  expect(screen.getByLabelText('Federal total, $3,600.00')).toBeOnTheScreen();

  await press('Delete asset');
  expect(screen.getByText('No assets yet')).toBeOnTheScreen();
  await press('Undo');
  expect(app.listRecords('assets')).toMatchObject([{ retiredOn: '2027-01-11' }]);
});

test('an expense becomes an asset, and Undo restores it', async () => {
  const app = await renderApp({ records: { expenses: [EXPENSE] } });
  await openTab('Ledger');
  await press(/Apple/);
  await press('Turn into an asset');
  expect(getRowText('Federal deduction for 2026')).toContain('$400.00');
  await typeInto('Name', 'MacBook');

  await press('Save asset');
  expect(screen.getByRole('heading', { name: 'Ledger' })).toBeOnTheScreen();
  expect(app.listRecords('expenses')).toEqual([]);
  expect(app.listRecords('assets')).toMatchObject([{ id: EXPENSE.id, name: 'MacBook', businessUsePct: 80 }]);

  await press('Undo');
  expect(app.listRecords('expenses')).toEqual([EXPENSE]);
  expect(app.listRecords('assets')).toEqual([]);
});

test('an interrupted conversion is shown and can be finished', async () => {
  const app = await openAssets({ expenses: [EXPENSE], assets: [buildAsset({ id: EXPENSE.id })] });
  expect(getRowText('Laptop')).toContain('$0.00 Still an expense');

  await press('Laptop');
  await press('Finish');
  await press('Save asset');

  expect(app.listRecords('expenses')).toEqual([]);
  expect(screen.getByLabelText('Federal deduction for 2026, $2,000.00')).toBeOnTheScreen();
});
