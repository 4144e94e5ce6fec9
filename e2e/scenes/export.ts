import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Export');
      await capture('checklist');
      await user.press(/^1 trip without a purpose/);
      await capture('missing-purposes');
      await user.press('Back');
      await user.press(/^Add your vehicle details/);
      await capture('vehicle');
      await user.press('Save for 2026');
      await capture('vehicle-invalid');
      await user.press('Close');
      await user.press(/^Names on the packet/);
      await capture('names');
      await user.press('Close');
      await user.setResult('printer', 'slow');
      await user.press('Share PDF');
      await capture('preparing');
      await user.press('Cancel');
      await capture('cancelled');
      await user.setResult('printer', 'failed');
      await user.press('Share PDF');
      await capture('failed');
      await user.setResult('fileSharing', 'slow');
      await user.press('Share CSV');
      await capture('sharing');
      await user.page.getByText('Your CSV was created').waitFor();
      await capture('created');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Export');
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await capture('in-progress');
      await user.press('Tax year 2027');
      await user.press('2024', 'radio');
      await capture('empty');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Export');
      await capture('extreme');
    },
  },
  {
    query: { scenario: 'empty', today: '2028-02-01' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Export');
      await user.press('Continue with Yearly');
      await capture('no-rates');
    },
  },
];
