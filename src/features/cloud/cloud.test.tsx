import { fireEvent } from '@testing-library/react-native';

import { createProfile } from '@/domain/ledger/profile';
import { createDeviceBilling } from '@/services/device/billing';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakeCloudBackend';
import { buildExpense, buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { PAID_ENTITLEMENT } from '../../../dev/sampleBooks/sample';
import {
  advanceTime,
  getRowText,
  openTab,
  press,
  renderApp,
  screen,
  typeInto,
} from '../../../test/renderApp';

const EMAIL = 'maya@example.com';
const EXPENSE = buildExpense({ id: 'lens' });

const getCloudAccount = ({ cloud }, email = EMAIL) => cloud.server.ensureAccount(email);

function storeSession(services) {
  services.cloud.account = { uid: getCloudAccount(services).uid, email: EMAIL };
}

/** Stores `record` as another phone's edit in 2099. */
function writeToCloud(services, collection, record) {
  const account = getCloudAccount(services);
  const version = {
    data: record,
    deleted: false,
    updatedAt: Date.UTC(2099, 0),
    changeIds: ['other'],
    sequence: account.headSequence + 1,
  };
  account.write([{ collection, id: record.id, version }]);
}

async function openSync() {
  await openTab('Settings');
  await press(/Cloud sync/);
}

async function requestCode(email = EMAIL) {
  await typeInto('Email', email);
  await press('Email me a code');
}

async function typeCode(code = FAKE_SIGN_IN_CODE) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
}

async function openSignIn(options) {
  const app = await renderApp(options);
  await openSync();
  await press('Sign in with email');
  return app;
}

