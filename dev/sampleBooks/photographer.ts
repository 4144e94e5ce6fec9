// A single California photographer on the paid plan, with two full years and a few days of 2027.
import { createExpensePayload, createTripPayload } from '@/domain/ledger/drafts';
import { createProfile } from '@/domain/ledger/profile';
import type { Expense, Income, Quarter, Trip } from '@/domain/ledger/records';

import {
  buildAsset,
  buildDraft,
  buildExpense,
  buildIncome,
  buildPayer,
  buildPayment,
  buildTrip,
} from './builders';
import { createRandom, listMonthlyDates, repeat, type Random } from './random';
import { PAID_ENTITLEMENT, type Sample } from './sample';

const CLIENTS = [
  { id: 'acme', name: 'Acme Studio' },
  { id: 'brightwater', name: 'Brightwater Dental' },
  { id: 'fernhill', name: 'Fernhill Weddings' },
  { id: 'juniper', name: 'Juniper & Oak' },
  { id: 'lumen', name: 'Lumen Magazine' },
];

const PAYERS = [
  buildPayer('Acme Studio', {
    2025: { status: 'received', amountCents: null },
    2026: { status: 'received', amountCents: null },
  }),
  ...CLIENTS.slice(1).map(({ name }) => buildPayer(name)),
  buildPayer('Café Olé'),
];

const PURCHASES = [
  { payee: 'B&H Photo', categoryId: 'supplies', maxCents: 32_000 },
  { payee: 'Bay Photo Lab', categoryId: 'supplies', maxCents: 18_000 },
  { payee: 'Blue Bottle Coffee', categoryId: 'meals', maxCents: 2_400 },
  { payee: 'Tartine', categoryId: 'meals', maxCents: 7_800 },
  { payee: 'Southwest', categoryId: 'travel', maxCents: 36_000 },
  { payee: 'ParkMobile', categoryId: 'parking', maxCents: 2_200 },
  { payee: 'Staples', categoryId: 'office', maxCents: 7_000 },
  { payee: 'Instagram', categoryId: 'advertising', maxCents: 12_000 },
  { payee: 'Chevron', categoryId: 'fuel', maxCents: 6_400 },
];

const MILES_BY_CLIENT = [18.4, 9.2, 42.5, 27.1, 61.8];

function createExpenses(random: Random, year: number, count: number): Expense[] {
  return [
    ...listMonthlyDates(year, 28).flatMap((date) => [
      buildExpense({ date, payee: 'Adobe', categoryId: 'software', amountCents: 6999, source: 'template' }),
      buildExpense({
        date,
        payee: 'Verizon',
        categoryId: 'phone',
        amountCents: 8210,
        businessUsePct: 60,
        source: 'csv',
      }),
    ]),
    ...repeat(count, () => {
      const { maxCents, ...purchase } = random.pickItem(PURCHASES);
      const clientId = random.pickItem([null, random.pickItem(CLIENTS).id]);
      return buildExpense({
        ...purchase,
        clientId,
        date: random.pickDate(year),
        amountCents: random.pickInteger(maxCents / 4, maxCents),
      });
    }),
  ];
}

function createIncome(random: Random, year: number, maxHundreds: number): Income[] {
  return [6, 15, 24].flatMap((day) =>
    listMonthlyDates(year, day).map((date) => {
      const index = random.pickInteger(0, CLIENTS.length - 1);
      const note = random.pickItem(['Product shoot', 'Headshots', 'Event coverage', 'Licensing']);
      return buildIncome({
        date,
        note,
        payerId: PAYERS[index]!.id,
        clientId: CLIENTS[index]!.id,
        amountCents: random.pickInteger(9, maxHundreds) * 10_000,
      });
    }),
  );
}

function createTrips(random: Random, year: number, count: number): Trip[] {
  return repeat(count, () => {
    const index = random.pickInteger(0, CLIENTS.length - 1);
    const purpose = random.pickItem(['Photo shoot', 'Venue visit', 'Deliver prints']);
    return buildTrip({
      date: random.pickDate(year),
      purpose,
      toLabel: CLIENTS[index]!.name,
      clientId: CLIENTS[index]!.id,
      miles: MILES_BY_CLIENT[index],
    });
  });
}

