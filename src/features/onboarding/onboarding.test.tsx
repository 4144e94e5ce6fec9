import { getRowText, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openPriorYearStep(options = {}) {
  const app = await renderApp({ sample: { records: {} }, ...options });
  await press('Get started');
  await press(/2026/, 'radio');
  await press('Continue');
  await press('Head of household', 'radio');
  await press('I live in California', 'switch');
  await press('Continue');
  return app;
}

test('the answers become the chosen year’s profile, and the Dashboard opens on that year', async () => {
  const app = await openPriorYearStep();
  await typeInto('Federal total tax', '8,200');
  await press('Continue');
  await press('Not now');

  expect(app.listRecords('profile')).toMatchObject([
    {
      id: '2026',
      filingStatus: 'head_of_household',
      isCaliforniaResident: true,
      priorYearTaxCents: 820_000,
      priorYearAgiCents: null,
    },
  ]);
  expect(getRowText(/Estimated tax for 2026/)).toContain('California $0');
});

test('an invalid prior-year tax is named and blocks the next step', async () => {
  await openPriorYearStep();
  await typeInto('Federal total tax', 'lots');
  await press('Continue');
  expect(
    screen.getByText('Federal total tax must be dollars and cents, like 1,200 or 45.50.'),
  ).toBeOnTheScreen();
});

test('a denied notification permission still finishes onboarding and says so', async () => {
  await openPriorYearStep({ results: { reminders: 'denied' } });
  await press('Continue');
  await press('Remind me');
  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});
