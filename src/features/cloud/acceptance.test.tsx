import { fireEvent } from '@testing-library/react-native';

import {
  getRowText,
  openTab,
  press,
  renderApp,
  screen,
  typeInto,
  advanceTime,
} from '../../../test/renderApp';

test('acceptance check 11: an expense added offline is saved locally and shows as synced after reconnecting', async () => {
  const app = await renderApp({ preferences: { selectedYear: 2027 } });
  await openTab('Settings');
  await press(/Cloud sync/);
  await press('Sign in with email');
  await typeInto('Email', 'maya@example.com');
  await press('Email me a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await advanceTime();
  await press('Back');
  const cloudRecords = app.services.cloud.server.ensureAccount('maya@example.com').records;
  app.results.connectivity = 'offline';

  await openTab('Dashboard');
  await press('Expense');
  await typeInto('Amount', '12.50');
  await typeInto('Payee', 'Staples');
  await press('Supplies');
  await press('Save expense');
  await openTab('Ledger');

  const [expense] = app.listRecords('expenses');
  expect(expense).toMatchObject({ payee: 'Staples', amountCents: 1250 });
  expect(getRowText(/Staples/)).toContain('Not synced');
  expect(cloudRecords.has(`expenses/${expense.id}`)).toBe(false);

  app.results.connectivity = 'online';
  await advanceTime();

  expect(getRowText(/Staples/)).not.toContain('Not synced');
  expect(cloudRecords.get(`expenses/${expense.id}`).version.data).toEqual(expense);
  await openTab('Settings');
  expect(getRowText(/Cloud sync/)).toContain('Up to date');
});
