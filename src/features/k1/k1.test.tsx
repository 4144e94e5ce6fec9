import { getRowText, openTab, press, renderApp, typeInto } from '../../../test/renderApp';

test('a K-1 loss is entered without a minus key, and can be deleted', async () => {
  const app = await renderApp();
  await openTab('Taxes');
  await press('K-1');
  await press('Add a K-1');

  await openTab('Loss');
  await typeInto('Amount', '1,200.50');
  await typeInto('Business', 'Harbor LP');
  await press('Save for 2026');

  expect(getRowText('Harbor LP')).toContain('−$1,200.50');
  expect(app.listRecords('k1')).toMatchObject([{ year: 2026, ordinaryIncomeCents: -120_050 }]);

  await press('Harbor LP');
  await press('Delete K-1');
  expect(app.listRecords('k1')).toEqual([]);
});
