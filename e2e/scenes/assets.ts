import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Assets');
      await capture('list');
      await user.press(/^Sony camera body/);
      await capture('detail');
      await user.press(/^Federal deduction for 2026/);
      await capture('source');
      await user.press('Close');
      await user.scrollTo('Cost');
      await capture('detail-end');
      await user.press(/^Retire this asset/);
      await capture('retire');
      await user.press('Close');
      await user.press('Back');
      await user.press('Add an asset');
      await capture('form');
      await user.typeInto('Cost', '40000');
      await user.typeInto('Name', 'Lighting rig');
      await user.press(/^Section 179/, 'radio');
      await user.scrollTo('How to deduct it');
      await capture('form-section-179');
      await user.typeInto('Business use', '50');
      await capture('form-error');
      await user.press(/^Type,/);
      await capture('form-type');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await user.press(/^Home Depot/);
      await user.press(/^Turn into an asset/);
      await capture('conversion');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Assets');
      await capture('extreme');
      await user.press(/^The Intercontinental/);
      await capture('extreme-detail');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await user.openTab('Taxes');
      await user.press('Assets');
      await capture('empty');
    },
  },
];
