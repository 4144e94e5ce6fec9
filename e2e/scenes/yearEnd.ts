import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('1099s');
      await capture('1099s');
      await user.press('Mark received from Brightwater Dental');
      await capture('1099s-marked');
      await user.press('Add amount');
      await user.typeInto('Amount on the form', '36,150');
      await capture('form');
      await user.press('Save form');
      await user.openTab('Received');
      await capture('1099s-received');
      await user.press(/^Brightwater Dental/);
      await capture('payer');
      await user.press(/^Merge with another payer/);
      await capture('payer-merge');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Compare');
      await capture('compare');
      await user.scrollTo('Schedule C');
      await capture('compare-lines');
      await user.scrollTo('Safe harbor for 2026');
      await capture('compare-safe-harbor');
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await user.scrollTo('2027 net profit so far');
      await capture('compare-in-progress');
    },
  },
  ...['empty', 'extreme'].map((scenario): Scene => ({
    query: { scenario },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('1099s');
      await capture(`1099s-${scenario}`);
      await user.press('Back');
      await user.press('Compare');
      await capture(`compare-${scenario}`);
    },
  })),
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('1099s');
      await user.openTab('Received');
      await capture('1099s-none-received');
      await user.openTab('Missing');
      await user.press(/^Mark received/);
      await capture('1099s-none-missing');
      await user.press('Add amount');
      await user.typeInto('Amount on the form', '1');
      await user.press('Save form');
      await user.openTab('Received');
      await capture('1099s-received-extreme');
      await user.press('Back');
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await user.press('Compare');
      await user.scrollTo('Schedule C');
      await capture('compare-lines-extreme');
    },
  },
];
