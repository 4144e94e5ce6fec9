import { buildExpense, buildTrip } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openSetting(title, records = {}) {
  const app = await renderApp({ records });
  await openTab('Settings');
  await press(title);
  return app;
}

test('switching to actual costs deducts the vehicle’s share of fuel and no mileage', async () => {
  await openSetting('Vehicle method', {
    expenses: [buildExpense({ categoryId: 'fuel', amountCents: 10_000 })],
    trips: [buildTrip()],
  });
  await press('Actual costs', 'radio');
  await typeInto('Business share of miles', '70');
  await press('Save for 2026');
  await openTab('Taxes');
  expect(getRowText('Car and truck')).toContain('−$70.00');
});

test('the appearance is kept', async () => {
  const app = await openSetting('Appearance');
  await press('Dark', 'radio');
  expect(app.readPreferences().appearance).toBe('dark');
});

test('Rates and sources gives a rate with its citation', async () => {
  await openSetting('Rates and sources');
  expect(getRowText('Mileage rate, July to December 2026', 'link')).toMatch(
    /76¢ a mile Announcement 2026-11/,
  );
});

describe('categories', () => {
  test('a new category is stored with its Schedule C line', async () => {
    const app = await openSetting('Categories');
    await press('Add a category');
    await typeInto('Name', 'Props');
    await press(/^Schedule C,/);
    await press('22 · Supplies', 'radio');
    await press('Save category');
    expect(app.listRecords('categories')).toMatchObject([{ name: 'Props', lineId: 'supplies' }]);
  });

  test('a name that is taken is refused', async () => {
    await openSetting('Categories');
    await press('Add a category');
    await typeInto('Name', 'meals');
    await press('Save category');
    expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();
  });

  test('deleting a category in use asks where its expenses go', async () => {
    const app = await openSetting('Categories', {
      categories: [{ id: 'props', name: 'Props', lineId: 'supplies' }],
      expenses: [buildExpense({ categoryId: 'props' })],
    });
    await press('Props');
    await press('Delete category');
    await press('Advertising');
    expect(app.listRecords('expenses')).toMatchObject([{ categoryId: 'advertising' }]);
    expect(app.listRecords('categories')).toEqual([]);
  });
});
