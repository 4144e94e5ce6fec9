import { act, fireEvent } from '@testing-library/react-native';

import { createProfile } from '@/domain/ledger/profile';

import { createMemoryDocument } from '../../../dev/fakeDocumentPicker';
import { buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { createBackupBytes } from '../../../test/backupFiles';
import { createTestStore } from '../../../test/createTestStore';
import { advanceTime, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openUrl(app, url) {
  act(() => app.services.links.openUrl(url));
  await advanceTime();
}

function expectDashboard() {
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
}

test('a link that launches the app opens its screen over the Dashboard', async () => {
  await renderApp({ initialUrl: 'milepenny://capture/income' });
  expect(screen.getByRole('heading', { name: 'New income' })).toBeOnTheScreen();
  await press('Close');
  expectDashboard();
});

test('a link that arrives during onboarding opens when onboarding ends', async () => {
  await renderApp({ sample: { records: {} }, initialUrl: 'milepenny://capture/trip' });
  await press('Get started');
  await press('Continue');
  await press('Continue');
  await press('Continue');
  await press('Not now');
  expect(screen.getByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
});

test('a link stays retained until the restore screen that ends onboarding has closed', async () => {
  const { store } = createTestStore({ records: { profile: [createProfile(2026)] } });
  const bytes = await createBackupBytes(store.getState(), new Map());
  const app = await renderApp({ sample: { records: {} }, initialUrl: 'milepenny://capture/trip' });
  app.services.documentPicker.chooseDocument = async () => createMemoryDocument('books.zip', bytes);
  await press('I already have books in Milepenny');
  fireEvent.press(screen.getByText('Restore a backup'));
  await advanceTime();
  await press('Choose a file');
  await press('Restore');
  await press('Go to Dashboard');
  expect(screen.getByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
});

test('a voice link with text creates one draft and no entry, even after a restart', async () => {
  const app = await renderApp({ initialUrl: 'milepenny://capture/voice?text=Starbucks%206.45%20coffee' });
  await app.restart();
  expect(app.listRecords('drafts')).toMatchObject([
    { status: 'pending', payload: { payee: 'Starbucks', amountCents: 645 } },
  ]);
  expect(app.listRecords('expenses')).toEqual([]);
});

test('a voice link restarts an interrupted Voice screen without stacking a second one', async () => {
  const app = await renderApp({ initialUrl: 'milepenny://capture/voice', results: { speech: 'continuous' } });
  await app.setAppState('background');
  expect(app.services.speechRecognizer.isRecording).toBe(false);
  await openUrl(app, 'milepenny://capture/voice');
  expect(app.services.speechRecognizer.isRecording).toBe(true);
  await press('Close');
  expectDashboard();
});

test('a scan link opens the scanner', async () => {
  await openUrl(await renderApp(), 'milepenny://capture/scan');
  expect(screen.getByRole('heading', { name: 'Scan a receipt' })).toBeOnTheScreen();
});

test('a link opens over a changed form, which keeps its values', async () => {
  const app = await renderApp({ initialUrl: 'milepenny://capture/expense' });
  await typeInto('Amount', '45');
  await openUrl(app, 'milepenny://capture/trip');
  expect(screen.getByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
});

test('a link to the new form that is already open keeps that form', async () => {
  const app = await renderApp({ initialUrl: 'milepenny://capture/expense' });
  await typeInto('Amount', '45');
  await openUrl(app, 'milepenny://capture/expense');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
});

test('a link opens a new form over a form that edits a record', async () => {
  const app = await renderApp({ records: { drafts: [buildExpenseDraft()] } });
  await press(/draft/i);
  await press(/^Edit/);
  await openUrl(app, 'milepenny://capture/expense');
  expect(screen.getByRole('heading', { name: 'New expense' })).toBeOnTheScreen();
});

test('a malformed link opens the Dashboard', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await press(/^Privacy/);
  await openUrl(app, 'milepenny://capture/unknown');
  expectDashboard();
});

test('a malformed link asks before closing a changed form', async () => {
  const app = await renderApp({ initialUrl: 'milepenny://capture/expense' });
  await typeInto('Amount', '45');
  await openUrl(app, 'milepenny://capture/unknown');
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
});

test('the development client’s launch URL leaves the app on the Dashboard', async () => {
  await renderApp({ initialUrl: 'milepenny://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081' });
  expectDashboard();
});
