import { createMemoryDocument } from '../../../dev/fakeDocumentPicker';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen } from '../../../test/renderApp';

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
