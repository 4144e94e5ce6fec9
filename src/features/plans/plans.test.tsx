import { fireEvent } from '@testing-library/react-native';

import { buildExpense, buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { PAID_ENTITLEMENT } from '../../../dev/sampleBooks/sample';
import { SLOW_DELAY_MS } from '../../../dev/standInDelay';
import { advanceTime, getRowText, openTab, press, renderApp, screen } from '../../../test/renderApp';

/** Confirms three drafts with one free expense left, which opens the Paywall for the other two. */
async function openPaywallFromDrafts(options = {}) {
  const app = await renderApp({
    ...options,
    records: {
      drafts: [buildExpenseDraft(), buildExpenseDraft(), buildExpenseDraft()],
      counters: [{ id: '2027-01', expensesConfirmed: 9, voiceCaptures: 0 }],
    },
  });
  await press(/Drafts to review/);
  await press('Select');
  await press('Select all 3');
  await press('Confirm 3');
  return app;
}

describe('the Paywall', () => {
  test('a purchase confirms the drafts that the limit held back', async () => {
    const app = await openPaywallFromDrafts();
    expect(screen.getByText(/These 2 are safe in your drafts. You get more on Feb 1./)).toBeOnTheScreen();
    expect(app.listRecords('expenses')).toHaveLength(1);

    await press(/Monthly/, 'radio');
    await press('Continue with Monthly');

    expect(app.readPreferences().entitlement.plan).toBe('monthly');
    expect(app.listRecords('expenses')).toHaveLength(3);
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  test('a purchase captures the phrase of a voice link that the limit blocked', async () => {
    const app = await renderApp({
      records: { counters: [{ id: '2027-01', expensesConfirmed: 0, voiceCaptures: 5 }] },
      initialUrl: 'milepenny://capture/voice?text=Starbucks%206.45',
    });
    expect(screen.getByText(/You’ve used this month’s 5 free voice captures/)).toBeOnTheScreen();
    await press('Continue with Yearly');
    await advanceTime();
    expect(app.listRecords('drafts')).toMatchObject([{ payload: { payee: 'Starbucks', amountCents: 645 } }]);
  });

  test('a purchase from the suggestions row opens Suggestions, still switched off', async () => {
    await renderApp();
    await openTab('Settings');
    await press(/Deduction suggestions/);
    await press('Continue with Yearly');
    expect(screen.getByRole('switch', { name: 'Suggest categories' })).not.toBeChecked();
  });

  test('each unsuccessful request is explained and grants nothing', async () => {
    const app = await openPaywallFromDrafts();
    for (const [result, button, expectedText] of [
      ['cancelled', 'Continue with Yearly', 'Purchase canceled. You haven’t been charged.'],
      ['failed', 'Continue with Yearly', 'The purchase didn’t go through'],
      ['unavailable', 'Continue with Yearly', 'Purchases aren’t available'],
      ['success', 'Restore', 'No subscription found'],
      ['failed', 'Restore', 'Couldn’t check your subscription'],
      ['unavailable', 'Restore', 'Sign in to restore'],
    ]) {
      app.results.billing = result;
      await press(button);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
    expect(app.readPreferences().entitlement.plan).toBe('free');
    expect(app.listRecords('expenses')).toHaveLength(1);
  });

  test('a purchase that storage rejects is recovered by Restore', async () => {
    const app = await openPaywallFromDrafts();
    app.results.storage = 'failed';
    await press('Continue with Yearly');
    expect(screen.getByText('Your plan isn’t saved on this phone')).toBeOnTheScreen();

    app.results.storage = 'success';
    await press('Restore');
    expect(app.listRecords('expenses')).toHaveLength(3);
  });

  test('a double tap purchases once, and closing during the purchase still stores the plan', async () => {
    const app = await openPaywallFromDrafts({ results: { billing: 'slow' } });
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Continue with Yearly' });
    fireEvent.press(button);
    fireEvent.press(button);
    await press('Close');
    await advanceTime(SLOW_DELAY_MS);

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(app.readPreferences().entitlement.plan).toBe('yearly');
  });

  test('a response that was requested before a purchase does not overwrite it', async () => {
    let resolveEntitlement;
    const app = await openPaywallFromDrafts({
      prepare({ billing }) {
        billing.getEntitlement = () => new Promise((resolve) => (resolveEntitlement = resolve));
      },
    });
    await press('Continue with Yearly');
    resolveEntitlement({ plan: 'free', expiresAt: null });
    await advanceTime();

    expect(app.readPreferences().entitlement.plan).toBe('yearly');
  });
});

describe('the subscription', () => {
  test('the last known plan holds while billing is unreachable, and changes on foreground', async () => {
    const app = await renderApp({
      preferences: { entitlement: PAID_ENTITLEMENT },
      results: { billing: 'failed' },
    });
    await openTab('Settings');
    expect(getRowText(/Milepenny Plus/)).toContain('Yearly · Paid through Nov 20, 2027');

    app.services.billing.getEntitlement = async () => ({ plan: 'free', expiresAt: null });
    await app.setAppState('active');
    expect(getRowText(/Free plan/)).toContain('10 expenses and 5 voice captures left');
  });

  test('a lapsed plan says when it ended and hides no entry', async () => {
    await renderApp({
      today: '2027-11-21',
      records: { expenses: [buildExpense({ payee: 'Staples' })] },
      preferences: { entitlement: PAID_ENTITLEMENT },
    });
    await openTab('Ledger');
    expect(screen.getByText('Staples')).toBeOnTheScreen();
    await openTab('Settings');
    await press(/Free plan/);
    expect(screen.getByText('Plus ended on Nov 20, 2027')).toBeOnTheScreen();
  });

  test('the counters reset on the 1st', async () => {
    const app = await renderApp({
      today: '2027-01-31T23:58',
      records: { counters: [{ id: '2027-01', expensesConfirmed: 10, voiceCaptures: 4 }] },
    });
    await openTab('Settings');
    expect(getRowText(/Free plan/)).toContain('0 expenses and 1 voice capture left');

    app.services.clock.setLocalTime('2027-02-01T00:01');
    await app.setAppState('active');
    expect(getRowText(/Free plan/)).toContain('10 expenses and 5 voice captures left');
  });
});
