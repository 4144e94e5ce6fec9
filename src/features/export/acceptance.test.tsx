import { buildExpense } from '../../../dev/sampleBooks/builders';
import { openTab, press, renderApp, screen } from '../../../test/renderApp';

test('acceptance check 12: Export opens the Paywall on the free plan, and produces both files on a paid one', async () => {
  const { services } = await renderApp({ records: { expenses: [buildExpense({ payee: 'Café Olé' })] } });

  await openTab('Taxes');
  await press('Export');
  expect(screen.getByRole('heading', { name: 'Hand over your year with Milepenny Plus' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();

  await press('Continue with Yearly');
  await press('Share PDF');
  await press('Share CSV');

  const [pdf, csv] = services.fileSharing.sharedFiles;
  expect(pdf).toMatchObject({ name: 'Milepenny-2026-tax-packet.pdf', mimeType: 'application/pdf' });
  expect(Buffer.from(pdf.bytes).toString()).toMatch(/^%PDF-/);
  expect(services.printer.printedPages).toEqual([expect.stringContaining('Café Olé')]);
  expect(csv).toMatchObject({ name: 'Milepenny-2026-entries.csv', mimeType: 'text/csv' });
  expect(Buffer.from(csv.bytes).toString()).toMatch(
    /^\uFEFFEntry ID,.*2026-03-02,Expense,Café Olé,Supplies/s,
  );
});
