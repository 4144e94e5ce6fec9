import { createCardFile, createCheckingFile } from '../../dev/sampleBankFiles';
import type { Scene } from '../support/scene';
import type { User } from '../support/user';

const CARD_FILE = { name: 'Chase4821_Activity.csv', content: createCardFile() };
const CHECKING_FILE = { name: 'Chase7720_Checking.csv', content: createCheckingFile() };

const FLAWED_FILE = {
  name: 'December.csv',
  content: [
    'Date,Description,Amount,Status',
    '12/31/2026,STAPLES 00108423,-64.18,Pending',
    '12/30/2026,SQ *BLUE BOTTLE COFFEE,-14.50,Posted',
    '12/22/2026,SOUTHWEST AIRLINES,-218.98,Posted',
    '12/22/2026,SOUTHWEST AIRLINES,-218.98,Posted',
    '12/18/2026,CHASE CREDIT CRD AUTOPAY,-1250.00,Posted',
    '12/14/2026,AMAZON MKTPL*ZX4KT81Q2 REFUND,32.99,Posted',
    '12/11/2026,ZELLE FROM PINE STREET BAKERY,900.00,Posted',
    '12/32/2026,FEDEX OFFICE 4120,-21.00,Posted',
    '12/02/2026,ADOBE *800-833-6687,see invoice,Posted',
    ',Total,-853.65,',
  ].join('\n'),
};

const AMBIGUOUS_FILE = {
  name: 'activity.csv',
  content: 'Date,Description,Amount\n03/04/2026,RIVERBEND FRAMING,88.00\n03/09/2026,KESTREL WORKS,140.00',
};

const EXTREME_FILE = {
  name: 'Business Advantage Fundamentals Banking 2026 full year export (3).csv',
  content: [
    'Transaction date as reported by the merchant,Description,Amount',
    '12/30/2026,THE INTERNATIONAL BROTHERHOOD OF EXTRAORDINARILY LONG NAMED SUPPLIERS,-99999999.99',
    '12/30/2026,THE INTERNATIONAL BROTHERHOOD OF EXTRAORDINARILY LONG NAMED SUPPLIERS,-99999999.99',
    '12/29/2025,ZELLE FROM WOLFESCHLEGELSTEINHAUSENBERGERDORFF HOLDINGS,99999999.99',
  ].join('\n'),
};

async function openImport(user: User): Promise<void> {
  await user.openTab('Ledger');
  await user.press('Add an entry');
  await user.press(/Import a bank file/);
}

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await openImport(user);
      await capture('start');
      await user.chooseFile('Choose a file', CARD_FILE);
      await user.page.getByText('Check columns').waitFor();
      await capture('columns');
      await user.press(/^Description,/);
      await capture('column-sheet');
      await user.press('Close');
      await user.press('Continue');
      await capture('review-grouped');
      await user.press(/^No category \d/);
      await user.press(/^Lumen & Loom/);
      await capture('group-sheet');
      await user.press(/^Show \d+ rows/);
      await capture('group-rows');
      await user.press('Back');
      await user.press('Uncheck all');
      await capture('filter-empty');
      await user.press('Back');
      await capture('leave');
      await user.press('Keep reviewing');
      await user.press(/^Add \d+ as drafts/);
      await capture('result');
      await user.press(/^Confirm \d+ drafts/);
      await capture('confirmed');
      await user.page.getByText(/drafts confirmed/).click();
      await user.press(/Import another file/);
      await capture('recent');
      await user.chooseFile('Choose a file', CARD_FILE);
      await user.page.getByText('Review import').waitFor();
      await capture('review-repeated');
      await user.press('Choose another file');
      await user.press(/Jan \d+ to Aug/);
      await user.press(/Undo this import/);
      await capture('undo');
      await user.press('Undo import');
      await capture('undone');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await openImport(user);
      await user.chooseFile('Choose a file', FLAWED_FILE);
      await user.press('Continue');
      await capture('review-rows');
      await user.press('See why');
      await capture('skipped');
      await user.press('Close');
      await user.press(/^Blue Bottle Coffee/);
      await capture('duplicate-sheet');
      await user.press('Close');
      await user.press(/^Card payment/);
      await capture('transfer-sheet');
      await user.press('Close');
      await user.setResult('storage', 'failed');
      await user.press(/^Add \d+ as drafts/);
      await capture('save-failed');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await openImport(user);
      await user.chooseFile('Choose a file', { name: 'statement.pdf', content: '%PDF-1.7' });
      await capture('pdf');
      await user.chooseFile('Choose another file', { name: 'all.csv', content: new Uint8Array(4_000_000) });
      await capture('too-large');
      await user.chooseFile('Choose another file', { name: 'list.csv', content: 'Name,City\nAna,Fresno' });
      await user.press('Continue');
      await capture('no-rows');
      await user.press('Back');
      await user.chooseFile('Choose a file', AMBIGUOUS_FILE);
      await user.press('Continue');
      await capture('questions');
      await user.press('Back');
      await user.chooseFile('Choose a file', CHECKING_FILE);
      await user.press('Continue');
      await capture('review-checking');
      await user.press(/^Add \d+ as drafts/);
      await capture('result-free');
      await user.press(/Import another file/);
      // A read that never ends keeps the progress state on the screen.
      await user.page.evaluate(`milepenny.standIns.documentPicker.chooseDocument = async () =>
        ({ name: 'Chase4821_Activity.csv', byteCount: 1, readBytes: () => new Promise(() => {}) }); 0`);
      await user.press('Choose a file');
      await capture('reading');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await openImport(user);
      await user.chooseFile('Choose a file', EXTREME_FILE);
      await user.page.getByText('Check columns').waitFor();
      await capture('extreme-columns');
      await user.press('Continue');
      await capture('extreme-review');
      await user.press(/^The International/);
      await capture('extreme-sheet');
    },
  },
];
