import { buildExpense } from '../../../dev/sampleBooks/builders';
import { buildTemplate } from '../../../test/buildTemplate';
import { getRowText, openTab, pickDate, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openTemplates() {
  await openTab('Settings');
  await press(/Recurring entries/);
}

async function openMakeRecurring() {
  await openTab('Ledger');
  await press(/Staples/);
  await press(/Make recurring/);
}

test('a template that falls due in the background is drafted on return to the foreground', async () => {
  const app = await renderApp({ records: { templates: [buildTemplate({ anchorDate: '2027-01-12' })] } });
  app.services.clock.setLocalTime('2027-01-12');
  await app.setAppState('active');
  expect(app.listRecords('drafts')).toMatchObject([{ payload: { date: '2027-01-12' } }]);
});

test('a new weekly trip that starts in the past is drafted at once', async () => {
  const app = await renderApp();
  await openTemplates();
  await press('Add a recurring entry');
  await openTab('Trip');
  await typeInto('Miles', '12');
  await typeInto('From', 'Home');
  await typeInto('To', 'Studio');
  await openTab('Weekly');
  await pickDate('2027-01-01', 'Next date');
  await press('Save recurring entry');

  expect(getRowText(/Weekly/)).toContain('Home to Studio Next Jan 15 12.0 mi');
  await press('Review');
  expect(screen.getAllByRole('button', { name: 'Confirm Home to Studio 12.0 mi' })).toHaveLength(2);
  expect(app.listRecords('trips')).toEqual([]);
});

test('Make recurring continues the entry’s schedule, without its receipt', async () => {
  const app = await renderApp({
    records: { expenses: [buildExpense({ date: '2026-12-31', receiptId: 'a' })] },
  });
  await openMakeRecurring();
  await openTab('Quarterly');
  await press('Save recurring entry');
  expect(app.listRecords('templates')).toMatchObject([
    { name: 'Staples', nextDate: '2027-03-31', payload: { amountCents: 4500, receiptId: null } },
  ]);
});

test('Make recurring on an entry from a template edits that template', async () => {
  const expenses = [buildExpense({ id: 'template-adobe-2026-12-28', date: '2026-12-28' })];
  await renderApp({ records: { expenses, templates: [buildTemplate({ anchorDate: '2027-01-28' })] } });
  await openMakeRecurring();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creative Cloud');
});

test('resuming a paused template drafts none of the paused months', async () => {
  const templates = [buildTemplate({ anchorDate: '2026-06-28', isActive: false })];
  const app = await renderApp({ records: { templates } });
  await openTemplates();
  await press(/Creative Cloud/);
  await press('Paused', 'switch');
  await press('Save recurring entry');
  expect(app.listRecords('templates')).toMatchObject([{ isActive: true, nextDate: '2027-01-28' }]);
  expect(app.listRecords('drafts')).toEqual([]);
});

test('Undo restores a deleted template', async () => {
  await renderApp({ records: { templates: [buildTemplate({ anchorDate: '2027-01-28' })] } });
  await openTemplates();
  await press(/Creative Cloud/);
  await press('Delete recurring entry');
  expect(screen.getByText('Nothing repeats yet')).toBeOnTheScreen();
  await press('Undo');
  expect(getRowText(/Creative Cloud/)).toContain('Next Jan 28');
});
