import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('K-1');
      await capture('empty');
      await user.press('Add a K-1');
      await user.typeInto('Amount', '12500');
      await user.typeInto('Business', 'Harbor Studios LP');
      await capture('form');
      await user.press('Save for 2026');
      await capture('list');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('K-1');
      await capture('extreme');
      await user.press(/^The Intercontinental/);
      await capture('loss');
    },
  },
];
