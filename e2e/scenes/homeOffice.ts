import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Home office');
      await capture('saved');
      await user.press('Close');
      await user.press('Tax year 2026');
      await user.press('2027', 'radio');
      await user.press('Home office');
      await capture('new-year');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Home office');
      await user.typeInto('Square feet', '350');
      await user.typeInto('Months used', '7');
      await capture('limited');
    },
  },
];