export function createPhotographerSample(): Sample {
  const random = createRandom(7);
  const profileValues = { isCaliforniaResident: true };
  const paymentDates = ['2026-04-15', '2026-06-15', '2026-09-15'];
  return {
    preferences: {
      selectedYear: 2026,
      entitlement: PAID_ENTITLEMENT,
      ownerName: 'Maya Lindqvist',
      businessName: 'Lindqvist Photography',
    },
    records: {
      profile: [createProfile(2025, profileValues), createProfile(2026, profileValues)],
      clients: CLIENTS,
      payers: PAYERS,
      expenses: [
        ...createExpenses(random, 2025, 70),
        ...createExpenses(random, 2026, 95),
        buildExpense({
          date: '2026-12-30',
          payee: 'Blue Bottle Coffee',
          categoryId: 'meals',
          amountCents: 1450,
          clientId: 'acme',
          receiptId: 'sample-receipt',
          source: 'scan',
        }),
        buildExpense({ date: '2026-12-29', payee: 'Home Depot', amountCents: 8412, note: 'Backdrop frame' }),
        buildExpense({ date: '2026-12-28', payee: 'B&H Photo', amountCents: -3299 }),
        buildExpense({
          date: '2026-08-14',
          payee: 'Oracle Park',
          categoryId: 'entertainment',
          amountCents: 24_000,
          clientId: 'lumen',
        }),
        buildExpense({ date: '2026-02-03', payee: 'Hiscox', categoryId: 'insurance', amountCents: 54_000 }),
        buildExpense({ date: '2027-01-05', payee: 'Staples', categoryId: 'office', amountCents: 3120 }),
      ],
      income: [
        ...createIncome(random, 2025, 36),
        ...createIncome(random, 2026, 44),
        buildIncome({
          date: '2026-12-30',
          payerId: PAYERS[1]!.id,
          clientId: 'brightwater',
          amountCents: 240_000,
          note: 'Website photos',
        }),
        buildIncome({ date: '2026-05-09', payerId: PAYERS[5]!.id, amountCents: 85_000, note: 'Menu photos' }),
        buildIncome({
          date: '2027-01-08',
          payerId: PAYERS[0]!.id,
          clientId: 'acme',
          amountCents: 320_000,
          note: 'Catalog shoot',
        }),
      ],
      trips: [
        ...createTrips(random, 2025, 96),
        ...createTrips(random, 2026, 128),
        buildTrip({ date: '2026-12-30', miles: 18.4, purpose: 'Photo shoot', clientId: 'acme' }),
        buildTrip({
          date: '2026-11-12',
          fromLabel: 'Acme Studio',
          toLabel: 'Print lab',
          miles: 6,
          purpose: '',
        }),
      ],
      drafts: [
        buildDraft({
          kind: 'expense',
          source: 'voice',
          sourceText: 'Starbucks 6.45 client coffee',
          payload: createExpensePayload('2027-01-11', {
            payee: 'Starbucks',
            amountCents: 645,
            categoryId: 'meals',
          }),
        }),
        buildDraft({
          kind: 'trip',
          source: 'reverse',
          payload: createTripPayload('2027-01-10', {
            fromLabel: 'Acme Studio',
            toLabel: 'Home',
            miles: 18.4,
            purpose: 'Photo shoot',
          }),
        }),
        buildDraft({
          kind: 'expense',
          source: 'csv',
          isPossibleDuplicate: true,
          payload: createExpensePayload('2026-12-29', {
            payee: 'Home Depot',
            amountCents: 8412,
            categoryId: 'supplies',
          }),
        }),
      ],
      templates: [
        {
          id: 'adobe',
          name: 'Creative Cloud',
          kind: 'expense',
          frequency: 'monthly',
          anchorDate: '2025-01-28',
          nextDate: '2027-01-28',
          isActive: true,
          payload: createExpensePayload('2025-01-28', {
            payee: 'Adobe',
            amountCents: 6999,
            categoryId: 'software',
          }),
        },
      ],
      assets: [
        buildAsset({ name: 'Sony camera body', costCents: 649_800, placedInService: '2025-04-10' }),
        buildAsset({
          name: 'MacBook Pro',
          costCents: 329_900,
          placedInService: '2026-03-18',
          method: 'S179',
          businessUsePct: 90,
          s179Cents: 296_910,
        }),
      ],
      homeOffice: [{ id: '2026', squareFeet: 140, monthCount: 12 }],
      payments: paymentDates.flatMap((date, index) => [
        buildPayment({ date, quarter: (index + 1) as Quarter, amountCents: 340_000 }),
        ...(index < 2
          ? [
              buildPayment({
                date,
                quarter: (index + 1) as Quarter,
                jurisdiction: 'california',
                amountCents: [50_000, 65_000][index],
              }),
            ]
          : []),
      ]),
    },
  };
}
