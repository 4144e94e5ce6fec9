import type { Scene } from '../support/scene';
import type { User } from '../support/user';

async function openTemplates(user: User): Promise<void> {
  await user.openTab('Settings');
  await user.press(/Recurring entries/);
}

export const SCENES: Scene[] = [
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await openTemplates(user);
      await capture('empty');
      await user.press('Add a recurring entry');
      await user.pickDate('2025-03-31', 'Next date');
      await user.press('Save recurring entry');
      await capture('form-errors');
      await user.typeInto('Amount', '82.10');
      await user.typeInto('Payee', 'Verizon');
      await user.pickDate('2026-10-31', 'Next date');
      await capture('form-expense');
      await user.press('Save recurring entry');
      await capture('due-now');
      await user.press('Review');
      await capture('drafts');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await openTemplates(user);
      await user.press('Add a recurring entry');
      await user.openTab('Income');
      await user.typeInto('Amount', '1,200');
      await user.typeInto('Payer', 'Acme Studio');
      await user.pickDate('2027-02-01', 'Next date');
      await capture('form-income');
      await user.press('Save recurring entry');
      await user.press('Add a recurring entry');
      await user.openTab('Trip');
      await user.typeInto('Miles', '18.4');
      await user.typeInto('From', 'Home');
      await user.typeInto('To', 'Acme Studio');
      await user.openTab('Weekly');
      await user.pickDate('2027-01-14', 'Next date');
      await capture('form-trip');
      await user.press('Save recurring entry');
      await user.press(/Home to Acme Studio.*Weekly/);
      await user.press('Paused', 'switch');
      await user.scrollTo('Repeats');
      await capture('form-paused');
      await user.press('Save recurring entry');
      await capture('list');
    },
  },
  {
    query: { scenario: 'extreme' },
    async run(user, capture) {
      await user.openTab('Ledger');
      await user.openTab('Expenses');
      await user.press(/Intercontinental.*Props/);
      await user.press(/Make recurring/);
      await capture('form-extreme');
      await user.press('Save recurring entry');
      await user.press('Back');
      await openTemplates(user);
      await capture('list-extreme');
    },
  },
];
