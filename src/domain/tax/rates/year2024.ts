import type { YearRates } from './types';

export const RATES_2024: YearRates = {
  year: 2024,
  federal: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 10], [11600, 12], [47150, 22], [100525, 24], [191950, 32], [243725, 35], [609350, 37]],
        married_filing_jointly: [[0, 10], [23200, 12], [94300, 22], [201050, 24], [383900, 32], [487450, 35], [731200, 37]],
        married_filing_separately: [[0, 10], [11600, 12], [47150, 22], [100525, 24], [191950, 32], [243725, 35], [365600, 37]],
        head_of_household: [[0, 10], [16550, 12], [63100, 22], [100500, 24], [191950, 32], [243700, 35], [609350, 37]],
        qualifying_surviving_spouse: [[0, 10], [23200, 12], [94300, 22], [201050, 24], [383900, 32], [487450, 35], [731200, 37]],
      },
      source: {
        title: '2024 federal tax brackets',
        citation: 'Rev. Proc. 2023-34; Internal Revenue Code §1(j)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-23-34.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 14600,
        married_filing_jointly: 29200,
        married_filing_separately: 14600,
        head_of_household: 21900,
        qualifying_surviving_spouse: 29200,
      },
      source: {
        title: '2024 standard deduction',
        citation: 'Rev. Proc. 2023-34; Internal Revenue Code §63(c)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-23-34.pdf',
      },
    },
    socialSecurityWageBase: {
      value: 168600,
      source: {
        title: '2024 Social Security wage base',
        citation: 'SSA contribution and benefit base, 42 U.S.C. 430; Internal Revenue Code §1402(b)(1)',
        url: 'https://www.ssa.gov/oact/cola/cbb.html',
      },
    },
    qbiThreshold: {
      value: {
        single: 191950,
        married_filing_jointly: 383900,
        married_filing_separately: 191950,
        head_of_household: 191950,
        qualifying_surviving_spouse: 191950,
      },
      source: {
        title: '2024 QBI threshold',
        citation: 'Rev. Proc. 2023-34; Internal Revenue Code §199A(e)(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-23-34.pdf',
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
        title: '2024 QBI phase-in range',
        citation: 'Internal Revenue Code §199A(b)(3)(B) and (d)(3)',
        url: 'https://uscode.house.gov/us/usc/t26/s199A/',
      },
    },
    qbiMinimum: null,
    section179: {
      value: { dollarLimit: 1220000, phaseOutThreshold: 3050000 },
      source: {
        title: '2024 Section 179 limit',
        citation: 'Rev. Proc. 2023-34; Internal Revenue Code §179(b)(1)-(2)',
        url: 'https://www.irs.gov/pub/irs-drop/rp-23-34.pdf',
      },
    },
    childTaxCredit: {
      value: 2000,
      source: {
        title: '2024 child tax credit',
        citation: 'Internal Revenue Code §24(h); Rev. Proc. 2023-34',
        url: 'https://uscode.house.gov/us/usc/t26/s24/',
      },
    },
    dueDates: {
      value: ['2024-04-15', '2024-06-17', '2024-09-16', '2025-01-15'],
      source: {
        title: '2024 federal due dates',
        citation: 'Internal Revenue Code §6654(c)(2) and 7503',
        url: 'https://uscode.house.gov/us/usc/t26/s6654/',
      },
    },
    form1099Threshold: {
      value: 600,
      source: {
        title: '2024 Form 1099-NEC threshold',
        citation: 'Internal Revenue Code §6041(a) and 6041A(a)(2) before Pub. L. 119-21, section 70433',
        url: 'https://uscode.house.gov/us/usc/t26/s6041/',
      },
    },
    scheduleCLines: {
      value: { otherExpenses: '27a', vehicleLoanInterest: '16b', otherInterest: '16b' },
      source: {
        title: 'Profit or loss from business',
        citation: 'Schedule C (Form 1040) 2024',
        url: 'https://www.irs.gov/pub/irs-pdf/f1040sc.pdf',
      },
    },
  },
  california: {
    brackets: {
      // prettier-ignore
      value: {
        single: [[0, 1], [10756, 2], [25499, 4], [40245, 6], [55866, 8], [70606, 9.3], [360659, 10.3], [432787, 11.3], [721314, 12.3]],
        married_filing_jointly: [[0, 1], [21512, 2], [50998, 4], [80490, 6], [111732, 8], [141212, 9.3], [721318, 10.3], [865574, 11.3], [1442628, 12.3]],
        married_filing_separately: [[0, 1], [10756, 2], [25499, 4], [40245, 6], [55866, 8], [70606, 9.3], [360659, 10.3], [432787, 11.3], [721314, 12.3]],
        head_of_household: [[0, 1], [21527, 2], [51000, 4], [65744, 6], [81364, 8], [96107, 9.3], [490493, 10.3], [588593, 11.3], [980987, 12.3]],
        qualifying_surviving_spouse: [[0, 1], [21512, 2], [50998, 4], [80490, 6], [111732, 8], [141212, 9.3], [721318, 10.3], [865574, 11.3], [1442628, 12.3]],
      },
      source: {
        title: '2024 California tax brackets',
        citation: 'FTB 2024 California Tax Rate Schedules X, Y and Z; Revenue and Taxation Code §17041',
        url: 'https://www.ftb.ca.gov/forms/2024/2024-540-tax-rate-schedules.pdf',
      },
    },
    standardDeduction: {
      value: {
        single: 5540,
        married_filing_jointly: 11080,
        married_filing_separately: 5540,
        head_of_household: 11080,
        qualifying_surviving_spouse: 11080,
      },
      source: {
        title: '2024 California standard deduction',
        citation: 'FTB 2024 Form 540; Revenue and Taxation Code §17073.5',
        url: 'https://www.ftb.ca.gov/forms/2024/2024-540.pdf',
      },
    },
    personalExemptionCredit: {
      value: 149,
      source: {
        title: '2024 personal exemption credit',
        citation: 'FTB 2024 Form 540; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/forms/2024/2024-540.pdf',
      },
    },
    dependentExemptionCredit: {
      value: 461,
      source: {
        title: '2024 dependent exemption credit',
        citation: 'FTB 2024 Form 540; Revenue and Taxation Code §17054',
        url: 'https://www.ftb.ca.gov/forms/2024/2024-540.pdf',
      },
    },
    exemptionPhaseOutThreshold: {
      value: {
        single: 244857,
        married_filing_jointly: 489719,
        married_filing_separately: 244857,
        head_of_household: 367291,
        qualifying_surviving_spouse: 489719,
      },
      source: {
        title: '2024 exemption credit phase-out',
        citation: 'FTB 2024 Form 540 instructions, line 32; Revenue and Taxation Code §17054.1',
        url: 'https://www.ftb.ca.gov/forms/2024/2024-540-booklet.html',
      },
    },
    dueDates: {
      value: ['2024-04-15', '2024-06-17', '2024-09-16', '2025-01-15'],
      source: {
        title: '2024 California due dates',
        citation:
          'Revenue and Taxation Code §19136(a), adopting Internal Revenue Code §6654(c)(2); Form 540-ES instructions, section D',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=19136.',
      },
    },
    llcAnnualTax: {
      value: { amount: 800, firstYearAmount: 800 },
      source: {
        title: '2024 LLC annual tax',
        citation: 'Revenue and Taxation Code §17941(a) and 23153(d)',
        url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=17941.',
      },
    },
  },
};
