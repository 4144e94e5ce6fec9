import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await capture('summary');
      await user.scrollTo('Federal income');
      await capture('federal');
      await user.scrollTo('California');
      await capture('california');
      await user.press(/^Self-employment tax Schedule SE/);
      await capture('source');
      await user.press('Close');
      await user.press(/^Car and truck/);
      await capture('line-source');
      await user.press('See the entries');
      await capture('line-entries');
      await user.press('Back');
      await user.press(/^Not included/);
      await capture('not-included');
      await user.press('Close');
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await user.openTab('Full year');
      await capture('projection');
      await user.press(/^Expected profit/);
      await capture('expected-profit');
    },
  },
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await capture('driver');
      await user.press(/^Other income and deductions/);
      await capture('other-income');
    },
  },
  ...['empty', 'extreme'].map((scenario): Scene => ({
    query: { scenario },
    async run(user, capture) {
      await user.openTab('Taxes');
      await capture(scenario);
    },
  })),
  {
    query: { scenario: 'empty', today: '2028-02-01' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await capture('no-rates');
    },
  },
];
