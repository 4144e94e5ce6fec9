import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.press('Expense');
      await user.press('Save expense');
      await capture('expense-errors');
      await user.typeInto('Amount', '84.12');
      await user.typeInto('Payee', 'Home Depot');
      await user.pickDate('2026-12-30');
      await capture('expense');
      await user.press('All categories');
      await capture('categories');
      await user.press(/^Fuel and charging/, 'radio');
      await user.setResult('storage', 'failed');
      await user.press('Save expense');
      await capture('expense-not-saved');
      await user.press('Close');
      await capture('discard-changes');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.press('Income');
      await user.typeInto('Amount', '2,400');
      await user.typeInto('Payer', 'Harbor Books');
      await capture('income');
      await user.press(/^Client,/);
      await capture('clients');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.press('Trip');
      await user.typeInto('Miles', '18.4');
      await user.typeInto('From', 'Home');
      await user.typeInto('To', 'Acme Studio');
      await user.typeInto('Purpose', 'Photo shoot');
      await capture('trip');
      await user.press(/^Deduction/);
      await capture('trip-source');
      await user.press('Close');
      await user.openTab('Odometer');
      await user.typeInto('Start reading', '48210');
      await user.typeInto('End reading', '48274.5');
      await user.pickDate('2021-05-01');
      await capture('trip-no-rate');
    },
  },
];
