// Whole jobs through the screens, as a new user. The expected tax was worked out separately from the rules.
import { launchBrowser, openPreview } from './support/preview';
import { createUser } from './support/user';

/** The import's main button ignores a second press within the double-tap interval. */
const DOUBLE_TAP_WAIT_MS = 400;

let browser;
let preview;
let user;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  expect({ errors: preview.errors, externalUrls: preview.externalUrls }).toEqual({
    errors: [],
    externalUrls: [],
  });
  await preview.page.close();
});

afterAll(() => browser.close());

async function onboard({ today, filingStatus = 'Single', isCaliforniaResident = true }) {
  preview = await openPreview(browser, { query: { today } });
  user = createUser(preview.page);
  await user.press('Get started');
  await user.press(/^2026/, 'radio');
  await user.press('Continue');
  await user.press(filingStatus, 'radio');
  if (isCaliforniaResident) await user.press('I live in California', 'switch');
  await user.press('Continue');
  await user.press('Continue');
  await user.press('Not now');
}

async function fillForm(fields, date) {
  for (const [label, text] of Object.entries(fields)) await user.typeInto(label, text);
  if (date) await user.pickDate(date);
}

async function addExpense(amount, category, date) {
  await user.press('Expense');
  await fillForm({ Amount: amount }, date);
  await user.press('All categories');
  await user.press(new RegExp(`^${category}`), 'radio');
  await user.press('Save expense');
}

async function sayPhrase(phrase) {
  await user.page.evaluate(`milepenny.standIns.speechRecognizer.phrase = ${JSON.stringify(phrase)}`);
  await user.press('Voice');
  await user.press(/^Confirm /);
  await user.press('Done');
}

async function readAmounts(labels) {
  const amounts = {};
  for (const label of labels)
    amounts[label] = /−?\$[\d,.]+$/.exec(await user.readRow(new RegExp(`^${label}`)))?.[0];
  return amounts;
}

async function expectAmounts(expectedAmounts) {
  expect(await readAmounts(Object.keys(expectedAmounts))).toEqual(expectedAmounts);
}

test('a contractor enters a year by hand, and the tax is still there after a restart', async () => {
  await onboard({ today: '2027-01-11' });
  await user.press('Income');
  await fillForm({ Amount: '60,000', Payer: 'Acme' }, '2026-03-02');
  await user.press('Save income');
  await addExpense('4,000', 'Supplies', '2026-03-02');
  await addExpense('$200', 'Meals', '2026-03-02');
  await addExpense('300', 'Fuel', '2026-03-02');
  for (const date of ['2026-06-30', '2026-07-01']) {
    await user.press('Trip');
    await fillForm({ Miles: '1,000' }, date);
    await user.press('Save trip');
  }
  await user.waitForText('2,000');

  await user.page.reload();
  await user.openTab('Taxes');

  await expectAmounts({
    'Net profit': '$54,415.00',
    'Self-employment tax': '$7,688.60',
    'QBI deduction': '−$6,894.14',
    'Federal income tax': '$3,061.19',
    'California tax \\$': '$1,007.32',
  });
});

test('a California delivery driver with a W-2 job and tips logs by voice and odometer on the free plan', async () => {
  await onboard({ today: '2026-09-10' });
  await user.press('Income');
  await fillForm({ Amount: '9,000', Payer: 'DoorDash', 'Tips included': '3,600' }, '2026-06-01');
  await user.press('Save income');
  await user.press('Add details');
  await fillForm({
    'Your W-2 wages': '34,000',
    'Federal tax withheld': '1,900',
    'California tax withheld': '480',
  });
  await user.press('Tipped occupation', 'switch');
  await user.press('Save for 2026');

  await sayPhrase('drove 62 miles from home to Sacramento for deliveries');
  await sayPhrase('Shell 48.52 gas');
  await sayPhrase('paid 8.50 for the bridge toll yesterday');
  await user.press('Trip');
  await user.openTab('Odometer');
  await fillForm({ 'Start reading': '48,210', 'End reading': '48290.5', Purpose: 'Deliveries' });
  await user.press('Save trip');

  await user.openTab('Taxes');
  await expectAmounts({
    'Car and truck': '−$116.80',
    'Net profit': '$8,883.20',
    'Tips deduction': '−$3,600.00',
    'Total federal tax': '$3,602.10',
    'California tax \\$': '$638.52',
  });
  await user.openTab('Settings');
  expect(await user.readRow(/^Free plan/)).toContain('8 expenses and 2 voice captures left');
});

