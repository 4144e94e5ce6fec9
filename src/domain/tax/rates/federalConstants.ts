// Federal rules whose amounts are the same in every supported year.
import type { Source } from './types';

export const SELF_EMPLOYMENT_TAX = {
  value: {
    netEarningsPercent: 92.35,
    minimumNetEarnings: 400,
    socialSecurityRatePercent: 12.4,
    medicareRatePercent: 2.9,
    deductiblePercent: 50,
  },
  source: {
    title: 'Self-employment tax',
    citation: 'Internal Revenue Code §1401, §1402 and §164(f); Schedule SE',
    url: 'https://uscode.house.gov/us/usc/t26/s1401/',
  },
} as const;

export const ADDITIONAL_MEDICARE_TAX = {
  value: {
    ratePercent: 0.9,
    threshold: {
      single: 200000,
      married_filing_jointly: 250000,
      married_filing_separately: 125000,
      head_of_household: 200000,
      qualifying_surviving_spouse: 200000,
    },
  },
  source: {
    title: 'Additional Medicare Tax',
    citation: 'Internal Revenue Code §1401(b)(2); Form 8959',
    url: 'https://uscode.house.gov/us/usc/t26/s1401/',
  },
} as const;

export const QBI_DEDUCTION = {
  value: { deductionPercent: 20, taxableIncomeLimitPercent: 20 },
  source: {
    title: 'Qualified business income deduction',
    citation: 'Internal Revenue Code §199A(a) and (b)(2); Form 8995-A',
    url: 'https://uscode.house.gov/us/usc/t26/s199A/',
  },
} as const;

export const FEDERAL_ESTIMATED_TAX = {
  value: {
    installmentPercents: [25, 25, 25, 25],
    currentYearPercent: 90,
    priorYearPercent: 100,
    highIncomePriorYearPercent: 110,
    highIncomePriorYearAgiThreshold: {
      single: 150000,
      married_filing_jointly: 150000,
      married_filing_separately: 75000,
      head_of_household: 150000,
      qualifying_surviving_spouse: 150000,
    },
    deMinimisAmount: 1000,
  },
  source: {
    title: 'Federal estimated tax',
    citation: 'Internal Revenue Code §6654(d)(1) and (e)(1)',
    url: 'https://uscode.house.gov/us/usc/t26/s6654/',
  },
} as const;

export const FEDERAL_MEALS = {
  value: { mealsDeductiblePercent: 50, entertainmentDeductiblePercent: 0 },
  source: {
    title: 'Meals and entertainment',
    citation: 'Internal Revenue Code §274(a)(1), (b)(1), (n)(1) and (n)(3)',
    url: 'https://uscode.house.gov/us/usc/t26/s274/',
  },
} as const;

export const SIMPLIFIED_HOME_OFFICE = {
  value: { ratePerSquareFoot: 5, maximumSquareFeet: 300, minimumDaysPerMonth: 15 },
  source: {
    title: 'Simplified home office method',
    citation: 'Rev. Proc. 2013-13, section 4; Publication 587',
    url: 'https://www.irs.gov/pub/irs-drop/rp-13-13.pdf',
  },
} as const;

export const DEPRECIATION_TESTS = {
  value: { section179BusinessUsePercentMustExceed: 50, midQuarterFourthQuarterPercentMustExceed: 40 },
  source: {
    title: 'Depreciation conventions and business use',
    citation: 'Internal Revenue Code §168(d)(3) and 280F(b); Publication 946, chapters 2, 4 and 5',
    url: 'https://www.irs.gov/publications/p946',
  },
} as const;

export const CHILD_CREDIT_PHASE_OUT = {
  value: {
    threshold: {
      single: 200000,
      married_filing_jointly: 400000,
      married_filing_separately: 200000,
      head_of_household: 200000,
      qualifying_surviving_spouse: 200000,
    },
    reductionPerStep: 50,
    stepSize: 1000,
  },
  source: {
    title: 'Child tax credit phase-out',
    citation: 'Internal Revenue Code §24(b)(1) and (h)(3)',
    url: 'https://uscode.house.gov/us/usc/t26/s24/',
  },
} as const;

/** A null threshold marks a filing status that cannot take the deduction. */
export const TIPS_DEDUCTION = {
  value: {
    firstTaxYear: 2025,
    lastTaxYear: 2028,
    limitPerReturn: 25000,
    phaseOutThreshold: {
      single: 150000,
      married_filing_jointly: 300000,
      married_filing_separately: null,
      head_of_household: 150000,
      qualifying_surviving_spouse: 150000,
    },
    reductionPerStep: 100,
    stepSize: 1000,
  },
  source: {
    title: 'Deduction for tips',
    citation: 'Internal Revenue Code §224; Schedule 1-A, Part II',
    url: 'https://uscode.house.gov/us/usc/t26/s224/',
  },
} as const;

export const VEHICLE_METHOD_SOURCE: Source = {
  title: 'Car expenses',
  citation: 'Rev. Proc. 2019-46; Publication 463',
  url: 'https://www.irs.gov/publications/p463',
};

export const ADJUSTED_GROSS_INCOME_SOURCE: Source = {
  title: 'Adjusted gross income',
  citation: 'Internal Revenue Code §62',
  url: 'https://uscode.house.gov/us/usc/t26/s62/',
};

export const TAXABLE_INCOME_SOURCE: Source = {
  title: 'Taxable income',
  citation: 'Internal Revenue Code §63(b)',
  url: 'https://uscode.house.gov/us/usc/t26/s63/',
};
