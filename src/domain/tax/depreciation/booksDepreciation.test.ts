import * as fc from 'fast-check';

import { buildAsset, buildExpense, buildIncome } from '../../../../dev/sampleBooks/builders';
import { addDaysToDate } from '../../dates';
import { createBooks } from '../../ledger/books';
import { createProfile } from '../../ledger/profile';
import { sumBy } from '../../money';
import { describeAssetYear } from '../figures/assetFigures';
import { RECOVERY_YEARS } from '../rates/types';
import { getYearEstimate } from '../yearEstimate';

const AFTER_ALL_YEARS = '2028-02-01';

function computeReturn(assets, { year = 2026, profile, incomeCents = 50_000_000, ...records } = {}) {
  const books = createBooks({
    assets: assets.map(buildAsset),
    profile: [createProfile(2026, { isCaliforniaResident: true, ...profile })],
    income: [
      buildIncome({ amountCents: incomeCents }),
      buildIncome({ date: '2027-01-05', amountCents: 50_000_000 }),
    ],
    ...records,
  });
  return getYearEstimate(books, year, AFTER_ALL_YEARS).fullYear;
}

function listDollars(schedule) {
  return schedule.years.map((row) => row.totalCents / 100);
}

function listFederalDollars(assets, options) {
  return computeReturn(assets, options).depreciation.federal.map(listDollars);
}

function electAll(costCents, values = {}) {
  return { costCents, method: 'S179', s179Cents: costCents, ...values };
}

describe('MACRS and straight line', () => {
  test('$10,000 of 5-year MACRS at 80% business use gives $1,600, then $2,560', () => {
    expect(listFederalDollars([{ businessUsePct: 80 }])).toEqual([[1600, 2560, 1536, 921.6, 921.6, 460.8]]);
  });

  test('bought in November as the year’s only asset, it gives $400 in year 1', () => {
    expect(listFederalDollars([{ businessUsePct: 80, placedInService: '2026-11-10' }])[0][0]).toBe(400);
  });

  test.each([
    [400_000, [1200, 800]],
    [400_100, [2100, 200.05]],
  ])('beside $6,000 from March, %i cents in October gives first years of %j', (costCents, expected) => {
    const assets = [{ costCents: 600_000 }, { costCents, placedInService: '2026-10-01' }];

    expect(listFederalDollars(assets).map((amounts) => amounts[0])).toEqual(expected);
  });

  test('the mid-quarter test uses the basis that is left after Section 179', () => {
    const assets = [{}, electAll(2_000_000, { placedInService: '2026-12-01' })];

    expect(listFederalDollars(assets)[0][0]).toBe(2000);
  });

  test.each([
    ['2026-03-02', [1000, 2000, 2000, 2000, 2000, 1000]],
    ['2026-11-10', [250, 2000, 2000, 2000, 2000, 1750]],
  ])('straight line from %s gives %j', (placedInService, expected) => {
    expect(listFederalDollars([{ method: 'SL', placedInService }])).toEqual([expected]);
  });
});

describe('retirement', () => {
  test.each([
    ['2026-03-02', '2028-01-05', [2000, 3200, 960]],
    ['2026-11-10', '2027-02-01', [500, 475]],
    ['2026-11-10', '2027-12-31', [500, 3325]],
    ['2026-03-02', '2031-08-01', [2000, 3200, 1920, 1152, 1152, 576]],
    ['2026-03-02', '2040-01-01', [2000, 3200, 1920, 1152, 1152, 576]],
  ])('in service %s and retired %s gives %j', (placedInService, retiredOn, expected) => {
    expect(listFederalDollars([{ placedInService, retiredOn }])).toEqual([expected]);
  });

  test('an asset retired in its first year gets nothing and does not affect the convention', () => {
    const assets = [{}, { placedInService: '2026-10-01', retiredOn: '2026-12-01' }];

    expect(listFederalDollars(assets).map((amounts) => amounts[0])).toEqual([2000]);
  });

  test('retirement ends a Section 179 carryover', () => {
    const assets = [electAll(500_000, { retiredOn: '2027-06-01' })];

    expect(listFederalDollars(assets, { incomeCents: 200_000 })).toEqual([[2000]]);
  });
});

describe('Section 179', () => {
  test('the basis that is not elected follows MACRS', () => {
    expect(listFederalDollars([{ method: 'S179', s179Cents: 400_000 }])[0].slice(0, 2)).toEqual([5200, 1920]);
  });

  test('a stored election at exactly 50% business use is ignored', () => {
    expect(listFederalDollars([{ method: 'S179', s179Cents: 500_000, businessUsePct: 50 }])[0][0]).toBe(1000);
  });

  test('the amount above business income carries over', () => {
    const options = { incomeCents: 200_000 };

    expect(computeReturn([electAll(500_000)], options).netProfitCents).toBe(0);
    expect(computeReturn([electAll(500_000)], { ...options, year: 2027 }).depreciationCents).toBe(300_000);
  });

  test('other depreciation reduces the income limit', () => {
    expect(computeReturn([{}, electAll(500_000)], { incomeCents: 300_000 }).depreciationCents).toBe(300_000);
  });

  test('wages raise the income limit, so Schedule C can show a loss', () => {
    const options = { incomeCents: 200_000, profile: { w2WagesCents: 100_000 } };

    expect(computeReturn([electAll(500_000)], options).netProfitCents).toBe(-100_000);
  });

  test('the oldest election is deducted first', () => {
    const assets = [electAll(300_000, { placedInService: '2026-05-01' }), electAll(200_000)];

    expect(listFederalDollars(assets, { incomeCents: 250_000 })).toEqual([[2000], [500, 2500]]);
  });
});

