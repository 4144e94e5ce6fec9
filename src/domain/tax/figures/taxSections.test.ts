import * as fc from 'fast-check';

import { getDisplayedAmount } from './figure';
import { listTaxSections } from './taxSections';
import { buildAsset, buildExpense, buildIncome, buildTrip } from '../../../../dev/sampleBooks/builders';
import { createBooks } from '../../ledger/books';
import { BUILT_IN_CATEGORIES } from '../../ledger/categories';
import { createProfile } from '../../ledger/profile';
import { sumBy } from '../../money';
import { FILING_STATUSES } from '../rates/types';
import { getYearEstimate } from '../yearEstimate';

const dates = fc.constantFrom('2026-01-15', '2026-06-30', '2026-07-01');
const amounts = (maxCents) => fc.integer({ min: 0, max: maxCents });

const sectionLists = fc
  .record({
    today: fc.constantFrom('2026-09-01', '2027-01-11'),
    profile: fc.record({
      filingStatus: fc.constantFrom(...FILING_STATUSES),
      isCaliforniaResident: fc.boolean(),
      isTippedOccupation: fc.boolean(),
      isSpecifiedServiceBusiness: fc.boolean(),
      vehicleMethod: fc.constantFrom('standardMileage', 'actualCosts'),
      qualifyingChildCount: fc.integer({ min: 0, max: 3 }),
      w2WagesCents: amounts(20_000_000),
      healthInsuranceCents: amounts(2_000_000),
      expectedProfitCents: fc.option(amounts(20_000_000)),
    }),
    income: fc.array(
      fc.record({ date: dates, amountCents: amounts(15_000_000), tipsCents: amounts(2_000_000) }),
      { maxLength: 4 },
    ),
    expenses: fc.array(
      fc.record({
        date: dates,
        amountCents: fc.integer({ min: -10_000, max: 500_000 }),
        categoryId: fc.constantFrom(...BUILT_IN_CATEGORIES.map((category) => category.id)),
        businessUsePct: fc.integer({ min: 0, max: 100 }),
      }),
    ),
    trips: fc.array(
      fc.record({ date: dates, miles: fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10) }),
    ),
    assetCostCents: amounts(5_000_000),
    office: fc.record({
      squareFeet: fc.integer({ min: 0, max: 300 }),
      monthCount: fc.integer({ min: 1, max: 12 }),
    }),
  })
  .map(({ today, profile, income, expenses, trips, assetCostCents, office }) => {
    const books = createBooks({
      profile: [createProfile(2026, profile)],
      income: income.map((values) => buildIncome(values)),
      expenses: expenses.map((values) => buildExpense(values)),
      trips: trips.map((values) => buildTrip(values)),
      assets: [buildAsset({ costCents: assetCostCents, method: 'S179', s179Cents: assetCostCents })],
      homeOffice: [{ id: '2026', ...office }],
    });
    const yearEstimate = getYearEstimate(books, 2026, today);
    return listTaxSections(yearEstimate, yearEstimate.fullYear);
  });

const listFigures = (sections) => sections.flatMap((section) => section.figures);

test('each figure equals the sum of its steps', () => {
  // The first step of these two is the base that the tax applies to, and the other two are floored at zero.
  const baseStepCounts = { 'Self-employment tax': 1, 'Additional Medicare Tax': 1 };
  const flooredLabels = ['Taxable income', 'California taxable income'];
  fc.assert(
    fc.property(sectionLists, (sections) => {
      for (const { label, steps, amountCents } of listFigures(sections)) {
        const sumCents = sumBy(steps.slice(baseStepCounts[label] ?? 0), (step) => step.amountCents);
        expect([label, flooredLabels.includes(label) ? Math.max(0, sumCents) : sumCents]).toEqual([
          label,
          amountCents,
        ]);
      }
    }),
  );
});

test('net profit is the sum of the Schedule C lines as displayed', () => {
  fc.assert(
    fc.property(sectionLists, ([{ figures }]) => {
      expect(sumBy(figures.slice(0, -1), getDisplayedAmount)).toBe(figures.at(-1).amountCents);
    }),
  );
});

test('every figure cites a source', () => {
  fc.assert(
    fc.property(sectionLists, (sections) => {
      expect(listFigures(sections).filter((figure) => figure.sources.length === 0)).toEqual([]);
    }),
  );
});