test('a married California designer with an LLC closes 2026 while already logging 2027', async () => {
  await onboard({ today: '2027-01-11', filingStatus: 'Married filing jointly' });
  for (const client of ['Acme', 'Birch', 'Cobalt', 'Dune', 'Elm', 'Fable']) {
    await user.press('Income');
    await fillForm({ Amount: '20,000', Payer: client }, '2026-02-16');
    await user.press(`Use ${client} as the client`);
    await user.press('Save income');
  }
  await addExpense('69.99', 'Software');
  await user.waitForText('Software $69.99 saved in 2027');
  await user.press('Add details');
  await fillForm({
    'Spouse’s W-2 wages': '70,000',
    'Federal tax withheld': '5,000',
    'California tax withheld': '2,000',
  });
  await user.press('California LLC', 'switch');
  await user.press('Save for 2026');

  await user.openTab('Taxes');
  await user.press('Assets');
  for (const [name, cost, method] of [
    ['Laptop', '3,200', /^Section 179/],
    ['Camera', '4,500', /^MACRS/],
  ]) {
    await user.press('Add an asset');
    await fillForm({ Cost: cost, Name: name });
    await user.pickDate('2026-03-10', 'First used');
    await user.press(method, 'radio');
    await user.press('Save asset');
  }
  await user.press('Back');
  await user.press('Home office');
  await fillForm({ 'Square feet': '150' });
  await user.press('Save for 2026');
  await user.press('Quarterlies');
  await user.press(/^LLC annual tax/);
  await user.press('Record as an expense');
  await user.press('Confirm expense');
  await user.press('I haven’t paid');

  await expectAmounts({ 'Pay the IRS': '$27,600.91', 'Pay California': '$5,689.36' });
  await user.press('Add a payment');
  await user.press('Use $27,600.91');
  await user.press('Save payment');
  await expectAmounts({ 'Federal balance': '$0.00' });

  await user.press('Back');
  await expectAmounts({ 'Net profit': '$114,350.00', 'Franchise tax': '$800.00' });
  await user.press('Export');
  await user.press('Continue with Yearly');
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.press('Share CSV')]);
  expect(download.suggestedFilename()).toBe('Milepenny-2026-entries.csv');
});

test('a Texas handyman starts in September with a checking file and a card file that share payments', async () => {
  const checkingFile = [
    'Details,Posting Date,Description,Amount,Type,Balance',
    'CREDIT,08/14/2026,Zelle payment from MARTINEZ RENTALS 2210045,9000.00,QUICKPAY_CREDIT,26200.30',
    'DEBIT,06/15/2026,IRS USATAXPYMT 2206 WEB ID: 3387702000,-1000.00,ACH_DEBIT,17200.30',
    'DEBIT,05/20/2026,Payment to Chase card ending in 4821 05/20,-586.70,LOAN_PMT,18200.30',
    'CREDIT,04/10/2026,Zelle payment from MARTINEZ RENTALS 1873321,9000.00,QUICKPAY_CREDIT,18787.00',
    'DEBIT,02/02/2026,NEXT INSURANCE PPD ID: 1820455,-180.00,ACH_DEBIT,9787.00',
    'CREDIT,01/09/2026,Zelle payment from OAK HILL HOA 1100482,9000.00,QUICKPAY_CREDIT,9967.00',
  ];
  const cardFile = [
    'Transaction Date,Post Date,Description,Category,Type,Amount',
    '05/20/2026,05/20/2026,Payment Thank You-Mobile,,Payment,586.70',
    '04/22/2026,04/23/2026,THE HOME DEPOT #6620,Home,Return,32.50',
    '04/18/2026,04/19/2026,THE HOME DEPOT #6620,Home,Sale,-412.80',
    '04/14/2026,04/15/2026,LOWES #01738*,Home,Sale,-86.40',
    '04/01/2026,04/02/2026,GOOGLE *ADS5521907,Professional Services,Sale,-120.00',
  ];
  async function importFile(name, lines, expectedDraftCount) {
    await user.chooseFile('Choose a file', { name, content: lines.join('\r\n') });
    for (const label of [
      'Continue',
      `Add ${expectedDraftCount} as drafts`,
      `Confirm ${expectedDraftCount} drafts`,
    ]) {
      await user.press(label);
      await user.page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
    }
  }

  await onboard({ today: '2026-09-10', isCaliforniaResident: false });
  await user.press('Import a bank file');
  await importFile('checking.csv', checkingFile, 4);
  await user.press(/^Import another file/);
  await importFile('card.csv', cardFile, 4);
  await user.press('Back');
  expect(await user.readRow(/^Estimated tax/)).toMatch(
    /State tax not included Income \$27,000 Expenses \$767/,
  );

  await user.press(/due in 5 days/);
  await user.press('Add earlier payments');
  await fillForm({ 'Federal Q2': '1,000' });
  await user.press(/^Save/);
  await user.waitForText('$4,271.94');
});