describe('signed out', () => {
  test('nothing is requested and no row says “Not synced”', async () => {
    const app = await renderApp({
      records: { expenses: [EXPENSE] },
      prepare: (services) => (services.billing = createDeviceBilling(services.cloud)),
    });

    await openTab('Ledger');
    expect(getRowText(/Staples/)).not.toContain('Not synced');
    await openSync();
    await app.setAppState('active');

    expect(app.services.cloud.requests).toEqual([]);
  });

  test('a build without a cloud says that the books are on this phone only', async () => {
    await renderApp({ prepare: (services) => (services.cloud = null) });

    await openSync();

    expect(screen.getByText('Your books are on this phone only')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('a malformed address is marked and not sent, and a mail failure keeps the address', async () => {
    const app = await openSignIn({ results: { cloud: 'mailFailed' } });

    await requestCode('maya@example');
    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(app.services.cloud.requests).toEqual([]);

    await requestCode();
    expect(screen.getByText(/We couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('a wrong and an expired code are explained, and a resent code, pasted with a space, signs in', async () => {
    const app = await openSignIn();
    await requestCode();

    await typeCode('000000');
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    app.services.clock.setLocalTime('2027-01-11T12:11');
    await typeCode();
    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();

    await advanceTime(30_000);
    await press('Send a new code');
    await typeCode('123 456');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('the account’s plan arrives with sign-in and leaves with sign-out', async () => {
    const app = await openSignIn({
      prepare(services) {
        services.billing = createDeviceBilling(services.cloud);
        getCloudAccount(services).entitlement = PAID_ENTITLEMENT;
      },
    });

    await requestCode();
    await typeCode();
    expect(app.readPreferences().entitlement.plan).toBe('yearly');

    await press('Sign out');
    await press('Keep books and sign out');
    expect(app.readPreferences().entitlement.plan).toBe('free');
  });

  test.each([
    ['with books opens the Dashboard', [createProfile(2026)], 'No entries yet. Add your first expense.'],
    ['without books offers to set them up', [], 'No books here yet'],
  ])('from the welcome screen, an account %s', async (_name, profiles, expectedText) => {
    await renderApp({
      sample: { records: {} },
      prepare: (services) => profiles.forEach((profile) => writeToCloud(services, 'profile', profile)),
    });

    await press('I already have books in Milepenny');
    await press(/Sign in/);
    await requestCode();
    await typeCode();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('another account gets this phone’s books only after the user chooses to add them', async () => {
    const app = await renderApp({ records: { expenses: [EXPENSE] }, prepare: storeSession });
    const { records } = getCloudAccount(app.services, 'sam@example.com');
    await openSync();
    await press('Sign out');
    await press('Keep books and sign out');

    await press('Sign in with email');
    await requestCode('sam@example.com');
    await typeCode();
    expect(records.size).toBe(0);

    await press('Add them to this account');
    expect([...records.keys()]).toEqual(['expenses/lens', 'profile/2026']);
  });
});

describe('signed in', () => {
  test('sign-out shows what is unsynced, and removing the books returns to the welcome screen', async () => {
    const app = await renderApp({
      records: { expenses: [EXPENSE] },
      results: { connectivity: 'offline' },
      prepare: storeSession,
    });
    await openSync();

    await press('Sign out');
    expect(screen.getByText('2 changes haven’t synced')).toBeOnTheScreen();
    await press('Remove books from this phone');
    await press('Remove and sign out');

    expect([app.listRecords('expenses'), app.services.cloud.account]).toEqual([[], null]);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('a failed deletion is shown, and a retry empties the cloud and keeps the phone’s books', async () => {
    const app = await renderApp({ records: { expenses: [EXPENSE] }, prepare: storeSession });
    await openSync();
    await press('Delete my cloud data');

    app.results.cloud = 'unreachable';
    await press('Delete cloud data');
    expect(screen.getByText(/The deletion didn’t finish/)).toBeOnTheScreen();
    app.results.cloud = 'success';
    await press('Delete cloud data');

    expect([getCloudAccount(app.services).records.size, app.listRecords('expenses')]).toEqual([0, [EXPENSE]]);
    expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });

  test('Settings shows a refused write, and the sync screen names its record', async () => {
    await renderApp({
      records: { expenses: [EXPENSE] },
      prepare(services) {
        storeSession(services);
        services.cloud.refusedIds.add('lens');
      },
    });

    await openTab('Settings');
    expect(getRowText(/Cloud sync/)).toContain('Sync error · 1 not synced');
    await press(/Cloud sync/);

    expect(screen.getByText('Staples $45.00')).toBeOnTheScreen();
  });

  test('a conflict draft shows both versions, and using the other one replaces the expense', async () => {
    const app = await renderApp({
      records: { expenses: [EXPENSE] },
      prepare(services) {
        storeSession(services);
        writeToCloud(services, 'expenses', { ...EXPENSE, amountCents: 5400 });
      },
    });

    await press(/Drafts to review/);
    expect(screen.getByLabelText('Amount. Current: $54.00. Other version: $45.00')).toBeOnTheScreen();
    await press('Use other version');

    expect([app.listRecords('expenses'), app.listRecords('counters')]).toEqual([[EXPENSE], []]);
  });
});

describe('suggestions', () => {
  async function openDraft(preferences, prepare = storeSession) {
    const app = await renderApp({
      records: { drafts: [buildExpenseDraft()] },
      preferences: { entitlement: PAID_ENTITLEMENT, ...preferences },
      prepare,
    });
    await press(/Drafts to review/);
    await press(/^Edit Adobe/);
    return app;
  }

  test('a free user gets the Paywall', async () => {
    await renderApp();
    await openTab('Settings');

    await press(/Deduction suggestions/);

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('they are off by default on a paid plan', async () => {
    const app = await openDraft({});

    expect(app.services.cloud.requests).not.toContain('suggestCategory');
  });

  test('only the description and the amount are sent, and the draft changes only when the suggestion is tapped', async () => {
    const app = await openDraft({ areSuggestionsEnabled: true }, (services) => {
      storeSession(services);
      jest.spyOn(services.cloud, 'suggestCategory');
    });
    expect(app.services.cloud.suggestCategory.mock.calls).toEqual([
      ['user-1', { description: 'Adobe', amountCents: 6999 }],
    ]);
    expect(screen.getByRole('button', { name: 'Software', selected: true })).toBeOnTheScreen();

    await press('Use Education and dues');

    expect(screen.getByRole('button', { name: 'Education and dues', selected: true })).toBeOnTheScreen();
  });

  test('an answer that takes more than 8 seconds is not shown', async () => {
    await openDraft({ areSuggestionsEnabled: true }, (services) => {
      storeSession(services);
      services.cloud.suggestCategory = () =>
        new Promise((resolve) => setTimeout(() => resolve({ categoryId: 'meals', reason: 'Late.' }), 8100));
    });

    await advanceTime(9000);

    expect(screen.queryByText('AI suggestion')).toBeNull();
  });
});
