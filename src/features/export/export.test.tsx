import { createProfile } from '@/domain/ledger/profile';

import { buildExpense, buildTrip, buildVehicleUse } from '../../../dev/sampleBooks/builders';
import { PAID_ENTITLEMENT } from '../../../dev/sampleBooks/sample';
import { SLOW_DELAY_MS } from '../../../dev/standInDelay';
import { readRows } from '../../../test/packetText';
import { advanceTime, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openExport({ preferences, ...options } = {}) {
  const app = await renderApp({
    records: { expenses: [buildExpense()] },
    preferences: { entitlement: PAID_ENTITLEMENT, ...preferences },
    ...options,
  });
  await openTab('Taxes');
  await press('Export');
  return app;
}

test('a failure names its step, and a retry succeeds', async () => {
  const app = await openExport({ results: { printer: 'failed', fileSharing: 'failed' } });
  await press('Share PDF');
  expect(screen.getByText('Couldn’t create the PDF')).toBeOnTheScreen();

  app.results.printer = 'success';
  await press('Share PDF');
  expect(screen.getByText('Couldn’t share the PDF')).toBeOnTheScreen();

  app.results.fileSharing = 'success';
  await press('Share PDF');
  expect(screen.getByText('Your PDF was created')).toBeOnTheScreen();
  expect(app.services.fileSharing.sharedFiles).toHaveLength(1);
});

test('an export that is cancelled or left opens no share sheet', async () => {
  const app = await openExport({ results: { printer: 'slow' } });
  await press('Share PDF');
  expect(screen.getByRole('progressbar', { name: 'Preparing your PDF' })).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText('Export canceled. Nothing was shared.')).toBeOnTheScreen();

  await press('Share PDF');
  await press('Back');
  await advanceTime(SLOW_DELAY_MS);
  expect(app.services.printer.printedPages).toHaveLength(2);
  expect(app.services.fileSharing.sharedFiles).toEqual([]);
});

test('the saved names are printed on the packet', async () => {
  const app = await openExport();
  await press(/Names on the packet/);
  await typeInto('Your name', 'Maya Lindqvist');
  await typeInto('Business', 'Light & Shade');
  await press('Save names');
  await press('Share PDF');
  expect(app.services.printer.printedPages[0]).toContain('Light &amp; Shade · Maya Lindqvist');
});

test('the checklist leads to a trip’s form, and is done once the purpose is saved', async () => {
  await openExport({ records: { trips: [buildTrip({ purpose: '' })] } });
  expect(screen.getByText('3 of 5 done')).toBeOnTheScreen();
  await press(/1 trip without a purpose/);
  await press(/Home to Acme Studio/);
  await typeInto('Purpose', 'Photo shoot');
  await press('Save trip');
  await press('Done');
  expect(screen.getByText('4 of 5 done')).toBeOnTheScreen();
});

test('the vehicle details from the checklist are printed in the packet', async () => {
  const app = await openExport({ records: { trips: [buildTrip()] } });
  await press(/Add your vehicle details/);
  await typeInto('Commuting miles', '0');
  await typeInto('Other miles', '6,200');
  await press('Save for 2026');
  await press('Share PDF');
  expect(readRows(app.services.printer.printedPages[0], 'Schedule C')).toContainEqual([
    '44c',
    'Other miles',
    '6,200',
  ]);
});

test('saved vehicle details reopen from the checklist', async () => {
  const profile = [createProfile(2026, { vehicleUse: buildVehicleUse({ otherMiles: 6200 }) })];
  await openExport({ records: { trips: [buildTrip()], profile } });
  await press(/Vehicle details added/);
  expect(screen.getByLabelText('Other miles')).toHaveDisplayValue('6200');
});

test('a plan that ends while Export is open leads to the Paywall', async () => {
  const app = await openExport();
  app.services.clock.setLocalTime('2027-11-21');
  await app.setAppState('active');
  expect(screen.getByRole('button', { name: 'Continue with Yearly' })).toBeOnTheScreen();
});

test('a year without rates offers only the CSV', async () => {
  const app = await openExport({ preferences: { selectedYear: 2023 } });
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  await press('Share CSV');
  expect(app.services.fileSharing.sharedFiles).toMatchObject([{ name: 'Milepenny-2023-entries.csv' }]);
});
