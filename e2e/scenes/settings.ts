import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      await user.openTab('Settings');
      await capture('top');
      await user.scrollTo('Your data');
      await capture('bottom');
      for (const [title, closeLabel] of [
        ['Tax profile', 'Close'],
        ['Vehicle method', 'Close'],
        ['Appearance', 'Close'],
        ['Rates and sources', 'Back'],
        ['Privacy', 'Back'],
        ['Disclaimer', 'Back'],
      ] as const) {
        await user.press(new RegExp(`^${title}`));
        await capture(title.toLowerCase().replace(/ /g, '-'));
        await user.press(closeLabel);
      }
      await user.press('Categories');
      await capture('categories');
      await user.press('Add a category');
      await capture('category-form');
    },
  },
];
