// California rules whose amounts are the same in every supported year.
import type { Source } from './types';

export const EXEMPTION_PHASE_OUT = {
  value: {
    reductionPerStepPerExemption: 6,
    stepSize: {
      single: 2500,
      married_filing_jointly: 2500,
      married_filing_separately: 1250,
      head_of_household: 2500,
      qualifying_surviving_spouse: 2500,
    },
    personalExemptionCount: {
      single: 1,
      married_filing_jointly: 2,
      married_filing_separately: 1,
      head_of_household: 1,
      qualifying_surviving_spouse: 2,
    },
  },
  source: {
    title: 'Exemption credit phase-out',
    citation: 'Revenue and Taxation Code §17054.1(a)',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17054.1.',
  },
} as const;

export const BEHAVIORAL_HEALTH_TAX = {
  value: { ratePercent: 1, taxableIncomeThreshold: 1000000 },
  source: {
    title: 'Behavioral Health Services Tax',
    citation: 'Revenue and Taxation Code §17043',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17043.',
  },
} as const;

export const CALIFORNIA_SECTION_179 = {
  value: { dollarLimit: 25000, phaseOutThreshold: 200000 },
  source: {
    title: 'California Section 179 limit',
    citation: 'Revenue and Taxation Code §17255(a)-(b); form FTB 3885A',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17255.',
  },
} as const;

export const CALIFORNIA_MEALS = {
  value: { entertainmentDeductiblePercent: 50 },
  source: {
    title: 'California meals and entertainment',
    citation: 'Revenue and Taxation Code §17201(c) and §17201.1(c)',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17201.1.',
  },
} as const;

export const CALIFORNIA_ESTIMATED_TAX = {
  value: {
    installmentPercents: [30, 40, 0, 30],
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
    priorYearSafeHarborCurrentAgiLimit: {
      single: 1000000,
      married_filing_jointly: 1000000,
      married_filing_separately: 500000,
      head_of_household: 1000000,
      qualifying_surviving_spouse: 1000000,
    },
    deMinimisAmount: {
      single: 500,
      married_filing_jointly: 500,
      married_filing_separately: 250,
      head_of_household: 500,
      qualifying_surviving_spouse: 500,
    },
  },
  source: {
    title: 'California estimated tax',
    citation:
      'Revenue and Taxation Code §19136(c)(2), 19136.1 and 19136.3; Form 540-ES instructions, sections B and C',
    url: 'https://www.ftb.ca.gov/forms/2026/2026-540-es-instructions.pdf',
  },
} as const;

export const LLC_FEE_TIERS = {
  value: [
    { totalIncomeAtLeast: 0, fee: 0 },
    { totalIncomeAtLeast: 250000, fee: 900 },
    { totalIncomeAtLeast: 500000, fee: 2500 },
    { totalIncomeAtLeast: 1000000, fee: 6000 },
    { totalIncomeAtLeast: 5000000, fee: 11790 },
  ],
  source: {
    title: 'California LLC fee',
    citation: 'Revenue and Taxation Code §17942(a)',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17942.',
  },
} as const;

export const CALIFORNIA_NO_BONUS_SOURCE: Source = {
  title: 'No bonus depreciation in California',
  citation: 'Revenue and Taxation Code §17250(a)(11)',
  url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17250.',
};

export const CALIFORNIA_NO_QBI_SOURCE: Source = {
  title: 'No QBI deduction in California',
  citation: 'Revenue and Taxation Code §17201.6',
  url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17201.6.',
};

export const LLC_TAX_ADD_BACK_SOURCE: Source = {
  title: 'LLC annual tax is not deductible in California',
  citation: 'Revenue and Taxation Code §17220(d)',
  url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17220.',
};
