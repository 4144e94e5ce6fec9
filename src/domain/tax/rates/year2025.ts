import type { YearRates } from './types';

export const RATES_2025: YearRates = {
  year: 2025,
  federal: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 10], [11925, 12], [48475, 22], [103350, 24], [197300, 32], [250525, 35], [626350, 37]],
        married_filing_jointly: [[0, 10], [23850, 12], [96950, 22], [206700, 24], [394600, 32], [501050, 35], [751600, 37]],
        married_filing_separately: [[0, 10], [11925, 12], [48475, 22], [103350, 24], [197300, 32], [250525, 35], [375800, 37]],
        head_of_household: [[0, 10], [17000, 12], [64850, 22], [103350, 24], [197300, 32], [250500, 35], [626350, 37]],
        qualifying_surviving_spouse: [[0, 10], [23850, 12], [96950, 22], [206700, 24], [394600, 32], [501050, 35], [751600, 37]],
      },
      source: {
        title: '2025 federal tax brackets',
        citation: 'Rev. Proc. 2024-40; Internal Revenue Code §1(j)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-24-40.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 15750,
        married_filing_jointly: 31500,
        married_filing_separately: 15750,
        head_of_household: 23625,
        qualifying_surviving_spouse: 31500,
      },
      source: {
        title: '2025 standard deduction',
        citation:
          'Internal Revenue Code §63(c)(7) as amended by Pub. L. 119-21; Rev. Proc. 2025-32, section 3.01',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    socialSecurityWageBase: {
      value: 176100,
      source: {
        title: '2025 Social Security wage base',
        citation: 'SSA contribution and benefit base, 42 U.S.C. 430; Internal Revenue Code §1402(b)(1)',
        url: 'https://www.ssa.gov/oact/cola/cbb.html',
      },
    },
    qbiThreshold: {
      value: {
        single: 197300,
        married_filing_jointly: 394600,
        married_filing_separately: 197300,
        head_of_household: 197300,
        qualifying_surviving_spouse: 197300,
      },
      source: {
        title: '2025 QBI threshold',
        citation: 'Rev. Proc. 2024-40; Internal Revenue Code §199A(e)(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-24-40.pdf',
      },
    },
    qbiPhaseInRange: {
      value: {
        single: 50000,
        married_filing_jointly: 100000,
        married_filing_separately: 50000,
        head_of_household: 50000,
        qualifying_surviving_spouse: 50000,
      },
      source: {
        title: '2025 QBI phase-in range',
        citation: 'Internal Revenue Code §199A(b)(3)(B) and (d)(3)',
        url: 'https://uscode.house.gov/us/usc/t26/s199A/',
      },
    },
    qbiMinimum: null,
    section179: {
      value: { dollarLimit: 2500000, phaseOutThreshold: 4000000 },
      source: {
        title: '2025 Section 179 limit',
        citation: 'Rev. Proc. 2025-32, section 3.02; Internal Revenue Code §179(b)(1)-(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    childTaxCredit: {
      value: 2200,
      source: {
        title: '2025 child tax credit',
        citation: 'Internal Revenue Code §24(h) as amended by Pub. L. 119-21; Rev. Proc. 2024-40',
        url: 'https://uscode.house.gov/us/usc/t26/s24/',
      },
    },
    dueDates: {
      value: ['2025-04-15', '2025-06-16', '2025-09-15', '2026-01-15'],
      source: {
        title: '2025 federal due dates',
        citation: 'Internal Revenue Code §6654(c)(2) and 7503',
        url: 'https://uscode.house.gov/us/usc/t26/s6654/',
      },
    },
    form1099Threshold: {
      value: 600,
      source: {
        title: '2025 Form 1099-NEC threshold',
        citation: 'Internal Revenue Code §6041(a) and 6041A(a)(2) before Pub. L. 119-21, section 70433',
        url: 'https://uscode.house.gov/us/usc/t26/s6041/',
      },
    },
    scheduleCLines: {
      value: { otherExpenses: '27b', vehicleLoanInterest: '16b', otherInterest: '16b' },
      source: {
        title: 'Profit or loss from business',
        citation: 'Schedule C (Form 1040) 2025',
        url: 'https://www.irs.gov/pub/irs-pdf/f1040sc.pdf',
      },
    },
  },
  california: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 1], [11079, 2], [26264, 4], [41452, 6], [57542, 8], [72724, 9.3], [371479, 10.3], [445771, 11.3], [742953, 12.3]],
        married_filing_jointly: [[0, 1], [22158, 2], [52528, 4], [82904, 6], [115084, 8], [145448, 9.3], [742958, 10.3], [891542, 11.3], [1485906, 12.3]],
        married_filing_separately: [[0, 1], [11079, 2], [26264, 4], [41452, 6], [57542, 8], [72724, 9.3], [371479, 10.3], [445771, 11.3], [742953, 12.3]],
        head_of_household: [[0, 1], [22173, 2], [52530, 4], [67716, 6], [83805, 8], [98990, 9.3], [505208, 10.3], [606251, 11.3], [1010417, 12.3]],
        qualifying_surviving_spouse: [[0, 1], [22158, 2], [52528, 4], [82904, 6], [115084, 8], [145448, 9.3], [742958, 10.3], [891542, 11.3], [1485906, 12.3]],
      },
      source: {
        title: '2025 California tax brackets',
        citation: 'FTB 2025 California Tax Rate Schedules X, Y and Z; Revenue and Taxation Code §17041',
        url: 'https://www.ftb.ca.gov/forms/2025/2025-540-tax-rate-schedules.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 5706,
        married_filing_jointly: 11412,
        married_filing_separately: 5706,
        head_of_household: 11412,
        qualifying_surviving_spouse: 11412,
      },
      source: {
        title: '2025 California standard deduction',
        citation: 'FTB 2025 Form 540; Revenue and Taxation Code §17073.5',
        url: 'https://www.ftb.ca.gov/forms/2025/2025-540.pdf',
      },
    },
    personalExemptionCredit: {
      value: 153,
      source: {
        title: '2025 personal exemption credit',
        citation: 'FTB 2025 Form 540; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/forms/2025/2025-540.pdf',
      },
    },
    dependentExemptionCredit: {
      value: 475,
      source: {
        title: '2025 dependent exemption credit',
        citation: 'FTB 2025 Form 540; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/forms/2025/2025-540.pdf',
      },
    },
    exemptionPhaseOutThreshold: {
      value: {
        single: 252203,
        married_filing_jointly: 504411,
        married_filing_separately: 252203,
        head_of_household: 378310,
        qualifying_surviving_spouse: 504411,
      },
      source: {
        title: '2025 exemption credit phase-out',
        citation: 'FTB 2025 Form 540 instructions, line 32; Revenue and Taxation Code §17054.1',
        url: 'https://www.ftb.ca.gov/forms/2025/2025-540-booklet.html',
      },
    },
    dueDates: {
      value: ['2025-04-15', '2025-06-16', '2025-09-15', '2026-01-15'],
      source: {
        title: '2025 California due dates',
        citation:
          'Revenue and Taxation Code §19136(a), adopting Internal Revenue Code §6654(c)(2); Form 540-ES instructions, section D',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=19136.',
      },
    },
    llcAnnualTax: {
      value: { amount: 800, firstYearAmount: 800 },
      source: {
        title: '2025 LLC annual tax',
        citation: 'Revenue and Taxation Code §17941(a) and 23153(d)',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17941.',
      },
    },
  },
};
