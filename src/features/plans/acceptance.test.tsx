import { buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { press, renderApp, screen, typeInto } from '../../../test/renderApp';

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
