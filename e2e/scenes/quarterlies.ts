import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await capture('dashboard');
      await user.press(/due in 4 days/);
      await capture('summary');
      await user.scrollTo('California');
      await capture('annual');
      await user.scrollTo('Your payments');
      await capture('payments');
      await user.press(/^Pay by/);
      await capture('next-source');
      await user.press('Close');
      await user.press(/^Pay the IRS/);
      await capture('agency-source');
      await user.press('Close');
      await user.press(/^Q4 · Jan 15/);
      await capture('installment-source');
      await user.press('Add a payment for Q4');
      await user.press('Save payment');
      await capture('payment-form');
      await user.press(/^Use \$/);
      await user.press('Save payment');
      await user.press('Add a payment');
      await user.press(/^Use \$/);
      await user.press('Save payment');
      await user.scrollTo('Left to pay for 2026');
      await capture('settled');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await user.openTab('Taxes');
      await user.press('Quarterlies');
      await capture('projection');
      await user.press('Show 2026');
      await user.openTab('Safe harbor');
      await capture('safe-harbor');
    },
  },
  {
    query: { scenario: 'driver', today: '2026-09-01' },
    async run(user, capture) {
      await user.press(/due in 14 days/);
      await capture('catch-up');
      await user.press('Add earlier payments');
      await user.typeInto('Federal Q1', '450');
      await capture('earlier-payments');
    },
  },
  {
    query: { scenario: 'driver', today: '2027-02-01' },
    async run(user, capture) {
      await user.press(/Balance for 2026/);
      await user.press('I haven’t paid');
      await capture('balance');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await capture('extreme-dashboard');
      await user.press(/due in 4 days/);
      await capture('extreme');
      await user.scrollTo('California');
      await capture('extreme-llc');
      await user.press('Add a payment');
      await capture('extreme-form');
    },
  },
  ...Object.entries({ empty: '2027-01-11', 'no-rates': '2028-02-01' }).map(([name, today]): Scene => ({
    query: { scenario: 'empty', today },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Quarterlies');
      await capture(name);
    },
  })),
];