describe('a laptop expensed in 2025', () => {
  const assets = [electAll(300_000, { placedInService: '2025-06-01' })];

  test('deducts nothing in 2026, in books that start in 2026', () => {
    expect(computeReturn(assets).depreciationCents).toBe(0);
  });

  test('is fully used in 2025, also when that year is shown', () => {
    expect(computeReturn(assets, { year: 2025 }).depreciation.federal[0].years).toMatchObject([
      { year: 2025, totalCents: 300_000, carryoverCents: 0 },
    ]);
  });

  test('does not carry over because of a stray entry from December 2025', () => {
    expect(
      computeReturn(assets, { expenses: [buildExpense({ date: '2025-12-30' })] }).depreciationCents,
    ).toBe(0);
  });

  test.each([
    [true, 300_000],
    [false, 0],
  ])('after 2025 books with no income and the answer %s, deducts %i cents', (answer, expectedCents) => {
    const options = {
      expenses: [buildExpense({ date: '2025-12-30' })],
      profile: { arePriorYearBooksComplete: answer },
    };

    expect(computeReturn(assets, options).depreciationCents).toBe(expectedCents);
  });
});

describe('California', () => {
  test('$40,000 fully expensed federally adds $12,000 in year 1 and subtracts $4,800 in year 2', () => {
    const adjustments = [2026, 2027].map(
      (year) => computeReturn([electAll(4_000_000)], { year }).californiaAdjustments.depreciationCents,
    );

    expect(adjustments).toEqual([1_200_000, -480_000]);
  });

  test.each([
    [21_000_000, 'single', 1_500_000],
    [22_500_000, 'single', 0],
    [4_000_000, 'married_filing_separately', 1_250_000],
  ])('a cost of %i cents, filing %s, elects %i cents', (costCents, filingStatus, electedCents) => {
    const { california } = computeReturn([electAll(costCents)], { profile: { filingStatus } }).depreciation;

    expect(california[0].electedCents).toBe(electedCents);
  });

  test('has its own mid-quarter test', () => {
    const assets = [{ costCents: 100_000 }, electAll(4_000_000, { placedInService: '2026-12-01' })];
    const { federal, california } = computeReturn(assets).depreciation;

    expect([federal[0].convention, california[0].convention]).toEqual(['halfYear', 'midQuarterQ1']);
  });

  test('allows no bonus depreciation', () => {
    const taxReturn = computeReturn([{}], { profile: { usesBonusDepreciation: true } });

    expect(taxReturn).toMatchObject({
      depreciationCents: 1_000_000,
      californiaAdjustments: { depreciationCents: 800_000 },
    });
  });
});

describe('bonus depreciation', () => {
  test.each([
    ['2025-01-19', 5200],
    ['2025-01-20', 10_000],
  ])('placed in service %s, the first year is $%i', (placedInService, expected) => {
    const books = createBooks({
      assets: [buildAsset({ placedInService })],
      profile: [createProfile(2025, { usesBonusDepreciation: true })],
    });

    expect(getYearEstimate(books, 2025, AFTER_ALL_YEARS).fullYear.depreciationCents).toBe(expected * 100);
  });

  test('applies only to the year of its switch', () => {
    const options = { profile: { usesBonusDepreciation: true } };

    expect(listFederalDollars([{ placedInService: '2027-03-01' }], options)[0][0]).toBe(2000);
  });
});

describe('properties', () => {
  const assetLists = fc.array(
    fc.record({
      costCents: fc.integer({ min: 1, max: 9_000_000 }),
      placedInService: fc.nat(1400).map((dayCount) => addDaysToDate('2024-01-01', dayCount)),
      method: fc.constantFrom('MACRS', 'SL', 'S179'),
      lifeYears: fc.constantFrom(...RECOVERY_YEARS),
      businessUsePct: fc.integer({ min: 0, max: 100 }),
      s179Cents: fc.nat(9_000_000),
    }),
    { minLength: 1, maxLength: 5 },
  );
  const profiles = fc.record({
    usesBonusDepreciation: fc.boolean(),
    filingStatus: fc.constantFrom('single', 'married_filing_separately'),
  });

  test('a kept asset’s lifetime depreciation equals its business basis in both systems', () => {
    fc.assert(
      fc.property(assetLists, profiles, fc.nat(9_000_000), (assets, profile, incomeCents) => {
        const { federal, california } = computeReturn(assets, { profile, incomeCents }).depreciation;
        expect([federal.length, california.length]).toEqual([assets.length, assets.length]);
        for (const { asset, years } of [...federal, ...california]) {
          const basisCents = Math.round((asset.costCents * asset.businessUsePct) / 100);
          expect(sumBy(years, (row) => row.totalCents)).toBe(basisCents);
        }
      }),
    );
  });

  test('each year’s steps sum to its deduction', () => {
    fc.assert(
      fc.property(assetLists, profiles, (assets, profile) => {
        for (const schedule of computeReturn(assets, { profile }).depreciation.federal) {
          const { steps, amountCents } = describeAssetYear(schedule, 'federal', 2026);
          expect(sumBy(steps, (step) => step.amountCents)).toBe(amountCents);
        }
      }),
    );
  });
});
