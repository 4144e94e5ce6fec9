import * as fc from 'fast-check';

import { estimateTax } from './estimateTax';
import { TAX_YEARS } from './rates';
import { FILING_STATUSES } from './rates/types';
import reference from './referenceCases.json';

const toCents = (dollars) => Math.round(dollars * 100);

function estimateForProfit(profitDollars, overrides = {}) {
  return estimateTax({
    taxYear: 2026,
    filingStatus: 'single',
    isCaliforniaResident: true,
    scheduleCNetProfitCents: toCents(profitDollars),
    ...overrides,
  });
}

test('every reference case agrees with the independent engines within a dollar', () => {
  const mismatches = reference.cases.flatMap(({ input, expected }) => {
    const facts = Object.fromEntries(reference.inputFields.map((field, index) => [field, input[index]]));
    const estimate = estimateTax({ ...facts, isCaliforniaResident: true });
    return reference.expectedFields
      .filter(
        (field, index) =>
          expected[index] !== null &&
          !(Math.abs(estimate[field] - expected[index]) <= reference.toleranceCents),
      )
      .map((field) => `${input.join(' ')}: ${field}`);
  });
  expect(reference.cases).toHaveLength(152);
  expect(mismatches).toEqual([]);
});

test('$54,415 of profit, single, in 2026', () => {
  expect(estimateForProfit(54_415)).toMatchObject({
    selfEmploymentTaxCents: 768_860,
    qbiDeductionCents: 689_414,
    federalIncomeTaxCents: 306_119,
    californiaTaxCents: 100_732,
  });
});

test('a year without a rate table is refused by name', () => {
  expect(() => estimateForProfit(1, { taxYear: 2023 })).toThrow('No rate table for year 2023');
});

describe('self-employment tax', () => {
  test('$433 of profit owes none', () => {
    expect(estimateForProfit(433).selfEmploymentTaxCents).toBe(0);
  });

  test('$434 of profit owes it on all net earnings', () => {
    expect(estimateForProfit(434).selfEmploymentTaxCents).toBe(6132);
  });

  test('Social Security stops at the wage base', () => {
    expect(estimateForProfit(600_000).worksheets.selfEmployment.socialSecurityCents).toBe(2_287_800);
  });

  test('the filer’s own wages use up the wage base', () => {
    const { worksheets } = estimateForProfit(50_000, { w2WagesCents: toCents(174_500) });
    expect(worksheets.selfEmployment.socialSecurityCents).toBe(124_000);
  });

  test('a spouse’s wages do not use up the wage base', () => {
    const overrides = { filingStatus: 'married_filing_jointly', spouseW2WagesCents: toCents(200_000) };
    expect(estimateForProfit(50_000, overrides).worksheets.selfEmployment.socialSecurityCents).toBe(572_570);
  });

  test('a single filer with $600,000 of profit owes $3,186.90 of Additional Medicare Tax', () => {
    expect(estimateForProfit(600_000).additionalMedicareTaxCents).toBe(318_690);
  });

  test('K-1 income that is not self-employment income owes none', () => {
    expect(estimateForProfit(0, { k1OtherIncomeCents: toCents(50_000) }).selfEmploymentTaxCents).toBe(0);
  });
});

test('a spouse’s wages are ignored unless the return is joint', () => {
  const overrides = { filingStatus: 'married_filing_separately', spouseW2WagesCents: toCents(90_000) };
  expect(estimateForProfit(0, overrides).adjustedGrossIncomeCents).toBe(0);
});

describe('the QBI deduction', () => {
  test('a service business above the 2026 phase-in range gets no minimum', () => {
    expect(estimateForProfit(400_000, { isSpecifiedServiceBusiness: true }).qbiDeductionCents).toBe(0);
  });

  test.each([
    [2025, 0],
    [2026, 40_000],
    [2027, 41_500],
  ])('another business above the range in %i gets %i cents', (taxYear, expectedCents) => {
    expect(estimateForProfit(400_000, { taxYear }).qbiDeductionCents).toBe(expectedCents);
  });

  test.each([
    [false, 1_000_000],
    [true, 500_000],
  ])(
    'halfway through the range, with service business %s, $100,000 gives %i cents',
    (isSpecifiedServiceBusiness, expectedCents) => {
      const overrides = {
        k1OtherIncomeCents: toCents(100_000),
        w2WagesCents: toCents(155_350),
        isSpecifiedServiceBusiness,
      };
      expect(estimateForProfit(0, overrides).qbiDeductionCents).toBe(expectedCents);
    },
  );
});

describe('health insurance and retirement', () => {
  const deductions = { healthInsuranceCents: toCents(8000), retirementCents: toCents(5000) };

  test('together they deduct at most profit minus half the self-employment tax', () => {
    expect(estimateForProfit(10_000, deductions).healthAndRetirementDeductionCents).toBe(929_352);
  });

  test('they leave self-employment tax unchanged', () => {
    expect(estimateForProfit(54_415, deductions).selfEmploymentTaxCents).toBe(768_860);
  });
});

