import type { YearRates } from './types';

export const RATES_2026: YearRates = {
  year: 2026,
  federal: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 10], [12400, 12], [50400, 22], [105700, 24], [201775, 32], [256225, 35], [640600, 37]],
        married_filing_jointly: [[0, 10], [24800, 12], [100800, 22], [211400, 24], [403550, 32], [512450, 35], [768700, 37]],
        married_filing_separately: [[0, 10], [12400, 12], [50400, 22], [105700, 24], [201775, 32], [256225, 35], [384350, 37]],
        head_of_household: [[0, 10], [17700, 12], [67450, 22], [105700, 24], [201750, 32], [256200, 35], [640600, 37]],
        qualifying_surviving_spouse: [[0, 10], [24800, 12], [100800, 22], [211400, 24], [403550, 32], [512450, 35], [768700, 37]],
      },
      source: {
        title: '2026 federal tax brackets',
        citation: 'Rev. Proc. 2025-32, section 4.01; Internal Revenue Code §1(j)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 16100,
        married_filing_jointly: 32200,
        married_filing_separately: 16100,
        head_of_household: 24150,
        qualifying_surviving_spouse: 32200,
      },
      source: {
        title: '2026 standard deduction',
        citation: 'Rev. Proc. 2025-32, section 4.14(1); Internal Revenue Code §63(c)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    socialSecurityWageBase: {
      value: 184500,
      source: {
        title: '2026 Social Security wage base',
        citation: 'SSA contribution and benefit base, 42 U.S.C. 430; Internal Revenue Code §1402(b)(1)',
        url: 'https://www.ssa.gov/oact/cola/cbb.html',
      },
    },
    qbiThreshold: {
      value: {
        single: 201750,
        married_filing_jointly: 403500,
        married_filing_separately: 201775,
        head_of_household: 201750,
        qualifying_surviving_spouse: 201750,
      },
      source: {
        title: '2026 QBI threshold',
        citation: 'Rev. Proc. 2025-32, section 4.26; Internal Revenue Code §199A(e)(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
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
        title: '2026 QBI phase-in range',
        citation:
          'Internal Revenue Code §199A(b)(3)(B) and (d)(3) as amended by Pub. L. 119-21, section 70105',
        url: 'https://uscode.house.gov/us/usc/t26/s199A/',
      },
    },
    qbiMinimum: {
      value: { deduction: 400, minimumActiveQbi: 1000 },
      source: {
        title: '2026 minimum QBI deduction',
        citation: 'Internal Revenue Code §199A(i)',
        url: 'https://uscode.house.gov/us/usc/t26/s199A/',
      },
    },
    section179: {
      value: { dollarLimit: 2560000, phaseOutThreshold: 4090000 },
      source: {
        title: '2026 Section 179 limit',
        citation: 'Rev. Proc. 2025-32, section 4.24; Internal Revenue Code §179(b)(1)-(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    childTaxCredit: {
      value: 2200,
      source: {
        title: '2026 child tax credit',
        citation: 'Internal Revenue Code §24(h); Rev. Proc. 2025-32, section 4.05',
        url: 'https://www.irs.gov/pub/irs-drop/rp-25-32.pdf',
      },
    },
    dueDates: {
      value: ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15'],
      source: {
        title: '2026 federal due dates',
        citation: 'Internal Revenue Code §6654(c)(2) and 7503; Publication 505 (2026), chapter 2',
        url: 'https://uscode.house.gov/us/usc/t26/s6654/',
      },
    },
    form1099Threshold: {
      value: 2000,
      source: {
        title: '2026 Form 1099-NEC threshold',
        citation:
          'Internal Revenue Code §6041(a) and 6041A(a)(2) as amended by Pub. L. 119-21, section 70433',
        url: 'https://uscode.house.gov/us/usc/t26/s6041/',
      },
    },
    scheduleCLines: {
      value: { otherExpenses: '27b', vehicleLoanInterest: '16b', otherInterest: '16c' },
      source: {
        title: 'Profit or loss from business',
        citation: 'Schedule C (Form 1040) 2026',
        url: 'https://www.irs.gov/pub/irs-pdf/f1040sc.pdf',
      },
    },
  },
  california: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 1], [11456, 2], [27157, 4], [42861, 6], [59498, 8], [75197, 9.3], [384109, 10.3], [460927, 11.3], [768213, 12.3]],
        married_filing_jointly: [[0, 1], [22912, 2], [54314, 4], [85722, 6], [118996, 8], [150394, 9.3], [768218, 10.3], [921854, 11.3], [1536426, 12.3]],
        married_filing_separately: [[0, 1], [11456, 2], [27157, 4], [42861, 6], [59498, 8], [75197, 9.3], [384109, 10.3], [460927, 11.3], [768213, 12.3]],
        head_of_household: [[0, 1], [22927, 2], [54316, 4], [70018, 6], [86654, 8], [102356, 9.3], [522385, 10.3], [626864, 11.3], [1044771, 12.3]],
        qualifying_surviving_spouse: [[0, 1], [22912, 2], [54314, 4], [85722, 6], [118996, 8], [150394, 9.3], [768218, 10.3], [921854, 11.3], [1536426, 12.3]],
      },
      source: {
        title: '2026 California tax brackets',
        citation: 'FTB 2026 California Tax Rate Schedules X, Y and Z; Revenue and Taxation Code §17041',
        url: 'https://www.ftb.ca.gov/forms/2026/2026-540-tax-rate-schedules.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 5900,
        married_filing_jointly: 11800,
        married_filing_separately: 5900,
        head_of_household: 11800,
        qualifying_surviving_spouse: 11800,
      },
      source: {
        title: '2026 California standard deduction',
        citation: 'FTB Tax News, October 2026, 2026 Indexing; Revenue and Taxation Code §17073.5',
        url: 'https://www.ftb.ca.gov/about-ftb/newsroom/tax-news/2026/10.html',
      },
    },
    personalExemptionCredit: {
      value: 158,
      source: {
        title: '2026 personal exemption credit',
        citation: 'FTB Tax News, October 2026, 2026 Indexing; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/about-ftb/newsroom/tax-news/2026/10.html',
      },
    },
    dependentExemptionCredit: {
      value: 491,
      source: {
        title: '2026 dependent exemption credit',
        citation: 'FTB Tax News, October 2026, 2026 Indexing; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/about-ftb/newsroom/tax-news/2026/10.html',
      },
    },
    exemptionPhaseOutThreshold: {
      value: {
        single: 260778,
        married_filing_jointly: 521561,
        married_filing_separately: 260778,
        head_of_household: 391173,
        qualifying_surviving_spouse: 521561,
      },
      source: {
        title: '2026 exemption credit phase-out',
        citation:
          'FTB memorandum "Indexing, Personal Income Tax Law, 2026 Tax Year" (2026-09-03); Revenue and Taxation Code §17054.1',
        url: 'https://www.caltax.org/regulatory-issues/ftb/2026-PIT-Indexing-Memo.pdf',
      },
    },
    dueDates: {
      value: ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15'],
      source: {
        title: '2026 California due dates',
        citation:
          'Revenue and Taxation Code §19136(a), adopting Internal Revenue Code §6654(c)(2); Form 540-ES instructions, section D',
        url: 'https://www.ftb.ca.gov/forms/2026/2026-540-es-instructions.pdf',
      },
    },
    llcAnnualTax: {
      value: { amount: 800, firstYearAmount: 800 },
      source: {
        title: '2026 LLC annual tax',
        citation: 'Revenue and Taxation Code §17941(a) and 23153(d)',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17941.',
      },
    },
  },
};
