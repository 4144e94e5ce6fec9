import { markProvisional } from './provisional';
import type { YearRates } from './types';
import { RATES_2026 } from './year2026';

const CALIFORNIA_PROVISIONAL_REASON =
  'California publishes its 2027 amounts in the second half of 2027. Form 540-ES has you estimate with the previous year’s, so these are the 2026 amounts.';

export const RATES_2027: YearRates = {
  year: 2027,
  federal: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 10], [12800, 12], [52025, 22], [109125, 24], [208325, 32], [264550, 35], [661375, 37]],
        married_filing_jointly: [[0, 10], [25600, 12], [104050, 22], [218250, 24], [416650, 32], [529100, 35], [793650, 37]],
        married_filing_separately: [[0, 10], [12800, 12], [52025, 22], [109125, 24], [208325, 32], [264550, 35], [396825, 37]],
        head_of_household: [[0, 10], [18250, 12], [69650, 22], [109100, 24], [208300, 32], [264550, 35], [661350, 37]],
        qualifying_surviving_spouse: [[0, 10], [25600, 12], [104050, 22], [218250, 24], [416650, 32], [529100, 35], [793650, 37]],
      },
      source: {
        title: '2027 federal tax brackets',
        citation: 'Rev. Proc. 2026-35, section 3.01; Internal Revenue Code §1(j)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 16600,
        married_filing_jointly: 33200,
        married_filing_separately: 16600,
        head_of_household: 24925,
        qualifying_surviving_spouse: 33200,
      },
      source: {
        title: '2027 standard deduction',
        citation: 'Rev. Proc. 2026-35, section 3.15(1); Internal Revenue Code §63(c)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    socialSecurityWageBase: {
      value: 192300,
      source: {
        title: '2027 Social Security wage base',
        citation:
          'SSA contribution and benefit base, 42 U.S.C. 430; Internal Revenue Code §1402(b)(1); 91 FR 67380 (document 2026-21796)',
        url: 'https://www.federalregister.gov/d/2026-21796',
      },
    },
    qbiThreshold: {
      value: {
        single: 208300,
        married_filing_jointly: 416600,
        married_filing_separately: 208325,
        head_of_household: 208300,
        qualifying_surviving_spouse: 208300,
      },
      source: {
        title: '2027 QBI threshold',
        citation: 'Rev. Proc. 2026-35, section 3.28(1); Internal Revenue Code §199A(e)(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    qbiPhaseInRange: {
      value: {
        single: 75000,
        married_filing_jointly: 150000,
        married_filing_separately: 75000,
        head_of_household: 75000,
        qualifying_surviving_spouse: 75000,
      },
      source: {
        title: '2027 QBI phase-in range',
        citation:
          'Internal Revenue Code §199A(b)(3)(B) and (d)(3) as amended by Pub. L. 119-21, section 70105',
        url: 'https://uscode.house.gov/us/usc/t26/s199A/',
      },
    },
    qbiMinimum: {
      value: { deduction: 415, minimumActiveQbi: 1030 },
      source: {
        title: '2027 minimum QBI deduction',
        citation: 'Rev. Proc. 2026-35, section 3.28(2); Internal Revenue Code §199A(i)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    section179: {
      value: { dollarLimit: 2640000, phaseOutThreshold: 4230000 },
      source: {
        title: '2027 Section 179 limit',
        citation: 'Rev. Proc. 2026-35, section 3.26; Internal Revenue Code §179(b)(1)-(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    childTaxCredit: {
      value: 2300,
      source: {
        title: '2027 child tax credit',
        citation: 'Internal Revenue Code §24(h); Rev. Proc. 2026-35, section 3.05',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    dueDates: {
      value: ['2027-04-15', '2027-06-15', '2027-09-15', '2028-01-18'],
      source: {
        title: '2027 federal due dates',
        citation: 'Internal Revenue Code §6654(c)(2) and 7503',
        url: 'https://uscode.house.gov/us/usc/t26/s6654/',
      },
    },
    form1099Threshold: {
      value: 2100,
      source: {
        title: '2027 Form 1099-NEC threshold',
        citation: 'Rev. Proc. 2026-35, section 3.52; Internal Revenue Code §6041(h) and 6041A(a)(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-26-35.pdf',
      },
    },
    // The 2027 form is not published.
    scheduleCLines: RATES_2026.federal.scheduleCLines,
  },
  california: {
    brackets: markProvisional(RATES_2026.california.brackets, CALIFORNIA_PROVISIONAL_REASON),
    standardDeduction: markProvisional(
      RATES_2026.california.standardDeduction,
      CALIFORNIA_PROVISIONAL_REASON,
    ),
    personalExemptionCredit: markProvisional(
      RATES_2026.california.personalExemptionCredit,
      CALIFORNIA_PROVISIONAL_REASON,
    ),
    dependentExemptionCredit: markProvisional(
      RATES_2026.california.dependentExemptionCredit,
      CALIFORNIA_PROVISIONAL_REASON,
    ),
    exemptionPhaseOutThreshold: markProvisional(
      RATES_2026.california.exemptionPhaseOutThreshold,
      CALIFORNIA_PROVISIONAL_REASON,
    ),
    dueDates: {
      value: ['2027-04-15', '2027-06-15', '2027-09-15', '2028-01-18'],
      source: {
        title: '2027 California due dates',
        citation:
          'Revenue and Taxation Code §19136(a), adopting Internal Revenue Code §6654(c)(2); Form 540-ES instructions, section D',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=19136.',
      },
    },
    llcAnnualTax: {
      value: { amount: 800, firstYearAmount: 400 },
      source: {
        title: '2027 LLC annual tax',
        citation:
          'Revenue and Taxation Code §17941(a) and 23153(d); Revenue and Taxation Code §17941(g)(2), added by SB 180 (Stats. 2026, ch. 85)',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17941.',
      },
    },
  },
};
