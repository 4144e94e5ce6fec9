import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import type { Scene } from '../support/scene';
import type { User } from '../support/user';

const BACKUP_FILE = {
  name: 'Milepenny-backup-2027-01-04.zip',
  content: readFileSync('test/fixtures/formatVersion1/backup.zip'),
};

const REFUSED_FILES = {
  damaged: { ...BACKUP_FILE, content: BACKUP_FILE.content.subarray(0, 5000) },
  newer: { ...BACKUP_FILE, content: zipSync({ 'milepenny-backup.json': strToU8('{"version":99}') }) },
  oversized: { ...BACKUP_FILE, content: zipSync({ 'milepenny-backup.json': new Uint8Array(20_000_001) }) },
  foreign: { name: `Chase4821_Activity_${'20260101_'.repeat(6)}.csv`, content: 'Date,Description,Amount' },
};

async function openBackupScreen(user: User): Promise<void> {
  await user.openTab('Settings');
  await user.press(/^Backup and restore/);
}

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await openBackupScreen(user);
      await capture('none-yet');
      await user.setResult('fileSharing', 'failed');
      await user.press('Back up now');
      await user.waitForText('The backup wasn’t made');
      await capture('failed');
      await user.setResult('fileSharing', 'slow');
      await user.press('Back up now');
      await capture('progress');
      await user.waitForText('Did you save the file?');
      await capture('shared');
      await user.press('Yes, it’s saved');
      await capture('made');
      await user.press(/^Erase this phone’s data/);
      await capture('erase');
      await user.press('Erase everything');
      await capture('erased');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await openBackupScreen(user);
      await user.press(/^Restore a backup/);
      await capture('restore');
      let buttonLabel = 'Choose a file';
      for (const [name, file] of Object.entries(REFUSED_FILES)) {
        await user.chooseFile(buttonLabel, file);
        await capture(`refused-${name}`);
        buttonLabel = 'Choose another file';
      }
      await user.chooseFile(buttonLabel, BACKUP_FILE);
      await user.waitForText('Changes on this phone');
      await capture('review-conflict');
      await user.setResult('mediaStore', 'failed');
      await user.press('Restore');
      await capture('restore-failed');
      await user.setResult('mediaStore', 'slow');
      await user.press('Try again');
      await capture('restoring');
      await user.waitForText('Backup restored');
      await capture('restored');
    },
  },
  {
    query: { scenario: 'firstLaunch' },
    async run(user, capture) {
      await user.press('I already have books in Milepenny');
      await user.page.getByText('Restore a backup').click();
      await user.chooseFile('Choose a file', BACKUP_FILE);
      await user.waitForText('Changes on this phone');
      await capture('review-new-phone');
      await user.press('Restore');
      await user.press('Go to Dashboard');
      await capture('restored-dashboard');
    },
  },
];
