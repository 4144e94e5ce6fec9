import { createProfile } from '@/domain/ledger/profile';

import { buildIncome, buildPayer, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';
import { getRowText, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

async function openTool(name, records) {
  const app = await renderApp({ records: { payers: [DEFAULT_PAYER], income: [buildIncome()], ...records } });
  await openTab('Taxes');
  await press(name);
  return app;
}

describe('1099 reconciliation', () => {
  test('Undo lists the payer again', async () => {
    await openTool('1099s');
    await press('Mark received from Acme Studio');
    await press('Undo');
    expect(screen.getByText('May not send one')).toBeOnTheScreen();
    expect(screen.getByText('Acme Studio')).toBeOnTheScreen();
  });

  test('a recorded amount shows its difference from the books', async () => {
    const app = await openTool('1099s');
    await press('Mark received from Acme Studio');
    await press('Add amount');
    await typeInto('Amount on the form', '1,250');
    expect(screen.getByText('The form shows $250.00 more')).toBeOnTheScreen();
    await press('Save form');
    await openTab('Received');

    expect(getRowText(/Acme Studio/)).toContain('$250.00 off');
    expect(app.listRecords('payers')[0].forms).toEqual({
      2026: { status: 'received', amountCents: 125_000 },
    });
  });

  test('merging two spellings puts their sum over the threshold', async () => {
    const payers = [DEFAULT_PAYER, buildPayer('ACME STUDIO LLC')];
    await openTool('1099s', {
      payers,
      income: payers.map(({ id }) => buildIncome({ payerId: id, amountCents: 40_000 })),
    });
    await openTab('All payers');
    await press(/ACME STUDIO LLC/);
    await press(/Merge with another payer/);
    await press('Acme Studio');
    await openTab('Missing');

    expect(getRowText(/2 payments/)).toMatch(/Acme Studio 2 payments \$800\.00/);
  });
});

describe('the year comparison', () => {
  test('shows the change, and the prior-year tax from the books', async () => {
    await openTool('Compare', {
      income: [
        buildIncome({ date: '2025-02-01', amountCents: 1_000_000 }),
        buildIncome({ amountCents: 1_500_000 }),
      ],
    });
    expect(screen.getByText('Up 50%')).toBeOnTheScreen();
    expect(screen.getByText('Line 1 · $10,000.00 in 2025')).toBeOnTheScreen();
    expect(getRowText(/Federal tax for 2025/)).toContain('From your 2025 books $1,412.96');
  });

  test('without prior books, shows the tax that the user entered', async () => {
    await openTool('Compare', { profile: [createProfile(2026, { priorYearTaxCents: 412_000 })] });
    expect(screen.getByText('Nothing from 2025 to compare')).toBeOnTheScreen();
    expect(getRowText(/Federal tax for 2025/)).toContain('As you entered it $4,120.00');
  });
});
