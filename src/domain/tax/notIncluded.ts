/** What the estimate leaves out. The Taxes screen and the export both list it. */
export const NOT_INCLUDED_ITEMS: readonly string[] = [
  'Itemized deductions, and the extra deductions for age 65 or blindness',
  'Interest, dividends, capital gains and other investment income',
  'Refundable credits, such as the earned income credit and the refundable part of the child tax credit',
  'The alternative minimum tax',
  'Losses carried from or to other years, and the limits on large or passive losses',
  'Depreciation of cars, and the stricter rules for cameras and other listed property used 50% or less for work',
  'Gain or loss when you sell an asset',
  'Payroll and property in the QBI deduction, which matter only above its threshold',
  'The $25 limit on each business gift',
  'Tax in states other than California, and local taxes',
  'Penalties and interest on late payments',
];

export const DISCLAIMER = 'A bookkeeping aid, not tax advice.';
