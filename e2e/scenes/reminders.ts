import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Settings');
      await user.press(/^Payment reminders/);
      await capture('off');
      await user.press('Remind me', 'switch');
      await capture('on');
      await user.press(/^When/);
      await capture('lead-days');
    },
  },
  ...Object.entries({ empty: 'granted', denied: 'denied', failed: 'failed' }).map(
    ([name, reminders]): Scene => ({
      query: { scenario: 'empty', reminders },
      async run(user, capture) {
        await user.openTab('Settings');
        await user.press(/^Payment reminders/);
        await user.press('Remind me', 'switch');
        await capture(name);
      },
    }),
  ),
];
