import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  { query: { scenario: 'empty' }, run: (_user, capture) => capture('empty') },
  { query: { scenario: 'driver' }, run: (_user, capture) => capture('driver') },
  { query: { scenario: 'extreme' }, run: (_user, capture) => capture('extreme') },
  { query: { scenario: 'empty', today: '2028-02-01' }, run: (_user, capture) => capture('no-rates') },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await capture('full');
      await user.scrollTo('Where it went');
      await capture('categories');
      await user.press('Tax year 2026');
      await capture('year-selector');
    },
  },
];
