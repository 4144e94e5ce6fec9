import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      await user.openTab('Settings');
      await capture('settings-free');
      await user.press(/^Free plan/);
      await capture('subscription-free');
      await user.press('See Milepenny Plus');
      await capture('paywall');
      await user.press('Restore');
      await capture('nothing-to-restore');
      for (const result of ['cancelled', 'failed', 'unavailable']) {
        await user.setResult('billing', result);
        await user.press('Continue with Yearly');
        await capture(`purchase-${result}`);
      }
      await user.press('Restore');
      await capture('restore-unavailable');
      await user.setResult('billing', 'slow');
      await user.press('Continue with Yearly');
      await capture('purchase-pending');
      await user.page.getByText('Your plan includes').waitFor();
      await capture('subscription-paid');
    },
  },
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      for (const amount of ['12', '13', '14', '15']) {
        await user.press('Expense');
        await user.typeInto('Amount', amount);
        await user.press('Parking and tolls');
        await user.press('Save expense');
      }
      await user.page.getByRole('alert').click();
      await capture('paywall-expenses');
      await user.press('Close');
      await user.openTab('Taxes');
      await user.press('Export');
      await capture('paywall-export');
      await user.press('Close');
      await user.openTab('Settings');
      await user.press(/^Deduction suggestions/);
      await capture('paywall-suggestions');
    },
  },
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      for (const payee of ['Arco', 'Shell', 'Chevron']) {
        await user.page.evaluate(
          `milepenny.standIns.links.openUrl('milepenny://capture/voice?text=${payee}%2040')`,
        );
        await user.page.getByRole('button', { name: new RegExp(`^Confirm ${payee}`) }).waitFor();
        await user.press('Back');
      }
      await user.press('Voice');
      await capture('paywall-voice');
    },
  },
  {
    query: { scenario: 'photographer', today: '2027-12-01' },
    async run(user, capture) {
      await user.openTab('Settings');
      await user.press(/^Free plan/);
      await capture('subscription-lapsed');
    },
  },
];
