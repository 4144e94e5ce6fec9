import { fireEvent } from '@testing-library/react-native';

import { createMemoryDocument } from '../../../dev/fakeDocumentPicker';
import { createCardFile } from '../../../dev/sampleBankFiles';
import { openTab, press, renderApp, screen } from '../../../test/renderApp';

const PAID = { entitlement: { plan: 'yearly', expiresAt: null } };

const joinLines = (...lines) => ['Date,Description,Amount', ...lines].join('\n');
const SHORT_FILE = joinLines('03/20/2026,STAPLES 00108423,-45.00', '03/21/2026,ZELLE FROM ANA ROE,900.00');

async function openImport() {
  await openTab('Ledger');
  await press('Add an entry');
  await press(/Import a bank file/);
}

async function chooseFile(app, content) {
  app.services.documentPicker.chooseDocument = async () =>
    createMemoryDocument('bank.csv', Uint8Array.from(Buffer.from(content)));
  await press(/^Choose (a|another) file$/);
}

async function startReview(content, options) {
  const app = await renderApp(options);
  await openImport();
  await chooseFile(app, content);
  await press('Continue');
  return app;
}

test('an import is approved, confirmed in bulk, and undone after a restart', async () => {
  const app = await startReview(SHORT_FILE);
  await press('Add 2 as drafts');
  expect(app.listRecords('expenses')).toEqual([]);

  await press('Confirm 2 drafts');
  expect(app.listRecords('expenses')).toMatchObject([{ amountCents: 4500, note: 'STAPLES 00108423' }]);
  expect(app.listRecords('income')).toMatchObject([{ amountCents: 90000 }]);

  await app.restart();
  await openImport();
  await press(/Mar 20 to Mar 21, 2026/);
  await press(/Undo this import/);
  await press('Undo import');
  expect(screen.getByText('Import undone')).toBeOnTheScreen();
  expect(['expenses', 'income', 'drafts'].flatMap(app.listRecords)).toEqual([]);
});

test('a double tap on Continue does not approve the import', async () => {
  const app = await renderApp();
  await openImport();
  await chooseFile(app, SHORT_FILE);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await press('Add 2 as drafts');

  expect(app.listRecords('drafts')).toEqual([]);
});

test('a payee’s group takes one category and rule, or one exclusion', async () => {
  const app = await startReview(createCardFile(40), { preferences: PAID });

  await press(/^No category \d/);
  await press(/^Include Amazon/, 'checkbox');
  await press(/Lumen & Loom/);
  await press('Make it a rule', 'switch');
  await press(/Advertising/, 'radio');
  expect(app.listRecords('keywordRules')).toEqual([]);
  await press(/^Add \d+ as drafts/);

  const listCategoryIds = (payee) =>
    app.listRecords('drafts').flatMap(({ payload }) => (payload.payee === payee ? payload.categoryId : []));
  expect(new Set(listCategoryIds('Lumen & Loom'))).toEqual(new Set(['advertising']));
  expect(listCategoryIds('Amazon')).toEqual([]);
  expect(app.listRecords('keywordRules')).toMatchObject([{ keyword: 'Lumen & Loom' }]);
});

test('ambiguous dates and signs must be answered, and the answers are remembered', async () => {
  const app = await startReview(joinLines('03/04/2026,KESTREL,88.00'));
  expect(screen.getByText('Answer the questions at the top first.')).toBeOnTheScreen();

  await press(/Day first/, 'radio');
  await press(/Positive/, 'radio');
  await press('Continue');
  await press('Add 1 as a draft');
  await press(/Import another file/);
  await chooseFile(app, joinLines('05/06/2026,KESTREL,12.00'));
  await press('Add 1 as a draft');

  expect(
    app
      .listRecords('drafts')
      .map(({ kind, payload }) => `${kind} ${payload.date}`)
      .sort(),
  ).toEqual(['expense 2026-04-03', 'expense 2026-06-05']);
});

test('a corrected column rebuilds the review', async () => {
  await startReview('Date,Description,Amount,My share\n03/20/2026,STAPLES,-45.00,-20.00');

  await press('Columns');
  await press('Amount, Amount');
  await press(/My share/, 'radio');
  await press('Continue');

  expect(screen.getByRole('checkbox', { name: 'Include Staples $20.00' })).toBeChecked();
});

test('a transfer is included only after the user says what it is', async () => {
  const app = await startReview(
    joinLines('03/20/2026,VENMO CASHOUT,90.00', '03/21/2026,POS DEBIT STAPLES,-5.00'),
  );

  await press(/^Include Venmo/, 'checkbox');
  await press('Income', 'tab');
  await press('Close');
  await press('Add 2 as drafts');

  expect(app.listRecords('drafts')).toContainEqual(
    expect.objectContaining({
      kind: 'income',
      payload: expect.objectContaining({ payerName: 'Venmo', amountCents: 9000 }),
    }),
  );
});

test('an unreadable row is listed with its line and reason', async () => {
  await startReview(`${SHORT_FILE}\n03/22/2026,ADOBE,see invoice`);

  await press('See why');

  expect(screen.getByText('Line 4: The amount can’t be read')).toBeOnTheScreen();
});

test('a file over the size limit is refused before it is read', async () => {
  const app = await renderApp();
  const readBytes = jest.fn();
  app.services.documentPicker.chooseDocument = async () => ({
    name: 'all.csv',
    byteCount: 3 * 1024 * 1024 + 1,
    readBytes,
  });
  await openImport();

  await press('Choose a file');

  expect(screen.getByText('This file is larger than 3 MB')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('a PDF and a failed picker each get their own message', async () => {
  const app = await renderApp();
  await openImport();

  await chooseFile(app, '%PDF-1.7');
  expect(screen.getByText('This is a PDF')).toBeOnTheScreen();

  app.results.documentPicker = 'failed';
  await chooseFile(app, SHORT_FILE);
  expect(screen.getByText('The file couldn’t be opened')).toBeOnTheScreen();
});

test('a failed save keeps the review for a retry', async () => {
  const app = await startReview(SHORT_FILE);
  app.results.storage = 'failed';

  await press('Add 2 as drafts');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

  app.results.storage = 'success';
  await press('Add 2 as drafts');
  expect(app.listRecords('drafts')).toHaveLength(2);
});

test('leaving an edited review asks first and writes nothing', async () => {
  const app = await startReview(SHORT_FILE);
  await press('Include Staples $45.00', 'checkbox');

  await press('Back');
  await press('Leave import');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(app.listRecords('drafts')).toEqual([]);
  expect(app.readPreferences().bankMappings).toEqual({});
});

test('bulk confirmation on the free plan stops at 10 expenses', async () => {
  const lines = Array.from(
    { length: 12 },
    (_value, index) => `03/${index + 13}/2026,STAPLES,-${index + 1}.00`,
  );
  const app = await startReview(joinLines(...lines));

  await press('Add 12 as drafts');
  await press('Confirm 12 drafts');

  expect(app.listRecords('expenses')).toHaveLength(10);
  expect(app.listRecords('drafts').filter(({ status }) => status === 'pending')).toHaveLength(2);
});
