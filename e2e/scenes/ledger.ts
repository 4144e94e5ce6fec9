import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await capture('empty');
      await user.press('Add an entry');
      await capture('add');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await capture('all');
      await user.press(/^Blue Bottle Coffee/);
      await capture('expense-detail');
      await user.press('Delete expense');
      await capture('undo');
      await user.press('Undo');
      await user.openTab('Trips');
      await capture('trips');
      await user.press(/^Home to/);
      await capture('trip-detail');
      await user.press('Back');
      await user.openTab('All');
      await user.press('Filter');
      await user.typeInto('Search', 'adobe');
      await capture('search');
      await user.typeInto('Search', 'zebra');
      await capture('no-matches');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await capture('extreme');
      await user.press(/Props, wardrobe/);
      await capture('extreme-detail');
      await user.press('Edit');
      await capture('extreme-form');
    },
  },
];
