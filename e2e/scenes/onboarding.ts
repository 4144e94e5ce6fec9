import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'firstLaunch' },
    async run(user, capture) {
      await capture('welcome');
      await user.press('I already have books in Milepenny');
      await capture('returning');
      await user.press('Close');
      await user.press('Get started');
      await capture('year');
      await user.press('Continue');
      await capture('filing-status');
      await user.press('Continue');
      await user.typeInto('Federal total tax', '12,34');
      await capture('prior-year-error');
      await user.typeInto('Federal total tax', '12,340');
      await user.press('Continue');
      await capture('reminders');
    },
  },
];
