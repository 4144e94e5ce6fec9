import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { OverlayProvider } from '@/components/overlays';
import * as topCategories from '@/features/dashboard/TopCategories';
import { AppStoreContext } from '@/store/hooks';
import { getShardKey } from '@/store/persistence/layout';

import { DamagedBooksNotice } from './DamagedBooksNotice';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { readBackupBytes } from '../../../test/backupFiles';
import { createTestStore, readStoredData } from '../../../test/createTestStore';
import { press, renderApp, screen } from '../../../test/renderApp';

const EXPENSE = buildExpense();
const TRIPS_KEY = getShardKey('trips', 'a');
const DAMAGED_TEXT = '{"version":1,"content":{"a":{"pend';

function renderWithShard(text) {
  return renderApp({
    records: { expenses: [EXPENSE] },
    prepare: ({ storage }) => storage.values.set(TRIPS_KEY, text),
  });
}

const queryDashboard = () => screen.queryByRole('heading', { name: 'Dashboard' });

afterEach(() => jest.restoreAllMocks());

test('unreadable storage opens on a retry once it can be read', async () => {
  const app = await renderApp({ results: { storage: 'unreadable' } });
  await press('Try again');
  expect(screen.getByText('Your books still can’t be opened.')).toBeOnTheScreen();
  app.results.storage = 'success';
  await press('Try again');
  expect(queryDashboard()).toBeOnTheScreen();
});

test('data from a newer release asks for an update and cannot be set aside', async () => {
  await renderWithShard('{"version":2,"content":{}}');
  expect(screen.getByText('Update Milepenny to open your books')).toBeOnTheScreen();
  expect(screen.queryByText('Open the rest')).toBeNull();
});

describe('a corrupt shard', () => {
  test('is not changed by a retry, a copy or a cancelled confirmation', async () => {
    const app = await renderWithShard(DAMAGED_TEXT);
    const expectedValues = new Map(app.services.storage.values);
    for (const label of ['Try again', 'Save a copy', 'Open the rest', 'Cancel']) await press(label);
    expect(app.services.storage.values).toEqual(expectedValues);
    expect(screen.getByText('Trips')).toBeOnTheScreen();
  });

  test('is saved as raw text in a restorable backup of the other records', async () => {
    const app = await renderWithShard(DAMAGED_TEXT);
    await press('Save a copy');
    const backup = await readBackupBytes(app.services.fileSharing.sharedFiles[0].bytes);
    expect([...backup.versions.expenses.keys()]).toEqual([EXPENSE.id]);
    expect([...backup.damagedValues.values()]).toEqual([DAMAGED_TEXT]);
  });

  test('does not lock the user out of the rest', async () => {
    const app = await renderWithShard(DAMAGED_TEXT);
    await press('Open the rest');
    await press('Set it aside and open');
    expect(queryDashboard()).toBeOnTheScreen();
    expect(app.listRecords('expenses')).toEqual([EXPENSE]);
    expect([...readStoredData(app.services.storage).damagedValues.values()]).toEqual([DAMAGED_TEXT]);
  });

  test('stays in storage when there is no space to move it', async () => {
    const app = await renderWithShard(DAMAGED_TEXT);
    app.results.storage = 'failed';
    await press('Open the rest');
    await press('Set it aside and open');
    expect(screen.getByText(/^The rest couldn’t be opened/)).toBeOnTheScreen();
    expect(app.services.storage.values.get(TRIPS_KEY)).toBe(DAMAGED_TEXT);
  });

  test('that storage stops listing is not skipped by a retry', async () => {
    const app = await renderWithShard(DAMAGED_TEXT);
    app.services.storage.values.delete(TRIPS_KEY);
    await press('Try again');
    expect(screen.getByText('That part still can’t be read.')).toBeOnTheScreen();
  });
});

test('the notice of missing entries shows until it is dismissed', async () => {
  jest.useFakeTimers();
  const { store } = createTestStore();
  await store.addDamagedValue('a', DAMAGED_TEXT);
  render(
    <AppStoreContext value={store}>
      <NavigationContainer>
        <OverlayProvider>
          <DamagedBooksNotice />
        </OverlayProvider>
      </NavigationContainer>
    </AppStoreContext>,
  );
  expect(screen.getByText('Some entries may be missing')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText('Some entries may be missing')).toBeNull();
});

describe('an error while rendering', () => {
  async function renderWithError() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const component = jest.spyOn(topCategories, 'TopCategories').mockImplementation(() => {
      throw new Error('TopCategories is set to fail');
    });
    return { app: await renderApp({ records: { expenses: [EXPENSE] } }), component };
  }

  test('says that the books are safe and offers a backup', async () => {
    const { app } = await renderWithError();
    expect(screen.getByText(/^Your books are safe/)).toBeOnTheScreen();
    await press('Save a backup');
    const backup = await readBackupBytes(app.services.fileSharing.sharedFiles[0].bytes);
    expect([...backup.versions.expenses.keys()]).toEqual([EXPENSE.id]);
  });

  test('returns to the app on a retry', async () => {
    const { component } = await renderWithError();
    component.mockImplementation(() => null);
    await press('Try again');
    expect(queryDashboard()).toBeOnTheScreen();
  });
});
