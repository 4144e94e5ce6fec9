import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Clients');
      await capture('ranking');
      await user.scrollTo('All clients');
      await capture('list');
      await user.press(/^Fernhill Weddings/);
      await capture('detail');
      await user.press('Edit');
      await user.press('Delete client');
      await capture('delete');
      await user.press('Close');
      await user.typeInto('Name', 'acme studio');
      await capture('form');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Clients');
      await capture('empty');
      await user.press('Add a client');
      await user.typeInto('Name', 'Acme Studio');
      await user.press('Save client');
      await user.press(/^Acme Studio/);
      await capture('detail-empty');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Clients');
      await capture('extreme');
      await user.press(/^The Intercontinental/);
      await capture('detail-extreme');
    },
  },
];
