import { FAKE_SIGN_IN_CODE } from '../../dev/fakeCloudBackend';
import type { Scene } from '../support/scene';
import type { User } from '../support/user';

const EMAIL = 'maya@example.com';
const LONG_EMAIL = 'maximiliana.featherstonehaugh@photography-and-film.example.com';

async function openSync(user: User): Promise<void> {
  await user.openTab('Settings');
  await user.press(/^Cloud sync/);
}

async function requestCode(user: User, email: string = EMAIL): Promise<void> {
  await user.typeInto('Email', email);
  await user.press('Email me a code');
}

async function typeCode(user: User, code: string = FAKE_SIGN_IN_CODE): Promise<void> {
  await user.page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

async function signIn(user: User, email: string = EMAIL): Promise<void> {
  await user.press('Sign in with email');
  await requestCode(user, email);
  await typeCode(user);
  await user.page.getByText('Signed in. Cloud sync is on.').click();
}

/** Has another phone change or delete one record of each collection in 2099, before this phone signs in. */
function writeConflicts(user: User, email: string, changes: Record<string, object | null>): Promise<unknown> {
  return user.page.evaluate(`{
    const { cloud, storage } = milepenny.standIns;
    const records = Object.entries(${JSON.stringify(changes)}).flatMap(([collection, change], index) => {
      const shard = [...storage.values].find(([key]) => key.includes('/' + collection + '/'));
      if (!shard) return [];
      const [id, { pending }] = Object.entries(JSON.parse(shard[1]).content)[0];
      const data = change ? { ...pending.data, ...change } : {};
      const updatedAt = Date.UTC(2099, 0) - index;
      return { collection, id, version: { data, deleted: !change, updatedAt, changeIds: ['other'], sequence: 1 } };
    });
    cloud.server.ensureAccount(${JSON.stringify(email)}).write(records);
  }`);
}

function createConflictScene(scenario: string, email: string): Scene {
  return {
    query: { scenario },
    async run(user, capture) {
      await writeConflicts(user, email, {
        expenses: { amountCents: 9412, categoryId: 'office', note: 'Split with the studio' },
        profile: { filingStatus: 'married_filing_jointly', spouseW2WagesCents: 6_200_000 },
        trips: null,
      });
      await openSync(user);
      await signIn(user, email);
      await capture(`synced-${scenario}`);
      await user.press('Back');
      await user.openTab('Dashboard');
      await user.press(/^Drafts to review/);
      await capture(`conflicts-${scenario}`);
      await user.page.mouse.move(150, 300);
      await user.page.mouse.wheel(0, 550);
      await capture(`conflicts-${scenario}-scrolled`);
    },
  };
}

export const SCENES: Scene[] = [
  {
    query: { scenario: 'driver', cloud: 'mailFailed' },
    async run(user, capture) {
      await openSync(user);
      await capture('signed-out');
      await user.press('Sign in with email');
      await requestCode(user, 'maya@');
      await capture('email-invalid');
      await requestCode(user);
      await capture('email-mail-failed');
      await user.setResult('cloud', 'success');
      await user.press('Email me a code');
      await capture('code');
      await typeCode(user, '402913');
      await capture('code-wrong');
      await user.setResult('connectivity', 'offline');
      await typeCode(user);
      await user.page.getByText('Signed in. Cloud sync is on.').click();
      await capture('offline');
      await user.press('Sign out');
      await capture('sign-out');
      await user.press('Remove books from this phone');
      await capture('sign-out-remove');
      await user.press('Cancel');
      await user.press('Delete my cloud data');
      await capture('delete');
      await user.press('Cancel');
      await user.press('Back');
      await user.scrollTo('Logging');
      await capture('settings');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.page.evaluate("milepenny.standIns.cloud.refusedIds.add('2026')");
      await openSync(user);
      await signIn(user);
      await capture('refused');
      await user.setResult('cloud', 'unreachable');
      await user.press('Sync now');
      await capture('unreachable');
      await user.setResult('cloud', 'success');
      await user.press('Sign out');
      await user.press('Keep books and sign out');
      await user.page.getByText(/^Signed out\./).click();
      await user.press('Sign in with email');
      await requestCode(user, 'sam@example.com');
      await typeCode(user);
      await capture('other-account');
      await user.press('Remove them from this phone');
      await capture('other-account-remove');
      await user.press('Remove and sign in');
      await capture('no-books');
    },
  },
  {
    query: { scenario: 'photographer' },
    async run(user, capture) {
      await user.openTab('Settings');
      await user.press(/^Deduction suggestions/);
      await user.press('Suggest categories', 'switch');
      await capture('suggestions');
      await user.press('Sign in');
      await requestCode(user);
      await typeCode(user);
      await user.page.getByText('Signed in. Cloud sync is on.').click();
      await user.press('Back');
      await user.openTab('Dashboard');
      await user.press(/^Drafts to review/);
      await user.press(/^Edit .*\$/);
      await user.page.getByText('AI suggestion').scrollIntoViewIfNeeded();
      await capture('suggestion');
    },
  },
  {
    // With no scenario and no emulators, the preview has no cloud.
    query: {},
    async run(user, capture) {
      await user.press('Get started');
      for (const label of ['Continue', 'Continue', 'Continue', 'Not now']) await user.press(label);
      await openSync(user);
      await capture('device-only');
    },
  },
  createConflictScene('photographer', EMAIL),
  createConflictScene('extreme', LONG_EMAIL),
];
