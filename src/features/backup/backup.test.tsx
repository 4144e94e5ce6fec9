import { fireEvent } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { createMemoryDocument } from '../../../dev/fakeDocumentPicker';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { createPhotographerSample } from '../../../dev/sampleBooks/photographer';
import { createBackupBytes } from '../../../test/backupFiles';
import { createTestStore, readStoredData } from '../../../test/createTestStore';
import { advanceTime, getRowText, openTab, press, renderApp, screen } from '../../../test/renderApp';

const EXPENSE = buildExpense({ receiptId: 'receipt-a' });
const IMAGES = new Map([['receipt-a', new Uint8Array([1, 2, 3])]]);

const addImages = ({ mediaStore }) => IMAGES.forEach((bytes, id) => mediaStore.images.set(id, bytes));
const createBytes = () =>
  createBackupBytes(createTestStore({ records: { expenses: [EXPENSE] } }).store.getState(), IMAGES);

async function openBackupScreen(options = { records: { expenses: [EXPENSE] }, prepare: addImages }) {
  const app = await renderApp(options);
  await openTab('Settings');
  await press(/Backup and restore/);
  return app;
}

async function chooseFile(app, bytes, label = 'Choose a file') {
  app.services.documentPicker.chooseDocument = async () => createMemoryDocument('books.zip', bytes);
  await press(label);
}

async function openRestoreScreen(options = {}) {
  const app = await openBackupScreen(options);
  await press(/Restore a backup/);
  return app;
}

test('backup, erase, then restore from the welcome screen gives identical books and images', async () => {
  const sample = createPhotographerSample();
  sample.records.expenses = [...sample.records.expenses, EXPENSE];
  const app = await openBackupScreen({ sample, prepare: addImages });
  const { storage, mediaStore, fileSharing } = app.services;
  const expectedShards = readStoredData(storage).shards;
  const expectedImages = new Map(mediaStore.images);

  await press(/Erase this phone’s data/);
  await press('Back up first');
  await press('Erase everything');
  expect([...readStoredData(storage).shards.keys(), ...mediaStore.images.keys()]).toEqual([]);

  await press('I already have books in Milepenny');
  fireEvent.press(screen.getByText('Restore a backup'));
  await advanceTime();
  await chooseFile(app, fileSharing.sharedFiles[0].bytes);
  await press('Restore');
  await press('Go to Dashboard');

  expect(readStoredData(storage).shards).toEqual(expectedShards);
  expect(mediaStore.images).toEqual(expectedImages);
  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

describe('backing up', () => {
  test('shares a dated ZIP on the free plan, and Settings shows the date', async () => {
    const app = await openBackupScreen();
    expect(screen.getByText('1 entry and 1 receipt photo on this phone')).toBeOnTheScreen();
    await press('Back up now');
    await press('Yes, it’s saved');
    await press('Back');
    expect(app.services.fileSharing.sharedFiles).toMatchObject([
      { name: 'Milepenny-backup-2027-01-11.zip', mimeType: 'application/zip' },
    ]);
    expect(getRowText(/Backup and restore/)).toContain('Last backup: Today');
  });

  test('a file that the user did not save records no date', async () => {
    const app = await openBackupScreen();
    await press('Back up now');
    await press('Not yet');
    expect(screen.queryByText('Backup made')).toBeNull();
    expect(app.readPreferences().lastBackupAt).toBeNull();
  });

  test('a second backup needs its own confirmation', async () => {
    await openBackupScreen();
    await press('Back up now');
    await press('Yes, it’s saved');
    await press('Back up now');
    expect(screen.getByText('Did you save the file?')).toBeOnTheScreen();
  });

  test('a failure is shown and records no date', async () => {
    const app = await openBackupScreen({ results: { fileSharing: 'failed' } });
    await press('Back up now');
    expect(screen.getByText('The backup wasn’t made')).toBeOnTheScreen();
    expect(app.readPreferences().lastBackupAt).toBeNull();
  });

  test('the records can still be saved when an image cannot be read', async () => {
    const app = await openBackupScreen();
    app.services.mediaStore.get = () => Promise.reject(new Error('EIO'));
    await press('Back up now');
    await press('Back up without photos');
    await press('Yes, it’s saved');
    expect(screen.getByText('Backup made, without photos')).toBeOnTheScreen();
  });

  test('leaving the screen cancels it, so no share sheet opens later', async () => {
    const app = await openBackupScreen();
    app.services.mediaStore.get = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, new Uint8Array(1)));
    await press('Back up now');
    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
    await press('Back');
    await advanceTime(6000);
    expect(app.services.fileSharing.sharedFiles).toEqual([]);
  });
});

describe('restoring', () => {
  test('shows what the file holds and writes nothing until the user confirms', async () => {
    const app = await openRestoreScreen();
    await chooseFile(app, await createBytes());
    expect(screen.getByText('Backup of Jan 4, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Entries from Mar 2, 2026 to Mar 2, 2026')).toBeOnTheScreen();
    expect([...app.listRecords('expenses'), ...app.services.mediaStore.images]).toEqual([]);
  });

  test('each refused file is named with its cause and changes nothing', async () => {
    const app = await openRestoreScreen();
    const expectedValues = new Map(app.services.storage.values);
    for (const [bytes, title] of [
      [(await createBytes()).subarray(0, 400), 'This backup is damaged'],
      [
        zipSync({ 'milepenny-backup.json': strToU8('{"version":2}') }),
        'Update Milepenny to open this backup',
      ],
      [{ length: 2_000_000_001 }, 'This file is too large'],
      [strToU8('Date,Amount'), 'This isn’t a Milepenny backup'],
    ]) {
      await chooseFile(app, bytes, /^Choose/);
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(/^“books.zip” .* Nothing was changed.$/)).toBeOnTheScreen();
    }
    expect(app.services.storage.values).toEqual(expectedValues);
  });

  test('a cancelled picker shows no error', async () => {
    await openRestoreScreen({ results: { documentPicker: 'cancelled' } });
    await press('Choose a file');
    expect(screen.getByText('Bring your books back')).toBeOnTheScreen();
  });

  test('full storage is reported, and trying again completes the restore', async () => {
    const app = await openRestoreScreen();
    await chooseFile(app, await createBytes());
    app.results.storage = 'failed';
    await press('Restore');
    expect(screen.getByText('The restore didn’t finish')).toBeOnTheScreen();
    app.results.storage = 'success';
    await press('Try again');
    expect(app.listRecords('expenses')).toEqual([EXPENSE]);
  });

  test('the screen cannot be left while it writes', async () => {
    const app = await openRestoreScreen({ results: { mediaStore: 'slow' } });
    await chooseFile(app, await createBytes());
    await press('Restore');
    await press('Back');
    await advanceTime(6000);
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

describe('erasing', () => {
  test('Cancel keeps the books', async () => {
    const app = await openBackupScreen();
    await press(/Erase this phone’s data/);
    await press('Cancel');
    expect(app.listRecords('expenses')).toEqual([EXPENSE]);
  });

  test('a failure is shown and keeps the images of the remaining records', async () => {
    const app = await openBackupScreen();
    app.results.storage = 'failed';
    await press(/Erase this phone’s data/);
    await press('Erase everything');
    expect(screen.getByText('Not everything could be erased. Try again.')).toBeOnTheScreen();
    expect(app.services.mediaStore.images).toEqual(IMAGES);
  });
});
