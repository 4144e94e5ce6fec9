import { BUILT_IN_CATEGORIES } from '@/domain/ledger/categories';
import { findMileageRate } from '@/domain/ledger/mileage';
import { createProfile } from '@/domain/ledger/profile';
import type { Expense, Income, Trip } from '@/domain/ledger/records';

import { buildAsset, buildExpense, buildExpenseDraft, buildIncome, buildPayer, buildTrip } from './builders';
import { createRandom, repeat } from './random';
import { PAID_ENTITLEMENT, type Sample } from './sample';

const RECORDS_PER_YEAR = 3000;
const LAST_YEAR = 2026;
const WORDS = [
  'Harbor',
  'Summit',
  'Cedar',
  'Metro',
  'Pacific',
  'Union',
  'Maple',
  'Granite',
  'Valley',
  'Beacon',
  'Atlas',
  'Orchard',
];
const TRADES = [
  'Supply',
  'Hardware',
  'Cafe',
  'Print',
  'Rentals',
  'Market',
  'Auto',
  'Labs',
  'Freight',
  'Electric',
];

/** `yearCount` busy years of 3,000 entries each, ending in 2026. */
export function createLargeSample(yearCount = 10, seed = 3): Sample {
  const random = createRandom(seed);
  const pickName = (): string =>
    `${random.pickItem(WORDS)} ${random.pickItem(WORDS)} ${random.pickItem(TRADES)}`;
  const clients = repeat(40, (index) => ({ id: `client-${index}`, name: `${pickName()} ${index}` }));
  const payers = clients.map(({ name }) => buildPayer(name));
  const expenses: Expense[] = [];
  const income: Income[] = [];
  const trips: Trip[] = [];

  repeat(yearCount * RECORDS_PER_YEAR, (index) => {
    const date = random.pickDate(LAST_YEAR - Math.floor(index / RECORDS_PER_YEAR));
    const clientId = random.pickItem(clients).id;
    if (index % 10 === 0) {
      income.push(
        buildIncome({
          date,
          clientId,
          payerId: random.pickItem(payers).id,
          amountCents: random.pickInteger(20_000, 190_000),
        }),
      );
    } else if (index % 10 <= 3 && findMileageRate(date)) {
      trips.push(buildTrip({ date, clientId, toLabel: pickName(), miles: random.pickInteger(15, 600) / 10 }));
    } else {
      const categoryId = random.pickItem(BUILT_IN_CATEGORIES).id;
      const businessUsePct = random.pickItem([100, 100, 100, 60]);
      expenses.push(
        buildExpense({
          date,
          clientId,
          categoryId,
          businessUsePct,
          payee: pickName(),
          amountCents: random.pickInteger(300, 14_000),
          note: random.pickItem(['', 'Job materials']),
        }),
      );
    }
  });

  return {
    preferences: { selectedYear: LAST_YEAR, entitlement: PAID_ENTITLEMENT },
    records: {
      profile: [createProfile(LAST_YEAR, { isCaliforniaResident: true })],
      clients,
      payers,
      expenses,
      income,
      trips,
      assets: [
        buildAsset({
          name: 'Workstation',
          placedInService: '2024-05-01',
          method: 'S179',
          s179Cents: 1_000_000,
        }),
        buildAsset({ name: 'Trailer', placedInService: '2026-02-01', lifeYears: 7 }),
      ],
      drafts: repeat(20, () => buildExpenseDraft({ date: random.pickDate(LAST_YEAR), payee: pickName() })),
    },
  };
}
