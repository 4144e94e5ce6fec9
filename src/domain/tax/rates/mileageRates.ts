import type { MileageRate } from './types';

/** IRS standard mileage rates for business use, in date order. */
export const MILEAGE_RATES: readonly MileageRate[] = [
  {
    effectiveFrom: '2022-01-01',
    effectiveTo: '2022-06-30',
    centsPerMile: 58.5,
    source: {
      title: 'Mileage rate, January to June 2022',
      citation: 'Notice 2022-3',
      url: 'https://www.irs.gov/pub/irs-drop/n-22-03.pdf',
    },
  },
  {
    effectiveFrom: '2022-07-01',
    effectiveTo: '2022-12-31',
    centsPerMile: 62.5,
    source: {
      title: 'Mileage rate, July to December 2022',
      citation: 'Announcement 2022-13',
      url: 'https://www.irs.gov/pub/irs-drop/a-22-13.pdf',
    },
  },
  {
    effectiveFrom: '2023-01-01',
    effectiveTo: '2023-12-31',
    centsPerMile: 65.5,
    source: {
      title: 'Mileage rate, 2023',
      citation: 'Notice 2023-3',
      url: 'https://www.irs.gov/pub/irs-drop/n-23-03.pdf',
    },
  },
  {
    effectiveFrom: '2024-01-01',
    effectiveTo: '2024-12-31',
    centsPerMile: 67,
    source: {
      title: 'Mileage rate, 2024',
      citation: 'Notice 2024-8',
      url: 'https://www.irs.gov/tax-professionals/standard-mileage-rates',
    },
  },
  {
    effectiveFrom: '2025-01-01',
    effectiveTo: '2025-12-31',
    centsPerMile: 70,
    source: {
      title: 'Mileage rate, 2025',
      citation: 'Notice 2025-5',
      url: 'https://www.irs.gov/pub/irs-drop/n-25-05.pdf',
    },
  },
  {
    effectiveFrom: '2026-01-01',
    effectiveTo: '2026-06-30',
    centsPerMile: 72.5,
    source: {
      title: 'Mileage rate, January to June 2026',
      citation: 'Notice 2026-10, section 3',
      url: 'https://www.irs.gov/pub/irs-drop/n-26-10.pdf',
    },
  },
  {
    effectiveFrom: '2026-07-01',
    effectiveTo: '2026-12-31',
    centsPerMile: 76,
    source: {
      title: 'Mileage rate, July to December 2026',
      citation: 'Announcement 2026-11, Internal Revenue Bulletin 2026-29, page 49',
      url: 'https://www.irs.gov/irb/2026-29_irb',
    },
  },
  {
    effectiveFrom: '2027-01-01',
    effectiveTo: '2027-12-31',
    centsPerMile: 76,
    source: {
      title: 'Mileage rate, 2027',
      citation: 'Announcement 2026-11, the latest verified rate',
      url: 'https://www.irs.gov/tax-professionals/standard-mileage-rates',
      provisionalReason:
        'The IRS rate for 2027 is not verified in this version, so trips use the latest verified rate. An app update with the official rate corrects every 2027 trip.',
    },
  },
];
