import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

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