describe('the tips deduction', () => {
  const estimateWithTips = (profitDollars, tipsDollars, overrides = {}) =>
    estimateForProfit(profitDollars, { qualifiedTipsCents: toCents(tipsDollars), ...overrides });

  test('it lowers federal income tax only', () => {
    expect(estimateWithTips(54_415, 10_000)).toMatchObject({
      federalIncomeTaxCents: 210_119,
      selfEmploymentTaxCents: 768_860,
      californiaTaxCents: 100_732,
    });
  });

  test('it stops at $25,000', () => {
    expect(estimateWithTips(80_000, 30_000).tipsDeductionCents).toBe(2_500_000);
  });

  test('it stops at profit minus half the self-employment tax', () => {
    expect(estimateWithTips(10_000, 12_000).tipsDeductionCents).toBe(929_352);
  });

  test('it loses $100 for each whole $1,000 of AGI over $150,000', () => {
    // AGI is $152,293.52.
    expect(estimateWithTips(10_000, 5000, { w2WagesCents: toCents(143_000) }).tipsDeductionCents).toBe(
      480_000,
    );
  });

  test.each([
    { taxYear: 2024 },
    { filingStatus: 'married_filing_separately' },
    { isSpecifiedServiceBusiness: true },
  ])('it is unavailable with %j', (overrides) => {
    expect(estimateWithTips(54_415, 10_000, overrides).tipsDeductionCents).toBe(0);
  });
});

describe('the child tax credit', () => {
  test('one child takes $2,200 off the federal tax', () => {
    expect(estimateForProfit(54_415, { qualifyingChildCount: 1 }).federalTaxCents).toBe(854_979);
  });

  test('it never reduces self-employment tax', () => {
    expect(estimateForProfit(54_415, { qualifyingChildCount: 3 }).federalTaxCents).toBe(768_860);
  });

  test('it loses $50 for any part of $1,000 over the threshold', () => {
    expect(
      estimateForProfit(0, { qualifyingChildCount: 1, w2WagesCents: toCents(200_001) }).childTaxCreditCents,
    ).toBe(215_000);
  });
});

describe('California', () => {
  test('a non-resident’s state tax is unknown, not zero', () => {
    expect(estimateForProfit(54_415, { isCaliforniaResident: false }).californiaTaxCents).toBeNull();
  });

  test('a dependent takes $491 off', () => {
    expect(estimateForProfit(54_415, { qualifyingChildCount: 1 }).californiaTaxCents).toBe(51_632);
  });

  test('the exemption credit loses $6 for any part of $2,500 over the threshold', () => {
    expect(
      estimateForProfit(0, { w2WagesCents: toCents(260_779) }).worksheets.california.exemptionCreditCents,
    ).toBe(15_200);
  });

  test('taxable income over $1,000,000 owes 1% more', () => {
    expect(
      estimateForProfit(0, { w2WagesCents: toCents(1_105_900) }).worksheets.california
        .behavioralHealthTaxCents,
    ).toBe(100_000);
  });

  test('a state adjustment leaves the federal tax unchanged', () => {
    expect(estimateForProfit(54_415, { californiaAdjustmentCents: toCents(1000) })).toMatchObject({
      federalTaxCents: 1_074_979,
      californiaTaxCents: 106_732,
    });
  });
});

describe('for any filer', () => {
  const inputs = fc.record({
    taxYear: fc.constantFrom(...TAX_YEARS),
    filingStatus: fc.constantFrom(...FILING_STATUSES),
    isCaliforniaResident: fc.boolean(),
    isSpecifiedServiceBusiness: fc.boolean(),
    scheduleCNetProfitCents: fc.integer({ min: 0, max: 150_000_000 }),
    w2WagesCents: fc.integer({ min: 0, max: 30_000_000 }),
    qualifyingChildCount: fc.integer({ min: 0, max: 4 }),
  });

  test('the tax is whole cents between zero and the income', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const { totalTaxCents } = estimateTax(input);
        expect(Number.isInteger(totalTaxCents)).toBe(true);
        expect(totalTaxCents).toBeGreaterThanOrEqual(0);
        expect(totalTaxCents).toBeLessThanOrEqual(input.scheduleCNetProfitCents + input.w2WagesCents);
      }),
    );
  });

  test('$5,000 more profit never lowers the tax', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const higher = estimateTax({
          ...input,
          scheduleCNetProfitCents: input.scheduleCNetProfitCents + 500_000,
        });
        expect(higher.totalTaxCents).toBeGreaterThanOrEqual(estimateTax(input).totalTaxCents);
      }),
    );
  });
});
