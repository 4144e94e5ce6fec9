import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.press(/^Drafts to review/);
      await capture('list');
      await user.press(/^Confirm Starbucks/);
      await capture('confirmed');
      await user.press('Select');
      await user.press(/^Select all/);
      await capture('selection');
      await user.press('Confirm 2');
      await capture('empty');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.press(/^Drafts to review/);
      await capture('extreme');
    },
  },
];
