import { buildTrip } from '../dev/sampleBooks/builders';
import { getRowText, openTab, pickDate, press, renderApp, screen, typeInto } from '../test/renderApp';

test('acceptance check 1: an empty app shows the empty state and totals of $0', async () => {
  await renderApp();

  expect(screen.getByText('No entries yet. Add your first expense.')).toBeOnTheScreen();
  expect(getRowText(/Estimated tax/)).toMatch(/\$0 Federal \$0 .* Income \$0 Expenses \$0 Miles 0/);
});

test('acceptance check 2: 10 miles deduct $7.25 on June 30 and $7.60 on July 1', async () => {
  await renderApp();

  for (const [date, destination] of [
    ['2026-06-30', 'June job'],
    ['2026-07-01', 'July job'],
  ]) {
    await press('Trip');
    await typeInto('Miles', '10');
    await typeInto('To', destination);
    await pickDate(date);
    await press('Save trip');
  }
  await openTab('Ledger');

  expect(getRowText(/To June job/)).toContain('$7.25');
  expect(getRowText(/To July job/)).toContain('$7.60');
});

test('acceptance check 10: Reverse makes a draft from B to A with today’s date and rate', async () => {
  const trip = buildTrip({ date: '2026-03-02', fromLabel: 'A', toLabel: 'B', miles: 10 });
  const app = await renderApp({ today: '2026-08-03', records: { trips: [trip] } });

  await openTab('Ledger');
  await openTab('Trips');
  await press('Reverse A to B');

  expect(screen.getByText('B to A')).toBeOnTheScreen();
  expect(screen.getByText('$7.60')).toBeOnTheScreen();
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'pending', payload: { date: '2026-08-03' } }]);
  expect(app.listRecords('trips')).toEqual([trip]);
});
