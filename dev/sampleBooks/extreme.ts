// Long names and nine-digit amounts, for checking layouts.
import { createProfile } from '@/domain/ledger/profile';
import { MAX_AMOUNT_CENTS } from '@/domain/money';

import { buildAsset, buildExpense, buildExpenseDraft, buildIncome, buildPayer, buildTrip } from './builders';
import { PAID_ENTITLEMENT, type Sample } from './sample';

const LONG_NAME =
  'The Intercontinental Association of Architectural Photographers and Allied Trades, Incorporated';

export function createExtremeSample(): Sample {
  const payer = buildPayer(LONG_NAME);
  const entry = { date: '2026-12-30', clientId: 'long' };
  return {
    preferences: { selectedYear: 2026, entitlement: PAID_ENTITLEMENT },
    records: {
      profile: [
        createProfile(2026, {
          filingStatus: 'married_filing_jointly',
          isCaliforniaResident: true,
          isCaliforniaLlc: true,
          qualifyingChildCount: 3,
          w2WagesCents: 25_000_000,
        }),
      ],
      clients: [{ id: 'long', name: LONG_NAME }],
      categories: [
        { id: 'long', name: 'Props, wardrobe and set dressing for location work', lineId: 'supplies' },
      ],
      payers: [payer],
      income: ['2026-03-30', '2026-07-30', '2026-12-30'].map((date) =>
        buildIncome({ ...entry, date, payerId: payer.id, amountCents: MAX_AMOUNT_CENTS, note: LONG_NAME }),
      ),
      expenses: [
        buildExpense({
          ...entry,
          payee: LONG_NAME,
          categoryId: 'long',
          amountCents: MAX_AMOUNT_CENTS,
          note: LONG_NAME,
        }),
      ],
      trips: [
        buildTrip({ ...entry, fromLabel: LONG_NAME, toLabel: LONG_NAME, purpose: LONG_NAME, miles: 2000 }),
      ],
      drafts: [
        buildExpenseDraft({ ...entry, payee: LONG_NAME, amountCents: MAX_AMOUNT_CENTS, categoryId: null }),
      ],
      assets: [
        buildAsset({ name: LONG_NAME, costCents: 250_000_000, method: 'S179', s179Cents: 250_000_000 }),
      ],
      k1: [
        {
          id: 'k1',
          year: 2026,
          entityName: LONG_NAME,
          ordinaryIncomeCents: -1_234_567_800,
          isSelfEmploymentIncome: true,
        },
      ],
    },
  };
}
