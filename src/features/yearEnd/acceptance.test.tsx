import { buildIncome, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';
import { openTab, press, renderApp, screen } from '../../../test/renderApp';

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
