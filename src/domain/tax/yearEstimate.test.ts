import { computeBusinessTax, computeSetAsidePercent } from './businessTax';
import { getYearEstimate } from './yearEstimate';
import { buildAsset, buildExpense, buildIncome, buildTrip } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';

function estimateYear(records, { today = '2027-01-11', ...profileValues } = {}) {
  const profile = [createProfile(2026, { isCaliforniaResident: true, ...profileValues })];
  return getYearEstimate(createBooks({ profile, ...records }), 2026, today);
}

const income = [buildIncome({ date: '2026-01-01', amountCents: 6_000_000, tipsCents: 1_000_000 })];

test('income, supplies, meals, fuel and 2,000 miles across the split give a profit of $54,415', () => {
  const expenses = [
    buildExpense({ categoryId: 'supplies', amountCents: 400_000 }),
    buildExpense({ categoryId: 'meals', amountCents: 20_000 }),
    buildExpense({ categoryId: 'fuel', amountCents: 30_000 }),
  ];
  const trips = ['2026-06-30', '2026-07-01'].map((date) => buildTrip({ date, miles: 1000 }));
  expect(estimateYear({ income, expenses, trips }).soFar.netProfitCents).toBe(5_441_500);
});

test('a year without rate tables has no estimate', () => {
  expect(getYearEstimate(createBooks(), 2023, '2027-01-11')).toBeNull();
});

test.each([
  [false, 0],
  [true, 1_000_000],
])('with tipped occupation %s, the tips deduction is %i cents', (isTippedOccupation, expectedCents) => {
  expect(estimateYear({ income }, { isTippedOccupation }).soFar.estimate.tipsDeductionCents).toBe(
    expectedCents,
  );
});

test('a K-1 of another year is not counted', () => {
  const k1 = [2025, 2026].map((year) => ({
    id: `${year}`,
    year,
    entityName: 'LP',
    ordinaryIncomeCents: year,
    isSelfEmploymentIncome: false,
  }));
  expect(estimateYear({ k1 }).soFar.estimate.adjustedGrossIncomeCents).toBe(2026);
});

describe('California adjustments', () => {
  test.each([
    ['meals', { entertainmentCents: 0, franchiseTaxCents: 0 }],
    ['entertainment', { entertainmentCents: -40_000, franchiseTaxCents: 0 }],
    ['llcAnnualTax', { entertainmentCents: 0, franchiseTaxCents: 80_000 }],
    ['llcFee', { entertainmentCents: 0, franchiseTaxCents: 0 }],
  ])('$800 of %s gives %j', (categoryId, expectedAdjustments) => {
    const expenses = [buildExpense({ categoryId, amountCents: 80_000 })];
    expect(estimateYear({ income, expenses }).soFar.californiaAdjustments).toMatchObject(expectedAdjustments);
  });
});

describe('the full-year projection', () => {
  const earlyIncome = [buildIncome({ date: '2026-01-01', amountCents: 1_000_000 })];

  test('it extends the daily rate since the first entry', () => {
    // 100 days have passed and 264 remain.
    expect(estimateYear({ income: earlyIncome }, { today: '2026-04-11' }).fullYear.netProfitCents).toBe(
      3_640_000,
    );
  });

  test('it spreads a short history over 30 days', () => {
    // 360 days remain.
    expect(estimateYear({ income: earlyIncome }, { today: '2026-01-05' }).fullYear.netProfitCents).toBe(
      13_000_000,
    );
  });

  test('it counts depreciation and the home office once', () => {
    const records = {
      income: earlyIncome,
      assets: [buildAsset({ costCents: 1_000_000 })],
      homeOffice: [{ id: '2026', squareFeet: 100, monthCount: 12 }],
    };
    expect(estimateYear(records, { today: '2026-04-11' }).fullYear.netProfitCents).toBe(3_390_000);
  });

  test('the expected profit replaces it', () => {
    expect(
      estimateYear({ income: earlyIncome }, { today: '2026-04-11', expectedProfitCents: 2_000_000 }).fullYear
        .netProfitCents,
    ).toBe(2_000_000);
  });

  test('an ended year ignores the expected profit', () => {
    expect(
      estimateYear({ income: earlyIncome }, { expectedProfitCents: 2_000_000 }).fullYear.netProfitCents,
    ).toBe(1_000_000);
  });
});

describe('the tax that the business adds', () => {
  test('it leaves out the tax on wages', () => {
    const { soFar } = estimateYear({}, { w2WagesCents: 5_000_000, isCaliforniaResident: false });
    expect(computeBusinessTax(soFar)).toMatchObject({ totalCents: 0, otherIncomeTaxCents: 382_000 });
  });

  test('the share to set aside is rounded up', () => {
    // $11,757.11 of tax on $54,415 is 21.6%.
    expect(
      computeSetAsidePercent(estimateYear({ income: [buildIncome({ amountCents: 5_441_500 })] }).fullYear),
    ).toBe(22);
  });
});
