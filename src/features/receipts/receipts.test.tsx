import { layOutReceipt } from '../../../dev/receiptLayout';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { SLOW_DELAY_MS } from '../../../dev/standInDelay';
import { advanceTime, openTab, press, renderApp, screen } from '../../../test/renderApp';

async function scanWithCamera(options = {}) {
  const app = await renderApp(options);
  await press('Scan');
  await press('Take a photo');
  return app;
}

async function openExpense(receiptId, options = {}) {
  const app = await renderApp({ records: { expenses: [buildExpense({ receiptId })] }, ...options });
  await openTab('Ledger');
  await press(/Staples/);
  return app;
}

describe('a scan', () => {
  test('gives a pending draft with its image, and other totals to switch between', async () => {
    const app = await scanWithCamera();
    const [receiptId] = await app.services.mediaStore.listIds();
    expect(app.listRecords('drafts')).toMatchObject([
      {
        status: 'pending',
        payload: { payee: 'Blue Bottle Coffee', date: '2026-12-30', amountCents: 1450, receiptId },
      },
    ]);
    expect(app.listRecords('expenses')).toEqual([]);

    await press('Use $12.50');
    expect(screen.getByRole('button', { name: 'Use $14.50' })).toBeOnTheScreen();
  });

  test('offers Settings and the library when the camera is denied', async () => {
    const app = await scanWithCamera({ results: { imagePicker: 'denied' } });
    await press('Open Settings');
    expect(app.services.system.openSettingsCount).toBe(1);
    await press('Choose from library');
    expect(screen.getByText('Blue Bottle Coffee')).toBeOnTheScreen();
  });

  test.each(['empty', 'failed'])(
    'keeps the image and opens the form when recognition is %s',
    async (result) => {
      await scanWithCamera({ results: { textRecognizer: result } });
      expect(screen.getByRole('heading', { name: 'Review expense' })).toBeOnTheScreen();
      await press('View receipt');
      expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    },
  );

  test('says so when the receipt has no date', async () => {
    await scanWithCamera({
      prepare: (services) => (services.textRecognizer.lines = layOutReceipt(['Marlow', 'Total|9.00'])),
    });
    expect(screen.getByText('No date found, so it’s dated today.')).toBeOnTheScreen();
  });

  test('can continue without an image that cannot be stored', async () => {
    const app = await scanWithCamera({ results: { mediaStore: 'failed' } });
    await press('Continue without the photo');
    expect(app.listRecords('drafts')).toMatchObject([{ payload: { amountCents: 1450, receiptId: null } }]);
  });

  test('retries a failed write with the same image', async () => {
    const app = await scanWithCamera({ results: { storage: 'failed' } });
    app.results.storage = 'success';
    await press('Try again');
    expect(app.listRecords('drafts')).toHaveLength(1);
    expect(app.services.mediaStore.images.size).toBe(1);
  });

  test('closed while reading still gives its draft, and does not navigate', async () => {
    const app = await scanWithCamera({ results: { textRecognizer: 'slow' } });
    await press('Close');
    await advanceTime(SLOW_DELAY_MS);
    expect(app.listRecords('drafts')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Drafts to review/ })).toBeOnTheScreen();
  });
});

describe('an expense’s receipt', () => {
  const prepare = (services) => services.mediaStore.put('old', Uint8Array.of(1));

  test('can be replaced, and the old image is removed only at the next launch', async () => {
    const app = await openExpense('old', { prepare });
    await press('Edit');
    await press('Replace receipt');
    await press('Choose from library');
    await press('Save expense');
    await app.setAppState('active');
    const [{ receiptId }] = app.listRecords('expenses');
    expect(await app.services.mediaStore.listIds()).toEqual(['old', receiptId]);

    await app.restart();
    expect(await app.services.mediaStore.listIds()).toEqual([receiptId]);
  });

  test('can be removed', async () => {
    const app = await openExpense('old', { prepare });
    await press('Edit');
    await press('Remove receipt');
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ receiptId: null }]);
  });

  test('blocks Save until its image is stored', async () => {
    const app = await openExpense(null, { results: { mediaStore: 'slow' } });
    await press('Edit');
    await press('Add a receipt');
    await press('Take a photo');
    await press('Save expense');
    expect(screen.getByText('Wait for the photo, then save.')).toBeOnTheScreen();

    await advanceTime(SLOW_DELAY_MS);
    expect(screen.queryByText('Wait for the photo, then save.')).toBeNull();
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ receiptId: expect.any(String) }]);
  });

  test('is kept when its replacement cannot be stored', async () => {
    const app = await openExpense('old', { prepare });
    app.results.mediaStore = 'failed';
    await press('Edit');
    await press('Replace receipt');
    await press('Take a photo');
    expect(screen.getByText(/^The photo couldn’t be saved/)).toBeOnTheScreen();
    await press('Save expense');
    expect(app.listRecords('expenses')).toMatchObject([{ receiptId: 'old' }]);
  });

  test('that this phone lacks is said to be on another phone', async () => {
    await openExpense('remote');
    expect(screen.getByText('Receipt kept on another phone')).toBeOnTheScreen();
  });
});
