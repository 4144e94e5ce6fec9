import type { Scene } from '../support/scene';
import type { User } from '../support/user';

/** The app starts on the failure screen, whose retry then loads what the scene has stored. */
const QUERY = { scenario: 'photographer', storage: 'unreadable' };

async function retryWithShard(user: User, text: string): Promise<void> {
  await user.page.evaluate(
    `milepenny.standIns.storage.values.set('milepenny/books/expenses/0', ${JSON.stringify(text)})`,
  );
  await user.setResult('storage', 'success');
  await user.press('Try again');
}

export const SCENES: Scene[] = [
  {
    query: QUERY,
    async run(user, capture) {
      await capture('unreadable');
      await retryWithShard(user, '{"version":99}');
      await capture('newer');
      await retryWithShard(user, '{"version":1,"cont');
      await capture('damaged');
      await user.press('Save a copy');
      await user.press('Yes, it’s saved');
      await capture('copy-saved');
      await user.press('Open the rest');
      await capture('open-rest');
      await user.press('Set it aside and open');
      await capture('opened');
    },
  },
  {
    query: QUERY,
    async run(user, capture) {
      // React logs the error that the boundary catches, and the runner fails on any console error.
      await user.page.evaluate('console.error = () => {}');
      const expenseWithoutDate = { data: { id: 'a' }, deleted: false, updatedAt: 0, changeIds: ['a'] };
      await retryWithShard(
        user,
        JSON.stringify({ version: 1, content: { a: { pending: expenseWithoutDate } } }),
      );
      await capture('render-error');
    },
  },
];
