import { advanceTime, getRowText, press, renderApp, screen } from '../../../test/renderApp';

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
